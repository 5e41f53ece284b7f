import { useStore } from 'zustand';
import { useStores } from '../context/RuntimeContext';

/** Selects a setting, or the `updateSettings` action. */
export default function useSettings(selector) {
  return useStore(useStores().settings, selector);
}

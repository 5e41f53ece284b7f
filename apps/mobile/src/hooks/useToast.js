import { useStore } from 'zustand';
import { useStores } from '../context/RuntimeContext';

/** Returns the toast store's `showToast` action. */
export default function useToast() {
  return useStore(useStores().toast, state => state.showToast);
}

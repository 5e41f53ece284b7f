import { useStore } from 'zustand';
import { useStores } from '../context/RuntimeContext';

/** Selects from the account store. `user` is null for a guest. */
export default function useAccount(selector) {
  return useStore(useStores().account, selector);
}

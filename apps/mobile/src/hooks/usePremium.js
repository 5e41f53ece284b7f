import { useStore } from 'zustand';
import { useStores } from '../context/RuntimeContext';
import { selectIsPremium } from '../stores/premiumStore';

/** Returns whether premium features are unlocked, and the action that a locked control calls. */
export default function usePremium() {
  const { premium } = useStores();
  return {
    isPremium: useStore(premium, selectIsPremium),
    openPremiumSheet: useStore(premium, state => state.openSheet),
  };
}

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

// `currentState` is null or 'unknown' for a moment at launch.
const isAppActive = () => !['background', 'inactive'].includes(AppState.currentState);

/** Returns false while the app is in the background or interrupted, as by a call. */
export default function useIsAppActive() {
  return useSyncExternalStore(subscribeToAppState, isAppActive);
}

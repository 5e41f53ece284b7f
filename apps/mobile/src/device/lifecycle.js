import { AppState } from 'react-native';

export default {
  /** Calls `listener` on each return to the foreground, and returns the remove function. */
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

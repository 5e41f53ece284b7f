const INTERRUPTION_MS = 1500;

/** Puts the app in the background for a moment. react-native-web's AppState reads this property. */
export default function interruptApp() {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  setTimeout(() => {
    delete document.visibilityState;
    document.dispatchEvent(new Event('visibilitychange'));
  }, INTERRUPTION_MS);
}

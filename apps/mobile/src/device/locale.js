import { AppState } from 'react-native';
import { findBestLanguageTag, getCountry, usesMetricSystem } from 'react-native-localize';
import { LANGUAGES } from '../domain/settings';

export default {
  getLocale: () => ({
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? LANGUAGES[0],
    region: getCountry(),
    units: usesMetricSystem() ? 'metric' : 'imperial',
  }),

  /** Calls `listener` on each return to the foreground, when the locale may have changed. */
  addLocaleListener(listener) {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};

import { findBestLanguageTag, getCountry, usesMetricSystem } from 'react-native-localize';
import { LANGUAGES } from '../domain/settings';
import lifecycle from './lifecycle';

export default {
  getLocale: () => ({
    language: findBestLanguageTag(LANGUAGES)?.languageTag ?? LANGUAGES[0],
    region: getCountry(),
    units: usesMetricSystem() ? 'metric' : 'imperial',
  }),

  // The locale changes in the phone's settings, so while the app is in the background.
  addLocaleListener: lifecycle.addForegroundListener,
};

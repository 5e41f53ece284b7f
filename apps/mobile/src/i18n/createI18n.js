// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import en from './locales/en';
import ko from './locales/ko';

/** Returns an initialized i18next instance with one namespace per file in locales/<language>/. */
export default function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en, ko },
    defaultNS: 'common',
    initAsync: false,
    // Translations are rendered as text, never as markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

import en from '../../src/i18n/locales/en';
import ko from '../../src/i18n/locales/ko';

function flattenEntries(resource, prefix = '') {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenEntries(value, `${prefix}${key}.`),
  );
}

/** Maps each key to its placeholders. Korean has no singular form, so `_one` keys are left out. */
function getPlaceholdersByKey(resource) {
  return Object.fromEntries(
    flattenEntries(resource)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );
}

describe('locales', () => {
  it.each(Object.keys(en))(
    'has the same keys and placeholders in both languages: %s',
    namespace => {
      expect(getPlaceholdersByKey(ko[namespace])).toEqual(getPlaceholdersByKey(en[namespace]));
    },
  );
});

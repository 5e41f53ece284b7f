import createListenerSet from './createListenerSet';

/** The phone's locale. The default region has the virtual green, so that every tab shows. */
export default function createFakeLocale(initialLocale = {}) {
  const { addListener, notifyListeners } = createListenerSet();
  let locale = { language: 'en', region: 'KR', units: 'metric', ...initialLocale };
  return {
    getLocale: () => locale,
    addLocaleListener: addListener,
    controls: {
      updateLocale(changes) {
        locale = { ...locale, ...changes };
        notifyListeners();
      },
    },
  };
}

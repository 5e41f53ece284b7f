/** The part of Map's interface that the fakes use, on localStorage, so data survives a reload. */
export default function createLocalStorageMap(name) {
  const prefix = `${name}:`;
  return {
    get: key => localStorage.getItem(prefix + key),
    has: key => localStorage.getItem(prefix + key) !== null,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

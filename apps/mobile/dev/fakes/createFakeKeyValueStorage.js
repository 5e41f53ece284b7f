/** AsyncStorage's interface on a Map, with reads and writes that can be made to fail. */
export default function createFakeKeyValueStorage(entries = new Map()) {
  let areReadsFailing = false;
  let areWritesFailing = false;

  async function multiGet(keys) {
    if (areReadsFailing) {
      throw new Error('Storage read failed');
    }
    return keys.map(key => [key, entries.get(key) ?? null]);
  }

  async function multiSet(pairs) {
    if (areWritesFailing) {
      throw new Error('Storage write failed');
    }
    pairs.forEach(([key, value]) => entries.set(key, value));
  }

  async function multiRemove(keys) {
    if (areWritesFailing) {
      throw new Error('Storage removal failed');
    }
    keys.forEach(key => entries.delete(key));
  }

  return {
    multiGet,
    multiSet,
    multiRemove,
    getItem: async key => (await multiGet([key]))[0][1],
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: key => multiRemove([key]),
    getAllKeys: async () => [...entries.keys()],
    controls: {
      setReadsFailing(isFailing) {
        areReadsFailing = isFailing;
      },
      setWritesFailing(isFailing) {
        areWritesFailing = isFailing;
      },
    },
  };
}

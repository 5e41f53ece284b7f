/** Simulates the app's process being killed: its later calls to any adapter never happen. */

const neverSettle = () => new Promise(() => {});

/** @param {() => Promise<void>} [waitForCall] The latency of each call. */
export default function createKillableProcess(waitForCall = async () => {}) {
  let remainingWriteCount = Infinity;
  let reportExit;
  const exit = new Promise(resolve => {
    reportExit = resolve;
  });
  const isKilled = () => remainingWriteCount < 0;

  const guardMethod =
    method =>
    async (...parameters) => {
      await waitForCall();
      const result = isKilled() ? undefined : await method(...parameters);
      return isKilled() ? neverSettle() : result;
    };

  const guardAdapter = adapter =>
    Object.fromEntries(
      Object.entries(adapter).map(([name, member]) => [
        name,
        typeof member === 'function' ? guardMethod(member) : member,
      ]),
    );

  /** As on iOS, a call with several keys can be cut off after any of them. */
  function takeWrites(writes) {
    const completedWrites = writes.slice(0, remainingWriteCount);
    remainingWriteCount -= writes.length;
    if (isKilled()) {
      reportExit();
    }
    return completedWrites;
  }

  return {
    exit,
    isKilled,
    guardAdapter,

    guardStorage: storage =>
      guardAdapter({
        ...storage,
        multiSet: pairs => storage.multiSet(takeWrites(pairs)),
        multiRemove: keys => storage.multiRemove(takeWrites(keys)),
        setItem: (key, value) => storage.multiSet(takeWrites([[key, value]])),
        removeItem: key => storage.multiRemove(takeWrites([key])),
      }),

    /** Kills the process when it attempts to write more than `keyCount` further keys. */
    killAfterWrites(keyCount) {
      remainingWriteCount = keyCount;
    },

    killNow() {
      remainingWriteCount = -1;
    },
  };
}

/**
 * Keeps the result of a record query current while it is watched. At most one read is in flight,
 * and the changes made during it cause a single further read.
 */
export default function createQueryWatcher({ records, query, onData, onError }) {
  let isWatching = false;
  let isReading = false;
  let deliveredChangeCount = null;

  async function refreshResult() {
    const changeCount = records.getChangeCount();
    if (!isWatching || isReading || changeCount === deliveredChangeCount) {
      return;
    }
    isReading = true;
    try {
      const data = await query(records);
      if (isWatching) {
        deliveredChangeCount = changeCount;
        onData(data);
      }
    } catch (error) {
      if (isWatching) {
        onError(error);
      }
    }
    isReading = false;
    if (records.getChangeCount() !== changeCount) {
      await refreshResult();
    }
  }

  return {
    /** Reads if the records have changed, and returns the function that stops watching. */
    startWatching() {
      isWatching = true;
      const removeListener = records.addChangeListener(refreshResult);
      refreshResult();
      return () => {
        isWatching = false;
        removeListener();
      };
    },

    reloadResult() {
      deliveredChangeCount = null;
      return refreshResult();
    },
  };
}

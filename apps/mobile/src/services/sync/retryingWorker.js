/** Runs a task on request, one run at a time, and repeats a failed run until it succeeds. */

const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 5 * 60_000;

/** Capped exponential backoff, of which the second half is random. */
function computeRetryDelayMs(failureCount, retryAtMs = 0) {
  const ceilingMs = Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.max((ceilingMs * (1 + Math.random())) / 2, retryAtMs - Date.now());
}

/**
 * @param {object} options
 * @param {() => Promise<void>} options.runTask
 * @param {() => boolean} options.canRun While it is false, a requested run waits for `runNow`.
 * @param {AbortSignal} options.signal Stops the worker.
 * @param {(hasFailed: boolean) => void} [options.onFinish] Called after each run.
 */
export default function createRetryingWorker({ runTask, canRun, signal, onFinish = () => {} }) {
  let isRequested = false;
  let isRunning = false;
  let failureCount = 0;
  let retryTimer = null;

  function cancelRetryTimer() {
    clearTimeout(retryTimer);
    retryTimer = null;
  }

  async function requestRun() {
    isRequested = true;
    if (isRunning || retryTimer !== null || signal.aborted || !canRun()) {
      return;
    }
    isRequested = false;
    isRunning = true;
    const failure = await runTask().then(
      () => null,
      error => error,
    );
    isRunning = false;
    if (signal.aborted) {
      return;
    }
    failureCount = failure ? failureCount + 1 : 0;
    onFinish(failure !== null);
    if (failure) {
      const delayMs = computeRetryDelayMs(failureCount, failure.retryAtMs);
      retryTimer = setTimeout(() => {
        retryTimer = null;
        requestRun();
      }, delayMs);
    } else if (isRequested) {
      requestRun();
    }
  }

  function resetBackoff() {
    failureCount = 0;
    cancelRetryTimer();
  }

  signal.addEventListener('abort', cancelRetryTimer);

  return {
    /** Runs after the current run or retry delay, if there is one. */
    requestRun,
    resetBackoff,

    /** Like `requestRun`, but ends a retry delay. */
    runNow() {
      resetBackoff();
      requestRun();
    },
  };
}

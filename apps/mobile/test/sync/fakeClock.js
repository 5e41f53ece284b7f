/** Drives Jest's fake timers, letting promise callbacks run between any two of them. */

import { setImmediate as flushPromises } from 'timers/promises';
import { sleep } from '../server/faults';

/** Runs timers until `promise` settles, and then settles like it. */
export async function runUntilSettled(promise) {
  let isSettled = false;
  const markSettled = () => {
    isSettled = true;
  };
  promise.then(markSettled, markSettled);
  await flushPromises();
  while (!isSettled) {
    if (jest.getTimerCount() === 0) {
      throw new Error('The promise is pending, but no timer is');
    }
    jest.advanceTimersToNextTimer();
    await flushPromises();
  }
  return promise;
}

export function advanceTime(durationMs) {
  return runUntilSettled(sleep(durationMs));
}

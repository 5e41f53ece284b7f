/** Sequential iteration for work whose order matters, such as storage writes and uploads. */

/* eslint-disable no-await-in-loop -- each step must finish before the next one starts */

export async function forEachInSeries(items, processItem) {
  for (const item of items) {
    await processItem(item);
  }
}

export async function forEachBatch(items, batchSize, processBatch) {
  for (let start = 0; start < items.length; start += batchSize) {
    await processBatch(items.slice(start, start + batchSize));
  }
}

/** Calls `runStep` again for as long as it resolves to true. */
export async function repeatWhile(runStep) {
  let shouldRepeat = true;
  while (shouldRepeat) {
    shouldRepeat = await runStep();
  }
}

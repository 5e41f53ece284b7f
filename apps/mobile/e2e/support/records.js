/** Writes and reads the records of the app that is open in `page`. */

/** Stores `{sessions, putts, rounds}` for the current owner, then restarts the app. */
export async function seedRecords(page, records) {
  await page.evaluate(values => window.storedRecords.seedRecords(window.fakes, values), records);
  await page.reload();
}

/** Resolves to the current owner's `{sessions, putts, rounds}`, each oldest first. */
export function readRecords(page) {
  return page.evaluate(() => window.storedRecords.readRecords(window.fakes));
}

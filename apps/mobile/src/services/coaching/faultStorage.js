/** The last fetched faults of an account. They are in its partition, and are erased with it. */

import { z } from 'zod';
import { buildKey } from '../records/storageKeys';

const faultsSchema = z.array(z.object({ code: z.string() }));

const getKey = userId => buildKey(userId, 'state', 'coachingFaults');

export function loadFaults(database, userId) {
  return database.runTransaction(userId, async ({ transaction }) => {
    const [faults] = await transaction.getValues([getKey(userId)], faultsSchema);
    return faults ?? [];
  });
}

export function saveFaults(database, userId, faults) {
  return database.runTransaction(userId, ({ transaction }) =>
    transaction.setValue(getKey(userId), faults),
  );
}

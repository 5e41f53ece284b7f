import { subDays } from 'date-fns/subDays';
import { buildPutt, buildSession } from './builders';

/**
 * Builds `{sessions, putts}` from `{daysAgo, putts, ...sessionFields}` entries. `putts` holds the
 * fields of each putt, which is struck at the session's start unless it has `createdAt`.
 */
export default function buildHistory(entries) {
  const activity = entries.map(({ daysAgo = 0, putts = [{}], ...sessionFields }) => {
    const startedAt = subDays(new Date(), daysAgo).toISOString();
    const session = buildSession({ startedAt, ...sessionFields });
    const parentFields = { sessionId: session.id, createdAt: session.startedAt };
    return {
      session,
      putts: putts.map((fields, offset) =>
        buildPutt({ ...parentFields, index: offset + 1, ...fields }),
      ),
    };
  });
  return {
    sessions: activity.map(({ session }) => session),
    putts: activity.flatMap(({ putts }) => putts),
  };
}

/** Returns the fields of `puttCount` putts that cycle through `pattern`. */
export function repeatPutts(puttCount, pattern = [{}]) {
  return Array.from({ length: puttCount }, (_, index) => pattern[index % pattern.length]);
}

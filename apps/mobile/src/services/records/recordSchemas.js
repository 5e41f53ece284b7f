/** The fields that a stored record needs in order to be indexed and shown. */

import { z } from 'zod';

const id = z.string().regex(/^[\w-]+$/);
const timestamp = z.string().datetime();
const metric = z.number().finite().nullish();

export const RECORD_SCHEMAS = {
  session: z.object({
    id,
    startedAt: timestamp,
    endedAt: timestamp.nullish(),
    updatedAt: timestamp,
  }),
  putt: z.object({
    id,
    sessionId: id,
    index: z.number(),
    status: z.enum(['analysed', 'failed']),
    speedMps: metric,
    startAngleDeg: metric,
    distanceM: metric,
    offlineCm: metric,
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  round: z.object({ id, sessionId: id, holes: z.array(z.object({})), updatedAt: timestamp }),
  tombstone: z.object({ id, type: z.enum(['session', 'putt']), updatedAt: timestamp }),
};

/** Returns the value of `json` with all its fields, or undefined unless it satisfies `schema`. */
export function parseJson(json, schema) {
  try {
    const value = JSON.parse(json);
    schema.parse(value);
    return value;
  } catch {
    return undefined;
  }
}

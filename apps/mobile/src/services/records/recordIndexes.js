/** The indexes, and the rules that derive their entries from a record alone. */

// The root lists years, a year lists UTC days, and a day lists entries.
const defineDailyIndex = name => ({ name, prefixLengths: [0, 'YYYY'.length, 'YYYY-MM-DD'.length] });
const defineFlatIndex = name => ({ name, prefixLengths: [0] });

export const SESSIONS_INDEX = defineDailyIndex('sessions');
export const PUTTS_INDEX = defineDailyIndex('putts');
export const OPEN_SESSIONS_INDEX = defineDailyIndex('openSessions');
export const OPEN_ROUNDS_INDEX = defineDailyIndex('openRounds');
export const UPLOADED_CLIPS_INDEX = defineDailyIndex('uploadedClips');

/** @param {'putt' | 'round'} type */
export const getChildIndex = (type, sessionId) => defineFlatIndex(`children/${type}/${sessionId}`);
/** @param {string} uploadType A record type, or `clip`. */
export const getPendingIndex = uploadType => defineDailyIndex(`pending/${uploadType}`);
export const getRejectedIndex = uploadType => defineDailyIndex(`rejected/${uploadType}`);

const getUploadIndex = (uploadType, errorCode) =>
  errorCode ? getRejectedIndex(uploadType) : getPendingIndex(uploadType);

const getClipIndex = putt =>
  putt.clipRemoteKey ? UPLOADED_CLIPS_INDEX : getUploadIndex('clip', putt.clipSyncError);

// Only the phone that started a session or round may resume or close it.
const INDEX_RULES = {
  session: session => [
    SESSIONS_INDEX,
    !session.endedAt && !session.isFromOtherDevice && OPEN_SESSIONS_INDEX,
  ],
  putt: putt => [
    PUTTS_INDEX,
    getChildIndex('putt', putt.sessionId),
    putt.clipLocalUri && getClipIndex(putt),
  ],
  round: round => [
    getChildIndex('round', round.sessionId),
    round.state === 'in_progress' && !round.isFromOtherDevice && OPEN_ROUNDS_INDEX,
  ],
  tombstone: () => [],
};

/** Returns `{index, entry}` for each index that lists `record`. */
export function listIndexEntries(type, record) {
  const timestamp = new Date(record.startedAt ?? record.createdAt ?? record.updatedAt);
  const entry = `${timestamp.toISOString()}/${record.id}`;
  return [...INDEX_RULES[type](record), !record.synced && getUploadIndex(type, record.syncError)]
    .filter(Boolean)
    .map(index => ({ index, entry }));
}

export function getEntryId(entry) {
  return entry.split('/')[1];
}

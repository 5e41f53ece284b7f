/** The indexes, and the rules that derive their entries from a record alone. */

// The root lists years, a year lists UTC days, and a day lists entries.
const DATE_PREFIX_LENGTHS = [0, 'YYYY'.length, 'YYYY-MM-DD'.length];
const SCORE_PREFIX_LENGTH = 11;

const defineDailyIndex = name => ({ name, prefixLengths: DATE_PREFIX_LENGTHS });
const defineFlatIndex = name => ({ name, prefixLengths: [0] });

export const UPLOAD_ORDER = ['session', 'putt', 'round', 'tombstone'];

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

/** Sorted by score before time: the root lists scores, and each score is a daily index. */
export const getDrillScoreIndex = drillType => ({
  name: `drillScores/${drillType}`,
  prefixLengths: [0, ...DATE_PREFIX_LENGTHS.map(length => SCORE_PREFIX_LENGTH + length)],
  getEntryPrefix: session => `${session.drillScore}_`.padStart(SCORE_PREFIX_LENGTH, '0'),
});

// The clips of rejected putts, which the server would not accept.
const BLOCKED_CLIPS_INDEX = defineDailyIndex('blockedClips');

export const LOCAL_ONLY_CLIP_INDEXES = [
  getPendingIndex('clip'),
  getRejectedIndex('clip'),
  BLOCKED_CLIPS_INDEX,
];

const getUploadIndex = (uploadType, errorCode) =>
  errorCode ? getRejectedIndex(uploadType) : getPendingIndex(uploadType);

function getClipIndex(putt) {
  if (putt.clipRemoteKey) {
    return UPLOADED_CLIPS_INDEX;
  }
  return putt.syncError ? BLOCKED_CLIPS_INDEX : getUploadIndex('clip', putt.clipSyncError);
}

// Only the phone that started a session or round may resume or close it.
const INDEX_RULES = {
  session: session => [
    SESSIONS_INDEX,
    !session.endedAt && !session.isFromOtherDevice && OPEN_SESSIONS_INDEX,
    session.drillScore > 0 && getDrillScoreIndex(session.drillType),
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

export const getRecordDate = record =>
  new Date(record.startedAt ?? record.createdAt ?? record.updatedAt);

/** Returns `{index, entry}` for each index that lists `record`. */
export function listIndexEntries(type, record) {
  const entry = `${getRecordDate(record).toISOString()}/${record.id}`;
  return [...INDEX_RULES[type](record), !record.synced && getUploadIndex(type, record.syncError)]
    .filter(Boolean)
    .map(index => ({ index, entry: (index.getEntryPrefix?.(record) ?? '') + entry }));
}

export function getEntryId(entry) {
  return entry.split('/')[1];
}

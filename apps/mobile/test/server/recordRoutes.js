/** The in-memory server's records, clips and change feed. A null `record` is a tombstone. */

import HttpError from './HttpError';

const MAX_NOTE_LENGTH = 500;
const MAX_CAMERA_DISTANCE_M = 20;

function writeFeedEntry(account, type, id, record) {
  const revision = account.revision + 1;
  Object.assign(account, { revision });
  // Deleting first keeps the map in the order of the revisions.
  account.feed.delete(id);
  account.feed.set(id, { type, id, record, revision });
  account.sockets.forEach(socket => socket.sendRevision(revision));
  return record;
}

function findEntry({ state, account }, id) {
  if ([...state.accounts.values()].some(other => other !== account && other.feed.get(id)?.record)) {
    throw new HttpError(404, 'not_found');
  }
  return account.feed.get(id);
}

function getLiveRecord(entry) {
  if (entry?.record === null) {
    throw new HttpError(410, 'record_deleted');
  }
  return entry?.record;
}

function putRecord(type, request) {
  const { account, id, body } = request;
  const storedRecord = getLiveRecord(findEntry(request, id));
  const parent = type !== 'session' && getLiveRecord(account.feed.get(body.sessionId));
  if (parent === undefined) {
    throw new HttpError(404, 'session_not_found');
  }
  const isTooFar = parent.kind === 'camera' && body.targetDistanceM > MAX_CAMERA_DISTANCE_M;
  if (isTooFar || body.note?.length > MAX_NOTE_LENGTH) {
    throw new HttpError(400, 'validation_error');
  }
  if (storedRecord && storedRecord.updatedAt >= body.updatedAt) {
    return storedRecord;
  }
  return writeFeedEntry(account, type, id, {
    ...body,
    ...(type === 'session' && { userId: account.user.id }),
    ...(type === 'putt' && { clipRemoteKey: storedRecord?.clipRemoteKey ?? null }),
  });
}

function deleteRecord(type, request) {
  const { account, id } = request;
  if (findEntry(request, id)?.record === null) {
    return;
  }
  const children = [...account.feed.values()].filter(({ record }) => record?.sessionId === id);
  [{ type, id }, ...children].forEach(entry => {
    writeFeedEntry(account, entry.type, entry.id, null);
    account.clips.delete(`${entry.id}.mp4`);
  });
}

function putClipChunk({ state, account, id: key, body, headers }) {
  const putt = getLiveRecord(account.feed.get(key.replace('.mp4', '')));
  if (!putt) {
    throw new HttpError(404, 'not_found');
  }
  const [first, last, totalBytes] = headers['Content-Range'].match(/\d+/g).map(Number);
  if (totalBytes > state.clipQuotaBytes) {
    throw new HttpError(413, 'quota_exceeded');
  }
  const clip = account.clips.get(key) ?? { bytes: Buffer.alloc(0), isComplete: false };
  if (last >= clip.bytes.length) {
    if (first !== clip.bytes.length) {
      throw new HttpError(409, 'offset_mismatch', { offset: clip.bytes.length });
    }
    clip.bytes = Buffer.concat([clip.bytes, Buffer.from(body)]);
    clip.isComplete = clip.bytes.length === totalBytes;
    account.clips.set(key, clip);
    if (clip.isComplete) {
      writeFeedEntry(account, 'putt', putt.id, { ...putt, clipRemoteKey: key });
    }
  }
  return { offset: clip.bytes.length, isComplete: clip.isComplete };
}

function getClip({ account, id: key }) {
  if (!account.clips.get(key)?.isComplete) {
    throw new HttpError(404, 'not_found');
  }
  return account.clips.get(key).bytes;
}

export function getChanges({ account, params: { sinceRevision = 0, limit = Infinity } = {} }) {
  const changes = [...account.feed.values()].filter(entry => entry.revision > sinceRevision);
  const entries = changes.slice(0, limit);
  const hasMore = changes.length > limit;
  const revision = hasMore ? entries.at(-1).revision : account.revision;
  const laterParents = changes.filter(
    change =>
      change.revision > revision && entries.some(({ record }) => record?.sessionId === change.id),
  );
  const listRecords = type =>
    [...entries, ...laterParents]
      .filter(entry => entry.type === type && entry.record)
      .map(entry => entry.record);
  return {
    sessions: listRecords('session'),
    putts: listRecords('putt'),
    rounds: listRecords('round'),
    tombstones: entries.filter(entry => !entry.record).map(({ type, id }) => ({ type, id })),
    revision,
    hasMore,
  };
}

export const recordRoutes = {
  'PUT /sessions/:id': request => putRecord('session', request),
  'PUT /putts/:id': request => putRecord('putt', request),
  'PUT /rounds/:id': request => putRecord('round', request),
  'DELETE /sessions/:id': request => deleteRecord('session', request),
  'DELETE /putts/:id': request => deleteRecord('putt', request),
  'PUT /clips/:id': putClipChunk,
  'GET /clips/:id': getClip,
  'GET /changes': getChanges,
};

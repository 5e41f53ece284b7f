import { omitLocalFields } from '../src/services/sync/remoteRecords';
import { buildPutt, buildRound, buildSession } from '../test/builders';
import { describeContract, expectApiError } from './support/contract';
import { expect } from './support/fixtures';

const STARTED_AT = '2027-01-01T10:00:00.000Z';
const EDITED_AT = '2027-01-01T10:00:00.001Z';

/** Signs in a new account that has a session with one putt. */
async function uploadPutt(client, sessionFields) {
  const { api, user } = await client.signIn();
  const session = omitLocalFields(
    buildSession({ userId: user.id, startedAt: STARTED_AT, ...sessionFields }),
  );
  const putt = omitLocalFields(buildPutt({ sessionId: session.id }));
  await api.putRecord('session', session);
  await api.putRecord('putt', putt);
  const key = `${putt.id}.mp4`;
  const putChunk = (offset, bytes) =>
    api.putClipChunk({ key, offset, totalBytes: 6, chunk: Uint8Array.from(bytes).buffer });
  return { api, session, putt, key, putChunk };
}

describeContract(test => {
  test('returns records as they were uploaded', async ({ client }) => {
    const { api, session, putt } = await uploadPutt(client, { kind: 'green', note: ' 퍼트 ' });
    const round = omitLocalFields(buildRound({ sessionId: session.id }));

    expect(await api.putRecord('round', round)).toEqual(round);
    expect(await api.getChanges(0, 50)).toEqual({
      sessions: [session],
      putts: [putt],
      rounds: [round],
      tombstones: [],
      revision: 3,
      hasMore: false,
    });
  });

  test('keeps the later edit, and replies with it', async ({ client }) => {
    const { api, session } = await uploadPutt(client);
    const edit = { ...session, note: 'Later', updatedAt: EDITED_AT };
    await api.putRecord('session', edit);

    expect(await api.putRecord('session', session)).toEqual(edit);
    expect(await api.putRecord('session', { ...edit, note: 'Same time' })).toEqual(edit);
    expect((await api.getChanges(0, 50)).revision).toBe(3);
  });

  test('includes the parent session in the page of its putt', async ({ client }) => {
    const { api, session, putt } = await uploadPutt(client);
    const edit = await api.putRecord('session', { ...session, updatedAt: EDITED_AT });

    expect(await api.getChanges(0, 1)).toMatchObject({
      sessions: [edit],
      putts: [putt],
      revision: 2,
      hasMore: true,
    });
    expect(await api.getChanges(2, 1)).toMatchObject({
      sessions: [edit],
      putts: [],
      revision: 3,
      hasMore: false,
    });
  });

  test('rejects invalid records and a putt without its session', async ({ client }) => {
    const { api, session } = await uploadPutt(client);
    const farPutt = buildPutt({ sessionId: session.id, targetDistanceM: 21 });

    await expectApiError(api.putRecord('putt', farPutt), 400, 'validation_error');
    await expectApiError(
      api.putRecord('session', buildSession({ note: 'x'.repeat(501) })),
      400,
      'validation_error',
    );
    await expectApiError(api.putRecord('putt', buildPutt()), 404, 'session_not_found');
  });

  test('lets a deletion win over later uploads, and accepts it twice', async ({ client }) => {
    const { api, session, putt, putChunk } = await uploadPutt(client);
    await api.deleteRecord('session', session.id);
    await api.deleteRecord('session', session.id);

    await expectApiError(
      api.putRecord('session', { ...session, updatedAt: EDITED_AT }),
      410,
      'record_deleted',
    );
    await expectApiError(
      api.putRecord('putt', buildPutt({ sessionId: session.id })),
      410,
      'record_deleted',
    );
    await expectApiError(putChunk(0, [1, 2]), 410, 'record_deleted');
    expect(await api.getChanges(0, 50)).toMatchObject({
      sessions: [],
      putts: [],
      tombstones: [
        { type: 'session', id: session.id },
        { type: 'putt', id: putt.id },
      ],
    });
  });

  test('refuses an upload that its deletion overtook', async ({ client }) => {
    const { api } = await client.signIn();
    const session = buildSession();
    await api.deleteRecord('session', session.id);

    await expectApiError(api.putRecord('session', session), 410, 'record_deleted');
  });

  test("hides one account's records from another", async ({ client }) => {
    const { session } = await uploadPutt(client);
    const { api } = await client.signIn();

    await expectApiError(api.putRecord('session', session), 404, 'not_found');
    await expectApiError(api.deleteRecord('session', session.id), 404, 'not_found');
    expect(await api.getChanges(0, 50)).toMatchObject({ sessions: [], putts: [], revision: 0 });
  });

  test('replies to a repeated or misplaced chunk with the offset', async ({ client }) => {
    const { api, key, putChunk } = await uploadPutt(client);
    await putChunk(0, [1, 2]);
    await expectApiError(putChunk(4, [5, 6]), 409, 'offset_mismatch', { offset: 2 });
    await putChunk(2, [3, 4]);

    expect(await putChunk(0, [1, 2])).toEqual({ offset: 4, isComplete: false });
    await expectApiError(api.downloadClip(key), 404, null);
  });

  test('serves a complete clip, and publishes its key', async ({ client }) => {
    const { api, putt, key, putChunk } = await uploadPutt(client);
    await putChunk(0, [1, 2, 3]);
    expect(await putChunk(3, [4, 5, 6])).toEqual({ offset: 6, isComplete: true });

    await api.downloadClip(key);

    expect([...new Uint8Array(await client.files.readClipChunk(key, 0, 6))]).toEqual([
      1, 2, 3, 4, 5, 6,
    ]);
    expect((await api.getChanges(2, 50)).putts).toEqual([{ ...putt, clipRemoteKey: key }]);
  });

  test('announces the revision on connection and after a change', async ({ client }) => {
    const { api, putt } = await uploadPutt(client);
    const controller = new AbortController();
    const revisions = [];
    const watch = api.watchRevisions({
      signal: controller.signal,
      onRevision: revision => revisions.push(revision),
    });
    await expect.poll(() => revisions).toEqual([2]);

    await api.deleteRecord('putt', putt.id);

    await expect.poll(() => revisions).toEqual([2, 3]);
    controller.abort();
    await watch;
  });
});

import { createSampleHistory } from '../../../dev/sampleHistory';
import { seedRecords } from '../../../dev/storedRecords';
import { buildPutt, buildRound, buildSession } from '../../../test/builders';
import createTestRecords from '../../../test/createTestRecords';

const listIds = records => records.map(record => record.id);

async function createWithSession(options) {
  const context = createTestRecords(options);
  const session = await context.records.saveSession(buildSession({ endedAt: null }));
  return { ...context, session, sessionId: session.id };
}

afterEach(() => jest.useRealTimers());

describe('saving', () => {
  it('lists putts by index after a restart', async () => {
    const { records, entries, sessionId } = await createWithSession();
    const second = await records.savePutt(buildPutt({ sessionId, index: 2 }));
    const first = await records.savePutt(buildPutt({ sessionId, index: 1 }));

    const restarted = createTestRecords({ entries }).records;

    expect(await restarted.listPutts(sessionId)).toEqual([first, second]);
  });

  it('gives an edit a later updatedAt when the clock has moved back', async () => {
    jest.useFakeTimers({ now: new Date('2027-03-01T10:00:00.000Z') });
    const { records, sessionId } = await createWithSession();
    jest.setSystemTime(new Date('2027-02-01T10:00:00.000Z'));

    expect(await records.updateSession(sessionId, { note: 'Soft hands' })).toMatchObject({
      note: 'Soft hands',
      updatedAt: '2027-03-01T10:00:00.001Z',
      synced: false,
    });
  });

  it('ends a session at its start when the clock has moved back', async () => {
    const { records, session } = await createWithSession();

    expect(
      await records.updateSession(session.id, { endedAt: '2001-01-01T00:00:00.000Z' }),
    ).toMatchObject({ endedAt: session.startedAt });
  });

  it('keeps every one of many concurrent saves', async () => {
    const { records, sessionId } = await createWithSession();
    const putts = [1, 2, 3, 4, 5].map(index => buildPutt({ sessionId, index }));

    await Promise.all(putts.map(records.savePutt));

    expect(listIds(await records.listPutts(sessionId))).toEqual(listIds(putts));
  });

  it('rejects a failed write, stores nothing, and accepts the retry', async () => {
    const { records, keyValueStorage, sessionId } = await createWithSession();
    const putt = buildPutt({ sessionId });

    keyValueStorage.controls.setWritesFailing(true);
    await expect(records.savePutt(putt)).rejects.toThrow('Storage write failed');
    expect(await records.listPutts(sessionId)).toEqual([]);

    keyValueStorage.controls.setWritesFailing(false);
    await records.savePutt(putt);
    expect(listIds(await records.listPutts(sessionId))).toEqual([putt.id]);
  });

  it('rejects a putt whose session is not stored', async () => {
    await expect(createTestRecords().records.savePutt(buildPutt())).rejects.toThrow(
      'is not stored',
    );
  });

  it('rejects a putt that could not be read back', async () => {
    const { records, sessionId } = await createWithSession();
    await expect(records.savePutt(buildPutt({ sessionId, speedMps: NaN }))).rejects.toThrow(
      'speedMps',
    );
  });

  it('does not recreate a deleted session on update', async () => {
    const { records, sessionId } = await createWithSession();
    await records.deleteSession(sessionId);

    expect(await records.updateSession(sessionId, { note: 'Late' })).toBeNull();
    expect(await records.getSession(sessionId)).toBeNull();
  });
});

describe('deleting', () => {
  it("leaves no key and no clip of a guest's session", async () => {
    const { records, entries, files, sessionId } = await createWithSession();
    await records.savePutt(buildPutt({ id: 'putt', sessionId, clipLocalUri: 'putt.mp4' }));
    await records.saveRound(buildRound({ sessionId }));
    files.controls.writeClip('putt.mp4', new Uint8Array(4));

    await records.deleteSession(sessionId);

    expect([...entries.keys()]).toEqual([]);
    expect(await files.listClips()).toEqual([]);
  });
});

describe('queries', () => {
  it('lists a session as open until it ends', async () => {
    const { records, session } = await createWithSession();
    expect(await records.listOpenSessions()).toEqual([session]);

    await records.updateSession(session.id, { endedAt: session.startedAt });
    expect(await records.listOpenSessions()).toEqual([]);
  });

  it('finds a round in progress until it finishes', async () => {
    const { records, sessionId } = await createWithSession();
    const round = await records.saveRound(buildRound({ sessionId }));
    expect(await records.findRoundInProgress()).toEqual(round);

    const finishedRound = await records.saveRound({ ...round, state: 'finished' });
    expect(await records.findRoundInProgress()).toBeNull();
    expect(await records.getSessionRound(sessionId)).toEqual(finishedRound);
  });

  it.each([1, 4, 12, 13])('pages through several years of sessions %i at a time', async limit => {
    const context = createTestRecords();
    const history = createSampleHistory({ dayCount: 800, sessionCount: 12, puttsPerSession: 1 });
    await seedRecords(context, history);

    const sessions = [];
    let cursor = null;
    do {
      const page = await context.records.listSessionPage({ cursor, limit });
      sessions.push(...page.sessions);
      cursor = page.nextCursor;
    } while (cursor);

    expect(sessions).toEqual(history.sessions);
  });

  it('selects activity by the time of its putts, not the start of its session', async () => {
    const context = createTestRecords();
    const resumed = buildSession({ startedAt: '2026-11-01T09:00:00.000Z' });
    const earlier = buildSession({ startedAt: '2027-01-05T09:00:00.000Z' });
    const putts = [
      buildPutt({ sessionId: resumed.id, index: 1, createdAt: '2026-11-01T09:01:00.000Z' }),
      buildPutt({ sessionId: resumed.id, index: 2, createdAt: '2027-01-05T15:00:00.000Z' }),
      buildPutt({ sessionId: earlier.id, createdAt: '2027-01-05T14:59:59.999Z' }),
    ];
    await seedRecords(context, { sessions: [resumed, earlier], putts });

    expect(await context.records.listActivitySince(new Date('2027-01-05T15:00:00.000Z'))).toEqual([
      { session: resumed, putts: putts.slice(0, 2) },
    ]);
  });
});

describe('owners', () => {
  it("hides one owner's records from another", async () => {
    const { records, owner, sessionId } = await createWithSession({ ownerId: 'mina' });
    owner.id = 'joon';

    expect(await records.getSession(sessionId)).toBeNull();
    expect((await records.listSessionPage()).sessions).toEqual([]);
  });

  it("stores writes that arrive after a sign-out under the session's account", async () => {
    const { records, entries, owner, sessionId } = await createWithSession({ ownerId: 'mina' });
    owner.id = 'guest';

    await records.saveSession(buildSession({ id: sessionId }));
    const putt = await records.savePutt(buildPutt({ sessionId }));

    expect([...entries.keys()].filter(key => !key.startsWith('v1/mina/'))).toEqual([]);
    owner.id = 'mina';
    expect(await records.listPutts(sessionId)).toEqual([putt]);
  });
});

import { mergeRemoteRecord } from '../../../src/services/sync/remoteRecords';
import { buildSession } from '../../../test/builders';
import createTestRecords from '../../../test/createTestRecords';

const buildStreak = (drillScore, dayIndex = 0) =>
  buildSession({
    drillType: 'streak',
    drillScore,
    startedAt: new Date(2026, 5, 1 + dayIndex).toISOString(),
  });

async function storeSessions(sessions) {
  const context = createTestRecords();
  await Promise.all(sessions.map(session => context.records.saveSession(session)));
  return context;
}

async function listBestScores(records, limit) {
  const sessions = await records.listBestDrillSessions('streak', limit);
  return sessions.map(session => session.drillScore);
}

async function countReadKeys(sessionCount) {
  const sessions = Array.from({ length: sessionCount }, (_, index) =>
    buildStreak(1 + (index % 3), index),
  );
  const { records, keyValueStorage } = await storeSessions(sessions);
  const multiGet = jest.spyOn(keyValueStorage, 'multiGet');
  await listBestScores(records, 2);
  return multiGet.mock.calls.flatMap(([keys]) => keys).length;
}

describe('listBestDrillSessions', () => {
  it('lists the positive scores of one drill in descending numeric order', async () => {
    const gateSession = buildSession({ drillType: 'gate', drillScore: 10 });
    const { records } = await storeSessions([
      ...[9, 100, 0, null, 12].map(buildStreak),
      gateSession,
    ]);

    expect(await listBestScores(records, 10)).toEqual([100, 12, 9]);
  });

  it('includes a session that was ended on another phone', async () => {
    const { records, database } = await storeSessions([buildStreak(3)]);
    await database.runTransaction('guest', partition =>
      mergeRemoteRecord(partition, 'session', buildStreak(8)),
    );

    expect(await listBestScores(records, 1)).toEqual([8]);
  });

  it('reads the same number of keys for a short and a long history', async () => {
    const keyCount = await countReadKeys(6);

    expect(keyCount).toBeGreaterThan(0);
    expect(await countReadKeys(120)).toBe(keyCount);
  });
});

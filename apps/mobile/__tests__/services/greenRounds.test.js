import { endRound, loadRound, saveRound, startRound } from '../../src/services/greenRounds';
import { buildPutt, buildSession } from '../../test/builders';
import createTestRecords from '../../test/createTestRecords';

const SETTINGS = { speedLevel: 3, slope: 'flat', firmness: 'medium' };

function startMode(records, mode) {
  return startRound(records, { mode, settings: SETTINGS, practiceDistanceM: 3 }, null);
}

/** Stores a putt, and resolves to what a restart before the round's own write would load. */
async function storePutt(records, round) {
  await records.savePutt(buildPutt({ sessionId: round.sessionId }));
  return loadRound(records, await records.getRound(round.id), null);
}

describe('loadRound', () => {
  it('plays a putt that was stored without its round', async () => {
    const { records } = createTestRecords();

    const { round, putts, isSaved } = await storePutt(records, await startMode(records, 'play18'));

    expect(round.holes[0].puttIds).toEqual([putts[0].id]);
    expect(isSaved).toBe(false);
  });
});

describe('saveRound', () => {
  it('ends no session before its start when the clock has been set back', async () => {
    const { records } = createTestRecords();
    const round = await startMode(records, 'play18');
    const startedAt = '2999-01-01T00:00:00.000Z';
    await records.updateSession(round.sessionId, { startedAt });

    await saveRound(records, { ...round, state: 'finished' });

    expect(await records.getSession(round.sessionId)).toMatchObject({ endedAt: startedAt });
  });
});

describe('endRound', () => {
  it.each([
    ['play18', 'abandoned'],
    ['practice', 'finished'],
  ])('leaves a %s round %s, and ends its session', async (mode, state) => {
    const { records } = createTestRecords();
    const { round } = await storePutt(records, await startMode(records, mode));

    await endRound(records, round);

    expect(await records.getRound(round.id)).toMatchObject({ state });
    expect(await records.listOpenSessions()).toEqual([]);
  });

  it('discards a round without putts', async () => {
    const { records } = createTestRecords();
    const round = await startMode(records, 'play18');

    await endRound(records, round);

    expect(await records.getSession(round.sessionId)).toBeNull();
  });
});

describe('startRound', () => {
  it('abandons the round in progress with every stored putt', async () => {
    const { records } = createTestRecords();
    const { round } = await storePutt(records, await startMode(records, 'play18'));

    await startMode(records, 'practice');

    expect(await records.getRound(round.id)).toMatchObject({
      state: 'abandoned',
      holes: round.holes,
    });
  });

  it('discards a green session whose round was never stored, and no camera session', async () => {
    const { records } = createTestRecords();
    const green = await records.saveSession(buildSession({ kind: 'green', endedAt: null }));
    const camera = await records.saveSession(buildSession({ endedAt: null }));

    await startMode(records, 'practice');

    expect(await records.getSession(green.id)).toBeNull();
    expect(await records.getSession(camera.id)).toEqual(camera);
  });
});

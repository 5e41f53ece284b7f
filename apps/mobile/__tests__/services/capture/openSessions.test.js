import { closeSession } from '../../../src/services/capture/openSessions';
import { buildPutt, buildSession } from '../../../test/builders';
import createTestRecords from '../../../test/createTestRecords';

describe('closeSession', () => {
  it('ends no session before its start when the clock has been set back', async () => {
    const { records } = createTestRecords();
    const startedAt = '2027-01-08T12:00:00.000Z';
    const { id } = await records.saveSession(buildSession({ startedAt, endedAt: null }));
    await records.savePutt(buildPutt({ sessionId: id }));

    const session = await closeSession(records, id, { endedAt: '2027-01-08T11:00:00.000Z' });

    expect(session.endedAt).toBe(startedAt);
  });
});

import createSessionPager from '../../src/services/createSessionPager';
import buildHistory from '../../test/buildHistory';
import createTestRecords from '../../test/createTestRecords';

async function storeSessions(sessionCount) {
  const { records } = createTestRecords();
  const { sessions } = buildHistory(
    Array.from({ length: sessionCount }, (_, daysAgo) => ({ daysAgo })),
  );
  await Promise.all(sessions.map(records.saveSession));
  return {
    records,
    sessionIds: sessions.map(session => session.id),
    readPages: createSessionPager(),
  };
}

const listIds = ({ sessions }) => sessions.map(session => session.id);

describe('createSessionPager', () => {
  it('reads the newest 20 sessions first', async () => {
    const { records, sessionIds, readPages } = await storeSessions(21);

    const result = await readPages(records, 1);

    expect(listIds(result)).toEqual(sessionIds.slice(0, 20));
    expect(result.hasNextPage).toBe(true);
  });

  it('stops at the oldest session', async () => {
    const { records, sessionIds, readPages } = await storeSessions(21);

    const result = await readPages(records, 5);

    expect(listIds(result)).toEqual(sessionIds);
    expect(result).toMatchObject({ pageCount: 2, hasNextPage: false });
  });

  it('reads each page once while the records are unchanged', async () => {
    const { records, readPages } = await storeSessions(41);
    jest.spyOn(records, 'listSessionPage');

    await readPages(records, 1);
    await readPages(records, 2);
    await readPages(records, 3);

    expect(records.listSessionPage).toHaveBeenCalledTimes(3);
  });

  it('drops a deleted session from a page that it has read', async () => {
    const { records, sessionIds, readPages } = await storeSessions(22);
    await readPages(records, 2);

    await records.deleteSession(sessionIds[0]);

    expect(listIds(await readPages(records, 2))).toEqual(sessionIds.slice(1));
  });
});

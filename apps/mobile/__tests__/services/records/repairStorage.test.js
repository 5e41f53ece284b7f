import { createSampleHistory } from '../../../dev/sampleHistory';
import { seedRecords } from '../../../dev/storedRecords';
import createTestRecords from '../../../test/createTestRecords';
import listCrashStates from '../../../test/sync/listCrashStates';

const history = createSampleHistory({ sessionCount: 2, puttsPerSession: 2 });
const [session] = history.sessions;
const [firstPutt, secondPutt] = history.putts;

const listActivity = ({ records }) => records.listActivitySince(new Date(0));

async function createEntries(changes = {}) {
  const context = createTestRecords();
  await seedRecords(context, history);
  return new Map([...context.entries, ...Object.entries(changes)]);
}

it.each(['{"id":', 'null', '[]', JSON.stringify({ ...firstPutt, speedMps: 'fast' })])(
  'quarantines an unreadable putt and opens the rest (%#)',
  async json => {
    const entries = await createEntries({ [`v1/guest/putt/${firstPutt.id}`]: json });

    expect(await createTestRecords({ entries }).records.listPutts(session.id)).toEqual([
      secondPutt,
    ]);
    expect(JSON.parse(entries.get(`v1/guest/quarantine/${firstPutt.id}`))).toEqual({
      type: 'putt',
      json,
    });
  },
);

it('keeps the putts of an unreadable session in a replacement', async () => {
  const entries = await createEntries({ [`v1/guest/session/${session.id}`]: '{' });

  expect((await listActivity(createTestRecords({ entries })))[0]).toMatchObject({
    session: { id: session.id, startedAt: firstPutt.createdAt, endedAt: secondPutt.createdAt },
    putts: [firstPutt, secondPutt],
  });
});

it('drops the index entries of a missing record', async () => {
  const entries = await createEntries();
  entries.delete(`v1/guest/putt/${firstPutt.id}`);

  expect(await createTestRecords({ entries }).records.listPutts(session.id)).toEqual([secondPutt]);
});

it.each(['v1/guest/index/putts', 'v1/journal'])(
  'rebuilds the same indexes when %s is corrupt',
  async key => {
    const entries = await createEntries({ [key]: '{' });
    entries.delete('v1/guest/index/sessions');

    await listActivity(createTestRecords({ entries }));

    expect(entries).toEqual(await createEntries());
  },
);

it('finishes a repair that a crash interrupted at any write', async () => {
  const crashStates = await listCrashStates(
    await createEntries({ 'v1/guest/index/putts': '{', 'v1/guest/index/sessions': '[]' }),
    listActivity,
  );

  for (const entries of crashStates) {
    await listActivity(createTestRecords({ entries }));
    expect(entries).toEqual(await createEntries());
  }
});

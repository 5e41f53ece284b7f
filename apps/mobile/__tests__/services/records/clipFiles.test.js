import { CLEANUP_DELAY_MS, scheduleClipCleanup } from '../../../src/services/records/clipFiles';
import { buildPutt, buildSession } from '../../../test/builders';
import createTestRecords from '../../../test/createTestRecords';
import { advanceTime } from '../../../test/sync/fakeClock';

jest.useFakeTimers();

const writeClip = ({ files }, name) => files.controls.writeClip(name, new Uint8Array(1));

async function listClipsAfterCleanup({ files }) {
  await advanceTime(CLEANUP_DELAY_MS);
  return (await files.listClips()).map(clip => clip.name);
}

it("deletes an orphan, but not another account's or a quarantined putt's clip", async () => {
  const context = createTestRecords({ ownerId: 'mina' });
  const { id: sessionId } = await context.records.saveSession(buildSession());
  await context.records.savePutt(buildPutt({ id: 'owned', sessionId, clipLocalUri: 'owned.mp4' }));
  context.entries.set('v1/mina/quarantine/corrupt', '{}');
  context.owner.id = 'guest';
  ['orphan.mp4', 'owned.mp4', 'corrupt.mp4'].forEach(name => writeClip(context, name));

  scheduleClipCleanup(context);

  expect(await listClipsAfterCleanup(context)).toEqual(['owned.mp4', 'corrupt.mp4']);
});

it('keeps a clip whose putt is still being saved', async () => {
  const context = createTestRecords();
  scheduleClipCleanup(context);

  writeClip(context, 'new.mp4');

  expect(await listClipsAfterCleanup(context)).toEqual(['new.mp4']);
});

it('deletes nothing when storage cannot be read', async () => {
  const context = createTestRecords();
  writeClip(context, 'unknown.mp4');
  context.keyValueStorage.controls.setReadsFailing(true);

  scheduleClipCleanup(context);

  expect(await listClipsAfterCleanup(context)).toEqual(['unknown.mp4']);
});

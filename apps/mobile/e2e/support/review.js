/** Drives the session summary and Replay. */

import { buildPutt, buildSession } from '../../test/builders';
import recordScenePutt from '../../test/recordScenePutt';
import { expect, getButton } from './fixtures';
import { seedRecords } from './records';

/** Returns a putt with a playable clip, which it writes to the fake file system. */
export async function buildPuttWithClip(page, fields, sceneOptions) {
  const putt = buildPutt(fields);
  const { clipBytes, replay } = recordScenePutt(putt, sceneOptions);
  const clipLocalUri = `${putt.id}.mp4`;
  await page.evaluate(
    ([name, bytes]) => window.fakes.files.controls.writeClip(name, bytes),
    [clipLocalUri, [...clipBytes]],
  );
  return { ...putt, replay, clipLocalUri };
}

/** Stores a session with one putt for each entry of `puttFields`, and resolves to the session. */
export async function seedSession(page, puttFields, sessionFields) {
  const session = buildSession(sessionFields);
  const putts = puttFields.map((fields, index) =>
    buildPutt({ ...fields, sessionId: session.id, index: index + 1 }),
  );
  await seedRecords(page, { sessions: [session], putts });
  return session;
}

export async function openSessionSummary(page, session) {
  await page.getByTestId('tab-Progress').click();
  await page.getByTestId(`session-row-${session.id}`).click();
  await expect(page.getByTestId('session-summary')).toBeVisible();
}

/** Drags the playhead to `fraction` of the track. */
export async function scrubReplay(page, t, fraction) {
  await expect(getButton(page, t('replay:nextFrame'))).toBeEnabled();
  const { x, y, width, height } = await page.getByTestId('replay-scrubber').boundingBox();
  await page.mouse.move(x + width / 10, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + fraction * width, y + height / 2, { steps: 4 });
  await page.mouse.up();
}

/** Resolves to what the fake share sheet received first. */
export async function waitForShare(page) {
  const handle = await page.waitForFunction(() => window.fakes.sharing.controls.shares[0]);
  return handle.jsonValue();
}

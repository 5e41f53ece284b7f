/** Drives Setup and the fake golfer on any screen that has a CaptureStage. */

import { expect } from './fixtures';
import { readRecords } from './records';

const TIME_SCALE = 10;

/** Calls one of the fake camera's controls, and resolves to its result. */
export function controlCamera(page, controlName, argument) {
  return page.evaluate(
    ([name, value]) => window.fakes.camera.controls[name](value),
    [controlName, argument],
  );
}

/** Shortens a test of many putts, which then renders and analyses a quarter of the frames. */
export function lowerFrameRate(page) {
  return controlCamera(page, 'setFrameRate', 60);
}

/** Waits for the state whose reason, or status if it has none, is `stateName`. */
export function waitForCaptureState(page, stateName) {
  return expect(page.getByTestId(`capture-${stateName}`)).toBeVisible();
}

export function listUtterances(page) {
  return page.evaluate(() => window.fakes.speech.controls.utterances.map(({ text }) => text));
}

export async function tapBall(page) {
  // The frame rate arrives with the notices, which can resize the camera.
  await expect(page.getByTestId('frame-rate')).toBeVisible();
  await page.mouse.click(...(await controlCamera(page, 'getBallViewPoint')));
  await expect(page.getByTestId('ball-locked')).toBeVisible();
}

export async function tapTarget(page) {
  await page.mouse.click(...(await controlCamera(page, 'getTargetViewPoint')));
}

/** In Setup: taps the ball and the hole, presses Start, and waits until capture is armed. */
export async function aimAndStart(page) {
  await controlCamera(page, 'setTimeScale', TIME_SCALE);
  await tapBall(page);
  await tapTarget(page);
  await page.getByTestId('start-putting').click();
  await waitForCaptureState(page, 'armed');
}

/** On Practice home: starts a session and goes through Setup. */
export async function startSession(page) {
  await page.getByTestId('start-session').click();
  await aimAndStart(page);
}

async function listPuttIds(page) {
  const { putts } = await readRecords(page);
  return putts.map(putt => putt.id);
}

/** Makes a stroke at once and does not wait for its putt. */
export function makeStroke(page, stroke = {}) {
  return controlCamera(page, 'strikePutt', { shouldPlaceNextBall: false, ...stroke });
}

async function makeStoredStroke(page, stroke) {
  const earlierIds = await listPuttIds(page);
  const outcome = await makeStroke(page, stroke);
  const hasNewPutt = async () => (await listPuttIds(page)).some(id => !earlierIds.includes(id));
  await expect.poll(hasNewPutt, { intervals: [100] }).toBe(true);
  return outcome;
}

/**
 * Places a ball, waits until capture is armed, and strikes. Resolves when the putt is stored, to
 * the true `{distanceM, launchSpeedMps}`. The result stays on screen until the next ball is placed.
 * @param {{speedMps?: number, startAngleDeg?: number}} [stroke]
 */
export async function strikePutt(page, stroke) {
  await controlCamera(page, 'showBall');
  await waitForCaptureState(page, 'armed');
  return makeStoredStroke(page, stroke);
}

/** Removes the ball and makes a stroke. Resolves when the failed putt is stored. */
export async function strikeWithoutBall(page) {
  await controlCamera(page, 'hideBall');
  await makeStoredStroke(page);
}

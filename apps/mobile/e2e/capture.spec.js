import {
  aimAndStart,
  controlCamera,
  listUtterances,
  startSession,
  strikePutt,
  strikeWithoutBall,
  tapBall,
  tapTarget,
} from './support/capture';
import { expect, getButton, test } from './support/fixtures';
import { readRecords } from './support/records';

async function readNumber(page, testId) {
  const text = await page.getByTestId(testId).innerText();
  return Number.parseFloat(text.replace('\u2212', '-'));
}

test.beforeEach(({ openAppAsGuest }) => openAppAsGuest());

test('acceptance 1: the first putt shows its measurements and is stored', async ({ page }) => {
  await expect(page.getByText('No putts yet — start a session')).toBeVisible();
  await startSession(page);
  await strikePutt(page, { speedMps: 2, startAngleDeg: -1.5 });

  expect(await readNumber(page, 'result-speed')).toBeCloseTo(2, 1);
  expect(Math.abs((await readNumber(page, 'result-angle')) + 1.5)).toBeLessThan(0.25);
  expect((await readNumber(page, 'result-distance')) / 3.28).toBeCloseTo(1, 1);
  expect(Math.abs((await readNumber(page, 'result-offline')) - 7.9)).toBeLessThan(1.3);
  await expect(page.getByTestId('result-side')).toHaveText('Left');

  await page.reload();
  await expect(page.getByTestId('today-putt-count')).toHaveText('1 putt');
  const { sessions, putts } = await readRecords(page);
  expect(putts).toMatchObject([{ sessionId: sessions[0].id, index: 1, status: 'analysed' }]);
  const clips = await page.evaluate(() => window.fakes.files.listClips());
  expect(clips).toMatchObject([{ name: putts[0].clipLocalUri }]);
});

test('acceptance 2: a denied camera shows the notice and opens settings', async ({ page }) => {
  await controlCamera(page, 'setPermission', 'denied');
  await page.getByTestId('start-session').click();

  await expect(page.getByText('Camera access is off')).toBeVisible();
  await getButton(page, 'Open settings').click();
  expect(await controlCamera(page, 'getSettingsOpenCount')).toBe(1);
});

test('acceptance 3: a stroke with no ball is a failed putt that the summary excludes', async ({
  page,
}) => {
  await controlCamera(page, 'setTimeScale', 10);
  await page.getByTestId('start-session').click();
  await expect(page.getByTestId('frame-rate')).toBeVisible();
  const ballPoint = await controlCamera(page, 'getBallViewPoint');
  await controlCamera(page, 'hideBall');
  await page.mouse.click(...ballPoint);
  await getButton(page, 'Continue anyway').click();
  await tapTarget(page);
  await getButton(page, 'Start putting').click();

  await strikeWithoutBall(page);
  await expect(page.getByText("Couldn't see the ball — check lighting and framing")).toBeVisible();

  await strikePutt(page);
  await getButton(page, 'End session').click();
  await expect(page.getByTestId('session-summary')).toContainText(/1\sputt(?!s)/);
  const { putts } = await readRecords(page);
  expect(putts.map(putt => putt.status)).toEqual(['failed', 'analysed']);
});

test('putts follow one another with no touch, and each is spoken', async ({ page }) => {
  await startSession(page);
  await strikePutt(page, { startAngleDeg: 2.5 });
  await strikePutt(page, { startAngleDeg: 0 });

  await expect
    .poll(() => listUtterances(page))
    .toEqual([
      'Ready',
      expect.stringMatching(/^1\d centimetres right\. [\d.]+ metres per second\. To calibrate/),
      'Ready',
      expect.stringMatching(/^On line\. [\d.]+ metres per second\.$/),
    ]);
});

test("after one calibration putt, a skidding ball's estimate is within 5%", async ({ page }) => {
  await startSession(page);
  const calibrationPutt = await strikePutt(page, { speedMps: 2.3 });
  expect(await readNumber(page, 'result-distance')).toBeGreaterThan(
    1.2 * calibrationPutt.distanceM,
  );

  await page.getByTestId('calibration-offer').click();
  await page.getByLabel('Distance rolled').fill(calibrationPutt.distanceM.toFixed(2));
  await getButton(page, 'Save calibration').click();

  const { distanceM } = await strikePutt(page, { speedMps: 2.5 });
  const estimateM = await readNumber(page, 'result-distance');
  expect(Math.abs(estimateM / distanceM - 1)).toBeLessThan(0.05);
});

test('dragging the target turns the line that putts are measured against', async ({ page }) => {
  await controlCamera(page, 'setTimeScale', 10);
  await page.getByTestId('start-session').click();
  await tapBall(page);
  await tapTarget(page);
  const [x, y] = await controlCamera(page, 'getTargetViewPoint');
  await page.mouse.down();
  await page.mouse.move(x + 40, y, { steps: 8 });
  await page.mouse.up();
  await getButton(page, 'Start putting').click();

  await strikePutt(page, { startAngleDeg: 0 });
  expect(await readNumber(page, 'result-angle')).toBeLessThan(-3);
});

test("the front camera's mirrored frames keep left and right", async ({ page }) => {
  await page.getByTestId('start-session').click();
  await getButton(page, 'Use the front camera').click();
  await aimAndStart(page);
  await strikePutt(page, { startAngleDeg: 2 });

  await expect(page.getByTestId('result-side')).toHaveText('Right');
});

test('a moved phone asks for the line again, then measures', async ({ page }) => {
  await startSession(page);
  await controlCamera(page, 'movePhone');
  await expect(page.getByText('The phone moved')).toBeVisible();

  await expect(page.getByTestId('ball-locked')).toBeVisible();
  await page.getByRole('radio', { name: 'Target' }).click();
  await tapTarget(page);
  await getButton(page, 'Confirm line').click();
  await strikePutt(page, { startAngleDeg: 0 });
  expect(Math.abs(await readNumber(page, 'result-angle'))).toBeLessThan(0.3);
});

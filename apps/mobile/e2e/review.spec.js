import { aimAndStart, startSession, strikePutt } from './support/capture';
import { expect, getButton, test } from './support/fixtures';
import { readRecords } from './support/records';
import { openSessionSummary, scrubReplay, seedSession, waitForShare } from './support/review';

const STROKE = { speedMps: 2, startAngleDeg: 4 };
const ROLLING_BALL_FRACTION = 0.75;

const listClips = page => page.evaluate(() => window.fakes.files.listClips());

async function getFrameNumber(page) {
  const slider = page.getByRole('slider', { name: 'Position in the stroke' });
  return Number(await slider.getAttribute('aria-valuenow'));
}

/** Resolves to the distance, in points, from the ball in the clip to the overlaid path. */
async function measurePathError(page) {
  const ball = await page.getByTestId('video-view').locator('circle[r="1"]').boundingBox();
  return page.getByTestId('replay-ball-path').evaluate(
    (path, [ballX, ballY]) => {
      const distances = Array.from({ length: path.getTotalLength() }, (_, length) => {
        const { x, y } = path.getPointAtLength(length).matrixTransform(path.getScreenCTM());
        return Math.hypot(x - ballX, y - ballY);
      });
      return Math.min(...distances);
    },
    [ball.x + ball.width / 2, ball.y + ball.height / 2],
  );
}

function readImage(page, uri) {
  return page.evaluate(async source => {
    const bitmap = await createImageBitmap(await (await fetch(source)).blob());
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context.drawImage(bitmap, 0, 0);
    return { width, height, edgeColor: [...context.getImageData(5, 0.6 * height, 1, 1).data] };
  }, uri);
}

test.beforeEach(({ openAppAsGuest }) => openAppAsGuest());

test('acceptance 4: Replay at 0.25× shows the clip with the overlaid path', async ({ page, t }) => {
  await startSession(page);
  await strikePutt(page, STROKE);

  await getButton(page, 'Replay').click();

  await expect(page.getByRole('radio', { name: '0.25×' })).toBeChecked();
  await expect(page.getByRole('img', { name: 'Ball path and target line' })).toBeVisible();
  await expect.poll(() => getFrameNumber(page)).toBeGreaterThan(10);
  await scrubReplay(page, t, ROLLING_BALL_FRACTION);
  await expect.poll(() => measurePathError(page)).toBeLessThan(2);

  await page.getByTestId('replay-screen').getByRole('button', { name: 'Next putt' }).click();
  await expect(page.getByTestId('replay-screen')).toBeHidden();
});

test("the overlaid path matches the front camera's mirrored clip", async ({ page, t }) => {
  await page.getByTestId('start-session').click();
  await getButton(page, 'Use the front camera').click();
  await aimAndStart(page);
  await strikePutt(page, STROKE);

  await getButton(page, 'Replay').click();
  await scrubReplay(page, t, ROLLING_BALL_FRACTION);

  await expect.poll(() => measurePathError(page)).toBeLessThan(2);
});

test('acceptance 7: Share opens the share sheet with an image and text', async ({ page }) => {
  await openSessionSummary(page, await seedSession(page, [STROKE, STROKE, STROKE]));

  await getButton(page, 'Share').click();

  const { uri, message } = await waitForShare(page);
  const turfColor = [0x0f, 0x4a, 0x33, 0xff];
  expect(await readImage(page, uri)).toEqual({ width: 1080, height: 1350, edgeColor: turfColor });
  expect(message).toContain('3 putts from 3.0 m');
  expect(message).toContain('Mean speed: 2.00 m/s');
});

test('acceptance 8: a deleted session leaves Progress and its clips are gone', async ({ page }) => {
  await startSession(page);
  await strikePutt(page, STROKE);
  await getButton(page, 'End session').click();
  await getButton(page, 'Done').click();
  const { sessions } = await readRecords(page);
  await openSessionSummary(page, sessions[0]);
  expect(await listClips(page)).toHaveLength(1);

  await getButton(page, 'Delete session').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Complete a session to see trends')).toBeVisible();
  await expect(page.getByTestId('session-row')).toHaveCount(0);
  expect(await listClips(page)).toEqual([]);
});

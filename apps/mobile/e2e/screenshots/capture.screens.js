import {
  controlCamera,
  makeStroke,
  startSession,
  strikePutt,
  strikeWithoutBall,
  tapBall,
  tapTarget,
  waitForCaptureState,
} from '../support/capture';
import { expect, getButton, test } from '../support/fixtures';

test.beforeEach(({ openAppAsGuest }) => openAppAsGuest());

test('setup', async ({ page, t, saveScreenshot }) => {
  await page.getByTestId('start-session').click();
  await expect(page.getByTestId('frame-rate')).toBeVisible();
  await saveScreenshot('setup-ball');

  const [ballX, ballY] = await controlCamera(page, 'getBallViewPoint');
  await page.mouse.click(ballX - 90, ballY - 40);
  await expect(page.getByTestId('ball-not-found')).toBeVisible();
  await saveScreenshot('setup-ball-not-found');

  await tapBall(page);
  await saveScreenshot('setup-target');
  await tapTarget(page);
  await saveScreenshot('setup-complete');

  await controlCamera(page, 'setFrameRate', 30);
  await controlCamera(page, 'setLight', 0.1);
  await expect(page.getByText(t('capture:framing.advice.tooDark'))).toBeVisible();
  await expect(page.getByText(t('capture:notice.lowFrameRate'))).toBeVisible();
  await saveScreenshot('setup-warnings');
});

test('camera problems', async ({ page, t, saveScreenshot }) => {
  await controlCamera(page, 'setPermission', 'denied');
  await page.getByTestId('start-session').click();
  await saveScreenshot('camera-denied');
  await getButton(page, t('close')).click();

  await controlCamera(page, 'setPermission', 'granted');
  await controlCamera(page, 'setCameraAvailable', false);
  await page.getByTestId('start-session').click();
  await saveScreenshot('camera-unavailable');
  await getButton(page, t('close')).click();

  await controlCamera(page, 'setCameraAvailable', true);
  await page.getByTestId('start-session').click();
  await waitForCaptureState(page, 'setup');
  await controlCamera(page, 'failCamera');
  await saveScreenshot('camera-failed');
});

test('capture and results', async ({ page, t, saveScreenshot }) => {
  await startSession(page);
  await saveScreenshot('capture-first');

  await strikePutt(page, { speedMps: 2.03, startAngleDeg: -1.6 });
  await saveScreenshot('result-calibration-offer');
  await controlCamera(page, 'showBall');
  await waitForCaptureState(page, 'armed');
  await saveScreenshot('capture-calibration-offer');
  await page.getByTestId('calibration-offer').click();
  await saveScreenshot('calibration');
  await page.getByLabel(t('calibration:distance')).fill('99');
  await getButton(page, t('calibration:save')).click();
  await saveScreenshot('calibration-error');
  await getButton(page.getByRole('dialog'), t('close')).click();
  await getButton(page, t('calibration:skip')).click();

  await strikePutt(page, { speedMps: 2.02, startAngleDeg: 1.4 });
  await saveScreenshot('result');
  await page.getByTestId('next-putt').click();
  await saveScreenshot('capture-waiting');
  await controlCamera(page, 'showBall');
  await waitForCaptureState(page, 'armed');
  await saveScreenshot('capture-armed');

  await page.getByTestId('edit-target').click();
  await saveScreenshot('capture-target');
  await getButton(page, t('done')).click();
  await getButton(page, t('capture:pause')).click();
  await saveScreenshot('capture-paused');
  await getButton(page, t('close')).click();
  await saveScreenshot('capture-end');
});

test('failed putt', async ({ page, t, saveScreenshot }) => {
  await startSession(page);
  await strikeWithoutBall(page);
  await saveScreenshot('result-failed');
  await getButton(page, t('capture:result.delete')).click();
  await saveScreenshot('capture-undo');
});

test('capture problems', async ({ page, t, saveScreenshot }) => {
  const setWritesFailing = isFailing =>
    page.evaluate(
      value => window.fakes.keyValueStorage.controls.setWritesFailing(value),
      isFailing,
    );

  await page.evaluate(() => window.fakes.files.controls.setFreeBytes(100e6));
  await startSession(page);
  await saveScreenshot('capture-low-storage');

  await setWritesFailing(true);
  await makeStroke(page);
  await waitForCaptureState(page, 'saveFailed');
  await saveScreenshot('capture-save-failed');
  await setWritesFailing(false);
  await getButton(page, t('retry')).click();
  await saveScreenshot('result-no-clip');

  await controlCamera(page, 'showBall');
  await waitForCaptureState(page, 'armed');
  await controlCamera(page, 'movePhone');
  await waitForCaptureState(page, 'setup');
  await saveScreenshot('setup-phone-moved');
});

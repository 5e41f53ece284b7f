import { getButton, test } from '../support/fixtures';
import { seedSession } from '../support/review';

test('tempo', async ({ page, t, openAppAsGuest, saveScreenshot }) => {
  await openAppAsGuest();
  await page.getByTestId('tab-Tempo').click();
  await saveScreenshot('tempo');

  await page.evaluate(() => window.fakes.audio.controls.setFailing(true));
  await getButton(page, t('tempo:start')).click();
  await saveScreenshot('tempo-error');
});

test('measured tempo', async ({ page, t, openAppAsGuest, saveScreenshot }) => {
  await openAppAsGuest();
  await seedSession(page, [{ backstrokeMs: 640, forwardMs: 290 }]);
  await page.getByTestId('tab-Tempo').click();
  await page.getByTestId('adopt-tempo').scrollIntoViewIfNeeded();
  await page.getByTestId('measured-tempo').scrollIntoViewIfNeeded();
  await saveScreenshot('tempo-measured');

  await page.getByTestId('adopt-tempo').click();
  await getButton(page, t('tempo:start')).click();
  await saveScreenshot('tempo-playing');
});

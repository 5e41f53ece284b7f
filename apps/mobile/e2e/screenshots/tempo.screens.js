import { getButton, test } from '../support/fixtures';

test('tempo', async ({ page, t, openAppAsGuest, saveScreenshot }) => {
  await openAppAsGuest();
  await page.getByTestId('tab-Tempo').click();
  await saveScreenshot('tempo');

  await page.evaluate(() => window.fakes.audio.controls.setFailing(true));
  await getButton(page, t('tempo:start')).click();
  await saveScreenshot('tempo-error');
});

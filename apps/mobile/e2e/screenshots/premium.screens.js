import { getButton, test } from '../support/fixtures';

const setOutcome = (page, outcome) =>
  page.evaluate(value => window.fakes.billing.controls.setOutcome(value), outcome);

test('premium', async ({ page, t, openAppAsGuest, saveScreenshot }) => {
  await openAppAsGuest();
  await setOutcome(page, 'unreachable');
  await page.getByTestId('tab-Profile').click();
  await getButton(page, t('profile:plan.upgrade')).click();
  await saveScreenshot('premium-unavailable');

  await setOutcome(page, 'refuse');
  await getButton(page, t('retry')).click();
  await saveScreenshot('premium');

  await page.getByTestId('purchase-premium').click();
  await saveScreenshot('premium-refused');

  await setOutcome(page, 'grant');
  await page.getByTestId('purchase-premium').click();
  await saveScreenshot('premium-granted');
});

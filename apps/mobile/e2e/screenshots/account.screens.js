import { createEmail, requestCode, setConnectionType } from '../support/account';
import { expect, getButton } from '../support/fixtures';
import { test } from '../support/server';

test('sign-in', async ({ page, t, server, openApp, saveScreenshot }) => {
  const email = createEmail();
  await openApp({ api: server.url });
  await expect(page.getByTestId('email-input')).toBeVisible();
  await saveScreenshot('sign-in');

  await page.getByTestId('email-input').fill('mina@example');
  await page.getByTestId('request-code').click();
  await saveScreenshot('sign-in-invalid');

  await setConnectionType(page, 'none');
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('request-code').click();
  await saveScreenshot('sign-in-unreachable');

  await setConnectionType(page, 'wifi');
  await requestCode(page, email);
  const codeInput = page.getByTestId('code-input');
  const wrongCode = server.getCode(email) === '482917' ? '482918' : '482917';
  await codeInput.fill('482');
  await saveScreenshot('code');

  await setConnectionType(page, 'none');
  await codeInput.fill(wrongCode);
  await saveScreenshot('code-unreachable');

  await setConnectionType(page, 'wifi');
  await getButton(page, t('account:errors.retry')).click();
  await expect(getButton(page, t('retry'))).toBeVisible();
  await saveScreenshot('code-wrong');

  for (let attempt = 2; attempt <= 5; attempt += 1) {
    await getButton(page, t('retry')).click();
    await codeInput.fill(wrongCode);
  }
  await expect(page.getByText(t('account:errors.locked'))).toBeVisible();
  await saveScreenshot('code-locked');

  await getButton(page, t('account:code.changeEmail')).click();
  await page.getByTestId('request-code').click();
  await saveScreenshot('sign-in-locked');
});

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

test('sign-in failures', async ({ page, t, server, openApp, saveScreenshot }) => {
  const email = createEmail();
  const failCodeRequest = async (status, json) => {
    await page.route(`${server.url}/auth/code`, route => route.fulfill({ status, json }), {
      times: 1,
    });
    await page.getByTestId('request-code').click();
  };
  await openApp({ api: server.url });
  await page.getByTestId('email-input').fill(email);

  await failCodeRequest(429, { code: 'throttled', retryAfterSeconds: 600 });
  await expect(page.getByText(t('account:errors.throttled'))).toBeVisible();
  await saveScreenshot('sign-in-rate-limited');

  await failCodeRequest(503, { code: 'mail_unavailable' });
  await expect(page.getByText(t('account:errors.mailUnavailable'))).toBeVisible();
  await saveScreenshot('sign-in-mail-unavailable');

  await requestCode(page, email);
  await page.evaluate(() => window.fakes.keyValueStorage.controls.setWritesFailing(true));
  await page.getByTestId('code-input').fill(server.getCode(email));
  await expect(page.getByText(t('account:errors.storage'))).toBeVisible();
  await saveScreenshot('code-storage-error');

  await page.clock.setSystemTime(Date.now() + 11 * 60_000);
  await page.getByTestId('code-input').clear();
  await page.getByTestId('code-input').fill(server.getCode(email));
  await expect(page.getByText(t('account:errors.expiredCode'))).toBeVisible();
  await saveScreenshot('code-expired');
});

test('start-up after a failed read', async ({ page, t, openApp, saveScreenshot }) => {
  await page.addInitScript(() => {
    const { getItem } = Storage.prototype;
    Storage.prototype.getItem = function getItemOrFail(key) {
      if (key === 'storage:v1/account') {
        throw new Error(`Cannot read ${key}`);
      }
      return getItem.call(this, key);
    };
  });
  await openApp();
  await expect(page.getByText(t('loadError.title'))).toBeVisible();
  await saveScreenshot('startup-error');
});

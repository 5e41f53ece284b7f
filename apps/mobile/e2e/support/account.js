/** Drives sign-in and sync. The page must be opened with `{api: server.url}`. */

import { randomUUID } from 'crypto';
import { expect } from './fixtures';

/** Returns an address that no other test on the same server uses. */
export function createEmail() {
  return `mina.${randomUUID().slice(0, 6)}@example.com`;
}

/** Starts on the sign-in screen, and ends on the code screen. */
export async function requestCode(page, email) {
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('request-code').click();
  await expect(page.getByTestId('code-input')).toBeVisible();
}

/** Signs in from the sign-in screen or from a guest's tabs, and resolves to `email`. */
export async function signIn(page, server, email = createEmail()) {
  const profileTab = page.getByTestId('tab-Profile');
  await expect(profileTab.or(page.getByTestId('email-input'))).toBeVisible();
  if (await profileTab.isVisible()) {
    await profileTab.click();
    await page.getByTestId('open-sign-in').click();
  }
  await requestCode(page, email);
  await page.getByTestId('code-input').fill(server.getCode(email));
  await expect(profileTab).toBeVisible();
  return email;
}

/** Opens Profile and waits for `status`, a value of `getSyncStatus`. */
export async function waitForSyncStatus(page, status = 'synced') {
  await page.getByTestId('tab-Profile').click();
  await expect(page.getByTestId(`sync-status-${status}`)).toBeVisible({ timeout: 60_000 });
}

/** @param {'wifi' | 'cellular' | 'none'} connectionType */
export function setConnectionType(page, connectionType) {
  return page.evaluate(
    type => window.fakes.network.controls.setConnectionType(type),
    connectionType,
  );
}

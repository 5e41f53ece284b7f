import { buildPutt, buildSession } from '../../test/builders';
import { setConnectionType, signIn, waitForSyncStatus } from '../support/account';
import { expect, getButton } from '../support/fixtures';
import { seedRecords } from '../support/records';
import { test as base } from '../support/server';

const test = base.extend({
  /** Opens the sheet of the row with `testId`, saves its screenshot, and closes it. */
  saveSheet: ({ page, t, saveScreenshot }, provideFixture) =>
    provideFixture(async (testId, name) => {
      await page.getByTestId(testId).click();
      await saveScreenshot(name);
      await getButton(page, t('close')).click();
      await expect(getButton(page, t('close'))).toBeHidden();
    }),
});

async function seedPuttWithClip(page, puttFields) {
  const session = buildSession();
  const putt = buildPutt({ sessionId: session.id, ...puttFields });
  const clipLocalUri = `${putt.id}.mp4`;
  await page.evaluate(
    name => window.fakes.files.controls.writeClip(name, new Uint8Array(1000)),
    clipLocalUri,
  );
  await seedRecords(page, { sessions: [session], putts: [{ ...putt, clipLocalUri }] });
}

test('profile of a guest', async ({ page, t, openAppAsGuest, saveScreenshot, saveSheet }) => {
  await openAppAsGuest();
  await page.getByTestId('tab-Profile').click();
  await saveScreenshot('profile-guest');
  await saveSheet('open-sign-in', 'sign-in-from-profile');
  await saveSheet('language-row', 'profile-language');
  await saveSheet('clip-storage-row', 'profile-clips-empty');
  await saveSheet('delete-data-row', 'profile-delete-guest');

  for (const name of ['about', 'privacy', 'terms']) {
    await getButton(page, t(`documents:${name}.title`)).click();
    await saveScreenshot(`document-${name}`);
    await getButton(page, t('back')).click();
  }
});

test('profile of an account', async ({ page, t, server, openApp, saveScreenshot, saveSheet }) => {
  await openApp({ api: server.url });
  await signIn(page, server);
  await seedPuttWithClip(page);
  await waitForSyncStatus(page);
  await saveScreenshot('profile');
  await saveSheet('account-card', 'profile-sync');

  await page.route(`${server.url}/**`, route => route.abort());
  await seedPuttWithClip(page, { targetDistanceM: 50 });
  await waitForSyncStatus(page, 'retrying');
  await saveSheet('account-card', 'profile-sync-retrying');

  await page.unrouteAll();
  await waitForSyncStatus(page, 'rejected');
  await saveSheet('account-card', 'profile-sync-rejected');

  await setConnectionType(page, 'none');
  await saveSheet('account-card', 'profile-sync-offline');

  await getButton(page, t('documents:terms.title')).scrollIntoViewIfNeeded();
  await saveScreenshot('profile-end');
  await page.getByTestId('clip-storage-row').click();
  await saveScreenshot('profile-clips');
  await getButton(page, t('profile:clips.removeAll')).click();
  await saveScreenshot('profile-clips-confirm');
  await getButton(page, t('close')).click();
  await saveSheet('sign-out-row', 'profile-sign-out');

  await getButton(page, t('profile:plan.upgrade')).click();
  await page.getByTestId('purchase-premium').click();
  await page.getByTestId('account-card').scrollIntoViewIfNeeded();
  await saveScreenshot('profile-premium');

  await page.getByTestId('delete-data-row').click();
  await getButton(page, t('delete')).click();
  await saveScreenshot('profile-delete-account-error');

  await setConnectionType(page, 'wifi');
  await getButton(page, t('delete')).click();
  await expect(page.getByText(t('account:signOutReasons.account_deleted'))).toBeVisible();
  await saveScreenshot('sign-in-account-deleted');
});

test('profile during uploads', async ({ page, t, server, openApp, saveSheet }) => {
  const suspendRequests = path => page.route(`${server.url}${path}`, () => {});
  await openApp({ api: server.url });
  await suspendRequests('/changes?*');
  await signIn(page, server);
  await waitForSyncStatus(page, 'syncing');
  await saveSheet('account-card', 'profile-sync-syncing');

  await page.unrouteAll();
  await suspendRequests('/putts/*');
  await seedPuttWithClip(page);
  await waitForSyncStatus(page, 'uploadingRecords');
  await saveSheet('account-card', 'profile-sync-uploading-records');

  await page.unrouteAll();
  await suspendRequests('/clips/*');
  await seedPuttWithClip(page);
  await waitForSyncStatus(page, 'uploadingClips');
  await saveSheet('account-card', 'profile-sync-uploading-clips');

  await page.getByRole('switch', { name: t('profile:clips.wifiOnly') }).click();
  await setConnectionType(page, 'cellular');
  await saveSheet('account-card', 'profile-sync-waiting-for-wifi');
});

test('failed and forced sign-out', async ({ page, t, server, openApp, saveScreenshot }) => {
  await openApp({ api: server.url });
  await signIn(page, server);
  await waitForSyncStatus(page);
  await page.evaluate(() => window.fakes.keyValueStorage.controls.setWritesFailing(true));
  await page.getByTestId('sign-out-row').click();
  await getButton(page.getByRole('dialog'), t('profile:signOut.label')).click();
  await saveScreenshot('profile-sign-out-error');

  await page.evaluate(() => window.fakes.tokenStorage.clearTokens());
  await page.reload();
  await expect(page.getByText(t('account:signOutReasons.invalid_token'))).toBeVisible();
  await saveScreenshot('sign-in-forced');
});

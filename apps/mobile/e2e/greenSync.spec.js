import { signIn, waitForSyncStatus } from './support/account';
import { strikePutt } from './support/capture';
import { expect, getButton, openPreview } from './support/fixtures';
import { startRound } from './support/green';
import { readRecords } from './support/records';
import { test } from './support/server';

test('a round reaches a second phone through the server', async ({
  browser,
  page,
  server,
  openApp,
}) => {
  await openApp({ api: server.url });
  const email = await signIn(page, server);
  await startRound(page, 'play18');
  await strikePutt(page, { speedMps: 0.8, startAngleDeg: 0 });
  await getButton(page, 'End round').click();
  await page.getByTestId('confirm-end-round').click();
  await getButton(page, 'Done').click();
  await waitForSyncStatus(page);

  const otherPage = await browser.newPage();
  await openPreview(otherPage, { api: server.url });
  await signIn(otherPage, server, email);
  await otherPage.getByTestId('tab-Progress').click();
  await otherPage.getByTestId('session-row').click();

  await expect(otherPage.getByText('Ended early: 0 of 18 holes · 1 putt')).toBeVisible();
  expect((await readRecords(otherPage)).rounds).toMatchObject((await readRecords(page)).rounds);
  await otherPage.close();
});

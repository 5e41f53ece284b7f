import fs from 'fs/promises';
import { setConnectionType, signIn, waitForSyncStatus } from './support/account';
import { startSession, strikePutt } from './support/capture';
import { expect, getButton, openPreview } from './support/fixtures';
import { readRecords } from './support/records';
import { test } from './support/server';

const readPutts = async page => (await readRecords(page)).putts;
const listSyncedFlags = async page => (await readPutts(page)).map(putt => putt.synced);
const readClip = (page, name) =>
  page.evaluate(clipName => window.fakes.files.getClipUri(clipName), name);

async function countClipFiles(server) {
  const entries = await fs.readdir(server.clipDirectory, { recursive: true, withFileTypes: true });
  return entries.filter(entry => entry.isFile()).length;
}

test('acceptance 11: putts recorded offline sync on reconnection and reach a second phone', async ({
  browser,
  page,
  server,
  openApp,
}) => {
  test.slow();
  const earlierFileCount = await countClipFiles(server);
  await openApp({ api: server.url });
  const email = await signIn(page, server);

  await test.step('record three putts offline', async () => {
    await setConnectionType(page, 'none');
    await startSession(page);
    for (const startAngleDeg of [-1, 0, 2]) {
      await strikePutt(page, { speedMps: 2, startAngleDeg });
    }
    expect(await listSyncedFlags(page)).toEqual([false, false, false]);
  });

  await test.step('reconnect', async () => {
    await setConnectionType(page, 'wifi');
    await expect
      .poll(() => readPutts(page))
      .toMatchObject(Array(3).fill({ synced: true, clipRemoteKey: expect.any(String) }));
    expect((await readRecords(page)).sessions).toMatchObject([{ synced: true }]);
    await getButton(page, 'End session').click();
  });

  const putts = await readPutts(page);
  const secondPage = await browser.newPage();

  await test.step('receive the putts on a second phone', async () => {
    await openPreview(secondPage, { api: server.url });
    await signIn(secondPage, server, email);
    await waitForSyncStatus(secondPage);
    expect(await readPutts(secondPage)).toEqual(
      putts.map(putt => ({ ...putt, clipLocalUri: null })),
    );
  });

  await test.step('download each clip by replaying it', async () => {
    await secondPage.getByTestId('tab-Progress').click();
    await secondPage.getByTestId('session-row').click();
    for (const { index, clipLocalUri } of putts) {
      await secondPage.getByTestId(`putt-row-${index}`).click();
      await getButton(secondPage, 'Download video').click();
      await expect(secondPage.getByTestId('replay-scrubber')).toBeVisible();
      await expect
        .poll(() => readClip(secondPage, clipLocalUri))
        .toBe(await readClip(page, clipLocalUri));
      await getButton(secondPage, 'Close').click();
    }
  });

  await test.step('delete the account on the second phone', async () => {
    await secondPage.reload();
    await secondPage.getByTestId('tab-Profile').click();
    await secondPage.getByTestId('delete-data-row').click();
    await getButton(secondPage, 'Delete').click();

    await expect(page.getByText('Your account was deleted')).toBeVisible();
    await expect.poll(() => page.evaluate(() => window.fakes.files.listClips())).toEqual([]);
    await expect.poll(() => countClipFiles(server)).toBe(earlierFileCount);
  });
  await secondPage.close();
});

import findTickOnsets from '../test/findTickOnsets';
import { expect, getButton, test } from './support/fixtures';

const getPlayback = page => page.evaluate(() => window.fakes.audio.controls.getPlayback());

async function startTempo(page) {
  await getButton(page, 'Start tempo').click();
  await expect.poll(() => getPlayback(page)).not.toBeNull();
}

test.beforeEach(async ({ page, openAppAsGuest }) => {
  await openAppAsGuest();
  await page.getByTestId('tab-Tempo').click();
});

test('acceptance 6: 75 bpm at 2:1 ticks at 800 ms intervals in a 2:1 pattern', async ({ page }) => {
  await expect(page.getByTestId('tempo-bpm')).toHaveText('75 bpm');
  await expect(page.getByRole('radio', { name: '2:1' })).toBeChecked();

  await startTempo(page);

  const onsetsMs = findTickOnsets((await getPlayback(page)).wav).map(Math.round);
  expect(onsetsMs.slice(0, 9)).toEqual([0, 533, 800, 1600, 2400, 3200, 4000, 4533, 4800]);
});

test('the pendulum swings while the trainer plays', async ({ page }) => {
  await startTempo(page);

  await expect(page.getByTestId('pendulum-putter')).not.toHaveCSS(
    'transform',
    'matrix(1, 0, 0, 1, 0, 0)',
  );
});

test('leaving the tab stops the trainer', async ({ page }) => {
  await startTempo(page);

  await page.getByTestId('tab-Practice').click();

  await expect.poll(() => getPlayback(page)).toBeNull();
});

test('the preset survives a restart', async ({ page }) => {
  await getButton(page, 'Faster').click();
  await page.getByRole('radio', { name: '3:1' }).click();

  await page.reload();
  await page.getByTestId('tab-Tempo').click();

  await expect(page.getByTestId('tempo-bpm')).toHaveText('76 bpm');
  await expect(page.getByRole('radio', { name: '3:1' })).toBeChecked();
});

import { listUtterances, lowerFrameRate, strikePutt } from './support/capture';
import { expect, getButton, test } from './support/fixtures';
import { resumeRound, skipResult, startRound, strikeIdealPutt } from './support/green';
import { readRecords } from './support/records';

const HOLE_COUNT = 18;

test('acceptance 9: a putt on a flat green of stimp 9 is judged by its speed', async ({
  page,
  openAppAsGuest,
}) => {
  const banner = page.getByTestId('green-result');
  await openAppAsGuest();
  await startRound(page, 'practice');

  await test.step('3 m at 2.0 m/s is holed', async () => {
    await strikePutt(page, { speedMps: 2, startAngleDeg: 0 });
    await expect(banner).toHaveText('Holed');
  });

  await test.step('3 m at 1.7 m/s misses by 63 cm', async () => {
    await strikePutt(page, { speedMps: 1.7, startAngleDeg: 0 });
    // 1 cm is 0.2% of the measured speed. The Jest test of this screen gives the speed exactly.
    await expect(banner).toHaveText(/^Missed by 6[2-4] cm$/);
  });

  await test.step('2 m at 1.7 m/s is holed', async () => {
    await getButton(page, 'Change distance').click();
    await page.getByRole('dialog').getByRole('textbox').fill('2');
    await getButton(page, 'Done').click();
    await expect(page.getByTestId('green-distance')).toHaveText('2.0 m');
    await strikePutt(page, { speedMps: 1.7, startAngleDeg: 0 });
    await expect(banner).toHaveText('Holed');
  });
});

test('acceptance 10: finishing 18 holes shows a summary with 18 rows and a total', async ({
  page,
  t,
  openAppAsGuest,
}) => {
  test.slow();
  const readRound = async () => (await readRecords(page)).rounds[0];
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openAppAsGuest();
  await startRound(page, 'play18');

  // The first putt rolls about 50 cm, and the app restarts before the second.
  await strikePutt(page, { speedMps: 0.8, startAngleDeg: 0 });
  await page.reload();
  await lowerFrameRate(page);
  await resumeRound(page, t);
  while ((await readRound()).state === 'in_progress') {
    await strikeIdealPutt(page);
    await skipResult(page);
  }

  await expect(page.getByTestId('scorecard-row')).toHaveCount(HOLE_COUNT);
  const { rounds, putts } = await readRecords(page);
  const expectedTotal = putts.length + rounds[0].holes.filter(hole => hole.isConceded).length;
  expect(expectedTotal).toBeGreaterThan(HOLE_COUNT);
  await expect(page.getByTestId('scorecard-total')).toHaveText(String(expectedTotal));
  const announcedHoles = (await listUtterances(page)).filter(text => text.startsWith('Hole '));
  expect(announcedHoles).toHaveLength(HOLE_COUNT - 1);
});

test('acceptance 12: the Green tab is absent in an ineligible region', async ({
  page,
  openAppAsGuest,
}) => {
  await openAppAsGuest({ region: 'US' });
  await expect(page.getByTestId('tab-Progress')).toBeVisible();
  await expect(page.getByTestId('tab-Green')).toHaveCount(0);

  await page.evaluate(() => window.fakes.locale.controls.updateLocale({ region: 'KR' }));

  await expect(page.getByTestId('tab-Green')).toBeVisible();
});

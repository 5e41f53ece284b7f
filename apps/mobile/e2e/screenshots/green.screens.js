import { buildGame, playPutts, repeatStroke, toRecords } from '../../test/greenBuilders';
import { strikePutt } from '../support/capture';
import { expect, getButton, test } from '../support/fixtures';
import { openRoundSummary, resumeRound, startRound } from '../support/green';
import { seedRecords } from '../support/records';

const ONE_PUTT = [{}];
const TWO_PUTTS = [{ speedFactor: 0.6 }, {}];
const THREE_PUTTS = [{ speedFactor: 0.3 }, { speedFactor: 0.3 }, {}];
const FIVE_MISSES = repeatStroke(5, { speedFactor: 0.2 });
const SIX_HOLES = [TWO_PUTTS, ONE_PUTT, TWO_PUTTS, TWO_PUTTS, THREE_PUTTS, ONE_PUTT].flat();
const PRACTICE_STROKES = [
  { speedFactor: 0.88, startAngleDeg: 1 },
  {},
  { speedFactor: 1.03, startAngleDeg: -2.5 },
  { speedFactor: 0.95, startAngleDeg: 4 },
];

async function waitForAddress(page) {
  await expect(page.getByTestId('green-aim')).toBeVisible();
  // The scene's camera takes a second to reach the next lie.
  await page.waitForTimeout(600);
}

test.beforeEach(({ openAppAsGuest }) => openAppAsGuest());

test('starting line', async ({ page, t, saveScreenshot }) => {
  await page.getByTestId('tab-Green').click();
  await saveScreenshot('starting-line-practice');
  await page.getByRole('radio', { name: t('green:slopes.moderate') }).click();
  await page.getByTestId('green-mode-play18').click();
  await saveScreenshot('starting-line-play');

  await seedRecords(page, toRecords(playPutts(buildGame(), SIX_HOLES)));
  await page.getByTestId('tab-Green').click();
  await saveScreenshot('starting-line-resume');
  await page.getByTestId('start-round').click();
  await saveScreenshot('starting-line-replace');
});

[
  [1, 0],
  [7, 1],
  [15, 4],
].forEach(([distanceM, slopePct]) => {
  test(`green at ${distanceM} m and ${slopePct}%`, async ({ page, t, saveScreenshot }) => {
    const game = buildGame({ hole: { distanceM, slopePct, slopeSide: 'left' } });
    await seedRecords(page, toRecords(playPutts(game, ONE_PUTT)));
    await resumeRound(page, t);
    await saveScreenshot(`green-${distanceM}m-address`);
    await strikePutt(page, { speedMps: 1.1 * Math.sqrt(distanceM + 1.2), startAngleDeg: 5 });
    await expect(page.getByTestId('green-result')).toBeVisible();
    await saveScreenshot(`green-${distanceM}m-missed`);
    await waitForAddress(page);
    await saveScreenshot(`green-${distanceM}m-second-putt`);
  });
});

test('green play', async ({ page, t, saveScreenshot }) => {
  const game = buildGame({ hole: { distanceM: 3.6, slopePct: 2.5, slopeSide: 'right' } });
  await seedRecords(page, toRecords(playPutts(game, SIX_HOLES)));
  await resumeRound(page, t);
  await saveScreenshot('green-play-address');
  await strikePutt(page, { speedMps: 0.2 });
  await saveScreenshot('green-play-failed-putt');

  await strikePutt(page, { speedMps: 2.13, startAngleDeg: 1.6 });
  await saveScreenshot('green-play-rolling');
  await expect(page.getByTestId('green-result')).toBeVisible();
  await saveScreenshot('green-play-conceded');

  await strikePutt(page, { speedMps: 2.21, startAngleDeg: 0 });
  await expect(page.getByTestId('green-result')).toBeVisible();
  await saveScreenshot('green-play-holed');
  await getButton(page, t('green:modes.play18.end')).click();
  await saveScreenshot('green-play-end');
});

test('green play at the putt limit, with a failed save', async ({ page, t, saveScreenshot }) => {
  await seedRecords(page, toRecords(playPutts(buildGame(), FIVE_MISSES.slice(1))));
  await resumeRound(page, t);
  await page.evaluate(() => {
    const { keyValueStorage } = window.fakes;
    const { setItem } = keyValueStorage;
    keyValueStorage.setItem = (key, value) =>
      value.includes('aimOffsetsDeg')
        ? Promise.reject(new Error('The write of a round failed'))
        : setItem(key, value);
  });
  await strikePutt(page, { speedMps: 0.8, startAngleDeg: 0 });
  await expect(page.getByTestId('green-result')).toBeVisible();
  await saveScreenshot('green-play-putt-limit');
  await expect(page.getByText(t('green:play.saveError'))).toBeVisible();
  await saveScreenshot('green-play-save-error');
});

test('green practice', async ({ page, t, saveScreenshot }) => {
  const game = buildGame({ mode: 'practice', slope: 'severe' });
  await seedRecords(page, toRecords(playPutts(game, PRACTICE_STROKES)));
  await resumeRound(page, t);
  await saveScreenshot('green-practice-traces');
  await page.getByRole('switch', { name: t('green:play.idealLine') }).click();
  await getButton(page, t('green:play.rotateLeft')).click();
  await saveScreenshot('green-practice-ideal-line');
  await getButton(page, t('green:play.changeDistance')).click();
  await saveScreenshot('green-practice-distance');
});

test('green practice before a putt', async ({ page, t, saveScreenshot }) => {
  await startRound(page, 'practice');
  await saveScreenshot('green-practice-empty');
  await getButton(page, t('green:modes.practice.end')).click();
  await saveScreenshot('green-practice-empty-end');
});

test('round summary', async ({ page, saveScreenshot }) => {
  await openRoundSummary(page, playPutts(buildGame(), [SIX_HOLES, SIX_HOLES, SIX_HOLES].flat()));
  await saveScreenshot('round-summary');
  await page.getByTestId('green-strokes-gained').scrollIntoViewIfNeeded();
  await saveScreenshot('round-summary-strokes-gained');
  await page.getByTestId('round-summary').getByTestId('ad-slot').scrollIntoViewIfNeeded();
  await saveScreenshot('round-summary-putts');

  const game = playPutts(buildGame(), [...SIX_HOLES, ...FIVE_MISSES]);
  await openRoundSummary(page, { ...game, round: { ...game.round, state: 'abandoned' } });
  await saveScreenshot('round-summary-abandoned');

  await openRoundSummary(page, playPutts(buildGame({ mode: 'practice' }), PRACTICE_STROKES));
  await saveScreenshot('round-summary-practice');
});

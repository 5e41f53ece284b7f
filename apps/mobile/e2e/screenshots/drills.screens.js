import { subDays } from 'date-fns/subDays';
import { STREAK_DISTANCE_M } from '../../src/domain/drills/streak';
import { buildSession } from '../../test/builders';
import { buildAngleStrokes, buildDrillRecords, buildSpeedStrokes } from '../../test/drillBuilders';
import { aimAndStart, strikePutt, strikeWithoutBall } from '../support/capture';
import { expect, getButton, test } from '../support/fixtures';
import { seedRecords } from '../support/records';

/** Each drill is stored two putts before its finish. */
const SCENARIOS = {
  gate: {
    bestScore: 6,
    storedStrokes: buildAngleStrokes([1.4, -0.8, 0.3, -3.1, 1.2, 0.6, -0.4, 0.9]),
    finalStrokes: buildAngleStrokes([2.2, 0.2]),
  },
  ladder: {
    bestScore: 7,
    storedStrokes: buildSpeedStrokes([1.2, 1.29, 1.37, 1.34, 1.45, 1.68, 1.78]),
    finalStrokes: buildSpeedStrokes([1.95, 2.09]),
  },
  streak: {
    bestScore: 7,
    storedStrokes: [0.4, -1, 2.8, 1.1, 0, -0.6, 1.5, 0.2, -1.3, 0.7, -2.6, 0.5, 1].map(
      startAngleDeg => ({
        startAngleDeg,
        speedMps: 1.5,
        targetDistanceM: STREAK_DISTANCE_M,
      }),
    ),
    finalStrokes: [
      { startAngleDeg: 0.5, speedMps: 1.6 },
      { startAngleDeg: 3.2, speedMps: 1.5 },
    ],
  },
};

test('first drill', async ({ page, t, openAppAsGuest, saveScreenshot }) => {
  await openAppAsGuest();
  await page.getByTestId('drill-gate').scrollIntoViewIfNeeded();
  await saveScreenshot('drills-home-first');

  await page.getByTestId('drill-gate').click();
  await saveScreenshot('drill-introduction-first');

  await page.getByTestId('start-drill').click();
  await aimAndStart(page);
  await saveScreenshot('drill-armed-first');

  await strikeWithoutBall(page);
  await saveScreenshot('drill-failed-putt');

  await strikePutt(page);
  await getButton(page, t('capture:end.action')).click();
  await expect(page.getByTestId('drill-result')).toBeVisible();
  await saveScreenshot('drill-ended-early');

  await page.evaluate(() => window.fakes.keyValueStorage.controls.setReadsFailing(true));
  await getButton(page, t('drills:playAgain')).click();
  await expect(page.getByTestId('drill-introduction')).toBeVisible();
  await saveScreenshot('drill-introduction-error');
});

Object.entries(SCENARIOS).forEach(([drillType, { bestScore, storedStrokes, finalStrokes }]) => {
  test(`${drillType} drill`, async ({ page, t, openAppAsGuest, saveScreenshot }) => {
    const { sessions, putts } = buildDrillRecords(drillType, storedStrokes, { endedAt: null });
    const startedAt = subDays(new Date(), 3).toISOString();
    const bestSession = buildSession({ drillType, drillScore: bestScore, startedAt });
    await openAppAsGuest();
    await seedRecords(page, { sessions: [bestSession, ...sessions], putts });
    await page.getByTestId(`drill-${drillType}`).click();
    await saveScreenshot(`drill-${drillType}-introduction`);

    await getButton(page, t('common:close')).click();
    await page.getByTestId(`drill-${drillType}`).scrollIntoViewIfNeeded();
    await saveScreenshot(`drill-${drillType}-home`);

    await getButton(page, t('capture:resume')).click();
    await aimAndStart(page);
    await saveScreenshot(`drill-${drillType}-armed`);

    await strikePutt(page, finalStrokes[0]);
    await saveScreenshot(`drill-${drillType}-result`);

    await strikePutt(page, finalStrokes[1]);
    await expect(page.getByTestId('drill-result')).toBeVisible();
    await saveScreenshot(`drill-${drillType}-summary`);
  });
});

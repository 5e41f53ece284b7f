import { createSampleHistory } from '../../dev/sampleHistory';
import buildHistory, { repeatPutts } from '../../test/buildHistory';
import { buildGame, playPutts, repeatStroke, toRecords } from '../../test/greenBuilders';
import { getButton, test } from '../support/fixtures';
import { getChart, grantPremium, openProgress, tapDay } from '../support/progress';
import { seedRecords } from '../support/records';

const buildDay = (daysAgo, startAngleDeg, speedStepMps, fields) => ({
  daysAgo,
  putts: repeatPutts(12, [
    { startAngleDeg: startAngleDeg - 0.8, speedMps: 2 - speedStepMps },
    { startAngleDeg, speedMps: 2 + speedStepMps },
    { startAngleDeg: startAngleDeg + 0.8, speedMps: 2 },
  ]),
  ...fields,
});

test.beforeEach(({ openAppAsGuest }) => openAppAsGuest());

test('progress with little data', async ({ page, saveScreenshot }) => {
  await openProgress(page);
  await saveScreenshot('progress-empty');

  await openProgress(page, buildHistory([buildDay(12, 1, 0.1)]));
  await saveScreenshot('progress-empty-window');

  await openProgress(page, buildHistory([{ putts: [{ startAngleDeg: -1.4 }] }]));
  await saveScreenshot('progress-one-putt');

  await openProgress(page, buildHistory([buildDay(0, 1.3, 0.08)]));
  await saveScreenshot('progress-one-day');

  await openProgress(
    page,
    buildHistory([buildDay(1, 0, 0.1), buildDay(3, -0.7, 0.12), buildDay(6, 1.8, 0.16)]),
  );
  await saveScreenshot('progress-gaps');

  await tapDay(getChart(page, 'meanOfflineCm'), { daysAgo: 3 });
  await saveScreenshot('progress-selected-point');
});

test('progress with a month of data', async ({ page, t, saveScreenshot }) => {
  await openProgress(page, createSampleHistory({ dayCount: 30, sessionCount: 34 }));
  await saveScreenshot('progress-7-days');

  await page.getByTestId('progress-home').getByTestId('ad-slot').scrollIntoViewIfNeeded();
  await saveScreenshot('progress-sessions');

  await grantPremium(page);
  const filter = page.getByRole('radiogroup', { name: t('progress:filter.label') });
  await filter.scrollIntoViewIfNeeded();
  await saveScreenshot('progress-30-days');

  await filter.getByRole('radio').nth(2).click();
  await saveScreenshot('progress-filter');
});

test('session history', async ({ page, t, saveScreenshot }) => {
  await seedRecords(page, toRecords(playPutts(buildGame(), repeatStroke(18))));
  await seedRecords(
    page,
    buildHistory([
      buildDay(1, 0.2, 0.1, { drillType: 'gate', drillScore: 7 }),
      buildDay(2, -1.5, 0.3, { drillType: 'streak', drillScore: 4 }),
    ]),
  );
  await openProgress(
    page,
    createSampleHistory({ dayCount: 400, sessionCount: 80, puttsPerSession: 8 }),
  );
  await getButton(page, t('progress:sessions.seeAll')).click();
  await saveScreenshot('progress-history');
});

test('progress while loading', async ({ page, saveScreenshot }) => {
  await page.evaluate(() => {
    window.fakes.keyValueStorage.multiGet = () => new Promise(() => {});
  });
  await openProgress(page);
  await saveScreenshot('progress-loading');
});

test('progress after a failed read', async ({ page, saveScreenshot }) => {
  await page.evaluate(() => window.fakes.keyValueStorage.controls.setReadsFailing(true));
  await openProgress(page);
  await saveScreenshot('progress-error');
});

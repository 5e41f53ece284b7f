import buildHistory, { repeatPutts } from '../../test/buildHistory';
import { setConnectionType, signIn, waitForSyncStatus } from '../support/account';
import { expect } from '../support/fixtures';
import { openStrokeAnalysis } from '../support/progress';
import { seedRecords } from '../support/records';
import { test } from '../support/server';

const STEADY_PUTTS = [
  { startAngleDeg: -0.9, speedMps: 1.95, backstrokeMs: 580 },
  { startAngleDeg: 1.1, speedMps: 2.08, backstrokeMs: 640 },
];

const ERRATIC_PUTTS = [
  { startAngleDeg: 2.6, speedMps: 1.8, backstrokeMs: 500 },
  { startAngleDeg: 0.7, speedMps: 2.15, backstrokeMs: 720 },
  { startAngleDeg: -1.2, speedMps: 2 },
  { startAngleDeg: 3.1, speedMps: 1.45, targetDistanceM: 1.5, backstrokeMs: 680 },
  { startAngleDeg: 1.6, speedMps: 1.65, targetDistanceM: 1.5, backstrokeMs: 520 },
];

test('rule-based stroke analysis', async ({ page, t, openAppAsGuest, saveScreenshot }) => {
  await openAppAsGuest();
  await openStrokeAnalysis(page, buildHistory([{ putts: repeatPutts(8, STEADY_PUTTS) }]));
  await saveScreenshot('analysis-too-few-putts');

  await openStrokeAnalysis(page, buildHistory([{ putts: repeatPutts(12, STEADY_PUTTS) }]));
  await saveScreenshot('analysis-no-faults');

  await openStrokeAnalysis(page, buildHistory([{ putts: repeatPutts(80, ERRATIC_PUTTS) }]));
  await saveScreenshot('analysis-guest');

  await page.getByText(t('coaching:spread.distance.description')).scrollIntoViewIfNeeded();
  await saveScreenshot('analysis-consistency');

  await page.getByText(t('coaching:upgrade.message')).scrollIntoViewIfNeeded();
  await saveScreenshot('analysis-misses');
});

test('stroke analysis of an account', async ({
  page,
  t,
  server,
  openAppAsGuest,
  saveScreenshot,
}) => {
  const waitForSource = name =>
    expect(page.getByText(t(`coaching:source.explanation.${name}`))).toBeVisible();
  await openAppAsGuest({ api: server.url });
  await seedRecords(page, buildHistory([{ putts: repeatPutts(40, ERRATIC_PUTTS) }]));
  await signIn(page, server);
  await waitForSyncStatus(page);
  await openStrokeAnalysis(page);
  await waitForSource('model');
  await saveScreenshot('analysis-server');

  await setConnectionType(page, 'none');
  await saveScreenshot('analysis-offline');

  await page.route(`${server.url}/coaching?*`, route => route.abort());
  await setConnectionType(page, 'wifi');
  await waitForSource('unavailable');
  await saveScreenshot('analysis-unavailable');
});

import buildHistory, { repeatPutts } from '../test/buildHistory';
import { setConnectionType, signIn } from './support/account';
import { expect } from './support/fixtures';
import { grantPremium, openStrokeAnalysis } from './support/progress';
import { seedRecords } from './support/records';
import { test } from './support/server';

const PUSHED_PUTTS = repeatPutts(24, [{ startAngleDeg: 1.5 }, { startAngleDeg: 2.5 }]);

test.beforeEach(async ({ page, server, openAppAsGuest }) => {
  await openAppAsGuest({ api: server.url });
  await seedRecords(
    page,
    buildHistory([{ putts: PUSHED_PUTTS }, { daysAgo: 20, putts: PUSHED_PUTTS.slice(0, 4) }]),
  );
  await signIn(page, server);
  await openStrokeAnalysis(page);
  await expect(page.getByTestId('analysis-source')).toContainText('statistical model');
});

test("shows the server's faults, over 30 days once premium is granted", async ({ page }) => {
  const finding = page.getByTestId('finding-card');
  await expect(finding).toContainText(/Pushes right.*24 putts.*Costs about \d+\.\d putts a round/);

  await grantPremium(page);

  await expect(finding).toContainText(/28 putts.*Costs about/);
});

test('uses the rule-based analysis until the connection returns', async ({ page }) => {
  const source = page.getByTestId('analysis-source');

  await setConnectionType(page, 'none');
  await expect(source).toContainText(/Rule-based.*You're offline/);
  await expect(page.getByTestId('finding-card')).toContainText('2.0° right');

  await setConnectionType(page, 'wifi');
  await expect(source).toContainText('statistical model');
});

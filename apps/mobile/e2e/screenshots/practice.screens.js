import { buildPutt, buildSession } from '../../test/builders';
import { setConnectionType, signIn } from '../support/account';
import { expect } from '../support/fixtures';
import { seedRecords } from '../support/records';
import { test } from '../support/server';

const STROKES = [
  [1.9, -1.2],
  [2.02, 1.4],
  [1.96, 0.4],
  [2.05, 0.7],
  [1.93, 1.9],
  [1.99, 2.3],
  [2.04, 2],
  [1.88, 1.3],
  [2.01, -0.3],
  [1.95, 1.6],
  [2.03, 0.9],
  [1.97, 1.5],
];

const SURFACES = [
  { name: 'Home mat', calibrations: [{ captureFps: 240, stimpFt: 6.4 }] },
  {
    name: 'Practice green behind the clubhouse',
    calibrations: [
      { captureFps: 240, stimpFt: 7.1 },
      { captureFps: 60, stimpFt: 9.8 },
    ],
  },
];

test('practice home', async ({ page, openAppAsGuest, saveScreenshot }) => {
  await openAppAsGuest();
  await saveScreenshot('practice-empty');
  await page.getByTestId('target-distance').fill('99');
  await page.getByTestId('ad-slot').scrollIntoViewIfNeeded();
  await saveScreenshot('practice-distance-error');

  await page.evaluate(surfaces => {
    const key = 'storage:v1/settings';
    localStorage[key] = JSON.stringify({ ...JSON.parse(localStorage[key]), surfaces });
  }, SURFACES);
  const session = buildSession();
  const putts = STROKES.map(([speedMps, startAngleDeg], index) =>
    buildPutt({ sessionId: session.id, index: index + 1, speedMps, startAngleDeg }),
  );
  await seedRecords(page, { sessions: [session], putts });
  await expect(page.getByTestId('today-card')).toBeVisible();
  await saveScreenshot('practice-today');

  await seedRecords(page, { sessions: [{ ...session, endedAt: null }] });
  await expect(page.getByTestId('today-card')).toBeVisible();
  await saveScreenshot('practice-open-session');
  await page.getByTestId('stimp-control').click();
  await saveScreenshot('practice-stimp');
});

test('practice home offline', async ({ page, t, server, openApp, saveScreenshot }) => {
  await openApp({ api: server.url });
  await signIn(page, server);
  await setConnectionType(page, 'none');
  await expect(page.getByText(t('practice:offline'))).toBeVisible();
  await saveScreenshot('practice-offline');
});

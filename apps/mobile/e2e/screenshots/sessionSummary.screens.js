import Chance from 'chance';
import { getButton, test } from '../support/fixtures';
import { openSessionSummary, seedSession, waitForShare } from '../support/review';

const SPEEDS_MPS = [1.87, 2.06, 1.91, 2.02, 1.94, 2.05, 1.99, 1.96, 1.99, 2.03, 1.88, 2.02];
const ANGLES_DEG = [1.4, 0.8, 2, -0.3, 1.5, 2.1, 0.9, 1.8, 2.4, 0.4, -1.2, 1.4];
const PUTTS = SPEEDS_MPS.map((speedMps, index) => ({
  speedMps,
  startAngleDeg: ANGLES_DEG[index],
  clipRemoteKey: `clip-${index}`,
}));
const FAILED_PUTT = { status: 'failed' };

function buildLongSession() {
  const chance = new Chance(5);
  const putts = Array.from({ length: 240 }, (_, index) => ({
    targetDistanceM: index < 120 ? 2 : 5,
    speedMps: chance.normal({ mean: index < 120 ? 1.6 : 2.5, dev: 0.09 }),
    startAngleDeg: chance.normal({ mean: -0.9, dev: 1.2 }),
  }));
  return [...putts, { speedMps: 3.6, startAngleDeg: 2 }, { speedMps: 1.9, startAngleDeg: 21 }];
}

async function scrollToEnd(page) {
  await page.getByTestId('session-summary').getByTestId('ad-slot').scrollIntoViewIfNeeded();
}

test.beforeEach(({ openAppAsGuest }) => openAppAsGuest());

test('session summary', async ({ page, t, saveScreenshot }) => {
  const note = 'New grip. Pace felt better.';
  await openSessionSummary(page, await seedSession(page, [FAILED_PUTT, ...PUTTS], { note }));
  await saveScreenshot('summary');

  await page.evaluate(() => window.fakes.keyValueStorage.controls.setWritesFailing(true));
  await page.getByTestId('session-note').click();
  await page.getByRole('textbox').fill(`${note} Aim at the left edge.`);
  await saveScreenshot('summary-note');
  await getButton(page, t('save')).click();
  await saveScreenshot('summary-note-error');
  await page.getByRole('textbox').fill(`${note} `.repeat(20));
  await saveScreenshot('summary-note-too-long');
  await getButton(page, t('close')).click();
  await saveScreenshot('summary-note-discard');
  await getButton(page, t('session:note.discard')).click();

  await scrollToEnd(page);
  await saveScreenshot('summary-putts');

  await getButton(page, t('session:delete.action')).click();
  await saveScreenshot('summary-delete');
  await getButton(page, t('delete')).click();
  await saveScreenshot('summary-delete-error');
});

Object.entries({
  'one-putt': [{ speedMps: 2.1, startAngleDeg: -1.6, backstrokeMs: null }],
  'long-session': buildLongSession(),
  'only-failed': [FAILED_PUTT, FAILED_PUTT],
}).forEach(([name, putts]) => {
  test(`session summary: ${name}`, async ({ page, saveScreenshot }) => {
    await openSessionSummary(page, await seedSession(page, putts));
    await saveScreenshot(`summary-${name}`);
  });
});

Object.entries({
  loading: () => {
    const readForever = () => new Promise(() => {});
    Object.assign(window.fakes.keyValueStorage, { getItem: readForever, multiGet: readForever });
  },
  'load-error': () => window.fakes.keyValueStorage.controls.setReadsFailing(true),
  deleted: async () => {
    const { getAllKeys, multiRemove } = window.fakes.keyValueStorage;
    await multiRemove(await getAllKeys());
  },
}).forEach(([name, changeStorage]) => {
  test(`session summary: ${name}`, async ({ page, saveScreenshot }) => {
    await seedSession(page, PUTTS);
    await page.getByTestId('tab-Progress').click();
    await page.getByTestId('session-row').waitFor();
    await page.evaluate(changeStorage);
    await page.getByTestId('session-row').click();
    await saveScreenshot(`summary-${name}`);
  });
});

Object.entries({
  'share-card': {},
  'share-card-drill': { drillType: 'streak', drillScore: 4 },
}).forEach(([name, sessionFields]) => {
  test(name, async ({ page, t, saveScreenshot }) => {
    await openSessionSummary(page, await seedSession(page, PUTTS, sessionFields));
    await getButton(page, t('share')).click();
    const { uri } = await waitForShare(page);

    await page.setViewportSize({ width: 720, height: 900 });
    await page.evaluate(src => document.body.prepend(Object.assign(new Image(720), { src })), uri);
    await saveScreenshot(name);
  });
});

import { createSampleHistory } from '../dev/sampleHistory';
import buildHistory from '../test/buildHistory';
import { expect, getButton, test } from './support/fixtures';
import { getChart, getDayPosition, openProgress, tapDay } from './support/progress';

const getAngleChart = page => getChart(page, 'meanStartAngleDeg');

const buildWeekWithGaps = () =>
  buildHistory([
    { daysAgo: 5, putts: [{ startAngleDeg: 2 }] },
    { daysAgo: 2, putts: [{ startAngleDeg: 0 }] },
    { daysAgo: 1, putts: [{ startAngleDeg: -2 }] },
  ]);

test.beforeEach(({ openAppAsGuest }) => openAppAsGuest());

test('acceptance 5: Progress shows 7 days for free and 30 after a premium unlock', async ({
  page,
}) => {
  await openProgress(page, createSampleHistory({ dayCount: 20, sessionCount: 10 }));
  const points = getChart(page, 'speedSpreadMps').locator('circle');
  await expect(page.getByRole('radio', { name: '7 days' })).toBeChecked();
  await expect(points).toHaveCount(4);
  const adSlot = page.getByTestId('progress-home').getByTestId('ad-slot');
  await expect(adSlot).toBeVisible();

  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByTestId('purchase-premium').click();

  await expect(page.getByRole('radio', { name: '30 days' })).toBeChecked();
  await expect(points).toHaveCount(10);
  await expect(adSlot).toBeHidden();
});

test("draws a point in its day's column and at its value on the axis", async ({ page }) => {
  await openProgress(page, buildWeekWithGaps());
  const chart = getAngleChart(page);

  const point = await chart.locator('circle').nth(1).boundingBox();

  // The axis is symmetric, so the value 0 is at the centre of the column.
  const origin = await chart.boundingBox();
  const expected = await getDayPosition(chart, { daysAgo: 2 });
  const offsetX = point.x + point.width / 2 - origin.x - expected.x;
  const offsetY = point.y + point.height / 2 - origin.y - expected.y;
  expect(Math.hypot(offsetX, offsetY)).toBeLessThan(0.5);
});

test('shows the value of a tapped point', async ({ page }) => {
  await openProgress(page, buildWeekWithGaps());

  await tapDay(getAngleChart(page), { daysAgo: 5 });

  await expect(page.getByTestId('trend-meanStartAngleDeg')).toContainText('+2.0°');
});

test('follows a drag across a chart', async ({ page }) => {
  await openProgress(page, buildWeekWithGaps());
  const { x, y, width, height } = await getAngleChart(page).boundingBox();

  await page.mouse.move(x + width - 5, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 5, y + height / 2, { steps: 8 });

  await expect(page.getByTestId('trend-meanStartAngleDeg')).toContainText('+2.0°');
});

test('pages to the oldest session on the free tier, and unmounts distant rows', async ({
  page,
}) => {
  const history = createSampleHistory({ dayCount: 400, sessionCount: 90, puttsPerSession: 1 });
  await openProgress(page, history);
  await getButton(page, 'See all').click();
  const list = page.getByTestId('session-history');

  await expect(async () => {
    await list.evaluate(element => element.scrollBy(0, element.scrollHeight));
    expect(await list.getByTestId(`session-row-${history.sessions[89].id}`).count()).toBe(1);
  }).toPass({ intervals: [200] });

  await expect(list.getByTestId(`session-row-${history.sessions[20].id}`)).toHaveCount(0);
});

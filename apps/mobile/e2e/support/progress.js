/** Drivers for Progress and the stroke analysis. */

import { computePlotArea } from '../../src/components/progress/chartLayout';
import { expect } from './fixtures';
import { seedRecords } from './records';

/** Stores `records`, if given, and opens the Progress tab. */
export async function openProgress(page, records) {
  if (records) {
    await seedRecords(page, records);
  }
  await page.getByTestId('tab-Progress').click();
}

export async function openStrokeAnalysis(page, records) {
  await openProgress(page, records);
  await page.getByTestId('stroke-analysis-card').click();
  await expect(page.getByTestId('analysis-source')).toBeVisible();
}

/** @param {'speedSpreadMps' | 'meanOfflineCm' | 'meanStartAngleDeg'} field */
export function getChart(page, field) {
  return page.getByTestId(`trend-${field}`).getByRole('slider');
}

/** Returns the centre of a day's column, relative to `chart`. */
export async function getDayPosition(chart, { daysAgo, windowDays = 7 }) {
  const plot = computePlotArea(await chart.boundingBox(), windowDays);
  return {
    x: plot.left + (windowDays - daysAgo - 0.5) * plot.columnWidth,
    y: plot.top + plot.height / 2,
  };
}

export async function tapDay(chart, day) {
  await chart.click({ position: await getDayPosition(chart, day) });
}

export function grantPremium(page) {
  return page.evaluate(() => window.fakes.billing.controls.grantEntitlement());
}

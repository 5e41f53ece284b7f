/** One point for each local calendar day of a window that ends today. */

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { selectAnalysedPutts, summarizePutts } from './statistics';
import { toDisplayValue, toStoredValue } from './units';

export const FREE_WINDOW_DAYS = 7;
export const PREMIUM_WINDOW_DAYS = 30;

export function getMaxWindowDays(isPremium) {
  return isPremium ? PREMIUM_WINDOW_DAYS : FREE_WINDOW_DAYS;
}

/** Returns the start of each day of the window, oldest first. */
export function listWindowDates(today, windowDays) {
  return Array.from({ length: windowDays }, (_, dayIndex) =>
    startOfDay(subDays(today, windowDays - 1 - dayIndex)),
  );
}

const getDayIndex = (putt, dates) => differenceInCalendarDays(putt.createdAt, dates[0]);

export function filterByDates(putts, dates) {
  return putts.filter(putt => dates[getDayIndex(putt, dates)] !== undefined);
}

/**
 * Returns the analysed putts struck on `dates`, without those of the virtual green and the Ladder
 * drill, whose speed and aim vary on purpose.
 * @param {{session: object, putts: object[]}[]} activity
 */
export function selectTrendPutts(activity, dates) {
  const practicePutts = activity
    .filter(({ session }) => session.kind === 'camera' && session.drillType !== 'ladder')
    .flatMap(({ putts }) => selectAnalysedPutts(putts));
  return filterByDates(practicePutts, dates);
}

/** Targets that are displayed as the same number are the same filter option. */
function roundTargetDistance({ targetDistanceM }, units) {
  const displayValue = toDisplayValue(targetDistanceM, 'distance', units);
  return toStoredValue(Number(displayValue.toFixed(1)), 'distance', units);
}

/** Returns the distinct target distances of `putts` in metres, shortest first. */
export function listTargetDistances(putts, units) {
  const distancesM = new Set(putts.map(putt => roundTargetDistance(putt, units)));
  return [...distancesM].sort((first, second) => first - second);
}

/** @param {number | null} distanceM One of `listTargetDistances`, or null for every putt. */
export function filterByTargetDistance(putts, distanceM, units) {
  return putts.filter(putt => distanceM === null || roundTargetDistance(putt, units) === distanceM);
}

/**
 * Returns the figures of each of `dates` that has putts, oldest first. `speedSpreadMps` is null
 * for a day with one putt.
 * @param {object[]} putts Each must have been struck on one of `dates`.
 */
export function summarizeDays(putts, dates) {
  const puttsByDay = dates.map(() => []);
  putts.forEach(putt => puttsByDay[getDayIndex(putt, dates)].push(putt));
  return puttsByDay
    .map(summarizePutts)
    .map((summary, dayIndex) => ({
      dayIndex,
      date: dates[dayIndex],
      puttCount: summary.puttCount,
      targetDistanceRangeM: summary.targetDistanceRangeM,
      speedSpreadMps: summary.speedMps.spread,
      meanOfflineCm: summary.offlineCm.mean,
      meanAbsoluteOfflineCm: summary.meanAbsoluteOfflineCm,
      meanStartAngleDeg: summary.startAngleDeg.mean,
    }))
    .filter(day => day.puttCount > 0);
}

/** Returns the one of `days` that is closest to `dayIndex`, which may be fractional. */
export function findNearestDay(days, dayIndex) {
  const getDistance = day => Math.abs(day.dayIndex - dayIndex);
  return days.reduce((nearest, day) => (getDistance(day) < getDistance(nearest) ? day : nearest));
}

/**
 * Compares `day` with the first of `days` that has `metric`. Zero is every metric's ideal, so a
 * positive `improvement` means closer to zero.
 * @returns {{baselineDate: Date, improvement: number} | null} null without two values to compare.
 */
export function computeImprovement(days, day, metric) {
  const baseline = days.find(candidate => candidate[metric] !== null);
  if (day[metric] === null || baseline === day) {
    return null;
  }
  return {
    baselineDate: baseline.date,
    improvement: Math.abs(baseline[metric]) - Math.abs(day[metric]),
  };
}

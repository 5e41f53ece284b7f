/**
 * Published putting figures, taken from secondary sources.
 *
 * Spreads: Bansal and Broadie, as summarised in docs/literature.md of github.com/jhoblitt/putttron.
 * Expected putts: touraverages/Putting.csv of github.com/weddy3/game-under-repair, which names no
 * source and agrees with Mark Broadie's make percentages in that summary.
 */

import { METRES_PER_FOOT } from './puttMetrics';

/** Standard deviation of the start direction. */
export const DIRECTION_SPREAD_DEG = { tour: 1, amateur: 1.5 };

/** Standard deviation of a long putt's distance, as a percentage of its length. */
export const DISTANCE_SPREAD_PCT = { tour: 6.5, amateur: 8.5 };

const EXPECTED_PUTTS = [
  // Not a published row: the virtual green concedes one putt from this distance.
  { distanceFt: 1, tour: 1, scratch: 1, ninetyShooter: 1 },
  { distanceFt: 3, tour: 1.04, scratch: 1.07, ninetyShooter: 1.17 },
  { distanceFt: 4, tour: 1.13, scratch: 1.2, ninetyShooter: 1.36 },
  { distanceFt: 5, tour: 1.23, scratch: 1.34, ninetyShooter: 1.51 },
  { distanceFt: 6, tour: 1.34, scratch: 1.45, ninetyShooter: 1.62 },
  { distanceFt: 8, tour: 1.5, scratch: 1.6, ninetyShooter: 1.75 },
  { distanceFt: 10, tour: 1.61, scratch: 1.68, ninetyShooter: 1.82 },
  { distanceFt: 15, tour: 1.78, scratch: 1.81, ninetyShooter: 1.94 },
  { distanceFt: 20, tour: 1.87, scratch: 1.89, ninetyShooter: 2.02 },
  { distanceFt: 30, tour: 1.98, scratch: 2.03, ninetyShooter: 2.16 },
  { distanceFt: 40, tour: 2.06, scratch: 2.14, ninetyShooter: 2.3 },
  { distanceFt: 50, tour: 2.14, scratch: 2.22, ninetyShooter: 2.41 },
  { distanceFt: 60, tour: 2.21, scratch: 2.3, ninetyShooter: 2.51 },
];

/**
 * Returns the mean number of putts from `distanceM`: linear between the table's rows, and
 * constant beyond its ends.
 * @param {'tour' | 'scratch' | 'ninetyShooter'} baseline
 */
export function getExpectedPutts(distanceM, baseline) {
  const distanceFt = distanceM / METRES_PER_FOOT;
  const upperIndex = EXPECTED_PUTTS.findIndex(row => row.distanceFt >= distanceFt);
  if (upperIndex === -1) {
    return EXPECTED_PUTTS[EXPECTED_PUTTS.length - 1][baseline];
  }
  if (upperIndex === 0) {
    return EXPECTED_PUTTS[0][baseline];
  }
  const lower = EXPECTED_PUTTS[upperIndex - 1];
  const upper = EXPECTED_PUTTS[upperIndex];
  const fraction = (distanceFt - lower.distanceFt) / (upper.distanceFt - lower.distanceFt);
  return lower[baseline] + fraction * (upper[baseline] - lower[baseline]);
}

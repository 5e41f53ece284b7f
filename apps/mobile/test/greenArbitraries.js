/** fast-check generators for the virtual green, and a seeded `assertProperty`. */

import fc from 'fast-check';
import { HOLE_POSITION, movePoint } from '../src/domain/green/plane';
import { GREEN_FIRMNESS_LEVELS } from '../src/domain/settings';
import { buildLie } from './greenBuilders';

/** Generates multiples of 0.001, evenly spread. */
export function generateNumber(min, max) {
  return fc
    .integer({ min: Math.round(1000 * min), max: Math.round(1000 * max) })
    .map(value => value / 1000);
}

/** A ball 0.3 to 20 m from the hole in any direction, on a green with any settings. */
export const lieArbitrary = fc
  .record({
    bearingDeg: fc.integer({ min: 0, max: 359 }),
    distanceM: generateNumber(0.3, 20),
    stimpFt: fc.integer({ min: 7, max: 11 }),
    firmness: fc.constantFrom(...GREEN_FIRMNESS_LEVELS),
    slopePct: generateNumber(0, 4),
    slopeSide: fc.constantFrom('left', 'right'),
  })
  .map(({ bearingDeg, distanceM, ...green }) =>
    buildLie({
      ...green,
      position: movePoint(HOLE_POSITION, (bearingDeg * Math.PI) / 180, distanceM),
    }),
  );

export function assertProperty(...arbitrariesAndPredicate) {
  fc.assert(fc.property(...arbitrariesAndPredicate), { seed: 18, numRuns: 200 });
}

/** The settings and the holes of a new round. */

import { createRandom } from './seededRandom';

export const HOLE_COUNT = 18;
export const HOLE_DISTANCE_RANGE_M = { min: 1, max: 15 };
export const SPEED_LEVELS = [1, 2, 3, 4, 5];
export const SLOPES_PCT = { flat: 0, gentle: 1, moderate: 2.5, severe: 4 };

const SLOWEST_STIMP_FT = 7;

export function getStimpFt(speedLevel) {
  return SLOWEST_STIMP_FT + speedLevel - 1;
}

export function roundToTenth(value) {
  // Adding 0 turns -0 into 0.
  return Math.round(10 * value) / 10 + 0;
}

function drawHoles(seed) {
  const drawNumber = createRandom(seed);
  return Array.from({ length: HOLE_COUNT }, (_, index) => ({
    number: index + 1,
    distanceM: roundToTenth(drawNumber(HOLE_DISTANCE_RANGE_M.min, HOLE_DISTANCE_RANGE_M.max)),
    slopePct: roundToTenth(drawNumber(SLOPES_PCT.flat, SLOPES_PCT.severe)),
    slopeSide: drawNumber(-1, 1) < 0 ? 'left' : 'right',
  }));
}

/**
 * Returns a round in progress. A practice round has one hole, of which `seed` draws only the side.
 * @param {object} options
 * @param {{speedLevel: number, slope: string, firmness: string}} options.settings
 */
export function createRound({ id, sessionId, mode, seed, settings, practiceDistanceM }) {
  const drawnHoles = drawHoles(seed);
  const holes =
    mode === 'practice'
      ? [{ ...drawnHoles[0], distanceM: practiceDistanceM, slopePct: SLOPES_PCT[settings.slope] }]
      : drawnHoles;
  return {
    id,
    sessionId,
    mode,
    seed,
    settings: { ...settings, stimpFt: getStimpFt(settings.speedLevel) },
    state: 'in_progress',
    holes: holes.map(hole => ({
      ...hole,
      roundId: id,
      puttIds: [],
      aimOffsetsDeg: [],
      holed: false,
      isConceded: false,
    })),
  };
}

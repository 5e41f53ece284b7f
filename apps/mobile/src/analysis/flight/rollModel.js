/**
 * Distance against time. A struck ball skids, slowing quickly, until it has 5/7 of its launch
 * speed; then it rolls and slows gently.
 *
 * @typedef {{impactMs: number, launchSpeedMps: number, skidMps2: number}} Roll `skidMps2` is the
 *   deceleration of the skid; it is negative for a ball that is being pushed.
 * @typedef {{timestampMs: number, distanceM: number, weight: number}} RollSample `weight` is the
 *   inverse variance of `distanceM`.
 */

import { solveSymmetricSystem } from '../math/linearSystem';

const SKID_SPEED_LOSS = 2 / 7;
const ROLL_TO_SKID_DECELERATION = 0.2;
const TYPICAL_SKID_MPS2 = 3;
// Bounds the skid's duration, so that the fit cannot explain the roll as one long, gentle skid.
const MIN_SKID_MPS2 = 2;
const SKID_SPREAD_MPS2 = 2;
const ITERATION_COUNT = 3;

/**
 * Returns, for each of `timesMs`, the derivatives of the distance by the launch speed and by the
 * skid deceleration. The distance is the sum of each times its parameter.
 */
function getRollTerms(roll, timesMs) {
  'worklet';

  const { impactMs, launchSpeedMps, skidMps2 } = roll;
  const skidS = (SKID_SPEED_LOSS * launchSpeedMps) / Math.max(skidMps2, MIN_SKID_MPS2);
  return timesMs.map(timeMs => {
    const elapsedS = (timeMs - impactMs) / 1000;
    const rollingS = skidMps2 > 0 ? Math.max(0, elapsedS - skidS) : 0;
    const savedS = (1 - ROLL_TO_SKID_DECELERATION) * rollingS;
    // Both parameters also move the end of the skid, unless its duration is at the bound.
    const couplingS = skidMps2 > MIN_SKID_MPS2 ? savedS : 0;
    return {
      bySpeed: elapsedS - SKID_SPEED_LOSS * couplingS,
      bySkid: (savedS * rollingS - elapsedS * elapsedS) / 2 + skidS * couplingS,
    };
  });
}

export function getRollDistancesM(roll, timesMs) {
  'worklet';

  return getRollTerms(roll, timesMs).map(
    terms => roll.launchSpeedMps * terms.bySpeed + roll.skidMps2 * terms.bySkid,
  );
}

/** Returns how far a ball launched at `launchSpeedMps` travels on a typical green. */
export function estimateTravelM(launchSpeedMps) {
  'worklet';

  const rollSpeedMps = (1 - SKID_SPEED_LOSS) * launchSpeedMps;
  const skidM = (launchSpeedMps ** 2 - rollSpeedMps ** 2) / (2 * TYPICAL_SKID_MPS2);
  return skidM + rollSpeedMps ** 2 / (2 * ROLL_TO_SKID_DECELERATION * TYPICAL_SKID_MPS2);
}

/** @returns {Roll} A roll on a typical green that reaches `distanceM` at `timestampMs`. */
export function createTypicalRoll(impactMs, timestampMs, distanceM) {
  'worklet';

  const elapsedS = (timestampMs - impactMs) / 1000;
  const roll = { impactMs, launchSpeedMps: distanceM / elapsedS, skidMps2: TYPICAL_SKID_MPS2 };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    roll.launchSpeedMps += (distanceM - getRollDistancesM(roll, [timestampMs])[0]) / elapsedS;
  }
  return roll;
}

/** One Gauss-Newton step for the distance at `roll.impactMs`, the speed and the deceleration. */
function refineRoll(roll, samples) {
  'worklet';

  const terms = getRollTerms(
    roll,
    samples.map(sample => sample.timestampMs),
  );
  const priorWeight = 1 / (SKID_SPREAD_MPS2 * SKID_SPREAD_MPS2);
  const matrix = [0, 0, 0, 0, 0, priorWeight];
  const vector = [0, 0, priorWeight * TYPICAL_SKID_MPS2];
  for (let index = 0; index < samples.length; index += 1) {
    const { distanceM, weight } = samples[index];
    const { bySpeed, bySkid } = terms[index];
    matrix[0] += weight;
    matrix[1] += weight * bySpeed;
    matrix[2] += weight * bySkid;
    matrix[3] += weight * bySpeed * bySpeed;
    matrix[4] += weight * bySpeed * bySkid;
    matrix[5] += weight * bySkid * bySkid;
    vector[0] += weight * distanceM;
    vector[1] += weight * distanceM * bySpeed;
    vector[2] += weight * distanceM * bySkid;
  }
  const solution = solveSymmetricSystem(matrix, vector);
  if (solution === null || !(solution[1] > 0)) {
    return null;
  }
  const leadS = solution[0] / solution[1];
  return {
    impactMs: roll.impactMs - 1000 * leadS,
    launchSpeedMps: solution[1] + leadS * solution[2],
    skidMps2: solution[2],
  };
}

/** @returns {Roll | null} The fit, refined from `start`; null without forward motion. */
export function fitRoll(samples, start) {
  'worklet';

  let roll = start;
  for (let iteration = 0; iteration < ITERATION_COUNT && roll !== null; iteration += 1) {
    roll = refineRoll(roll, samples);
  }
  return roll;
}

/**
 * A surface's effective stimp, derived from where one putt stopped. It absorbs the ball's skid,
 * whose share of the measured speed depends on the frame rate, so it holds for that rate only.
 *
 * @typedef {{name: string, calibrations: {captureFps: number, stimpFt: number}[]}} Surface
 */

import { getNominalFps } from './frameRate';
import { computeDistanceM, STIMP_RANGE_FT } from './puttMetrics';
import removeInvalidCharacters from './removeInvalidCharacters';

export const MAX_SURFACE_NAME_LENGTH = 40;

/** Returns the stimp for a putt measured at `captureFps`, and whether a calibration supplied it. */
export function resolveStimp({ surfaces, surfaceName, stimpFt }, captureFps) {
  const calibration = surfaces
    .find(surface => surface.name === surfaceName)
    ?.calibrations.find(entry => entry.captureFps === getNominalFps(captureFps));
  return { stimpFt: calibration?.stimpFt ?? stimpFt, isCalibrated: Boolean(calibration) };
}

/** Returns how far a putt of `speedMps` rolls on the slowest and the fastest allowed surface. */
export function computeRollRangeM(speedMps) {
  return {
    min: computeDistanceM(speedMps, STIMP_RANGE_FT.min),
    max: computeDistanceM(speedMps, STIMP_RANGE_FT.max),
  };
}

/** @returns {{captureFps: number, stimpFt: number} | null} null outside STIMP_RANGE_FT. */
export function deriveCalibration({ speedMps, captureFps }, rolledDistanceM) {
  // Distance is proportional to stimp.
  const stimpFt = Number((rolledDistanceM / computeDistanceM(speedMps, 1)).toFixed(2));
  const isInRange = stimpFt >= STIMP_RANGE_FT.min && stimpFt <= STIMP_RANGE_FT.max;
  return isInRange ? { captureFps: getNominalFps(captureFps), stimpFt } : null;
}

export function normalizeSurfaceName(typedName) {
  return removeInvalidCharacters(typedName).trim().replace(/\s+/g, ' ');
}

/**
 * Returns the settings that store `calibration` under `typedName` and select that surface. A name
 * that differs from a stored one only in case or spacing is the same surface.
 * @param {Surface[]} surfaces
 */
export function addCalibration(surfaces, typedName, calibration) {
  const name = normalizeSurfaceName(typedName);
  const stored = surfaces.find(surface => surface.name.toLowerCase() === name.toLowerCase());
  const otherRates = (stored?.calibrations ?? []).filter(
    entry => entry.captureFps !== calibration.captureFps,
  );
  const updated = { name: stored?.name ?? name, calibrations: [calibration, ...otherRates] };
  return {
    surfaces: [updated, ...surfaces.filter(surface => surface !== stored)],
    surfaceName: updated.name,
  };
}

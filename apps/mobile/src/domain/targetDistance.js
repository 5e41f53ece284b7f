/** The target distance as it is stepped, slid and typed in the user's units. */

import clamp from './clamp';
import { TARGET_DISTANCE_RANGE_M } from './puttMetrics';
import { parseDecimal, toDisplayValue, toStoredValue } from './units';

const BUTTON_STEPS = { metric: 0.5, imperial: 1 };

/** Rounds to the one decimal with which a target distance is shown. */
function toShownValue(distanceM, units) {
  return Number(toDisplayValue(distanceM, 'distance', units).toFixed(1));
}

function toClampedDistanceM(shownValue, units) {
  const { min, max } = TARGET_DISTANCE_RANGE_M;
  return clamp(toStoredValue(shownValue, 'distance', units), min, max);
}

/** Moves to the next half metre or whole foot. `direction` is 1 or -1. */
export function stepTargetDistance(distanceM, direction, units) {
  const step = BUTTON_STEPS[units];
  const roundBack = direction > 0 ? Math.floor : Math.ceil;
  const stepCount = roundBack(toShownValue(distanceM, units) / step) + direction;
  return toClampedDistanceM(stepCount * step, units);
}

/** Rounds to the nearest half metre or whole foot. */
export function snapTargetDistance(distanceM, units) {
  const step = BUTTON_STEPS[units];
  return toClampedDistanceM(Math.round(toShownValue(distanceM, units) / step) * step, units);
}

/** @returns {number | null} Metres; null unless `text` is a number within the limits as shown. */
export function parseTargetDistance(text, units) {
  const value = parseDecimal(text);
  const { min, max } = TARGET_DISTANCE_RANGE_M;
  const isInRange =
    value !== null && value >= toShownValue(min, units) && value <= toShownValue(max, units);
  return isInRange ? toClampedDistanceM(value, units) : null;
}

/** The value axes of the trend charts. Each is `{min, max, step, ticks}`, and includes zero. */

import { computeTickStep } from './dispersion';

// On each side of zero.
const MAX_STEP_COUNT = 3;

/** Returns an axis from zero with a label at every step. */
export function computeUnsignedAxis(values, minStep) {
  const maxValue = Math.max(0, ...values);
  const step = computeTickStep(Math.max(maxValue / MAX_STEP_COUNT, minStep));
  const stepCount = Math.max(Math.ceil(maxValue / step), 2);
  const ticks = Array.from({ length: stepCount + 1 }, (_, index) => index * step);
  return { min: 0, max: stepCount * step, step, ticks };
}

/** Returns an axis with at least one step on each side of zero, labelled at zero and its ends. */
export function computeSignedAxis(values, minStep) {
  const maxPositive = Math.max(0, ...values);
  const maxNegative = -Math.min(0, ...values);
  const step = computeTickStep(
    Math.max(Math.max(maxPositive, maxNegative) / MAX_STEP_COUNT, minStep),
  );
  const roundUpToStep = magnitude => Math.max(Math.ceil(magnitude / step), 1) * step;
  const min = -roundUpToStep(maxNegative);
  const max = roundUpToStep(maxPositive);
  return { min, max, step, ticks: [min, 0, max] };
}

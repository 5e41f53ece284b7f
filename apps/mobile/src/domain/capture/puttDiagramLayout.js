/** Lays out one putt from above. The lateral axis is magnified, and the hole is to its scale. */

import { computeTickStep } from '../dispersion';
import { HOLE_RADIUS_M, toRadians } from '../puttMetrics';
import { toDisplayValue, toStoredValue } from '../units';

const VERTICAL_INSET = 30;
const SIDE_INSET = 14;
const HOLE_RADIUS_RANGE = { min: 5, max: 20 };
const MAX_TICK_COUNT = 4;

export default function computePuttDiagramLayout(putt, { width, height }, units) {
  const angleRad = toRadians(putt.startAngleDeg);
  const lateralM = putt.distanceM * Math.sin(angleRad);
  const forwardM = Math.max(putt.distanceM * Math.cos(angleRad), 0);
  const maxForwardM = Math.max(forwardM, putt.targetDistanceM);
  const lateralScale = Math.min(
    HOLE_RADIUS_RANGE.max / HOLE_RADIUS_M,
    (width / 2 - SIDE_INSET) / Math.abs(lateralM),
  );
  const startY = height - VERTICAL_INSET;
  const getY = distanceM => startY - ((startY - VERTICAL_INSET) * distanceM) / maxForwardM;

  const maxTickValue = toDisplayValue(maxForwardM, 'distance', units);
  const tickStep = computeTickStep(maxTickValue / (MAX_TICK_COUNT + 1));
  const ticks = Array.from({ length: Math.floor(maxTickValue / tickStep) }, (_, index) => {
    const value = Number(((index + 1) * tickStep).toFixed(1));
    return { value, y: getY(toStoredValue(value, 'distance', units)) };
  });

  return {
    start: { x: width / 2, y: startY },
    end: { x: width / 2 + lateralScale * lateralM, y: getY(forwardM) },
    hole: {
      x: width / 2,
      y: getY(putt.targetDistanceM),
      radius: Math.max(lateralScale * HOLE_RADIUS_M, HOLE_RADIUS_RANGE.min),
    },
    ticks,
  };
}

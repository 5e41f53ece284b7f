/** Coordinates shared by the pendulum's dial and its putter. Angles are from the vertical. */

import { toRadians } from '../../domain/puttMetrics';

export const DIAL_SIZE = { width: 326, height: 272 };
export const PIVOT = { x: DIAL_SIZE.width / 2, y: 16 };
export const SWING_AMPLITUDE_DEG = 36;
export const PUTTER_LENGTH = 166;

export function getDialPoint(radius, angleDeg) {
  return {
    x: PIVOT.x + radius * Math.sin(toRadians(angleDeg)),
    y: PIVOT.y + radius * Math.cos(toRadians(angleDeg)),
  };
}

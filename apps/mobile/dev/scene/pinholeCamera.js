/**
 * The scene's camera. World axes, in metres from where the first ball rests: x to the right of the
 * target line, y toward the hole, z up. Camera axes are the buffer's: x right, y down, z forward.
 */

import { addScaled, computeDot } from '../../src/analysis/geometry/vector';
import { toRadians } from '../../src/domain/puttMetrics';
import { getUprightSize } from '../../src/domain/viewMapping';

const UPRIGHT_SIZE = { width: 720, height: 1280 };
const FIELD_OF_VIEW_DEG = 72;
const NEAR_PLANE_M = 0.05;

/** Positive yaw turns right of the hole, pitch looks down, and roll turns the phone clockwise. */
export const POSES = {
  behind: { position: [0, -0.75, 0.47], yawDeg: 0, pitchDeg: 23.6, rollDeg: 0 },
  side: { position: [0.75, 0.1, 0.6], yawDeg: -90, pitchDeg: 38, rollDeg: 0 },
  overhead: { position: [0.1, 0.2, 1.1], yawDeg: 0, pitchDeg: 88, rollDeg: 0 },
  ground: { position: [0.7, 0.08, 0.13], yawDeg: -90, pitchDeg: 6, rollDeg: 0 },
};

export function addVectors(a, b, scale = 1) {
  return addScaled(a, b, scale);
}

/** Rotates two perpendicular axes in their plane, turning `first` toward `second`. */
function rotateAxes(first, second, angleDeg) {
  const cos = Math.cos(toRadians(angleDeg));
  const sin = Math.sin(toRadians(angleDeg));
  return [
    first.map((value, index) => value * cos + second[index] * sin),
    second.map((value, index) => value * cos - first[index] * sin),
  ];
}

function computeAxes({ yawDeg, pitchDeg, rollDeg }, rotationDeg, isMirrored) {
  const [heading, levelRight] = rotateAxes([0, 1, 0], [1, 0, 0], yawDeg);
  const [forward, levelDown] = rotateAxes(heading, [0, 0, -1], pitchDeg);
  const [right, down] = rotateAxes(levelRight, levelDown, rollDeg);
  const pictureRight = isMirrored ? right.map(value => -value) : right;
  return [...rotateAxes(pictureRight, down, rotationDeg), forward];
}

function clipToNearPlane(vertices) {
  return vertices.flatMap((vertex, index) => {
    const next = vertices[(index + 1) % vertices.length];
    const fraction = (NEAR_PLANE_M - vertex[2]) / (next[2] - vertex[2]);
    const clipped = vertex[2] >= NEAR_PLANE_M ? [vertex] : [];
    if (fraction > 0 && fraction < 1) {
      clipped.push(addVectors(vertex, addVectors(next, vertex, -1), fraction));
    }
    return clipped;
  });
}

/** `rotationDeg` is the clockwise rotation that makes the camera's buffer upright. */
export function createPinholeCamera({ pose, rotationDeg, isMirrored }) {
  const { width, height } = getUprightSize({ ...UPRIGHT_SIZE, rotationDeg });
  const focalLengthPx = UPRIGHT_SIZE.height / 2 / Math.tan(toRadians(FIELD_OF_VIEW_DEG / 2));
  const axes = computeAxes(pose, rotationDeg, isMirrored);

  const toCameraDirection = direction => axes.map(axis => computeDot(axis, direction));
  const toCameraPoint = point => toCameraDirection(addVectors(point, pose.position, -1));
  const toPixel = ([x, y, z]) => [
    width / 2 + (focalLengthPx * x) / z,
    height / 2 + (focalLengthPx * y) / z,
  ];

  return {
    width,
    height,
    focalLengthPx,
    axes,
    position: pose.position,
    fieldOfViewDeg: FIELD_OF_VIEW_DEG,
    gravity: toCameraDirection([0, 0, -1]),
    toCameraDirection,
    toCameraPoint,
    projectPoint: point => toPixel(toCameraPoint(point)),
    projectPolygon: points => clipToNearPlane(points.map(toCameraPoint)).map(toPixel),
  };
}

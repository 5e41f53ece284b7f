/**
 * The target line. It is stored in pixels, so an error in a ball's range does not turn it.
 *
 * @typedef {object} TargetLine
 * @property {[number, number]} ballPoint The centre of the first ball.
 * @property {[number, number]} targetPoint A ground point on its line.
 * @property {number} targetDistanceM
 * @property {'target' | 'parallel'} aimMode
 */

import { BALL_RADIUS_M, getPixelRay } from './cameraModel';
import {
  createGroundFrame,
  getBallCenter,
  intersectLevelPlane,
  mapGroundToPixel,
} from './groundFrame';
import { addScaled, computeDot, scaleVector } from './vector';

const BISECTION_COUNT = 12;

/** Returns the ground frame of `ball` aimed along `line`; null if a ball is above the horizon. */
export function aimGroundFrame(camera, line, ball) {
  'worklet';

  const { gravity } = camera;
  const center = getBallCenter(camera, ball);
  const dropM = computeDot(center, gravity);
  const firstCenter = intersectLevelPlane(camera, line.ballPoint[0], line.ballPoint[1], dropM);
  if (dropM <= 0 || firstCenter === null) {
    return null;
  }
  // The target's offset times its ray's descent, which stays finite up to the horizon.
  const targetRay = getPixelRay(camera, line.targetPoint[0], line.targetPoint[1]);
  const direction = addScaled(
    scaleVector(targetRay, dropM + BALL_RADIUS_M),
    firstCenter,
    -Math.max(0, computeDot(targetRay, gravity)),
  );
  const parallelFrame = createGroundFrame(camera, ball, direction);
  if (line.aimMode === 'parallel') {
    return parallelFrame;
  }
  const target = addScaled(firstCenter, parallelFrame.forward, line.targetDistanceM);
  return createGroundFrame(camera, ball, addScaled(target, center, -1));
}

/** Returns how much of the first `maxLengthM` of the line lies in the image. */
export function measureVisibleLengthM(groundFrame, maxLengthM) {
  'worklet';

  const { width, height } = groundFrame.camera;
  const isVisible = alongM => {
    const pixel = mapGroundToPixel(groundFrame, alongM, 0, 0);
    return (
      pixel !== null && pixel[0] >= 0 && pixel[0] <= width && pixel[1] >= 0 && pixel[1] <= height
    );
  };
  if (isVisible(maxLengthM)) {
    return maxLengthM;
  }
  let lengthM = 0;
  for (let index = 1; index <= BISECTION_COUNT; index += 1) {
    const stepM = maxLengthM / 2 ** index;
    if (isVisible(lengthM + stepM)) {
      lengthM += stepM;
    }
  }
  return lengthM;
}

/** Returns the line's pixels from the ball to the target, or to where it leaves the image. */
export function getVisibleSegment(groundFrame, targetDistanceM) {
  'worklet';

  const lengthM = measureVisibleLengthM(groundFrame, targetDistanceM);
  return [mapGroundToPixel(groundFrame, 0, 0, 0), mapGroundToPixel(groundFrame, lengthM, 0, 0)];
}

/**
 * The pixels that the putter head crosses: points spread evenly through the volume that the head
 * sweeps, projected into the image. The volume is symmetric about the target line, so it serves
 * golfers of either hand.
 *
 * @typedef {object} SampleStrip Samples are ordered by `distancesM`, and all lie in the buffer.
 * @property {number} sampleCount
 * @property {Int32Array} offsets Of each sample, from the frame's `lumaOffset`.
 * @property {Float32Array} distancesM Of each sample behind the ball; negative toward the target.
 * @property {number} unclippedDistanceM The whole volume is in view up to this distance.
 * @property {number} rowStride The stride that `offsets` are valid for.
 */

import { mapGroundToCamera } from '../geometry/groundFrame';

export const MAX_SAMPLE_COUNT = 640;

const MIN_DISTANCE_M = -0.1;
const MAX_DISTANCE_M = 0.65;
const HALF_WIDTH_M = 0.045;
const MIN_HEIGHT_M = 0.005;
const HEAD_HEIGHT_M = 0.025;
// The head rises on a circle about the shoulders and curves toward the golfer on a wider one.
const RISE_RADIUS_M = 1.4;
const ARC_RADIUS_M = 3.3;
// Steps of the R2 low-discrepancy sequence, which fills a square without clusters or gaps.
const LATERAL_STEP = 0.7548776662;
const HEIGHT_STEP = 0.569840291;

/** @returns {SampleStrip} */
export function createSampleStrip(groundFrame, rowStride) {
  'worklet';

  const { camera, forward, right } = groundFrame;
  const { width, height, focalLengthPx, gravity } = camera;
  const origin = mapGroundToCamera(groundFrame, 0, 0, MIN_HEIGHT_M);
  const offsets = new Int32Array(MAX_SAMPLE_COUNT);
  const distancesM = new Float32Array(MAX_SAMPLE_COUNT);
  let sampleCount = 0;
  let unclippedDistanceM = MAX_DISTANCE_M;

  // The projection is inline because each call to another worklet crosses native code.
  for (let index = 0; index < MAX_SAMPLE_COUNT; index += 1) {
    // Spacing grows threefold along the strip: short, slow strokes stay near the ball.
    const fraction = index / MAX_SAMPLE_COUNT;
    const distanceM =
      MIN_DISTANCE_M + ((MAX_DISTANCE_M - MIN_DISTANCE_M) * fraction * (1 + fraction)) / 2;
    const halfSquareM2 = (distanceM * distanceM) / 2;
    const lateralM =
      (2 * ((index * LATERAL_STEP) % 1) - 1) * (HALF_WIDTH_M + halfSquareM2 / ARC_RADIUS_M);
    const heightM = HEAD_HEIGHT_M * ((index * HEIGHT_STEP) % 1) + halfSquareM2 / RISE_RADIUS_M;

    const xM = origin[0] - distanceM * forward[0] + lateralM * right[0] - heightM * gravity[0];
    const yM = origin[1] - distanceM * forward[1] + lateralM * right[1] - heightM * gravity[1];
    const zM = origin[2] - distanceM * forward[2] + lateralM * right[2] - heightM * gravity[2];
    const x = width / 2 + (focalLengthPx * xM) / zM;
    const y = height / 2 + (focalLengthPx * yM) / zM;
    if (zM > 0 && x >= 0 && x < width && y >= 0 && y < height) {
      offsets[sampleCount] = Math.floor(y) * rowStride + Math.floor(x);
      distancesM[sampleCount] = distanceM;
      sampleCount += 1;
    } else if (distanceM > 0 && distanceM < unclippedDistanceM) {
      unclippedDistanceM = distanceM;
    }
  }
  return { sampleCount, offsets, distancesM, unclippedDistanceM, rowStride };
}

/** Writes the luma of `frame` at each sample of `strip` into `lumas`. */
export function readSampleStrip(strip, frame, lumas) {
  'worklet';

  const { sampleCount, offsets } = strip;
  const { pixels, lumaOffset } = frame;
  for (let index = 0; index < sampleCount; index += 1) {
    lumas[index] = pixels[lumaOffset + offsets[index]];
  }
}

/** Small synthetic images, seen straight down through a long lens, for the analysis stages. */

import { generateNoise } from '../dev/scene/lumaRenderer';
import { createBallPath } from '../src/analysis/flight/ballPath';
import { createPuttScene } from '../src/analysis/flight/changeMap';
import { createBall, createCamera } from '../src/analysis/geometry/cameraModel';
import { createGroundFrame } from '../src/analysis/geometry/groundFrame';

// Reading a global is slow in Jest's sandbox, and these run once per pixel.
const { abs, floor, min, max, round, sqrt } = Math;

const WIDTH = 480;
const HEIGHT = 200;
const NOISE = generateNoise(1, 9973);

export const CAMERA = createCamera({
  width: WIDTH,
  height: HEIGHT,
  fieldOfViewDeg: 10,
  gravity: [0, 0, 1],
  isMirrored: false,
});
export const BALL = { x: 80.3, y: 100.6, radiusPx: 20 };

/** A layer is `(x, y, lumaBelow) => luma`. This one is ground made of 3-pixel tufts. */
export function paintGround(luma, contrast, shiftPx = 0) {
  return (x, y) =>
    luma + contrast * (NOISE[(floor((x + shiftPx) / 3) + 211 * floor(y / 3)) % NOISE.length] - 0.5);
}

export const GRASS = paintGround(100, 16);
export const COARSE_CARPET = paintGround(195, 70);

/** `blurPx` smears the disc along x. */
export function paintDisc({ x: centerX, y: centerY, radiusPx }, { luma = 220, blurPx = 0 } = {}) {
  function getCoverage(dx, dy) {
    if (blurPx === 0) {
      return radiusPx + 0.5 - sqrt(dx * dx + dy * dy);
    }
    const halfChordPx = sqrt(max(0, radiusPx * radiusPx - dy * dy));
    return min(2 * halfChordPx, halfChordPx + blurPx / 2 - abs(dx)) / blurPx;
  }
  return (x, y, below) =>
    below + (luma - below) * min(1, max(0, getCoverage(x - centerX, y - centerY)));
}

export function paintBox([left, top, right, bottom], luma) {
  return (x, y, below) => (x > left && x < right && y > top && y < bottom ? luma : below);
}

export function applyGain(gain) {
  return (x, y, below) => gain * below;
}

export function buildImage(layers, timestampMs = 0) {
  const pixels = new Uint8Array(WIDTH * HEIGHT).map((_, index) =>
    round(
      layers.reduce(
        (luma, layer) => layer((index % WIDTH) + 0.5, floor(index / WIDTH) + 0.5, luma),
        0,
      ),
    ),
  );
  return { pixels, offset: 0, rowStride: WIDTH, width: WIDTH, top: 0, bottom: HEIGHT, timestampMs };
}

/** `BALL` rests on `ground` and is aimed along x, the direction of `path`. */
export function buildPuttScene({ ground = GRASS, luma = 220, support = 1 } = {}) {
  const groundFrame = createGroundFrame(CAMERA, createBall(CAMERA, BALL), [1, 0, 0]);
  const scene = createPuttScene(
    groundFrame,
    { ...BALL, support },
    buildImage([ground, paintDisc(BALL, { luma })]),
  );
  return { scene, path: createBallPath(scene, BALL, 1, 0) };
}

/** Returns the largest difference in position or, where both have one, radius. */
export function getErrorPx(actual, expected) {
  const radiusErrorPx = abs(actual.radiusPx - expected.radiusPx) || 0;
  return max(abs(actual.x - expected.x), abs(actual.y - expected.y), radiusErrorPx);
}

/** Renders the scene as luma: the background once, and then only what moves. */

import { createLumaCanvas, encodeLight } from './lumaCanvas';
import { buildHoleShapes, buildMovingShapes, STRIPE_WIDTH_M } from './shapes';

// Reading a global is slow in Jest's sandbox, and these run once per pixel.
const { floor, min } = Math;

const NOISE_SIZE = 97;
const TURF_LIGHT = 0.17;
const TREE_LIGHT = 0.06;
const SKY_LIGHT = 0.6;
const TREE_LINE_SLOPE = 0.06;

/** Returns `count` values from 0 to 1, from a Lehmer generator. */
export function generateNoise(seed, count) {
  let state = seed + 123456789;
  return Float64Array.from({ length: count }, () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  });
}

/** Returns value noise from -0.5 to 0.5, which repeats every `NOISE_SIZE` units. */
function sampleNoise(noise, x, y) {
  const column = floor(x);
  const row = floor(y);
  const cell = row * NOISE_SIZE + column;
  const index = cell - floor(cell / (NOISE_SIZE * NOISE_SIZE)) * NOISE_SIZE * NOISE_SIZE;
  const below = index + NOISE_SIZE;
  const top = noise[index] + (noise[index + 1] - noise[index]) * (x - column);
  const bottom = noise[below] + (noise[below + 1] - noise[below]) * (x - column);
  return top + (bottom - top) * (y - row) - 0.5;
}

function renderLandscape(camera, seed, exposureGain) {
  const { width, height, focalLengthPx, position } = camera;
  const [right, down, forward] = camera.axes;
  const noise = generateNoise(seed, (NOISE_SIZE + 1) ** 2).copyWithin(NOISE_SIZE ** 2, 0);
  const pixels = new Uint8Array(width * height);

  function traceLight(u, v) {
    const rise = right[2] * u + down[2] * v + forward[2];
    if (rise > -0.005) {
      return rise > TREE_LINE_SLOPE ? SKY_LIGHT : TREE_LIGHT;
    }
    const depthM = -position[2] / rise;
    const x = position[0] + depthM * (right[0] * u + down[0] * v + forward[0]);
    const y = position[1] + depthM * (right[1] * u + down[1] * v + forward[1]);
    const stripe = floor(x / STRIPE_WIDTH_M + 0.5) % 2 === 0 ? 0.08 : -0.08;
    const patches = 0.3 * sampleNoise(noise, 25 * x, 25 * y);
    // A distant pixel averages many blades, so their contrast falls with depth.
    const blades = min(0.5, 0.4 / depthM) * sampleNoise(noise, 260 * x, 150 * y);
    return TURF_LIGHT * (1 + stripe + patches + blades);
  }

  for (let row = 0; row < height; row += 1) {
    const v = (row + 0.5 - height / 2) / focalLengthPx;
    for (let column = 0; column < width; column += 1) {
      const u = (column + 0.5 - width / 2) / focalLengthPx;
      pixels[row * width + column] = encodeLight(traceLight(u, v) * exposureGain);
    }
  }
  return pixels;
}

/** Returns a function from object positions to pixels; every call reuses one buffer. */
export function createLumaRenderer(camera, { seed, exposureGain }) {
  const background = createLumaCanvas(
    camera,
    renderLandscape(camera, seed, exposureGain),
    exposureGain,
  );
  buildHoleShapes(camera).forEach(background.drawShape);
  const canvas = createLumaCanvas(camera, background.pixels, exposureGain);
  let drawnKey = null;

  return function renderPositions(positions) {
    const key = `${positions.ball};${positions.putter};${positions.foot}`;
    if (key !== drawnKey) {
      drawnKey = key;
      canvas.restoreBackground();
      buildMovingShapes(camera, positions).forEach(canvas.drawShape);
    }
    return canvas.pixels;
  };
}

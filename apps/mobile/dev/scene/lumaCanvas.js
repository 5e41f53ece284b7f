/** Draws anti-aliased shapes on a luma plane, blending in linear light as a sensor does. */

import { BALL_RADIUS_M } from './shapes';

// Reading a global is slow in Jest's sandbox, and these run once per pixel.
const { ceil, floor, hypot, max, min, sqrt } = Math;

const GAMMA = 2.2;
const LIGHT_STEP_COUNT = 4096;
const LIGHT_BY_LUMA = Float64Array.from({ length: 256 }, (_, luma) => (luma / 255) ** GAMMA);
const LUMA_BY_LIGHT = Uint8Array.from({ length: LIGHT_STEP_COUNT + 1 }, (_, step) =>
  Math.round(255 * (step / LIGHT_STEP_COUNT) ** (1 / GAMMA)),
);
const SUN_DIRECTION = [-0.41, -0.2, 0.89];

/** Converts linear light, where 1 saturates the sensor, to a luma byte. */
export function encodeLight(light) {
  return LUMA_BY_LIGHT[floor(min(light, 1) * LIGHT_STEP_COUNT + 0.5)];
}

function getColourLight(colour) {
  const [red, green, blue] = [1, 3, 5].map(index => parseInt(colour.slice(index, index + 2), 16));
  return LIGHT_BY_LUMA[floor(0.299 * red + 0.587 * green + 0.114 * blue)];
}

/** Returns one `{a, b, c}` per side, where `a·x + b·y + c` is the distance inside that side. */
function computeEdges(points) {
  const centreX = points.reduce((sum, point) => sum + point[0], 0) / points.length;
  const centreY = points.reduce((sum, point) => sum + point[1], 0) / points.length;
  return points.map(([x, y], index) => {
    const [nextX, nextY] = points[(index + 1) % points.length];
    const isClockwise = (y - nextY) * (centreX - x) + (nextX - x) * (centreY - y) > 0;
    const scale = (isClockwise ? 1 : -1) / hypot(nextX - x, nextY - y);
    const a = (y - nextY) * scale;
    const b = (nextX - x) * scale;
    return { a, b, c: -a * x - b * y };
  });
}

/** @param {Uint8Array} background Is copied, and `restoreBackground` reads it again. */
export function createLumaCanvas(camera, background, exposureGain) {
  const { width, height, focalLengthPx } = camera;
  const pixels = background.slice();
  const dirtyStarts = new Int16Array(height).fill(width);
  const dirtyEnds = new Int16Array(height);
  const [sunX, sunY, sunZ] = camera.toCameraDirection(SUN_DIRECTION);

  function markDirty(row, start, end) {
    if (start < end) {
      dirtyStarts[row] = min(dirtyStarts[row], start);
      dirtyEnds[row] = max(dirtyEnds[row], end);
    }
  }

  function blendPixel(index, light, coverage) {
    const lightBehind = LIGHT_BY_LUMA[pixels[index]];
    pixels[index] = encodeLight(lightBehind + (light - lightBehind) * coverage);
  }

  /** Returns the columns of `row` whose centres are at least `insetPx` inside every edge. */
  function findSpan(edges, row, insetPx) {
    let start = 0;
    let end = width;
    for (let index = 0; index < edges.length; index += 1) {
      const { a, b, c } = edges[index];
      const limit = (insetPx - b * (row + 0.5) - c) / (a || 1e-12) - 0.5;
      if (a >= 0) {
        start = max(start, ceil(limit));
      } else {
        end = min(end, ceil(limit));
      }
    }
    return { start, end };
  }

  function drawPolygon({ points, colour, opacity = 1, blurPx = 1 }) {
    const light = getColourLight(colour) * exposureGain;
    const edges = computeEdges(points);
    const rows = points.map(point => point[1]);
    const endRow = min(height, max(...rows) + blurPx);
    for (let row = max(0, floor(min(...rows) - blurPx)); row < endRow; row += 1) {
      const outer = findSpan(edges, row, -blurPx / 2);
      const inner = findSpan(edges, row, blurPx / 2);
      markDirty(row, outer.start, outer.end);
      for (let column = outer.start; column < outer.end; column += 1) {
        if (opacity === 1 && column === inner.start && column < inner.end) {
          pixels.fill(encodeLight(light), row * width + column, row * width + inner.end);
          column = inner.end - 1;
        } else {
          let insetPx = blurPx / 2;
          for (let index = 0; index < edges.length; index += 1) {
            const { a, b, c } = edges[index];
            insetPx = min(insetPx, a * (column + 0.5) + b * (row + 0.5) + c);
          }
          blendPixel(row * width + column, light, opacity * (0.5 + insetPx / blurPx));
        }
      }
    }
  }

  /** Intersects each pixel's ray with the sphere, whose outline off the axis is an ellipse. */
  function drawSphere({ sphereCentre, point, radiusPx }) {
    const [centreX, centreY, centreZ] = sphereCentre.map(value => value / BALL_RADIUS_M);
    const range = hypot(centreX, centreY, centreZ);
    const extentPx = (1.05 * radiusPx * range) / centreZ + 2;
    const start = max(0, floor(point[0] - extentPx));
    const end = min(width, ceil(point[0] + extentPx));
    const endRow = min(height, point[1] + extentPx);
    for (let row = max(0, floor(point[1] - extentPx)); row < endRow; row += 1) {
      markDirty(row, start, end);
      for (let column = start; column < end; column += 1) {
        const x = column + 0.5 - width / 2;
        const y = row + 0.5 - height / 2;
        const rayLength = sqrt(x * x + y * y + focalLengthPx * focalLengthPx);
        const along = (x * centreX + y * centreY + focalLengthPx * centreZ) / rayLength;
        const missSquared = max(0, range * range - along * along);
        const coverage = min(1, 0.5 + ((1 - sqrt(missSquared)) * rayLength) / range);
        if (coverage > 0) {
          const hit = (along - sqrt(max(0, 1 - missSquared))) / rayLength;
          const sunlight =
            (x * hit - centreX) * sunX +
            (y * hit - centreY) * sunY +
            (focalLengthPx * hit - centreZ) * sunZ;
          blendPixel(row * width + column, (0.62 + 0.28 * sunlight) * exposureGain, coverage);
        }
      }
    }
  }

  return {
    pixels,
    drawShape: shape => (shape.sphereCentre ? drawSphere(shape) : drawPolygon(shape)),
    restoreBackground() {
      for (let row = 0; row < height; row += 1) {
        if (dirtyEnds[row] > 0) {
          const start = row * width + dirtyStarts[row];
          pixels.set(background.subarray(start, row * width + dirtyEnds[row]), start);
        }
      }
      dirtyStarts.fill(width);
      dirtyEnds.fill(0);
    },
  };
}

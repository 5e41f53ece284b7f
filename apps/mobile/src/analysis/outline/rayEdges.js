/** Finds the edges that could be a ball's outline on rays across it. */

import { createRays, measureRaySlopes } from './rayProfiles';

const MIN_CONTRAST_LUMA = 3;
const HALF_WEIGHT_CONTRAST_LUMA = 12;
// A ball is usually brighter than what surrounds it, and its shadow never is.
const DARK_INSIDE_WEIGHT = 0.4;
// A peak is judged by the slopes two samples away, and the end samples have no slope.
const END_SAMPLE_COUNT = 3;

/** Returns the best peak of each ray and, with `keepsSecond`, the next best. */
function findPeaks(rays, slopes, halfLength, keepsSecond) {
  'worklet';

  const { min, max } = Math;
  const peaks = [];
  for (let rayIndex = 0; rayIndex < rays.length; rayIndex += 1) {
    const middle = rayIndex * (2 * halfLength + 1) + halfLength;
    const last = middle + halfLength - END_SAMPLE_COUNT;
    let best = null;
    let second = null;
    for (let index = 2 * middle - last; index <= last; index += 1) {
      const slope = slopes[index];
      const sign = slope < 0 ? -1 : 1;
      const height = sign * slope;
      if (
        height < MIN_CONTRAST_LUMA ||
        height <= sign * slopes[index - 1] ||
        height < sign * slopes[index + 1]
      ) {
        continue;
      }
      // Shading also slopes just inside its peak, and a printed line slopes back just outside it.
      const contrastLuma =
        height - max(0, sign * slopes[index - 2]) + min(0, sign * slopes[index + 2]);
      if (contrastLuma < (second === null ? MIN_CONTRAST_LUMA : second.contrastLuma)) {
        continue;
      }
      const before = slopes[index - 1];
      const after = slopes[index + 1];
      const steps = index - middle + (0.5 * (before - after)) / (before - 2 * slope + after);
      const peak = { ray: rays[rayIndex], steps, sign, contrastLuma, isStrongest: false };
      const isBest = best === null || contrastLuma > best.contrastLuma;
      second = isBest ? best : peak;
      best = isBest ? peak : best;
    }
    if (best !== null) {
      best.isStrongest = true;
      peaks.push(best);
    }
    if (keepsSecond && second !== null) {
      peaks.push(second);
    }
  }
  return peaks;
}

/** Returns the Sobel gradient at each peak, as wide as its ray's step. */
function measureGradients(image, peaks) {
  'worklet';

  const { pixels, offset, rowStride } = image;
  return peaks.map(({ ray, steps }) => {
    const center =
      offset + ((ray.y + steps * ray.stepY) | 0) * rowStride + ((ray.x + steps * ray.stepX) | 0);
    const right = (ray.stepPx + 0.5) | 0;
    const down = right * rowStride;
    const falling = pixels[center + down + right] - pixels[center - down - right];
    const rising = pixels[center - down + right] - pixels[center + down - right];
    return {
      x: falling + rising + 2 * (pixels[center + right] - pixels[center - right]),
      y: falling - rising + 2 * (pixels[center + down] - pixels[center - down]),
    };
  });
}

/**
 * @param {import('./rayProfiles').View} view
 * @param {import('./outlineShape').OutlineShape} shape
 * @param {{rayCount: number, reachSteps: number, stepPx: number, keepsSecond: boolean,
 *   minAlignment: number}} pattern Edges lie up to `reachSteps` from the outline. `minAlignment`
 *   is the least cosine between an edge's normal and its ray.
 * @returns {import('./circleFit').EdgeSet} In shape coordinates.
 */
export function findRayEdges(view, shape, pattern) {
  'worklet';

  const { rayCount, stepPx, keepsSecond, minAlignment } = pattern;
  const halfLength = pattern.reachSteps + END_SAMPLE_COUNT;
  const rays = createRays(view, shape, { rayCount, halfLength, stepPx });
  const peaks = findPeaks(rays, measureRaySlopes(view, rays, halfLength), halfLength, keepsSecond);
  const gradients = measureGradients(view.image, peaks);
  const textures =
    view.background === null ? gradients : measureGradients(view.background.image, peaks);
  const edges = [];
  for (let index = 0; index < peaks.length; index += 1) {
    const { ray, steps, sign, contrastLuma, isStrongest } = peaks[index];
    // Half of the ground's texture shows through the middle of an edge.
    const gradientX = gradients[index].x - (ray.gain / 2) * textures[index].x;
    const gradientY = gradients[index].y - (ray.gain / 2) * textures[index].y;
    const scale = -sign / Math.sqrt(gradientX * gradientX + gradientY * gradientY);
    if (scale * (gradientX * ray.cos + gradientY * ray.sin) >= minAlignment) {
      const distancePx = shape.radiusPx + steps * ray.stepPx;
      const weakness = HALF_WEIGHT_CONTRAST_LUMA / contrastLuma;
      const confidence = (sign > 0 ? 1 : DARK_INSIDE_WEIGHT) / (1 + weakness * weakness);
      edges.push({
        x: distancePx * ray.cos,
        y: distancePx * ray.sin,
        normalX: scale * gradientX,
        normalY: scale * gradientY,
        weight: confidence / (ray.stepPx * ray.stepPx),
        tolerancePx: ray.stepPx,
        contrastLuma,
        isStrongest,
      });
    }
  }
  return { edges, rayCount };
}

/**
 * Finds edges on rays that cross a ball's expected outline.
 *
 * With a background, an edge must show in both the image and its difference from the background.
 * The ground's texture fails the first test inside the ball and the second outside it.
 *
 * @typedef {object} View
 * @property {import('../geometry/cameraModel').Camera} camera
 * @property {import('../image/lumaImage').LumaImage} image
 * @property {{image: import('../image/lumaImage').LumaImage, gain: number,
 *   ball: import('./outlineShape').Circle} | null} background A whole frame from before impact,
 *   the exposure of `image` relative to it, and the ball that rests in it.
 * @property {[number, number]} blurPx The ball's travel during the exposure.
 *
 * @typedef {{rayCount: number, halfLength: number, stepPx: number, peakCount: number}} RayPattern
 *   Each ray has `halfLength` samples on either side of the outline and yields up to `peakCount`
 *   edges.
 */

const MIN_CONTRAST_LUMA = 3;
const HALF_WEIGHT_CONTRAST_LUMA = 15;
// A ball is usually brighter than what surrounds it, and its shadow never is.
const DARK_INSIDE_WEIGHT = 0.4;
const STEPS_PER_BLUR = 3;

/**
 * @param {View} view
 * @param {import('./outlineShape').OutlineShape} shape
 * @param {RayPattern} pattern
 * @returns {object[]} Edges (see `circleFit.js`) in shape coordinates. Each also has its outward
 *   normal (`normalX`, `normalY`), the normal's cosine with the ray (`alignment`), and its `rank`
 *   on the ray, where 0 is the strongest.
 */
export function findRayEdges(view, shape, pattern) {
  'worklet';

  const { pixels, offset, rowStride, width, top, bottom } = view.image;
  const { background, blurPx } = view;
  const { rayCount, halfLength, peakCount } = pattern;
  const { radiusPx } = shape;
  const { abs, hypot, min, max } = Math;
  const sampleCount = 2 * halfLength + 1;
  const lumas = new Float64Array(sampleCount);
  const backgroundLumas = new Float64Array(sampleCount);
  const slopes = new Float64Array(sampleCount);
  const scores = new Float64Array(sampleCount);
  const edges = [];

  // The helpers are local because a call to another worklet crosses into C++.
  function sampleLumas(source, sourceOffset, ray, output) {
    const { stepX, stepY } = ray;
    const stride = rowStride;
    let x = ray.startX - 0.5;
    let y = ray.startY - 0.5;
    for (let index = 0, count = sampleCount; index < count; index += 1) {
      const column = x | 0;
      const row = y | 0;
      const upperIndex = sourceOffset + row * stride + column;
      const a = source[upperIndex];
      const b = source[upperIndex + 1];
      const c = source[upperIndex + stride];
      const d = source[upperIndex + stride + 1];
      const upper = a + (b - a) * (x - column);
      output[index] = upper + (c + (d - c) * (x - column) - upper) * (y - row);
      x += stepX;
      y += stepY;
    }
  }

  function isInImage(x, y, marginPx) {
    return x > marginPx && x < width - marginPx && y > top + marginPx && y < bottom - marginPx;
  }

  function createRay(rayIndex) {
    const angleRad = (2 * Math.PI * (rayIndex + 0.5)) / rayCount;
    const cos = Math.cos(angleRad);
    const sin = Math.sin(angleRad);
    const stepPx = max(pattern.stepPx, abs(cos * blurPx[0] + sin * blurPx[1]) / STEPS_PER_BLUR);
    const unitX = shape.xx * cos + shape.xy * sin;
    const unitY = shape.xy * cos + shape.yy * sin;
    const startX = shape.x + unitX * (radiusPx - halfLength * stepPx);
    const startY = shape.y + unitY * (radiusPx - halfLength * stepPx);
    return { cos, sin, stepPx, startX, startY, stepX: unitX * stepPx, stepY: unitY * stepPx };
  }

  function hasBackground(ray) {
    if (background === null) {
      return false;
    }
    const { ball } = background;
    const dx = ray.startX + halfLength * ray.stepX - ball.x;
    const dy = ray.startY + halfLength * ray.stepY - ball.y;
    return hypot(dx, dy) > ball.radiusPx + halfLength * ray.stepPx;
  }

  function measureSlopes(ray) {
    sampleLumas(pixels, offset, ray, lumas);
    const gain = hasBackground(ray) ? background.gain : 0;
    if (gain > 0) {
      sampleLumas(background.image.pixels, background.image.offset, ray, backgroundLumas);
    }
    for (let index = 1; index < sampleCount - 1; index += 1) {
      const slope = lumas[index - 1] - lumas[index + 1];
      const change = slope - gain * (backgroundLumas[index - 1] - backgroundLumas[index + 1]);
      const smaller = slope * slope < change * change ? slope : change;
      slopes[index] = slope * change > 0 ? smaller : 0;
    }
  }

  // Shading also slopes just inside its peak, and a printed line slopes back just outside it.
  function scorePeaks() {
    for (let index = 3; index < sampleCount - 3; index += 1) {
      const sign = slopes[index] < 0 ? -1 : 1;
      const slope = sign * slopes[index];
      scores[index] =
        slope > sign * slopes[index - 1] && slope >= sign * slopes[index + 1]
          ? slope - max(0, sign * slopes[index - 2]) + min(0, sign * slopes[index + 2])
          : 0;
    }
  }

  function findBestPeak() {
    let bestIndex = 0;
    for (let index = 3; index < sampleCount - 3; index += 1) {
      if (scores[index] > scores[bestIndex]) {
        bestIndex = index;
      }
    }
    return bestIndex;
  }

  function addEdge(ray, peakIndex, rank) {
    const contrastLuma = scores[peakIndex];
    scores[peakIndex] = 0;
    if (contrastLuma < MIN_CONTRAST_LUMA) {
      return;
    }
    const before = slopes[peakIndex - 1];
    const after = slopes[peakIndex + 1];
    const position =
      peakIndex + (0.5 * (before - after)) / (before - 2 * slopes[peakIndex] + after);
    const row = (ray.startY + position * ray.stepY) | 0;
    const center = offset + row * rowStride + ((ray.startX + position * ray.stepX) | 0);
    // Sobel gradient, as wide as the ray's step.
    const right = (ray.stepPx + 0.5) | 0;
    const down = right * rowStride;
    const falling = pixels[center + down + right] - pixels[center - down - right];
    const rising = pixels[center - down + right] - pixels[center + down - right];
    const gradientX = falling + rising + 2 * (pixels[center + right] - pixels[center - right]);
    const gradientY = falling - rising + 2 * (pixels[center + down] - pixels[center - down]);
    const radial = gradientX * ray.cos + gradientY * ray.sin;
    const magnitude = (radial < 0 ? -1 : 1) * max(1, hypot(gradientX, gradientY));
    const distancePx = radiusPx + (position - halfLength) * ray.stepPx;
    const contrastRatio = HALF_WEIGHT_CONTRAST_LUMA / contrastLuma;
    edges.push({
      x: distancePx * ray.cos,
      y: distancePx * ray.sin,
      normalX: gradientX / magnitude,
      normalY: gradientY / magnitude,
      alignment: radial / magnitude,
      weight:
        (slopes[peakIndex] > 0 ? 1 : DARK_INSIDE_WEIGHT) /
        ((1 + contrastRatio * contrastRatio) * ray.stepPx * ray.stepPx),
      tolerancePx: ray.stepPx,
      contrastLuma,
      rank,
    });
  }

  function searchRay(ray) {
    const endX = ray.startX + (sampleCount - 1) * ray.stepX;
    const endY = ray.startY + (sampleCount - 1) * ray.stepY;
    if (
      !isInImage(ray.startX, ray.startY, ray.stepPx + 1) ||
      !isInImage(endX, endY, ray.stepPx + 1)
    ) {
      return;
    }
    measureSlopes(ray);
    scorePeaks();
    for (let count = 0; count < peakCount; count += 1) {
      addEdge(ray, findBestPeak(), count);
    }
  }

  for (let rayNumber = 0; rayNumber < rayCount; rayNumber += 1) {
    searchRay(createRay(rayNumber));
  }
  return edges;
}

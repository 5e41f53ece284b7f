/**
 * Samples the image on rays that cross a ball's expected outline.
 *
 * @typedef {object} View
 * @property {import('../geometry/cameraModel').Camera} camera
 * @property {import('../image/lumaImage').LumaImage} image
 * @property {{image: import('../image/lumaImage').LumaImage, gain: number,
 *   ball: import('./outlineShape').Circle} | null} background A whole frame from before impact,
 *   the exposure of `image` relative to it, and the ball that rests in it.
 * @property {[number, number]} blurPx The ball's travel during the exposure.
 *
 * @typedef {{rayCount: number, halfLength: number, stepPx: number}} RayPattern Each ray has
 *   `halfLength` samples on either side of the outline.
 */

const STEPS_PER_BLUR = 3;

/** @returns {View} */
export function createStillView(camera, image) {
  'worklet';

  return { camera, image, background: null, blurPx: [0, 0] };
}

/**
 * Returns the rays that lie inside the image. A ray across a blurred edge has longer steps. Its
 * `gain` is the background's, or 0 where the ground is unknown.
 */
export function createRays(view, shape, pattern) {
  'worklet';

  const { width, top, bottom } = view.image;
  const { background, blurPx } = view;
  const { rayCount, halfLength } = pattern;
  const { abs, hypot, min, max } = Math;
  const rays = [];
  for (let index = 0; index < rayCount; index += 1) {
    const angleRad = (2 * Math.PI * (index + 0.5)) / rayCount;
    const cos = Math.cos(angleRad);
    const sin = Math.sin(angleRad);
    const stepPx = max(pattern.stepPx, abs(cos * blurPx[0] + sin * blurPx[1]) / STEPS_PER_BLUR);
    const unitX = shape.xx * cos + shape.xy * sin;
    const unitY = shape.xy * cos + shape.yy * sin;
    const x = shape.x + unitX * shape.radiusPx;
    const y = shape.y + unitY * shape.radiusPx;
    const stepX = unitX * stepPx;
    const stepY = unitY * stepPx;
    const clearancePx = min(
      min(x, width - x) - halfLength * abs(stepX),
      min(y - top, bottom - y) - halfLength * abs(stepY),
    );
    if (clearancePx > stepPx + 1) {
      const isGroundKnown =
        background !== null &&
        hypot(x - background.ball.x, y - background.ball.y) >
          background.ball.radiusPx + halfLength * stepPx;
      rays.push({
        cos,
        sin,
        x,
        y,
        stepX,
        stepY,
        stepPx,
        gain: isGroundKnown ? background.gain : 0,
      });
    }
  }
  return rays;
}

/** Returns, ray after ray, the fall in bilinear luma from the sample before to the sample after. */
function sampleSlopes(image, rays, halfLength) {
  'worklet';

  const { pixels, offset, rowStride } = image;
  const sampleCount = 2 * halfLength + 1;
  const slopes = new Float64Array(rays.length * sampleCount);
  for (let rayIndex = 0; rayIndex < rays.length; rayIndex += 1) {
    const { stepX, stepY } = rays[rayIndex];
    const start = rayIndex * sampleCount - 1;
    let x = rays[rayIndex].x - halfLength * stepX - 0.5;
    let y = rays[rayIndex].y - halfLength * stepY - 0.5;
    let previous = 0;
    let beforePrevious = 0;
    for (let index = 0; index < sampleCount; index += 1) {
      const column = x | 0;
      const row = y | 0;
      const above = offset + row * rowStride + column;
      const below = above + rowStride;
      const right = x - column;
      const upper = pixels[above] * (1 - right) + pixels[above + 1] * right;
      const luma =
        upper + (pixels[below] * (1 - right) + pixels[below + 1] * right - upper) * (y - row);
      if (index >= 2) {
        slopes[start + index] = beforePrevious - luma;
      }
      beforePrevious = previous;
      previous = luma;
      x += stepX;
      y += stepY;
    }
  }
  return slopes;
}

/**
 * Returns the slopes along `rays`. With a background, a slope counts only as far as it shows in
 * both the image and its difference from the background. The ground's texture fails the first test
 * inside the ball and the second outside it.
 */
export function measureRaySlopes(view, rays, halfLength) {
  'worklet';

  const slopes = sampleSlopes(view.image, rays, halfLength);
  if (view.background === null) {
    return slopes;
  }
  const backgroundSlopes = sampleSlopes(view.background.image, rays, halfLength);
  const sampleCount = 2 * halfLength + 1;
  for (let rayIndex = 0; rayIndex < rays.length; rayIndex += 1) {
    const { gain } = rays[rayIndex];
    const end = (rayIndex + 1) * sampleCount - 1;
    for (let index = rayIndex * sampleCount + 1; index < end; index += 1) {
      const slope = slopes[index];
      const change = slope - gain * backgroundSlopes[index];
      if (slope * change < slope * slope) {
        slopes[index] = slope * change > 0 ? change : 0;
      }
    }
  }
  return slopes;
}

/** Measures motion blur, and locates a ball that is blurred into a streak with no round outline. */

import { getOutlineShape } from '../outline/outlineShape';

const SAMPLES_PER_RADIUS = 6;
const ALONG_BAND_RADII = 0.5;
// The mean length of a sharp ball within that band.
const BAND_CHORD_RADII = 1.9;
const BAND_SAMPLE_COUNT = 9;
const MIN_CONTRAST_LUMA = 6;
const TEXTURE_WEIGHT = 4;
const LEAD_RADII = 3.5;
const SIDE_RADII = 2.2;
const MAX_BLUR_RADII = 12;
// A streak ends where its contrast falls to this fraction of the peak.
const END_LEVEL = 0.25;
// Bounds on the width of a ball's streak; a putter's is wider.
const MIN_WIDTH_RADII = 1.1;
const MAX_WIDTH_RADII = 2.7;

/**
 * Returns the ball's opacity along a line through `center`, from `band.fromPx` to `band.toPx`. Each
 * value is a least-squares estimate from `band.halfWidthPx` on both sides: how far the pixels moved
 * from the background's luma toward the ball's. A shadow moves them the other way. Steps between
 * pixels count extra: a ball hides the ground's texture even where it is no brighter.
 */
function sampleProfile(scene, match, center, band) {
  'worklet';

  const { pixels, offset, rowStride, width, bottom } = match.image;
  const { unitX, unitY, fromPx, toPx } = band;
  const { gain } = match.blob;
  const backgroundPixels = scene.background.pixels;
  const ballLuma = gain * scene.ballLuma;
  const sampleCount = BAND_SAMPLE_COUNT;
  const acrossX = (-2 * band.halfWidthPx * unitY) / (sampleCount - 1);
  const acrossY = (2 * band.halfWidthPx * unitX) / (sampleCount - 1);
  const textureWeight = TEXTURE_WEIGHT;
  const minEnergy = sampleCount * MIN_CONTRAST_LUMA ** 2;
  const profile = [];
  for (let alongPx = fromPx; alongPx <= toPx; alongPx += match.radiusPx / SAMPLES_PER_RADIUS) {
    let x = center.x + alongPx * unitX + band.halfWidthPx * unitY;
    let y = center.y + alongPx * unitY - band.halfWidthPx * unitX;
    let previousContrast = 0;
    let previousChange = 0;
    let product = 0;
    let energy = minEnergy;
    for (let index = 0; index < sampleCount; index += 1) {
      if (x >= 0 && x < width && y >= 0 && y < bottom) {
        const pixelIndex = offset + (y | 0) * rowStride + (x | 0);
        const groundLuma = gain * backgroundPixels[pixelIndex];
        const contrastLuma = ballLuma - groundLuma;
        const changeLuma = pixels[pixelIndex] - groundLuma;
        const textureLuma = index === 0 ? 0 : contrastLuma - previousContrast;
        product +=
          changeLuma * contrastLuma + textureWeight * (changeLuma - previousChange) * textureLuma;
        energy += contrastLuma * contrastLuma + textureWeight * textureLuma * textureLuma;
        previousContrast = contrastLuma;
        previousChange = changeLuma;
      }
      x += acrossX;
      y += acrossY;
    }
    profile.push(Math.max(0, product / energy));
  }
  return profile;
}

/** Returns where the region at `center` starts and ends along `band`; NaN beyond the band. */
function measureExtent(scene, match, center, band) {
  'worklet';

  const profile = sampleProfile(scene, match, center, band).map(
    (value, index, values) => (values[index - 1] ?? value) + value + (values[index + 1] ?? value),
  );
  const stepPx = match.radiusPx / SAMPLES_PER_RADIUS;
  const nearStart = Math.max(0, Math.round(-band.fromPx / stepPx) - SAMPLES_PER_RADIUS);
  const peak = Math.max(...profile.slice(nearStart, nearStart + 2 * SAMPLES_PER_RADIUS));
  const floor = Math.min(...profile);
  const level = floor + END_LEVEL * (peak - floor);
  const findEndPx = direction => {
    let index = profile.indexOf(peak, nearStart);
    while (profile[index + direction] > level) {
      index += direction;
    }
    const fraction = (profile[index] - level) / (profile[index] - profile[index + direction]);
    return band.fromPx + (index + direction * fraction) * stepPx;
  };
  return { startPx: findEndPx(-1), endPx: findEndPx(1) };
}

function measureLength(scene, path, match, maxBlurPx) {
  'worklet';

  const { radiusPx } = match;
  return measureExtent(scene, match, match.blob, {
    unitX: path.unitX,
    unitY: path.unitY,
    fromPx: -Math.min(maxBlurPx, MAX_BLUR_RADII * radiusPx) - SIDE_RADII * radiusPx,
    toPx: LEAD_RADII * radiusPx,
    halfWidthPx: ALONG_BAND_RADII * radiusPx,
  });
}

/** Returns the exposure time that the matched blob's length implies; NaN when it has no end. */
export function measureExposureMs(scene, path, match, intervalMs) {
  'worklet';

  const { unitX, unitY } = path;
  const { blob, radiusPx } = match;
  const { xx, xy, yy } = getOutlineShape(scene.groundFrame.camera, {
    x: blob.x,
    y: blob.y,
    radiusPx,
  });
  const diameterPx =
    BAND_CHORD_RADII * radiusPx * Math.hypot(xx * unitX + xy * unitY, xy * unitX + yy * unitY);
  const { startPx, endPx } = measureLength(scene, path, match, intervalMs * match.pxPerMs);
  // The profile is a trapezoid. Its half-height width is the larger of blur and diameter, and each
  // flank is as long as the smaller.
  const flankShare = 1 - 2 * END_LEVEL;
  const lengthPx = endPx - startPx;
  const blurPx = Math.min(lengthPx - flankShare * diameterPx, (lengthPx - diameterPx) / flankShare);
  return Math.max(0, blurPx) / match.pxPerMs;
}

/** Returns the ball's centre `{x, y}` in the middle of the exposure, or null. */
export function locateStreak(scene, path, match, blurPx) {
  'worklet';

  const { unitX, unitY } = path;
  const { blob, radiusPx } = match;
  // Only the leading end is used, because the putter often touches the other.
  const leadPx =
    Math.max(blurPx, 2 * radiusPx) / 2 + (0.5 - END_LEVEL) * Math.min(blurPx, 2 * radiusPx);
  const alongPx = measureLength(scene, path, match, 0).endPx - leadPx;
  const center = { x: blob.x + alongPx * unitX, y: blob.y + alongPx * unitY };
  const { startPx, endPx } = measureExtent(scene, match, center, {
    unitX: -unitY,
    unitY: unitX,
    fromPx: -SIDE_RADII * radiusPx,
    toPx: SIDE_RADII * radiusPx,
    halfWidthPx: blurPx / 3,
  });
  const widthRadii = (endPx - startPx) / radiusPx;
  if (!(widthRadii >= MIN_WIDTH_RADII && widthRadii <= MAX_WIDTH_RADII)) {
    return null;
  }
  const lateralPx = (startPx + endPx) / 2;
  return { x: center.x - lateralPx * unitY, y: center.y + lateralPx * unitX };
}

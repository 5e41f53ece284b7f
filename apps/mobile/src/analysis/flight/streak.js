/** Measures motion blur, and locates a ball that is blurred into a streak with no round outline. */

import { getOutlineShape } from '../outline/outlineShape';
import { findLevelCrossings, PIXELS_PER_SAMPLE, sampleOpacityProfile } from './opacityProfile';

const SAMPLES_PER_RADIUS = 6;
const ALONG_BAND_RADII = 0.5;
// The mean length of a sharp ball within that band.
const BAND_CHORD_RADII = 1.9;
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

/** Returns the ball's opacity along `band`, from luma and texture together. */
function measureOpacities(scene, match, center, band) {
  'worklet';

  const minEnergy = PIXELS_PER_SAMPLE * MIN_CONTRAST_LUMA ** 2;
  return sampleOpacityProfile(scene, match, center, band).map(sample => {
    const product = sample.lumaProduct + TEXTURE_WEIGHT * sample.textureProduct;
    const energy = sample.lumaEnergy + TEXTURE_WEIGHT * sample.textureEnergy;
    return Math.max(0, product / (minEnergy + energy));
  });
}

/** Returns where the region at `center` starts and ends along `band`; NaN beyond the band. */
function measureExtent(scene, match, center, band) {
  'worklet';

  const stepPx = match.radiusPx / SAMPLES_PER_RADIUS;
  const profile = measureOpacities(scene, match, center, { ...band, stepPx }).map(
    (value, index, values) => (values[index - 1] ?? value) + value + (values[index + 1] ?? value),
  );
  const nearStart = Math.max(0, Math.round(-band.fromPx / stepPx) - SAMPLES_PER_RADIUS);
  const peak = Math.max(...profile.slice(nearStart, nearStart + 2 * SAMPLES_PER_RADIUS));
  const floor = Math.min(...profile);
  const level = floor + END_LEVEL * (peak - floor);
  const [start, end] = findLevelCrossings(profile, profile.indexOf(peak, nearStart), level);
  return { startPx: band.fromPx + start * stepPx, endPx: band.fromPx + end * stepPx };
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
    halfWidthPx: Math.max(blurPx / 3, ALONG_BAND_RADII * radiusPx),
  });
  const widthRadii = (endPx - startPx) / radiusPx;
  if (!(widthRadii >= MIN_WIDTH_RADII && widthRadii <= MAX_WIDTH_RADII)) {
    return null;
  }
  const lateralPx = (startPx + endPx) / 2;
  return { x: center.x - lateralPx * unitY, y: center.y + lateralPx * unitX };
}

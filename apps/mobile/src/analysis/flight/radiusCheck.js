/**
 * Cross-checks the resting radius, which scales the speed, against the width of the ground texture
 * that the ball hides in flight. Neither a printed line nor shading changes that width.
 */

import { computeMean } from '../math/statistics';
import { getOutlineShape } from '../outline/outlineShape';
import { findLevelCrossings, sampleOpacityProfile } from './opacityProfile';

const MAX_FRAME_COUNT = 7;
const MIN_FRAME_COUNT = 3;
// Nearer than this, the background shows the resting ball instead of the ground.
const MIN_DISTANCE_RADII = 2;
const SAMPLES_PER_RADIUS = 10;
const CENTER_INDEX = 16;
const BAND_LENGTH_RADII = 1;
const END_SAMPLE_COUNT = 3;
// Between the ball and the ground beside it. Smooth ground gives less, because noise dominates.
const MIN_OPACITY_RANGE = 0.55;
// Relative to the ball's contrast. Noise reduction erases fainter texture beside a moving edge.
const MIN_TEXTURE_RATIO = 0.1;

const MAX_RADIUS_ERROR = 0.09;
// A shorter arc does not determine the radius, so the width has to confirm it closely.
const MIN_UNCONFIRMED_SUPPORT = 0.47;
const MAX_CONFIRMING_RADIUS_ERROR = 0.04;

function sampleAcrossPath(scene, path, match) {
  'worklet';

  const { blob, radiusPx } = match;
  const unitX = -path.unitY;
  const unitY = path.unitX;
  const { xx, xy, yy } = getOutlineShape(scene.groundFrame.camera, { ...blob, radiusPx });
  const elongation = Math.hypot(xx * unitX + xy * unitY, xy * unitX + yy * unitY);
  const stepPx = (elongation * radiusPx) / SAMPLES_PER_RADIUS;
  return sampleOpacityProfile(scene, match, blob, {
    unitX,
    unitY,
    fromPx: -CENTER_INDEX * stepPx,
    toPx: CENTER_INDEX * stepPx,
    stepPx,
    halfWidthPx: (BAND_LENGTH_RADII * radiusPx) / 2,
  });
}

/** Returns the ball's radius at `matches` relative to their `radiusPx`; NaN when it is unclear. */
function measureRadiusRatio(scene, path, matches, exposureMs) {
  'worklet';

  const profiles = matches.map(match => sampleAcrossPath(scene, path, match));
  const sumField = (index, field) =>
    profiles.reduce((sum, profile) => sum + profile[index][field], 0);
  const opacities = profiles[0].map(
    (_, index) => sumField(index, 'textureProduct') / sumField(index, 'textureEnergy'),
  );
  const groundOpacity = computeMean(
    opacities.slice(0, END_SAMPLE_COUNT).concat(opacities.slice(-END_SAMPLE_COUNT)),
  );
  const ballOpacity = computeMean(opacities.slice(CENTER_INDEX - 2, CENTER_INDEX + 3));
  const level = (ballOpacity + groundOpacity) / 2;
  const [start, end] = findLevelCrossings(opacities, CENTER_INDEX, level);
  const isSinglePeak = opacities.every(
    (opacity, index) => opacity <= level || (index > start && index < end),
  );
  const textureRatio = Math.sqrt(
    sumField(CENTER_INDEX, 'textureEnergy') / sumField(CENTER_INDEX, 'lumaEnergy'),
  );
  if (
    textureRatio < MIN_TEXTURE_RATIO ||
    ballOpacity - groundOpacity < MIN_OPACITY_RANGE ||
    !isSinglePeak
  ) {
    return NaN;
  }
  // The opacity halves where the ball's chord is half as long as the blur or the band.
  const blurRadii = computeMean(
    matches.map(match => (exposureMs * match.pxPerMs) / match.radiusPx),
  );
  const halfChordRadii = Math.min(2, Math.max(blurRadii, BAND_LENGTH_RADII)) / 4;
  return (end - start) / (2 * SAMPLES_PER_RADIUS * Math.sqrt(1 - halfChordRadii ** 2));
}

/**
 * Returns whether `scene.ball.radiusPx` can be trusted, although its outline is incomplete.
 *
 * @param {import('./trackHypotheses').Match[]} matches The fitted ball in each frame.
 */
export function isRadiusPlausible(scene, path, matches, exposureMs) {
  'worklet';

  const { x, y, radiusPx, support } = scene.ball;
  const clearMatches = matches
    .filter(({ blob }) => Math.hypot(blob.x - x, blob.y - y) >= MIN_DISTANCE_RADII * radiusPx)
    .slice(-MAX_FRAME_COUNT);
  const radiusRatio =
    clearMatches.length < MIN_FRAME_COUNT
      ? NaN
      : measureRadiusRatio(scene, path, clearMatches, exposureMs);
  const error = Math.abs(radiusRatio - 1);
  return support < MIN_UNCONFIRMED_SUPPORT
    ? error <= MAX_CONFIRMING_RADIUS_ERROR
    : Number.isNaN(error) || error <= MAX_RADIUS_ERROR;
}

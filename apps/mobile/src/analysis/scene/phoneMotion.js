/**
 * Tells whether the phone has moved. Gravity shows a tilt. A turn or a slide shows in the image:
 * the fine texture of every part of it stops matching, which a golfer in view cannot cause.
 */

import { DEGREES_PER_RADIAN } from '../geometry/cameraModel';
import { computeDot } from '../geometry/vector';

const PATCH_GRID_SIZE = 4;
const SAMPLE_GRID_SIZE = 6;
// The texture stops matching after a shift of about this size, which is 0.2° at 720p.
const TEXTURE_SPAN_PX = 4;
const MIN_MATCH_CORRELATION = 0.5;
// A patch counts only after it matched this well once; otherwise it holds only sensor noise.
const MIN_TEXTURE_CORRELATION = 0.75;
const MIN_TEXTURED_PATCH_COUNT = 4;
const MIN_MATCHED_FRACTION = 0.25;
const REFRESH_MATCHED_FRACTION = 0.6;
const MAX_TILT_DEG = 1;

/** Returns luma differences over `TEXTURE_SPAN_PX`, horizontal and vertical, across one patch. */
function readTexture(image, patchIndex) {
  'worklet';

  const { pixels, offset, rowStride } = image;
  const size = SAMPLE_GRID_SIZE;
  const span = TEXTURE_SPAN_PX;
  const pitchX = Math.floor((image.width - span) / (PATCH_GRID_SIZE * size));
  const pitchY = Math.floor((image.bottom - span) / (PATCH_GRID_SIZE * size));
  const left = (patchIndex % PATCH_GRID_SIZE) * size * pitchX;
  const top = Math.floor(patchIndex / PATCH_GRID_SIZE) * size * pitchY;
  const texture = new Int16Array(2 * size * size);
  for (let sample = 0; sample < size * size; sample += 1) {
    const index =
      offset + (top + ((sample / size) | 0) * pitchY) * rowStride + left + (sample % size) * pitchX;
    texture[2 * sample] = pixels[index + span] - pixels[index];
    texture[2 * sample + 1] = pixels[index + span * rowStride] - pixels[index];
  }
  return texture;
}

function correlateTextures(first, second) {
  'worklet';

  let product = 0;
  let firstEnergy = 1;
  let secondEnergy = 1;
  for (let index = 0; index < first.length; index += 1) {
    const a = first[index];
    const b = second[index];
    product += a * b;
    firstEnergy += a * a;
    secondEnergy += b * b;
  }
  return product / Math.sqrt(firstEnergy * secondEnergy);
}

export function createPoseReference(image, gravity) {
  'worklet';

  const patches = Array.from({ length: PATCH_GRID_SIZE * PATCH_GRID_SIZE }, (_, index) => ({
    texture: readTexture(image, index),
    isTextured: false,
  }));
  return { gravity, patches };
}

/**
 * Returns whether the phone's pose differs from `reference`. While it clearly does not, patches
 * that stopped matching are replaced, so that moving shadows do not use the reference up.
 */
export function comparePose(reference, image, gravity) {
  'worklet';

  const { patches } = reference;
  const textures = patches.map((_, index) => readTexture(image, index));
  const isMatched = patches.map((patch, index) => {
    const correlation = correlateTextures(patch.texture, textures[index]);
    patch.isTextured = patch.isTextured || correlation >= MIN_TEXTURE_CORRELATION;
    return patch.isTextured && correlation >= MIN_MATCH_CORRELATION;
  });
  const texturedCount = patches.filter(patch => patch.isTextured).length;
  const matchedCount = isMatched.filter(Boolean).length;
  if (matchedCount >= REFRESH_MATCHED_FRACTION * texturedCount) {
    reference.patches = patches.map((patch, index) =>
      isMatched[index] ? patch : { texture: textures[index], isTextured: false },
    );
  }
  const isTilted =
    computeDot(gravity, reference.gravity) < Math.cos(MAX_TILT_DEG / DEGREES_PER_RADIAN);
  const isShifted =
    texturedCount >= MIN_TEXTURED_PATCH_COUNT &&
    matchedCount < MIN_MATCHED_FRACTION * texturedCount;
  return isTilted || isShifted;
}

/**
 * Measures how much of the ground a moving ball hides, on a line through it.
 *
 * @typedef {{unitX: number, unitY: number, fromPx: number, toPx: number, stepPx: number,
 *   halfWidthPx: number}} Band The line, and how far each sample extends on both sides of it.
 *
 * @typedef {object} OpacitySample The sums of two least-squares estimates of the opacity, each of
 *   which is its product divided by its energy.
 * @property {number} lumaProduct How far the pixels moved from the ground's luma toward the ball's.
 * @property {number} lumaEnergy
 * @property {number} textureProduct How much of the ground's texture disappeared, which also works
 *   where the ball is no brighter than the ground.
 * @property {number} textureEnergy
 */

export const PIXELS_PER_SAMPLE = 9;

/**
 * @param {import('./trackHypotheses').Match} match
 * @param {Band} band
 * @returns {OpacitySample[]}
 */
export function sampleOpacityProfile(scene, match, center, band) {
  'worklet';

  const { pixels, offset, rowStride, width, bottom } = match.image;
  const { unitX, unitY, fromPx, toPx, stepPx, halfWidthPx } = band;
  const { gain } = match.blob;
  const backgroundPixels = scene.background.pixels;
  const ballLuma = gain * scene.ballLuma;
  const pixelCount = PIXELS_PER_SAMPLE;
  const acrossX = (-2 * halfWidthPx * unitY) / (pixelCount - 1);
  const acrossY = (2 * halfWidthPx * unitX) / (pixelCount - 1);
  const samples = [];
  for (let alongPx = fromPx; alongPx < toPx + stepPx / 2; alongPx += stepPx) {
    let x = center.x + alongPx * unitX + halfWidthPx * unitY;
    let y = center.y + alongPx * unitY - halfWidthPx * unitX;
    let previousGroundLuma = 0;
    let previousLuma = 0;
    let groundSum = 0;
    let lumaSum = 0;
    let lumaProduct = 0;
    let lumaEnergy = 0;
    let visibleTexture = 0;
    let textureEnergy = 0;
    for (let index = 0; index < pixelCount; index += 1) {
      if (x >= 0 && x < width && y >= 0 && y < bottom) {
        const pixelIndex = offset + (y | 0) * rowStride + (x | 0);
        const luma = pixels[pixelIndex];
        const groundLuma = gain * backgroundPixels[pixelIndex];
        const contrastLuma = ballLuma - groundLuma;
        const stepLuma = groundSum === 0 ? 0 : groundLuma - previousGroundLuma;
        groundSum += groundLuma;
        lumaSum += luma;
        lumaProduct += (luma - groundLuma) * contrastLuma;
        lumaEnergy += contrastLuma * contrastLuma;
        visibleTexture += (luma - previousLuma) * stepLuma;
        textureEnergy += stepLuma * stepLuma;
        previousGroundLuma = groundLuma;
        previousLuma = luma;
      }
      x += acrossX;
      y += acrossY;
    }
    // A shadow weakens the texture in proportion to the luma, without hiding it.
    const shadowGain = lumaSum < groundSum ? (lumaSum + 1) / (groundSum + 1) : 1;
    const textureProduct = textureEnergy - visibleTexture / shadowGain;
    samples.push({ lumaProduct, lumaEnergy, textureProduct, textureEnergy });
  }
  return samples;
}

/**
 * Returns the fractional indexes at which `values` falls to `level` before and after `peakIndex`;
 * NaN on a side where it does not.
 */
export function findLevelCrossings(values, peakIndex, level) {
  'worklet';

  return [-1, 1].map(direction => {
    let index = peakIndex;
    while (values[index + direction] > level) {
      index += direction;
    }
    const fraction = (values[index] - level) / (values[index] - values[index + direction]);
    return index + direction * fraction;
  });
}

/**
 * Rows `top` to `bottom` (exclusive) of a frame. The luma of pixel (x, y) is
 * `pixels[offset + y * rowStride + x]`.
 *
 * @typedef {object} LumaImage
 * @property {Uint8Array} pixels
 * @property {number} offset
 * @property {number} rowStride
 * @property {number} width
 * @property {number} top
 * @property {number} bottom
 * @property {number} timestampMs
 */

/** @returns {LumaImage} A view of `frame`, valid until the next frame arrives. */
export function viewFrame(frame) {
  'worklet';

  const { pixels, lumaOffset, rowStride, width, height, timestampMs } = frame;
  return { pixels, offset: lumaOffset, rowStride, width, top: 0, bottom: height, timestampMs };
}

/**
 * Copies the rows of `image` between `minY` and `maxY` with one `set`, a plain memory copy.
 *
 * @param {LumaImage | null | undefined} recycled An earlier copy whose memory may be overwritten.
 * @returns {LumaImage}
 */
export function copyRows(image, minY, maxY, recycled) {
  'worklet';

  const { rowStride, width, timestampMs } = image;
  const top = Math.max(image.top, Math.floor(minY));
  const bottom = Math.min(image.bottom, Math.ceil(maxY));
  const start = image.offset + top * rowStride;
  const rows = image.pixels.subarray(start, start + (bottom - top) * rowStride);
  const canRecycle = Boolean(recycled) && recycled.pixels.length >= rows.length;
  const pixels = canRecycle ? recycled.pixels : new Uint8Array(rows.length);
  pixels.set(rows);
  return { pixels, offset: -top * rowStride, rowStride, width, top, bottom, timestampMs };
}

/** Returns the luma at each `[x, y]` of `points`; a point outside reads the nearest pixel. */
export function readLumas(image, points) {
  'worklet';

  const { pixels, offset, rowStride, width, top, bottom } = image;
  const { min, max } = Math;
  const lumas = [];
  for (let index = 0; index < points.length; index += 1) {
    const x = min(max(points[index][0] | 0, 0), width - 1);
    const y = min(max(points[index][1] | 0, top), bottom - 1);
    lumas.push(pixels[offset + y * rowStride + x]);
  }
  return lumas;
}

const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));

/** Returns `count` points spread evenly over the disc of `radiusPx` around (`x`, `y`). */
export function listDiscPoints(x, y, radiusPx, count) {
  'worklet';

  const points = [];
  for (let index = 0; index < count; index += 1) {
    const distancePx = radiusPx * Math.sqrt((index + 0.5) / count);
    const angleRad = index * GOLDEN_ANGLE_RAD;
    points.push([x + distancePx * Math.cos(angleRad), y + distancePx * Math.sin(angleRad)]);
  }
  return points;
}

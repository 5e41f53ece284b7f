/**
 * Maps points between the camera's buffer, the view that shows it and the recorded clip.
 *
 * @typedef {object} CameraGeometry
 * @property {number} width Width of the buffer as it is stored, in pixels.
 * @property {number} height
 * @property {0 | 90 | 180 | 270} rotationDeg Clockwise rotation that makes the buffer upright.
 * @property {boolean} isPreviewMirrored The preview flips the upright picture horizontally.
 * @property {boolean} isClipMirrored The clip flips the upright picture horizontally.
 */

/** Rotates a point of the unit square clockwise about the square's centre. */
function rotateUnitPoint([u, v], rotationDeg) {
  switch (rotationDeg) {
    case 90:
      return [1 - v, u];
    case 180:
      return [1 - u, 1 - v];
    case 270:
      return [v, 1 - u];
    default:
      return [u, v];
  }
}

function mirrorUnitPoint([u, v], isMirrored) {
  return [isMirrored ? 1 - u : u, v];
}

function mapBufferToUpright([x, y], { width, height, rotationDeg }) {
  return rotateUnitPoint([x / width, y / height], rotationDeg);
}

export function getUprightSize({ width, height, rotationDeg }) {
  return rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns view points per buffer pixel, for a picture that covers `viewSize`. */
export function getViewScale(geometry, viewSize) {
  const { width, height } = getUprightSize(geometry);
  return Math.max(viewSize.width / width, viewSize.height / height);
}

/** Returns the size of the whole picture in view points, including the parts that are cropped. */
function getPictureSize(geometry, viewSize) {
  const { width, height } = getUprightSize(geometry);
  const scale = getViewScale(geometry, viewSize);
  return { width: width * scale, height: height * scale };
}

export function mapBufferToView(point, geometry, viewSize) {
  const [u, v] = mirrorUnitPoint(mapBufferToUpright(point, geometry), geometry.isPreviewMirrored);
  const { width, height } = getPictureSize(geometry, viewSize);
  return [viewSize.width / 2 + (u - 0.5) * width, viewSize.height / 2 + (v - 0.5) * height];
}

export function mapViewToBuffer([x, y], geometry, viewSize) {
  const { width, height } = getPictureSize(geometry, viewSize);
  const uprightPoint = mirrorUnitPoint(
    [0.5 + (x - viewSize.width / 2) / width, 0.5 + (y - viewSize.height / 2) / height],
    geometry.isPreviewMirrored,
  );
  const [u, v] = rotateUnitPoint(uprightPoint, 360 - geometry.rotationDeg);
  return [u * geometry.width, v * geometry.height];
}

/** Returns `[u, v]`, each from 0 to 1 across the upright clip. */
export function mapBufferToClip(point, geometry) {
  return mirrorUnitPoint(mapBufferToUpright(point, geometry), geometry.isClipMirrored);
}

/**
 * Relates a frame's buffer to the phone, which the app keeps in portrait.
 *
 * @typedef {{width: number, height: number, orientation: string, isMirrored: boolean}} FrameLayout
 */

import { normalizeVector } from '../../analysis/geometry/vector';
import { toRadians } from '../../domain/puttMetrics';

const ROTATION_DEG_BY_ORIENTATION = {
  portrait: 0,
  'landscape-right': 90,
  'portrait-upside-down': 180,
  'landscape-left': 270,
};

/** @returns {import('../../domain/viewMapping').CameraGeometry} */
export function getGeometry({ width, height, orientation, isMirrored }, position) {
  // A front camera's preview and clip are mirror images. iOS mirrors the buffer itself, and
  // Android mirrors only those outputs.
  const isOutputFlipped = (position === 'front') !== isMirrored;
  return {
    width,
    height,
    rotationDeg: ROTATION_DEG_BY_ORIENTATION[orientation],
    isPreviewMirrored: isOutputFlipped,
    isClipMirrored: isOutputFlipped,
  };
}

/**
 * Maps gravity from the phone's axes (x right, y up, z out of the screen) to a unit vector in the
 * buffer's axes (x right, y down, z forward).
 */
export function mapGravityToBuffer([x, y, z], { orientation, isMirrored }, position) {
  const [cameraRight, down, forward] = position === 'front' ? [-x, -y, z] : [x, -y, -z];
  const right = isMirrored ? -cameraRight : cameraRight;
  const rotationRad = toRadians(ROTATION_DEG_BY_ORIENTATION[orientation]);
  const cos = Math.cos(rotationRad);
  const sin = Math.sin(rotationRad);
  return normalizeVector([right * cos + down * sin, down * cos - right * sin, forward]);
}

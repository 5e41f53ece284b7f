/** Chooses a camera's format, and derives the field of view of its frames. */

import { Platform } from 'react-native';
import { getCameraFormat } from 'react-native-vision-camera';
import { toDegrees, toRadians } from '../../domain/puttMetrics';

const RESOLUTION = { width: 1280, height: 720 };
// VisionCamera opens no high-speed session on Android, whatever the format claims.
const MAX_ANDROID_FPS = 60;

/** Returns the fastest format at the resolution nearest to 720p, and the rate to request. */
export function selectFormat(device) {
  const format = getCameraFormat(device, [{ videoResolution: RESOLUTION }, { fps: 'max' }]);
  const fps = Platform.OS === 'ios' ? format.maxFps : Math.min(format.maxFps, MAX_ANDROID_FPS);
  return { format, fps };
}

function computeAspectRatio(width, height) {
  return Math.max(width, height) / Math.min(width, height);
}

/** The largest photo size is the one that uses the whole sensor. */
function getSensorAspectRatio({ formats }) {
  const getPixelCount = format => format.photoWidth * format.photoHeight;
  const largest = formats.reduce((a, b) => (getPixelCount(b) > getPixelCount(a) ? b : a));
  return computeAspectRatio(largest.photoWidth, largest.photoHeight);
}

/** Returns the angle across the longer side of a `width` by `height` frame. */
export function computeFieldOfViewDeg(device, format, { width, height }) {
  if (Platform.OS === 'ios') {
    return format.fieldOfView;
  }
  // Android reports the diagonal of the whole sensor, of which a frame is a centred crop.
  const sensorAspectRatio = getSensorAspectRatio(device);
  const longSide = Math.min(sensorAspectRatio, computeAspectRatio(width, height));
  const fractionOfDiagonal = longSide / Math.hypot(sensorAspectRatio, 1);
  return 2 * toDegrees(Math.atan(fractionOfDiagonal * Math.tan(toRadians(format.fieldOfView / 2))));
}

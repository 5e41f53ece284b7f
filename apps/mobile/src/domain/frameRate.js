/** Interprets a measured frame rate. */

const BASE_RATE_FPS = 30;
// Cameras that are sold as 60 fps run at 59.94, and a measured rate can be slightly lower still.
const MIN_SLOW_MOTION_FPS = 59;
const JITTER_FRACTION = 0.05;

/** Returns the camera mode that `fps` is nearest to by ratio: 30, 60, 120, 240 and so on. */
export function getNominalFps(fps) {
  return BASE_RATE_FPS * 2 ** Math.max(Math.round(Math.log2(fps / BASE_RATE_FPS)), 0);
}

export function isSlowMotionRate(fps) {
  return Math.round(fps) >= MIN_SLOW_MOTION_FPS;
}

/** Returns the nominal rate when `fps` differs from it only by jitter, and otherwise `fps` rounded. */
export function getDisplayFps(fps) {
  const nominalFps = getNominalFps(fps);
  const isJitter =
    Math.abs(fps - nominalFps) <= JITTER_FRACTION * nominalFps &&
    isSlowMotionRate(fps) === isSlowMotionRate(nominalFps);
  return isJitter ? nominalFps : Math.round(fps);
}

/**
 * Keeps the frames that a putt is measured from, in memory that every putt reuses: a background
 * from before the stroke's end, the rows around the ball in the last frames at rest (a slow ball is
 * missed only some frames after impact), and the frames after it left.
 */

import { copyRows } from '../image/lumaImage';

const BACKGROUND_INTERVAL_MS = 200;
const HISTORY_COUNT = 8;
const HISTORY_RADII = 2.5;

// One more than the speed needs, because the ball can blur in the frame before impact.
const CONSECUTIVE_FRAME_COUNT = 11;
// At high frame rates ten frames span a few centimetres; sparser later frames steady the fit.
export const MIN_FLIGHT_MS = 140;
const SPARSE_INTERVAL_MS = 16;
const USUAL_FLIGHT_FRAME_COUNT = 17;

export function createFrameStore() {
  'worklet';

  return { backgrounds: [], history: [], flightPool: [], flightImages: [], flightTimesMs: [] };
}

/** Forgets the frames at rest; call it when the ball or the clock changes. */
export function clearRestFrames(store) {
  'worklet';

  store.backgrounds = [];
  store.history = [];
}

/** `store.backgrounds[0]` is the background. */
export function storeRestFrame(store, image, ball) {
  'worklet';

  const { backgrounds, history } = store;
  const newest = backgrounds[backgrounds.length - 1];
  if (!newest || image.timestampMs - newest.timestampMs >= BACKGROUND_INTERVAL_MS) {
    backgrounds.push(
      copyRows(image, 0, Infinity, backgrounds.length === 2 ? backgrounds.shift() : null),
    );
  }
  const reachPx = Math.ceil(HISTORY_RADII * ball.radiusPx);
  const recycled = history.length === HISTORY_COUNT ? history.shift() : null;
  history.push(copyRows(image, ball.y - reachPx, ball.y + reachPx, recycled));
}

/** Allocates one more frame of the pool, so that the first putt does not have to. */
export function growFlightPool(store, image) {
  'worklet';

  if (store.flightPool.length < USUAL_FLIGHT_FRAME_COUNT) {
    store.flightPool.push(copyRows(image, 0, Infinity, null));
  }
}

export function clearFlightFrames(store) {
  'worklet';

  store.flightImages = [];
  store.flightTimesMs = [];
}

/** Returns whether `image` is the last frame needed. */
export function storeFlightFrame(store, image) {
  'worklet';

  const { flightPool, flightImages, flightTimesMs } = store;
  const count = flightImages.length;
  flightTimesMs.push(image.timestampMs);
  if (
    count >= CONSECUTIVE_FRAME_COUNT &&
    image.timestampMs - flightImages[count - 1].timestampMs < SPARSE_INTERVAL_MS
  ) {
    return false;
  }
  flightPool[count] = copyRows(image, 0, Infinity, flightPool[count]);
  flightImages.push(flightPool[count]);
  return (
    count + 1 >= CONSECUTIVE_FRAME_COUNT && image.timestampMs - flightTimesMs[0] >= MIN_FLIGHT_MS
  );
}

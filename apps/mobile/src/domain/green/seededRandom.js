export const MAX_SEED = 2147483647;

const MULTIPLIER = 48271;
// The first values of neighbouring seeds are close together.
const DISCARDED_VALUE_COUNT = 3;

/** Returns a function that draws numbers between `min` and `max` from a Lehmer generator. */
export function createRandom(seed) {
  let state = (seed % (MAX_SEED - 1)) + 1;
  function drawNumber(min, max) {
    state = (state * MULTIPLIER) % MAX_SEED;
    return min + ((max - min) * state) / MAX_SEED;
  }
  for (let index = 0; index < DISCARDED_VALUE_COUNT; index += 1) {
    drawNumber(0, 1);
  }
  return drawNumber;
}

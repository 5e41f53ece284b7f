import {
  clearFlightFrames,
  createFrameStore,
  storeFlightFrame,
  storeRestFrame,
} from '../../../src/analysis/flight/frameStore';
import { BALL, buildImage, GRASS } from '../../../test/imageBuilders';

const image = buildImage([GRASS]);

function storeFlight(store, fps) {
  clearFlightFrames(store);
  let index = 0;
  while (!storeFlightFrame(store, { ...image, timestampMs: (1000 * index) / fps })) {
    index += 1;
  }
  return store.flightImages;
}

describe('frame store', () => {
  it.each([
    [30, 11],
    [240, 17],
  ])('at %d fps, stores %d frames of a flight', (fps, count) => {
    expect(storeFlight(createFrameStore(), fps)).toHaveLength(count);
  });

  it('stores the next flight in the same memory', () => {
    const store = createFrameStore();
    const { pixels } = storeFlight(store, 30)[10];
    expect(storeFlight(store, 30)[10].pixels).toBe(pixels);
  });

  it('keeps a background from at least 200 ms ago', () => {
    const store = createFrameStore();
    for (let timestampMs = 0; timestampMs <= 1000; timestampMs += 50) {
      storeRestFrame(store, { ...image, timestampMs }, BALL);
    }
    expect(store.backgrounds[0].timestampMs).toBe(800);
  });
});

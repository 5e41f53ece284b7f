import { copyRows, readLumas, viewFrame } from '../../../src/analysis/image/lumaImage';

// Two header bytes, then three rows of two pixels and one byte of padding.
const buildView = () =>
  viewFrame({
    pixels: Uint8Array.of(0, 0, 11, 12, 0, 21, 22, 0, 31, 32, 0),
    lumaOffset: 2,
    rowStride: 3,
    width: 2,
    height: 3,
    timestampMs: 0,
  });

describe('luma image', () => {
  it('reads through the offset and the stride', () => {
    expect(readLumas(buildView(), [[1.5, 2.5]])).toEqual([32]);
  });

  it('reads the nearest pixel for a point outside', () => {
    expect(readLumas(buildView(), [[9, -4]])).toEqual([12]);
  });

  it('keeps copied rows at their coordinates after the frame is overwritten', () => {
    const view = buildView();
    const copy = copyRows(view, 1, Infinity, null);
    view.pixels.fill(0);
    expect(
      readLumas(copy, [
        [0, 1],
        [1, 2],
      ]),
    ).toEqual([21, 32]);
  });

  it('reuses the memory of an earlier copy', () => {
    const first = copyRows(buildView(), 0, 3, null);
    expect(copyRows(buildView(), 1, 2, first).pixels).toBe(first.pixels);
  });
});

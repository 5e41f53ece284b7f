import computeMarkLabelPosition from '../../../src/domain/capture/markLabelPosition';

describe('computeMarkLabelPosition', () => {
  it.each([
    ['on the right', [180, 200], 100, [208, 184]],
    ['on the left of a mark near the right edge', [300, 200], 100, [172, 184]],
    ['clear of the top bar', [180, 60], 100, [208, 76]],
    ['above the mark when large text fits on neither side', [180, 200], 170, [95, 140]],
    ['below the mark when it does not fit above either', [180, 100], 170, [95, 128]],
  ])('puts the label %s', (_, center, width, expectedPosition) => {
    const position = computeMarkLabelPosition(
      { center, radius: 20 },
      { width, height: 32 },
      { top: 76, width: 360 },
    );

    expect(position).toEqual(expectedPosition);
  });
});

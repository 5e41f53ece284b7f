import computeMarkLabelPosition from '../../../src/domain/capture/markLabelPosition';

describe('computeMarkLabelPosition', () => {
  it.each([
    ['on the right', 180, 100, [208, 184]],
    ['on the left of a mark near the right edge', 300, 100, [172, 184]],
    ['below the mark when large text fits on neither side', 180, 170, [95, 228]],
  ])('puts the label %s', (_, x, width, expectedPosition) => {
    const mark = { center: [x, 200], radius: 20 };

    expect(computeMarkLabelPosition(mark, { width, height: 32 }, 360)).toEqual(expectedPosition);
  });
});

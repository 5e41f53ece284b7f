import { listHeadPositions } from '../../../src/analysis/stroke/headPositions';

const buildEntry = (timeMs, lumaPerMs, distanceM) => ({
  timeMs,
  lumaPerMs,
  distanceM,
  isMoving: true,
});

describe('listHeadPositions', () => {
  it('leaves out motion that is faint beside the forward stroke', () => {
    const entries = [buildEntry(0, 1, 0.6), buildEntry(30, 50, 0.2), buildEntry(60, 50, 0.1)];

    expect(listHeadPositions(entries, 80).map(position => position.index)).toEqual([1, 2]);
  });

  it('pulls a weak outlier toward its stronger neighbours', () => {
    const entries = [buildEntry(0, 45, 0.2), buildEntry(30, 10, 0.5), buildEntry(60, 45, 0.2)];

    expect(listHeadPositions(entries, 80)[1].distanceM).toBeCloseTo(0.23);
  });

  it('is empty when nothing moved shortly before the end', () => {
    expect(listHeadPositions([buildEntry(0, 50, 0.2)], 1000)).toEqual([]);
  });
});

import { estimateDurationMs, estimateStepDurationsMs } from '../../../scripts/hermes/timing';

describe('duration estimates', () => {
  it('resolve a fraction of the clock tick', () => {
    expect(estimateDurationMs([0, 1, 0, 0])).toBe(0.25);
  });

  it('leave out the preempted run of each step', () => {
    expect(
      estimateStepDurationsMs([
        [2, 40],
        [25, 7],
        [3, 7],
      ]),
    ).toEqual([2.5, 7]);
  });
});

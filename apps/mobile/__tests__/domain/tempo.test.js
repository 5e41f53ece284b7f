import fc from 'fast-check';
import {
  computeSwingPosition,
  computeTempoTiming,
  findNearestPreset,
  listTempoTicks,
} from '../../src/domain/tempo';

const presets = fc.record({
  bpm: fc.integer({ min: 60, max: 100 }),
  ratio: fc.constantFrom('2:1', '3:1'),
});

describe('listTempoTicks', () => {
  it.each([
    [75, '2:1', [0, 533, 800, 1600, 2400, 3200]],
    [60, '3:1', [0, 750, 1000, 2000, 3000, 4000]],
  ])('times the ticks of %d bpm at %s', (bpm, ratio, expected) => {
    expect(listTempoTicks({ bpm, ratio }).map(tick => Math.round(tick.timeMs))).toEqual(expected);
  });
});

describe('findNearestPreset', () => {
  it("recovers every preset from the preset's own timing", () => {
    fc.assert(
      fc.property(presets, preset => {
        const { topMs, impactMs } = computeTempoTiming(preset);
        expect(findNearestPreset({ backstrokeMs: topMs, forwardMs: impactMs - topMs })).toEqual(
          preset,
        );
      }),
      { seed: 1 },
    );
  });

  it('clamps a slow stroke to 60 bpm', () => {
    expect(findNearestPreset({ backstrokeMs: 1000, forwardMs: 500 }).bpm).toBe(60);
  });
});

describe('computeSwingPosition', () => {
  const timing = computeTempoTiming({ bpm: 60, ratio: '3:1' });

  it.each([
    ['start', 0, 0],
    ['top', 750, -1],
    ['impact', 1000, 0],
    ['top of the next cycle', 5750, -1],
  ])('is in step with the %s', (_, timeMs, expected) => {
    expect(computeSwingPosition(timeMs, timing)).toBeCloseTo(expected, 9);
  });

  it('is continuous over a whole cycle', () => {
    const steps = Array.from({ length: timing.cycleMs }, (_, timeMs) =>
      Math.abs(computeSwingPosition(timeMs + 1, timing) - computeSwingPosition(timeMs, timing)),
    );

    expect(Math.max(...steps)).toBeLessThan(0.01);
  });
});

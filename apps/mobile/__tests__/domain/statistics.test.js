import fc from 'fast-check';
import {
  computeCovariance,
  computeMean,
  computeStandardDeviation,
  findTendency,
  summarizePutts,
} from '../../src/domain/statistics';

const PROPERTY_OPTIONS = { seed: 5 };

// Expected values for these putts come from Python's `statistics` module.
const PUTTS = [
  [2.02, 1.4, 3.34, 7.3, 600, 300],
  [1.88, -1.2, 2.9, -6.3, 640, 310],
  [2.03, 0.4, 3.38, 2.1, 590, 290],
  [1.95, 2.1, 3.11, 11, 900, null],
  [2.1, 0.9, 3.61, 4.7, null, null],
].map(([speedMps, startAngleDeg, distanceM, offlineCm, backstrokeMs, forwardMs]) => ({
  status: 'analysed',
  targetDistanceM: 3,
  speedMps,
  startAngleDeg,
  distanceM,
  offlineCm,
  backstrokeMs,
  forwardMs,
}));
const FAILED_PUTT = { status: 'failed', targetDistanceM: 9, speedMps: null, startAngleDeg: null };

const buildAnglePutts = anglesDeg =>
  anglesDeg.map(startAngleDeg => ({ status: 'analysed', startAngleDeg }));
const matchMetric = (mean, spread) => ({
  mean: expect.closeTo(mean, 9),
  spread: expect.closeTo(spread, 9),
});

const numberArbitrary = fc.double({ min: -10, max: 10, noNaN: true });
const sampleArbitrary = fc.array(numberArbitrary, { minLength: 2 });

describe('computeMean', () => {
  it('is null without values', () => {
    expect(computeMean([])).toBeNull();
  });

  it('lies between the smallest and the largest value', () => {
    fc.assert(
      fc.property(sampleArbitrary, values => {
        expect(computeMean(values)).toBeGreaterThanOrEqual(Math.min(...values) - 1e-12);
        expect(computeMean(values)).toBeLessThanOrEqual(Math.max(...values) + 1e-12);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeStandardDeviation', () => {
  it('is null for one value', () => {
    expect(computeStandardDeviation([2])).toBeNull();
  });

  it('ignores a shift and follows a scale', () => {
    fc.assert(
      fc.property(sampleArbitrary, numberArbitrary, (values, scale) => {
        const transformedValues = values.map(value => scale * value + 1e6);
        const expected = Math.abs(scale) * computeStandardDeviation(values);
        expect(computeStandardDeviation(transformedValues)).toBeCloseTo(expected, 6);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('computeCovariance', () => {
  it('returns the sample covariance', () => {
    const speeds = PUTTS.map(putt => putt.speedMps);
    const angles = PUTTS.map(putt => putt.startAngleDeg);

    expect(computeCovariance(speeds, angles)).toBeCloseTo(0.04585, 9);
  });
});

describe('summarizePutts', () => {
  it('returns the mean and sample standard deviation of each metric', () => {
    expect(summarizePutts(PUTTS)).toMatchObject({
      speedMps: matchMetric(1.996, 0.083845095265),
      startAngleDeg: matchMetric(0.72, 1.243784547259),
      distanceM: matchMetric(3.268, 0.271606332769),
      offlineCm: matchMetric(3.76, 6.515212966588),
      meanAbsoluteOfflineCm: expect.closeTo(6.28, 9),
    });
  });

  it('counts the putts on each side of the hole', () => {
    expect(summarizePutts(PUTTS).sideCounts).toEqual({ left: 1, onLine: 2, right: 2 });
  });

  it('takes tempo from the putts that have both times', () => {
    expect(summarizePutts(PUTTS).tempo).toEqual({
      puttCount: 3,
      backstrokeMs: matchMetric(610, 26.457513110646),
      forwardMs: matchMetric(300, 10),
      ratio: expect.closeTo(2.033333, 5),
    });
  });

  it('leaves a failed putt out of every figure', () => {
    expect(summarizePutts([FAILED_PUTT, ...PUTTS])).toEqual({
      ...summarizePutts(PUTTS),
      puttCount: 5,
    });
  });

  it('has no figures when every putt failed', () => {
    expect(summarizePutts([FAILED_PUTT])).toMatchObject({
      puttCount: 0,
      speedMps: { mean: null, spread: null },
      meanAbsoluteOfflineCm: null,
      targetDistanceRangeM: null,
      tempo: null,
    });
  });

  it('reports the range of target distances', () => {
    const putts = [...PUTTS, { ...PUTTS[0], targetDistanceM: 1.5 }];

    expect(summarizePutts(putts).targetDistanceRangeM).toEqual({ min: 1.5, max: 3 });
  });
});

describe('findTendency', () => {
  it.each([
    ['right', [1, 1.2, 1.4], { kind: 'push', side: 'right' }],
    ['right', [-1, -1.2, -1.4], { kind: 'pull', side: 'left' }],
    ['left', [1, 1.2, 1.4], { kind: 'pull', side: 'right' }],
    ['left', [-1, -1.2, -1.4], { kind: 'push', side: 'left' }],
  ])('for a %s-handed golfer with angles %j is %j', (handedness, anglesDeg, expected) => {
    expect(findTendency(buildAnglePutts(anglesDeg), handedness)).toEqual(expected);
  });

  it('needs three analysed putts', () => {
    expect(findTendency([...buildAnglePutts([2, 2]), FAILED_PUTT], 'right')).toBeNull();
  });

  it('needs a mean beyond 0.5°', () => {
    expect(findTendency(buildAnglePutts([0.5, 0.5, 0.5]), 'right')).toBeNull();
    expect(findTendency(buildAnglePutts([0.51, 0.51, 0.51]), 'right')).not.toBeNull();
  });

  it('needs a mean beyond two standard errors, here 1.155°', () => {
    expect(findTendency(buildAnglePutts([0.15, 1.15, 2.15]), 'right')).toBeNull();
    expect(findTendency(buildAnglePutts([0.16, 1.16, 2.16]), 'right')).not.toBeNull();
  });

  it('keeps its kind when the angles and the handedness are both mirrored', () => {
    fc.assert(
      fc.property(sampleArbitrary, numberArbitrary, (errorsDeg, biasDeg) => {
        const anglesDeg = errorsDeg.map(errorDeg => biasDeg + errorDeg / 4);
        const mirroredPutts = buildAnglePutts(anglesDeg.map(angleDeg => -angleDeg));
        const expected = findTendency(buildAnglePutts(anglesDeg), 'right')?.kind;
        expect(findTendency(mirroredPutts, 'left')?.kind).toBe(expected);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

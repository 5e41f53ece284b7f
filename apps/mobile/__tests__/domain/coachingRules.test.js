import { buildRuleBasedReport } from '../../src/domain/coachingRules';
import buildHistory, { repeatPutts } from '../../test/buildHistory';

/** Each argument holds the putt fields of one session. */
function buildReport(...sessionPutts) {
  return buildRuleBasedReport(buildHistory(sessionPutts.map(putts => ({ putts }))).putts, 7);
}

const listFaultCodes = (...sessionPutts) =>
  buildReport(...sessionPutts).faults.map(fault => fault.code);

describe('buildRuleBasedReport', () => {
  it('counts the missing putts and reports no fault below 20', () => {
    expect(buildReport(repeatPutts(19, [{ startAngleDeg: 3 }]))).toMatchObject({
      puttCount: 19,
      puttsNeeded: 1,
      faults: [],
    });
  });

  it('has null figures without putts', () => {
    expect(buildReport([]).overall).toMatchObject({
      startAngleSdDeg: null,
      distanceSdPct: null,
      tempoRatioSd: null,
    });
  });

  it("finds no fault at an amateur's level", () => {
    const pattern = [
      { startAngleDeg: -1.5, speedMps: 1.915, backstrokeMs: 540 },
      { startAngleDeg: 1.5, speedMps: 2.085, backstrokeMs: 660 },
    ];

    expect(listFaultCodes(repeatPutts(20, pattern))).toEqual([]);
  });

  it.each([
    ['bias_left', 'gate', -1.5, 0, [{ startAngleDeg: -1 }, { startAngleDeg: -2 }]],
    ['bias_right', 'gate', 1.5, 0, [{ startAngleDeg: 1 }, { startAngleDeg: 2 }]],
    ['direction_spread', 'gate', 2.052, 1.5, [{ startAngleDeg: -2 }, { startAngleDeg: 2 }]],
    ['speed_spread', 'ladder', 10.26, 4.25, [{ speedMps: 1.8 }, { speedMps: 2.2 }]],
    ['tempo_spread', 'streak', 0.513, 0.2, [{ backstrokeMs: 450 }, { backstrokeMs: 750 }]],
  ])('reports %s with the %s drill', (code, drillType, value, reference, pattern) => {
    const evidence = { value: expect.closeTo(value, 3), reference, puttCount: 20 };

    expect(buildReport(repeatPutts(20, pattern)).faults).toEqual([
      { code, drillType, evidence, band: null, puttsCost: null },
    ]);
  });

  it.each([
    [1, ['speed_spread', 'bias_right']],
    [5, ['bias_right', 'speed_spread']],
  ])('ranks a bias of %d° against a speed spread by size', (startAngleDeg, expectedCodes) => {
    const pattern = [1.8, 2.2].map(speedMps => ({ speedMps, startAngleDeg }));

    expect(listFaultCodes(repeatPutts(20, pattern))).toEqual(expectedCodes);
  });

  it('does not count different targets as speed spread', () => {
    const pattern = [
      { targetDistanceM: 2, speedMps: 1.6 },
      { targetDistanceM: 4, speedMps: 2.3 },
    ];

    expect(listFaultCodes(repeatPutts(20, pattern))).toEqual([]);
  });

  it('does not count a different surface in another session as speed spread', () => {
    expect(
      listFaultCodes(repeatPutts(10, [{ speedMps: 1.6 }]), repeatPutts(10, [{ speedMps: 2.3 }])),
    ).toEqual([]);
  });

  it('doubles the relative speed spread for distance', () => {
    const { overall } = buildReport([{ speedMps: 1.9 }, { speedMps: 2 }, { speedMps: 2.1 }]);

    expect(overall.distanceSdPct).toBeCloseTo(10);
  });

  it('reports no tempo fault from fewer than 10 timed strokes', () => {
    const timedPutts = repeatPutts(9, [{ backstrokeMs: 450 }, { backstrokeMs: 750 }]);

    expect(listFaultCodes(timedPutts, repeatPutts(11, [{ backstrokeMs: null }]))).toEqual([]);
  });

  it('counts left and right misses in each distance band', () => {
    const { bands } = buildReport([
      { targetDistanceM: 1.9, startAngleDeg: -3 },
      { targetDistanceM: 2, startAngleDeg: 3 },
      { targetDistanceM: 4.9, startAngleDeg: 0.1 },
      { targetDistanceM: 5, startAngleDeg: -1 },
    ]);

    expect(bands).toMatchObject([
      { band: 'short', puttCount: 1, leftMissCount: 1, rightMissCount: 0 },
      { band: 'medium', puttCount: 2, leftMissCount: 0, rightMissCount: 1 },
      { band: 'long', puttCount: 1, leftMissCount: 1, rightMissCount: 0 },
    ]);
  });
});

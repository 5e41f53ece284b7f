import fc from 'fast-check';
import { computeTempo } from '../../../src/analysis/stroke/strokeTempo';
import { buildStroke, buildTraceEntries } from '../../../test/strokeBuilders';

const buildStrip = endDistanceM => ({
  sampleCount: 1,
  distancesM: [endDistanceM],
  unclippedDistanceM: endDistanceM,
});
const expectAbout = durationMs => expect.closeTo(durationMs, -1.6);

/** Measures a stroke, followed for 200 ms past impact, that is visible up to `endDistanceM`. */
function measureStroke(options, endDistanceM = 0.65) {
  const { getDistanceM, impactMs } = buildStroke(options);
  const getVisibleDistanceM = timeMs => Math.min(endDistanceM, getDistanceM(timeMs));
  const entries = buildTraceEntries(getVisibleDistanceM, impactMs + 200);
  return computeTempo(entries, buildStrip(endDistanceM), impactMs);
}

describe('computeTempo', () => {
  it('measures both phases', () => {
    expect(measureStroke({ backstrokeMs: 700, forwardMs: 350 })).toEqual({
      backstrokeMs: expectAbout(700),
      forwardMs: expectAbout(350),
    });
  });

  it('counts a pause at the top as backstroke', () => {
    expect(measureStroke({ backstrokeMs: 600, pauseMs: 300 }).backstrokeMs).toEqual(
      expectAbout(900),
    );
  });

  it('drops a backstroke over 1500 ms and keeps the forward stroke', () => {
    expect(measureStroke({ backstrokeMs: 1700, forwardMs: 400 })).toEqual({
      backstrokeMs: null,
      forwardMs: expectAbout(400),
    });
  });

  it('drops a forward stroke under 200 ms and keeps the backstroke', () => {
    expect(measureStroke({ backstrokeMs: 500, forwardMs: 160 })).toEqual({
      backstrokeMs: expectAbout(500),
      forwardMs: null,
    });
  });

  it('has no backstroke time when its start was not seen', () => {
    expect(measureStroke({ startMs: -120 })).toEqual({
      backstrokeMs: null,
      forwardMs: expectAbout(300),
    });
  });

  it('has no tempo when the top is out of view', () => {
    expect(measureStroke({ lengthM: 0.35 }, 0.3)).toEqual({ backstrokeMs: null, forwardMs: null });
  });

  it('returns null or whole milliseconds in range for arbitrary motion', () => {
    const motion = fc.record({ lumaPerMs: fc.nat(100), distanceCm: fc.nat(60) });
    const isValid = value =>
      value === null || (Number.isInteger(value) && value >= 200 && value <= 1500);
    fc.assert(
      fc.property(fc.array(motion, { maxLength: 60, size: 'max' }), motions => {
        const entries = motions.map(({ lumaPerMs, distanceCm }, index) => ({
          timeMs: 40 * index,
          endMs: 40 * index + 20,
          lumaPerMs,
          isMoving: lumaPerMs > 0,
          distanceM: distanceCm / 100,
        }));

        const tempo = computeTempo(entries, buildStrip(0.65), 40 * entries.length);

        expect(Object.values(tempo).every(isValid)).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

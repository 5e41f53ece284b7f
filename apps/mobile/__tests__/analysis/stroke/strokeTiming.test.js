import fc from 'fast-check';
import { findStrokePath } from '../../../src/analysis/stroke/strokePath';
import {
  findBackstrokeStartMs,
  findForwardStartMs,
} from '../../../src/analysis/stroke/strokeTiming';
import { buildStroke, buildTraceEntries, PROFILES } from '../../../test/strokeBuilders';

const traceStroke = (stroke, options) =>
  buildTraceEntries(stroke.getDistanceM, stroke.impactMs, options);

/** Returns the error of the start of the backstroke or of the forward stroke, whichever is worse. */
function measureErrorMs(stroke, entries) {
  const path = findStrokePath(entries, stroke.impactMs);
  return Math.max(
    Math.abs(findBackstrokeStartMs(entries, path) - stroke.startMs),
    Math.abs(findForwardStartMs(entries, path) - stroke.topMs),
  );
}

describe('stroke timing', () => {
  it.each(['pendulum', 'constantAcceleration'])('times any %s stroke within 30 ms', profileName => {
    const strokeOptions = fc.record({
      startMs: fc.integer({ min: 300, max: 400 }),
      backstrokeMs: fc.integer({ min: 400, max: 1100 }),
      forwardMs: fc.integer({ min: 220, max: 550 }),
      lengthM: fc.integer({ min: 8, max: 45 }).map(lengthCm => lengthCm / 100),
    });
    fc.assert(
      fc.property(strokeOptions, fc.constantFrom(30, 60), (options, fps) => {
        const stroke = buildStroke({ ...options, profile: PROFILES[profileName] });

        expect(measureErrorMs(stroke, traceStroke(stroke, { fps }))).toBeLessThan(30);
      }),
      { seed: 1 },
    );
  });

  it('times a stroke that eases in with minimum jerk within 40 ms', () => {
    const stroke = buildStroke({ profile: PROFILES.minimumJerk });

    expect(measureErrorMs(stroke, traceStroke(stroke))).toBeLessThan(40);
  });

  it('starts the forward stroke at the end of a pause', () => {
    const stroke = buildStroke({ pauseMs: 300 });

    expect(measureErrorMs(stroke, traceStroke(stroke))).toBeLessThan(15);
  });

  it('starts the backstroke where a forward press reverses', () => {
    const stroke = buildStroke({ startMs: 300 });
    const getPressM = timeMs => 0.04 * (1 - PROFILES.pendulum(Math.min(1, timeMs / 300)));
    const entries = buildTraceEntries(
      timeMs => stroke.getDistanceM(timeMs) + getPressM(timeMs),
      stroke.impactMs,
    );

    expect(measureErrorMs(stroke, entries)).toBeLessThan(15);
  });

  it.each([200, 480])(
    'is not misled by a frame without contrast %i ms into the backstroke',
    offsetMs => {
      const stroke = buildStroke();
      const entries = traceStroke(stroke);
      const entry = entries.find(({ timeMs }) => timeMs >= stroke.startMs + offsetMs);
      Object.assign(entry, { lumaPerMs: 0, isMoving: false });

      expect(measureErrorMs(stroke, entries)).toBeLessThan(15);
    },
  );
});

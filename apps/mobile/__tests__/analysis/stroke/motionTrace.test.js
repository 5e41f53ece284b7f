import Chance from 'chance';
import {
  averageMotion,
  createMotionTrace,
  extendMotionTrace,
} from '../../../src/analysis/stroke/motionTrace';

const SAMPLE_COUNT = 200;
const OFFSETS = Array.from({ length: SAMPLE_COUNT }, (_, index) => index);
const STRIP = {
  sampleCount: SAMPLE_COUNT,
  offsets: OFFSETS,
  distancesM: OFFSETS.map(offset => offset / 1000),
};

const renderGround = () => new Uint8Array(SAMPLE_COUNT).fill(100);

function listTimestampsMs(fps, durationS) {
  return Array.from({ length: fps * durationS }, (_, index) => (1000 * index) / fps);
}

function traceFrames(timestampsMs, renderPixels = renderGround) {
  const trace = createMotionTrace();
  timestampsMs.forEach(timestampMs => {
    extendMotionTrace(trace, STRIP, {
      pixels: renderPixels(timestampMs),
      lumaOffset: 0,
      timestampMs,
    });
  });
  return trace.entries;
}

describe('extendMotionTrace', () => {
  it.each([
    [30, 29],
    [60, 58],
    [240, 58],
  ])('turns one second at %i fps into %i entries', (fps, entryCount) => {
    expect(traceFrames(listTimestampsMs(fps, 1))).toHaveLength(entryCount);
  });

  it.each([20, 30, 240])('gives the same rate for the same speed at %i fps', fps => {
    const renderHead = timeMs => {
      const faceMm = Math.round(0.12 * timeMs);
      return renderGround().fill(46, faceMm, faceMm + 30);
    };

    const entry = traceFrames(listTimestampsMs(fps, 1), renderHead).at(-1);

    expect(entry).toMatchObject({ isMoving: true, lumaPerMs: expect.closeTo(12, 1) });
  });

  it('adapts to heavy sensor noise', () => {
    const chance = new Chance(1);
    const renderNoise = () => renderGround().map(mean => chance.normal({ mean, dev: 8 }));

    const entries = traceFrames(listTimestampsMs(60, 1), renderNoise);

    expect(entries.slice(30).filter(entry => entry.isMoving)).toEqual([]);
  });

  it('keeps only the last few seconds', () => {
    expect(traceFrames(listTimestampsMs(30, 10))[0].endMs).toBeGreaterThan(6000);
  });

  it.each([
    ['an interruption', 9000],
    ['a restart of the clock', 0],
  ])('starts again after %s', (_, resumeMs) => {
    const entries = traceFrames([1000, 1040, 1080, resumeMs, resumeMs + 40]);

    expect(entries.map(entry => entry.endMs)).toEqual([resumeMs + 40]);
  });
});

describe('averageMotion', () => {
  it('weights the positions inside the window by rate', () => {
    const entries = [
      { timeMs: 10, lumaPerMs: 1, distanceM: 0, spreadM: 0.25 },
      { timeMs: 20, lumaPerMs: 3, distanceM: 0.5, spreadM: 0.25 },
      { timeMs: 30, lumaPerMs: 9, distanceM: 0.6, spreadM: 0.5 },
    ];

    expect(averageMotion(entries, 0, 30)).toEqual({
      lumaPerMs: 2,
      distanceM: 0.375,
      spreadM: 0.25,
    });
  });
});

import fc from 'fast-check';
import {
  createTimeline,
  getFrameIndex,
  getFrameTimeMs,
  listStrokeMarkers,
  separateLabels,
} from '../../src/domain/replayTimeline';

const PROPERTY_OPTIONS = { seed: 5 };
const REPLAY = {
  windowStartMs: 1000,
  windowEndMs: 3000,
  startMs: 1200,
  topMs: 1800,
  impactMs: 2100,
};
const TIMELINE = { startMs: 1000, frameIntervalMs: 10, frameCount: 200 };

describe('createTimeline', () => {
  it("covers the stroke's window", () => {
    expect(createTimeline({ replay: REPLAY, captureFps: 100 }, 9000)).toEqual(TIMELINE);
  });

  it('stays inside the clip', () => {
    const replay = { ...REPLAY, windowStartMs: -300 };

    expect(createTimeline({ replay, captureFps: 100 }, 2500)).toMatchObject({
      startMs: 0,
      frameCount: 250,
    });
  });

  it('covers the whole clip of a putt without a replay', () => {
    expect(createTimeline({ replay: null, captureFps: 60 }, 4000)).toMatchObject({
      startMs: 0,
      frameCount: 240,
    });
  });
});

describe('getFrameTimeMs', () => {
  it('stays in its frame when a player truncates it to whole milliseconds', () => {
    fc.assert(
      fc.property(
        fc.double({ min: 24, max: 240, noNaN: true }),
        fc.nat(2000),
        (captureFps, index) => {
          const timeline = createTimeline({ replay: REPLAY, captureFps }, null);
          expect(getFrameIndex(timeline, Math.floor(getFrameTimeMs(timeline, index)))).toBe(index);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('listStrokeMarkers', () => {
  it('positions start, top and impact on the timeline', () => {
    expect(listStrokeMarkers(TIMELINE, REPLAY)).toEqual([
      { name: 'start', fraction: 0.1 },
      { name: 'top', fraction: 0.4 },
      { name: 'impact', fraction: 0.55 },
    ]);
  });

  it('omits moments that were not measured', () => {
    const markers = listStrokeMarkers(TIMELINE, { ...REPLAY, startMs: null, topMs: null });

    expect(markers.map(marker => marker.name)).toEqual(['impact']);
  });
});

describe('separateLabels', () => {
  it('does not move labels that have room', () => {
    expect(separateLabels([30, 140, 200], 40, 300)).toEqual([30, 140, 200]);
  });

  it('keeps labels apart and on the track', () => {
    fc.assert(
      fc.property(fc.tuple(fc.nat(300), fc.nat(300), fc.nat(300)), positions => {
        const sortedPositions = [...positions].sort((a, b) => a - b);
        const [first, second, third] = separateLabels(sortedPositions, 40, 300);
        expect(Math.min(first, 300 - third)).toBeGreaterThanOrEqual(20);
        expect(Math.min(second - first, third - second)).toBeGreaterThanOrEqual(40);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

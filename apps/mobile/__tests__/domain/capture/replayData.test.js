import buildReplayData from '../../../src/domain/capture/replayData';
import { buildMeasurement, GEOMETRY } from '../../../test/trackerEvents';

const CLIP = { startTimestampMs: 2000, durationMs: 3600 };

describe('buildReplayData', () => {
  it('converts buffer pixels and frame times to those of the upright clip', () => {
    expect(buildReplayData(buildMeasurement(), CLIP, GEOMETRY)).toEqual({
      aspectRatio: 0.5625,
      ballPath: [
        { x: 0.5, y: 0.625, radius: 0.025, timeMs: 3000 },
        { x: 0.75, y: 0.5, radius: 0.0125, timeMs: 3100 },
      ],
      targetLine: [
        { x: 0.5, y: 0.625 },
        { x: 0.5, y: 0.25 },
      ],
      windowStartMs: 1800,
      windowEndMs: 3600,
      startMs: 2100,
      topMs: 2700,
      impactMs: 3000,
    });
  });

  it('leaves room for a stroke that was not timed', () => {
    const measurement = buildMeasurement({ backstrokeMs: null, forwardMs: null });

    expect(buildReplayData(measurement, CLIP, GEOMETRY)).toMatchObject({
      windowStartMs: 1500,
      startMs: null,
      topMs: null,
    });
  });

  it('drops a marker from before the clip began', () => {
    const clip = { startTimestampMs: 4500, durationMs: 1100 };

    expect(buildReplayData(buildMeasurement(), clip, GEOMETRY)).toMatchObject({
      windowStartMs: 0,
      startMs: null,
      topMs: 200,
    });
  });

  it('reduces a long path to 240 positions and keeps both ends', () => {
    const longPath = Array.from({ length: 500 }, (_, index) => ({
      x: 800 - index,
      y: 360,
      radiusPx: 18,
      timestampMs: 5000 + index,
    }));

    const { ballPath } = buildReplayData(buildMeasurement({ ballPath: longPath }), CLIP, GEOMETRY);

    expect(ballPath).toHaveLength(240);
    expect([ballPath[0].timeMs, ballPath[239].timeMs]).toEqual([3000, 3499]);
  });
});

import { fitTrack } from '../../../src/analysis/flight/trackFit';
import { evaluateTrack } from '../../../src/analysis/flight/trackValidation';
import { BALL, buildPuttScene } from '../../../test/imageBuilders';

const { scene, path } = buildPuttScene();
const TIMES_MS = Array.from({ length: 14 }, (_, index) => 5 + 10 * index);
const TIMING = {
  restMs: -5,
  departureMs: 5,
  intervalMs: 10,
  frameTimesMs: [-5, ...TIMES_MS],
  storedTimesMs: TIMES_MS,
};

/** `getDistanceM` takes seconds since impact. */
function buildObservations(getDistanceM, angleDeg = 0) {
  const angleRad = (angleDeg * Math.PI) / 180;
  return TIMES_MS.map(timestampMs => {
    const distancePx = path.pxPerM * getDistanceM(timestampMs / 1000);
    return {
      x: BALL.x + distancePx * Math.cos(angleRad),
      y: BALL.y + distancePx * Math.sin(angleRad),
      timestampMs,
      weight: 1,
    };
  });
}

function evaluateObservations(observations) {
  const startRoll = { impactMs: 0, launchSpeedMps: 1, skidMps2: 3 };
  return evaluateTrack(
    scene,
    fitTrack(scene, observations, startRoll, { restWeight: 1, minNoisePx: 0.15 }),
    TIMING,
  );
}

// Launched at 2 m/s; the first ten frames are centred on 50 ms, when it has 1.85 m/s.
const PUTT = buildObservations(seconds => 2 * seconds - 1.5 * seconds ** 2, -2);
const MEASURED = {
  type: 'measured',
  impactMs: expect.closeTo(0, 0),
  speedMps: expect.closeTo(1.85, 2),
  startAngleDeg: expect.closeTo(-2, 2),
};

describe('track fit and validation', () => {
  it('takes the speed from the first ten frames, and makes left negative', () => {
    expect(evaluateObservations(PUTT)).toMatchObject(MEASURED);
  });

  it('ignores a frame in which something else was located', () => {
    expect(evaluateObservations(PUTT.with(8, { ...PUTT[8], y: PUTT[8].y + 9 }))).toMatchObject(
      MEASURED,
    );
  });

  it('gives the same speed when the putter hides the first frames', () => {
    expect(evaluateObservations(PUTT.slice(4))).toMatchObject(MEASURED);
  });

  it('reports a ball that will stop within 5 cm', () => {
    expect(
      evaluateObservations(buildObservations(seconds => 0.2 * seconds - 0.3 * seconds ** 2)).type,
    ).toBe('shortTravel');
  });

  it('does not take an accelerating ball for a putt', () => {
    expect(
      evaluateObservations(buildObservations(seconds => 0.4 * seconds + 2 * seconds ** 2)).type,
    ).toBe('notStruck');
  });

  it.each([
    ['seen in few of its frames', PUTT.slice(0, 5)],
    ['that zigzags', PUTT.map((point, index) => ({ ...point, y: point.y + (index % 2 ? 9 : -9) }))],
    ['that did not start from rest', buildObservations(seconds => 0.1 + seconds)],
    ['far off the line', buildObservations(seconds => seconds, 30)],
  ])('refuses a ball %s', (_, observations) => {
    expect(evaluateObservations(observations).type).toBe('implausibleTrack');
  });
});

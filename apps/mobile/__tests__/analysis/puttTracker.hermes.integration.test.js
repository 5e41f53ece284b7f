import createScene from '../../dev/scene/createScene';
import { createSessionRecorder } from '../../scripts/hermes/recordSession';
import { replaySession } from '../../scripts/hermes/replaySession';
import { runOnHermes } from '../../scripts/hermes/runOnHermes';
import { serializeWorklets } from '../../scripts/hermes/serializeWorklets';
import { applyCommand, createTracker, processFrame } from '../../src/analysis/puttTracker';

const ANALYZER = { createTracker, applyCommand, processFrame };
// The engines' Math functions may differ in the last bit.
const MATCHING_DECIMALS = 6;

function startSession(fps) {
  const scene = createScene({ fps, rotationDeg: 90 });
  const recorder = createSessionRecorder(scene);
  recorder.recordSetup();
  return { scene, ...recorder };
}

function replayOnHermes(recording) {
  const modulePath = require.resolve('../../scripts/hermes/replaySession');
  const worklets = serializeWorklets(ANALYZER);
  return runOnHermes(modulePath, 'replayRebuiltSession', { worklets, recording });
}

function getExpectedEvents(recording) {
  return JSON.parse(JSON.stringify(replaySession(ANALYZER, recording)), (_, value) =>
    typeof value === 'number' ? expect.closeTo(value, MATCHING_DECIMALS) : value,
  );
}

describe('tracker worklets rebuilt on Hermes', () => {
  it('measure a putt as a direct call does', () => {
    const { scene, recording, recordAction } = startSession(120);
    recordAction(scene.strikeBall({ speedMps: 2, startAngleDeg: -1.5, forwardMs: 300 }));

    const events = replayOnHermes(recording);

    expect(events).toEqual(getExpectedEvents(recording));
    expect(events.find(event => event.type === 'puttMeasured').measurement).toMatchObject({
      speedMps: expect.closeTo(2, 1),
      startAngleDeg: expect.closeTo(-1.5, 0),
      forwardMs: expect.closeTo(300, -2),
    });
  });

  it('handle a missing ball, a new ball and a moved phone as a direct call does', () => {
    const { scene, recording, recordAction, sendCommand } = startSession(30);
    recordAction(scene.liftBall());
    recordAction(scene.walkThrough());
    sendCommand({ type: 'arm' });
    recordAction(scene.swingWithoutBall());
    recordAction(scene.rakeBallIn());
    scene.setExposureGain(1.5);
    recordAction({ durationMs: 1500 });
    scene.shiftCamera();
    recordAction({ durationMs: 3000 });

    const events = replayOnHermes(recording);

    expect(events).toEqual(getExpectedEvents(recording));
    expect(events.map(event => event.type)).toEqual(
      expect.arrayContaining(['ballLost', 'puttFailed', 'armed', 'phoneMoved']),
    );
  });
});

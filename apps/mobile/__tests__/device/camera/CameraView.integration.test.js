import renderCameraView from '../../../test/native/renderCameraView';
import { POSES } from '../../../dev/scene/pinholeCamera';
import * as puttTracker from '../../../src/analysis/puttTracker';

// The roll gives gravity a sideways component, so that a wrong sign on any axis shows.
const POSE = { ...POSES.behind, rollDeg: 6 };

async function armCamera(platform, position) {
  const phone = renderCameraView({ frameAnalyzer: puttTracker, platform, position, pose: POSE });
  const { camera, scene, deliverFrames } = phone;
  await deliverFrames(300);
  camera.sendCommand({ type: 'lockBall', point: scene.getBallPoint() });
  await deliverFrames(500);
  camera.sendCommand({
    type: 'setTarget',
    point: scene.getTargetPoint(),
    targetDistanceM: 3,
    aimMode: 'target',
  });
  camera.sendCommand({ type: 'arm' });
  await deliverFrames(1500);
  return phone;
}

beforeEach(() => jest.useFakeTimers());

describe('a putt through the camera adapter', () => {
  it.each([
    ['ios', 'back', 2],
    ['ios', 'front', -2],
    ['android', 'back', -2],
    ['android', 'front', 2],
  ])('is measured by the %s %s camera at %i°', async (platform, position, startAngleDeg) => {
    const { scene, deliverFrames, events, errorMessages } = await armCamera(platform, position);

    await deliverFrames(scene.strikeBall({ speedMps: 2, startAngleDeg }).durationMs);

    expect(errorMessages).toEqual([]);
    const { measurement } = events.find(event => event.type === 'puttMeasured');
    expect(Math.abs(measurement.speedMps - 2)).toBeLessThan(0.05);
    expect(Math.abs(measurement.startAngleDeg - startAngleDeg)).toBeLessThan(0.3);
  });
});

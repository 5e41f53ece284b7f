import { POSES } from '../../dev/scene/pinholeCamera';
import {
  createArmedDriver,
  createTrackerDriver,
  listPutts,
  listTypes,
  measurePutt,
} from '../../test/trackerDriver';

const STROKE = { speedMps: 2, startAngleDeg: -1.5 };
const MEASURED = { speedMps: expect.closeTo(2, 1), startAngleDeg: expect.closeTo(-1.5, 0.5) };

describe('putt tracker: setup', () => {
  it('answers a tap on the ball with its range', () => {
    const { scene, sendCommand, playAction } = createTrackerDriver({
      pose: { ...POSES.behind, position: [0, -0.8, 0.621] },
    });
    sendCommand({ type: 'lockBall', point: scene.getBallPoint() });
    expect(playAction()).toMatchObject([
      { type: 'ballLocked', ball: { rangeM: expect.closeTo(1, 1.5) } },
    ]);
  });

  it('answers a tap on the grass with ballNotFound', () => {
    const { sendCommand, playAction } = createTrackerDriver();
    sendCommand({ type: 'lockBall', point: [3, 1275] });
    expect(listTypes(playAction())).toEqual(['ballNotFound']);
  });

  it('arms the first ball that arrives after a start without one', () => {
    const { scene, sendCommand, playAction } = createTrackerDriver();
    scene.hideBall();
    sendCommand({ type: 'lockBall', point: scene.getBallPoint() });
    sendCommand({
      type: 'setTarget',
      point: scene.getTargetPoint(),
      targetDistanceM: 3,
      aimMode: 'target',
    });
    sendCommand({ type: 'arm' });
    playAction();
    scene.placeBall([0.06, 0]);
    expect(listTypes(playAction({ durationMs: 2000 }))).toEqual(['armed']);
  });

  it.each(['disarm', 'reset'])('measures nothing after %s', type => {
    const driver = createArmedDriver();
    driver.sendCommand({ type });
    expect(listPutts(driver.playAction(driver.scene.strikeBall()))).toEqual([]);
  });

  it('names an unknown command', () => {
    expect(() => createTrackerDriver().sendCommand({ type: 'jump' })).toThrow('"jump"');
  });
});

describe('putt tracker: measurement', () => {
  it.each([
    ['behind the ball at 30 fps', {}],
    ['a rotated, mirrored buffer', { fps: 60, rotationDeg: 90, isMirrored: true }],
    ['the side at 120 fps', { pose: POSES.side, fps: 120 }],
    ['overhead at 60 fps', { pose: POSES.overhead, fps: 60 }],
    ['the ground at 240 fps', { pose: POSES.ground, fps: 240 }],
  ])('measures a putt from %s', (_, options) => {
    expect(measurePutt(createArmedDriver(options), STROKE)).toMatchObject(MEASURED);
  });

  it('reports impact, the end of the track, and then times and path', () => {
    const { scene, playAction } = createArmedDriver();
    const [x, y] = scene.getBallPoint();
    const strike = scene.strikeBall({ backstrokeMs: 700, forwardMs: 300 });

    const events = playAction(strike);

    expect(listTypes(events)).toEqual(['impact', 'trackEnded', 'puttMeasured']);
    const { measurement } = events[2];
    expect(measurement).toMatchObject({
      impactMs: expect.closeTo(strike.impactMs, -1),
      backstrokeMs: expect.closeTo(700, -2),
      forwardMs: expect.closeTo(300, -2),
      captureFps: 30,
    });
    expect(measurement.ballPath[0]).toMatchObject({
      x: expect.closeTo(x, 0),
      y: expect.closeTo(y, 0),
    });
  });

  it('measures 4 m/s at 30 fps from the frames in view', () => {
    const { scene, playAction } = createArmedDriver({ pose: POSES.overhead });
    const strike = scene.strikeBall({ speedMps: 4 });

    const { speedMps, ballPath } = listPutts(playAction(strike))[0].measurement;

    expect(ballPath.length).toBeLessThan(10);
    expect(speedMps).toBeGreaterThan(4);
    expect(speedMps).toBeLessThan(strike.launchSpeedMps);
  });

  it('uses timestamps when the camera delivers fewer frames than it claims', () => {
    const driver = createArmedDriver({ fps: 120 });
    driver.transformFrame = frame =>
      Math.round(frame.timestampMs * 0.12) % 4 === 0 ? null : frame;
    expect(measurePutt(driver, STROKE)).toMatchObject({
      speedMps: expect.closeTo(1.96, 1),
      captureFps: expect.closeTo(90, -0.7),
    });
  });

  it('fails a struck ball that moves less than 5 cm', () => {
    const { scene, playAction } = createArmedDriver();
    expect(listPutts(playAction(scene.strikeBall({ speedMps: 0.1 })))).toMatchObject([
      { type: 'puttFailed', reason: 'shortTravel' },
    ]);
  });
});

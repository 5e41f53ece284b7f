/** Runs the putt tracker on the synthetic green. */

import createScene from '../dev/scene/createScene';
import { applyCommand, createTracker, processFrame } from '../src/analysis/puttTracker';

const SETTLE_MS = 1000;

/** `transformFrame` may alter a frame, or drop it by returning null. */
export function createTrackerDriver(sceneOptions) {
  const scene = createScene({ fps: 30, ...sceneOptions });
  const tracker = createTracker();
  const driver = {
    scene,
    transformFrame: frame => frame,
    lastStatus: null,
    sendCommand: command => applyCommand(tracker, command),

    /** Plays a scene action to its end, and returns the events other than `status`. */
    playAction({ durationMs } = { durationMs: 0 }) {
      const events = [];
      scene.renderFrames(durationMs + SETTLE_MS, renderedFrame => {
        const frame = driver.transformFrame(renderedFrame);
        events.push(...((frame && processFrame(tracker, frame)) ?? []));
      });
      driver.lastStatus = events.findLast(event => event.type === 'status');
      return events.filter(event => event.type !== 'status');
    },
  };
  driver.sendCommand({ type: 'setCamera', ...scene.getCamera() });
  return driver;
}

/** Returns a driver after Setup: the ball is locked, the line set and the tracker armed. */
export function createArmedDriver({ aimMode = 'target', ...sceneOptions } = {}) {
  const driver = createTrackerDriver(sceneOptions);
  const { scene, sendCommand } = driver;
  sendCommand({ type: 'lockBall', point: scene.getBallPoint() });
  sendCommand({ type: 'setTarget', point: scene.getTargetPoint(0.5), targetDistanceM: 3, aimMode });
  sendCommand({ type: 'arm' });
  driver.playAction();
  return driver;
}

export function listTypes(events) {
  return events.map(event => event.type);
}

export function listPutts(events) {
  return events.filter(event => ['puttMeasured', 'puttFailed'].includes(event.type));
}

export function measurePutt(driver, stroke) {
  return listPutts(driver.playAction(driver.scene.strikeBall(stroke)))[0]?.measurement;
}

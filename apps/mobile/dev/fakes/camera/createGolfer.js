/** Performs a golfer's actions on the scene, one at a time. Each resolves once it has been played. */

import { createStore } from 'zustand/vanilla';
import createTaskQueue from '../../../src/services/createTaskQueue';
import { isTrackingPhase, reduceTrackerPhase } from './trackerPhase';

// Longer than the virtual green's longest roll-out and result.
const DISARMED_TIMEOUT_MS = 20_000;
const SEARCH_TIMEOUT_MS = 5000;
const OUTCOME_TYPES = ['puttMeasured', 'puttFailed'];

export default function createGolfer(scene, frameLoop) {
  /** `status` is the progress or the outcome of the latest action. */
  const statusStore = createStore(() => ({ status: 'idle' }));
  const setStatus = status => statusStore.setState({ status });
  const enqueueTask = createTaskQueue();
  const serializeAction = action => options => enqueueTask(() => action(options));

  /** @type {'atAddress' | 'struck' | 'hidden'} */
  let ballState = 'atAddress';
  let trackerPhase = 'setup';
  let shouldPlaceBallOnCommand = false;

  const getPhase = () => (frameLoop.hasFrameListener() ? trackerPhase : 'cameraOff');
  const waitWhilePhase = (phases, timeoutMs) =>
    frameLoop.waitUntil(() => !phases.includes(getPhase()), timeoutMs);

  async function playAction(outcome) {
    await frameLoop.playFor(outcome.durationMs);
    return outcome;
  }

  async function placeBall() {
    if (ballState !== 'atAddress') {
      ballState = 'atAddress';
      await playAction(scene.placeBall());
    }
  }

  async function replaceStruckBall() {
    if (ballState === 'struck') {
      await placeBall();
    }
  }

  function showBall() {
    setStatus('idle');
    return placeBall();
  }

  async function hideBall() {
    const action = ballState === 'atAddress' ? scene.liftBall() : scene.hideBall();
    ballState = 'hidden';
    setStatus('ballHidden');
    await playAction(action);
  }

  /**
   * Waits until the app is ready, and strikes the ball; after `hideBall`, swings with no ball.
   * Resolves to null, without a stroke, when the app is not measuring putts.
   *
   * With `shouldPlaceNextBall`, the next ball is placed at the app's next tracker command, so the
   * result stays on screen until the user acts. Other options go to `scene.strikeBall`.
   */
  async function strikePutt({ shouldPlaceNextBall = true, ...stroke } = {}) {
    const hasBall = ballState !== 'hidden';
    setStatus('waiting');
    await replaceStruckBall();
    await waitWhilePhase(['disarmed'], DISARMED_TIMEOUT_MS);
    await waitWhilePhase(hasBall ? ['measuring', 'searching'] : ['measuring'], SEARCH_TIMEOUT_MS);
    if (!isTrackingPhase(getPhase())) {
      setStatus(getPhase());
      return null;
    }

    setStatus('striking');
    ballState = hasBall ? 'struck' : 'hidden';
    shouldPlaceBallOnCommand = shouldPlaceNextBall;
    const outcome = await playAction(
      hasBall ? scene.strikeBall(stroke) : scene.swingWithoutBall(stroke),
    );
    await waitWhilePhase(['measuring'], SEARCH_TIMEOUT_MS);
    if (statusStore.getState().status === 'striking') {
      setStatus(hasBall ? 'unmeasured' : 'rehearsal');
    }
    return outcome;
  }

  return {
    handleCommand({ type }) {
      trackerPhase = reduceTrackerPhase(trackerPhase, type);
      if (shouldPlaceBallOnCommand) {
        shouldPlaceBallOnCommand = false;
        enqueueTask(replaceStruckBall);
      }
    },

    handleEvent({ type }) {
      trackerPhase = reduceTrackerPhase(trackerPhase, type);
      if (OUTCOME_TYPES.includes(type)) {
        setStatus(type);
      }
    },

    controls: {
      statusStore,
      strikePutt(options) {
        setStatus('waiting');
        return enqueueTask(() => strikePutt(options));
      },
      makePracticeStroke: serializeAction(stroke => playAction(scene.swingBesideBall(stroke))),
      hideBall: serializeAction(hideBall),
      showBall: serializeAction(showBall),
      walkThrough: serializeAction(() => playAction(scene.walkThrough())),
      advanceTime: serializeAction(frameLoop.playFor),
    },
  };
}

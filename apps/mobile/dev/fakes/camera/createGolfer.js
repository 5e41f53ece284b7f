/** Performs a golfer's actions on the scene, one at a time. Each resolves once it has been played. */

const ARM_TIMEOUT_MS = 10000;

export default function createGolfer(scene, frameLoop, isArmed) {
  /** @type {'atAddress' | 'struck' | 'hidden'} */
  let ballState = 'atAddress';
  let queue = Promise.resolve();

  const serializeAction = action => options => {
    const result = queue.then(() => action(options));
    queue = Promise.allSettled([result]);
    return result;
  };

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

  async function hideBall() {
    const action = ballState === 'atAddress' ? scene.liftBall() : scene.hideBall();
    ballState = 'hidden';
    await playAction(action);
  }

  /**
   * Waits until the app is ready for a putt, or for `armTimeoutMs`, and then strikes the ball.
   * After `hideBall`, it makes the stroke with no ball. Other options go to `scene.strikeBall`.
   */
  async function strikePutt({
    shouldPlaceNextBall = true,
    armTimeoutMs = ARM_TIMEOUT_MS,
    ...stroke
  } = {}) {
    if (ballState === 'hidden') {
      return playAction(scene.swingWithoutBall(stroke));
    }
    await placeBall();
    await frameLoop.waitUntil(isArmed, armTimeoutMs);
    ballState = 'struck';
    const outcome = await playAction(scene.strikeBall(stroke));
    if (shouldPlaceNextBall) {
      await placeBall();
    }
    return outcome;
  }

  return {
    strikePutt: serializeAction(strikePutt),
    makePracticeStroke: serializeAction(stroke => playAction(scene.swingBesideBall(stroke))),
    hideBall: serializeAction(hideBall),
    showBall: serializeAction(placeBall),
    walkThrough: serializeAction(() => playAction(scene.walkThrough())),
    advanceTime: serializeAction(frameLoop.playFor),
  };
}

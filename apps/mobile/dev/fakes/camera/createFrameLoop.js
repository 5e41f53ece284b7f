/**
 * Advances the scene by a fixed number of frames per timer tick, so that a slow machine delivers
 * the same frames later. The timer runs only while a camera is active or a caller is waiting.
 */

import { createStore } from 'zustand/vanilla';
import { getPositions } from '../../scene/motions';

const TICKS_PER_SECOND = 30;

export default function createFrameLoop(scene, getTimeScale) {
  const getPicture = () => ({
    settings: scene.getSettings(),
    positions: getPositions(scene.getTracks(), scene.getTimeMs()),
  });
  const pictureStore = createStore(getPicture);
  const frameListeners = new Set();
  let pendingWait = null;
  let timerId = null;

  function publishPicture() {
    if (JSON.stringify(getPicture()) !== JSON.stringify(pictureStore.getState())) {
      pictureStore.setState(getPicture());
    }
  }

  /** Returns true when the app or a waiting caller has to run before the next frame. */
  function advanceFrame() {
    let shouldYield = false;
    if (frameListeners.size > 0) {
      const frame = scene.renderFrame();
      shouldYield = [...frameListeners].map(listener => listener(frame)).includes(true);
    } else {
      scene.skipFrame();
    }
    if (pendingWait && (scene.getTimeMs() >= pendingWait.endMs || pendingWait.isDone?.())) {
      pendingWait.resolve();
      pendingWait = null;
      return true;
    }
    return shouldYield;
  }

  function runTick() {
    const timeScale = pendingWait?.isScaled ? getTimeScale() : 1;
    const frameCount = Math.ceil((scene.getSettings().fps * timeScale) / TICKS_PER_SECOND);
    for (let index = 0; index < frameCount; index += 1) {
      if (advanceFrame()) {
        break;
      }
    }
    publishPicture();
  }

  function updateTimer() {
    if (frameListeners.size > 0 || pendingWait) {
      timerId ??= setInterval(() => {
        runTick();
        updateTimer();
      }, 1000 / TICKS_PER_SECOND);
    } else {
      clearInterval(timerId);
      timerId = null;
    }
  }

  function startWait(durationMs, options) {
    return new Promise(resolve => {
      pendingWait = { ...options, endMs: scene.getTimeMs() + durationMs, resolve };
      updateTimer();
    });
  }

  return {
    pictureStore,
    hasFrameListener: () => frameListeners.size > 0,
    /** `listener(frame)` returns true to end the tick at that frame. */
    addFrameListener(listener) {
      frameListeners.add(listener);
      updateTimer();
      return () => {
        frameListeners.delete(listener);
        updateTimer();
      };
    },
    /** Plays `durationMs` of the scene at the time scale. Waits must not overlap. */
    playFor: durationMs => startWait(durationMs, { isScaled: true }),
    /** Plays the scene in real time until `isDone()` or the timeout. */
    async waitUntil(isDone, timeoutMs) {
      if (!isDone()) {
        await startWait(timeoutMs, { isDone });
      }
    },
  };
}

/** The whole putt pipeline of a screen. Pass the result to `<CaptureStage>`. */

import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/RuntimeContext';
import createCaptureStore from '../../stores/captureStore';
import useCameraActivity from './useCameraActivity';
import useCaptureSession from './useCaptureSession';
import useCaptureVoice from './useCaptureVoice';
import usePuttBuilder from './usePuttBuilder';
import usePuttSaving from './usePuttSaving';
import useRearmCountdown from './useRearmCountdown';

/**
 * @param {object} options
 * @param {string} [options.sessionId] Read once. A stored session is resumed.
 * @param {{kind: 'camera' | 'green', drillType?: string}} options.sessionFields For a new session.
 * @param {'target' | 'parallel'} [options.aimMode] Read once.
 * @param {number} options.targetDistanceM
 * @param {boolean} [options.hasHole] False when putts aim along the line at no set distance, so
 *   that `targetDistanceM` is not shown.
 * @param {number} [options.stimpFt] By default, that of the user's surface.
 * @param {boolean} [options.isHeld] While true, nothing is measured and capture does not re-arm.
 * @param {(putt: object) => void} [options.onPuttStored] Also called for a failed putt.
 * @param {(putt: object, putts: object[], defaultText: string) => string | null}
 *   [options.getResultSpeech] Replaces the spoken result of an analysed putt, the last of `putts`.
 * @param {string} [options.readySpeech] Replaces the spoken "Ready".
 */
export default function useCapture({
  sessionId,
  sessionFields,
  aimMode = 'target',
  targetDistanceM,
  hasHole = true,
  stimpFt,
  isHeld = false,
  onPuttStored,
  getResultSpeech,
  readySpeech,
}) {
  const { files } = useServices();
  const [store] = useState(() => createCaptureStore({ files, targetDistanceM, aimMode }));
  const [isStopped, setIsStopped] = useState(false);
  const machine = useStore(store, state => state.machine);
  const { dispatchEvent, recorder } = store.getState();

  const session = useCaptureSession({ sessionId, sessionFields });
  const { putts } = session;
  const buildPutt = usePuttBuilder({ sessionFields, targetDistanceM, stimpFt, putts });
  const saving = usePuttSaving(store, { buildPutt, storePutt: session.addPutt, onPuttStored });
  const isCameraActive = useCameraActivity(store, { isHeld: isHeld || isStopped });
  const voice = useCaptureVoice(machine, { putts, getResultSpeech, readySpeech });
  const countdownSeconds = useRearmCountdown({
    isRunning: machine.rearmTrigger === 'countdown' && !machine.isSuspended && !voice.isSpeaking,
    onEnd: () => dispatchEvent({ type: 'countdownEnded' }),
  });

  useEffect(() => {
    recorder.checkStorage();
  }, [recorder]);

  useEffect(() => {
    dispatchEvent({ type: 'targetDistanceChanged', targetDistanceM });
  }, [dispatchEvent, targetDistanceM]);

  /** Await it before leaving the screen: Android's recording outlives an unmounted camera. */
  async function stopCapture() {
    setIsStopped(true);
    dispatchEvent({ type: 'suspended' });
    await saving.waitForSave();
    await recorder.cancelRecording();
  }

  /** Resolves to the ended session, or to null if it had no putts. Rejects when storage fails. */
  async function endSession() {
    await stopCapture();
    try {
      return await session.endSession();
    } catch (error) {
      setIsStopped(false);
      throw error;
    }
  }

  return {
    ...machine,
    store,
    putts,
    nextPuttIndex: session.nextIndex,
    targetDistanceM,
    hasHole,
    isSetup: machine.reason === 'setup',
    isCameraActive,
    isStopped,
    countdownSeconds,

    requestNextPutt: () => dispatchEvent({ type: 'nextPuttPressed' }),
    pauseCapture: () => dispatchEvent({ type: 'pausePressed' }),
    /** Ends a pause, or closes the shown putt without its countdown. */
    resumeCapture: () => dispatchEvent({ type: 'resumeRequested' }),
    openSetup: () => dispatchEvent({ type: 'setupOpened' }),
    openPutt: putt => dispatchEvent({ type: 'puttOpened', putt }),
    deletePutt: session.deletePuttWithUndo,
    retrySave: () => dispatchEvent({ type: 'saveRetried' }),
    discardOutcome: saving.discardOutcome,
    stopCapture,
    endSession,
  };
}

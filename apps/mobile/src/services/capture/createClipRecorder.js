/** Carries out the recording policy on the camera, and turns a stroke's recording into a clip. */

import { isRestartDue, isStorageLow } from '../../domain/capture/recordingPolicy';
import createTaskQueue from '../createTaskQueue';

function waitFor(durationMs) {
  return new Promise(resolve => {
    setTimeout(resolve, durationMs);
  });
}

/**
 * Operations run in the order of their calls. None rejects: one that fails resolves to null,
 * because a putt is measured and stored with or without its clip.
 *
 * @param {object} options
 * @param {() => object | null} options.getCamera Returns the CameraView's handle while mounted.
 * @param {object} options.files
 * @param {(changes: {isRecording?: boolean, isStorageLow?: boolean}) => void} options.onChange
 */
export default function createClipRecorder({ getCamera, files, onChange }) {
  const enqueueTask = createTaskQueue();
  let isRecording = false;
  let firstStatusMs = null;

  const serializeOperation = operation => options =>
    enqueueTask(() => operation(options)).catch(() => null);

  function setRecording(isNowRecording) {
    isRecording = isNowRecording;
    firstStatusMs = null;
    onChange({ isRecording });
  }

  /** Resolves to whether there is room for a clip. */
  async function checkStorage() {
    const isLow = isStorageLow(await files.getFreeBytes());
    onChange({ isStorageLow: isLow });
    return !isLow;
  }

  async function startRecording() {
    if (!isRecording && (await checkStorage())) {
      await getCamera().startRecording();
      setRecording(true);
    }
  }

  function endRecording(endOnCamera) {
    return isRecording ? endOnCamera().finally(() => setRecording(false)) : null;
  }

  const cancelRecording = () => endRecording(async () => getCamera().cancelRecording());

  const restartRecording = serializeOperation(async () => {
    await cancelRecording();
    await startRecording();
  });

  async function saveClip({ clipName, delayMs }) {
    const recording = await endRecording(async () => {
      await waitFor(delayMs);
      return getCamera().stopRecording();
    });
    if (!recording) {
      return null;
    }
    const { path, durationMs, startTimestampMs } = recording;
    try {
      if (!(await checkStorage())) {
        return null;
      }
      await files.importClip(path, clipName);
      return { name: clipName, durationMs, startTimestampMs };
    } finally {
      await files.discardRecording(path);
    }
  }

  return {
    checkStorage: serializeOperation(checkStorage),
    startRecording: serializeOperation(startRecording),
    cancelRecording: serializeOperation(cancelRecording),

    /** Stops after `delayMs`, and resolves to `{name, durationMs, startTimestampMs}` or null. */
    saveClip: serializeOperation(saveClip),

    /**
     * Takes each tracker `status` event while the ball is at address. A restart also retries a
     * recording that failed to start or had no storage.
     */
    restartIfDue({ timestampMs, isPutterStill }) {
      firstStatusMs ??= timestampMs;
      if (isRestartDue({ elapsedMs: timestampMs - firstStatusMs, isPutterStill })) {
        firstStatusMs = timestampMs;
        restartRecording();
      }
    },
  };
}

/** Wraps VisionCamera's recording callbacks in promises, and runs one operation at a time. */

const FINISH_TIMEOUT_MS = 5000;

/**
 * @param {() => object | null} getCamera Returns null once the view has unmounted, because a
 *   native call on an unmounted view crashes the app.
 * @param {() => number} getLatestTimestampMs
 */
export default function createRecorder(getCamera, getLatestTimestampMs) {
  let queue = Promise.resolve();
  /** `{outcome, settle}`, where `outcome` resolves to `{video, endTimestampMs}` or `{error}`. */
  let recording = null;

  const serializeOperation = operation => () => {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  };

  function requireCamera() {
    const camera = getCamera();
    if (!camera) {
      throw new Error('The camera view is not mounted.');
    }
    return camera;
  }

  function startRecording() {
    if (recording) {
      return;
    }
    let settle;
    const outcome = new Promise(resolve => {
      settle = resolve;
    });
    recording = { outcome, settle };
    try {
      requireCamera().startRecording({
        fileType: 'mp4',
        videoCodec: 'h264',
        onRecordingFinished: video => settle({ video, endTimestampMs: getLatestTimestampMs() }),
        onRecordingError: error => settle({ error }),
      });
    } catch (error) {
      settle({ error });
    }
  }

  /** The native call resolves before the file is closed, so this waits for the callback. */
  function endRecording(callCamera) {
    const { outcome, settle } = recording;
    recording = null;
    const timerId = setTimeout(() => {
      settle({ error: new Error(`The recording did not finish in ${FINISH_TIMEOUT_MS} ms.`) });
    }, FINISH_TIMEOUT_MS);
    // The call fails when the recording has already ended, and then the earlier outcome stands.
    Promise.resolve()
      .then(() => callCamera(requireCamera()))
      .catch(error => settle({ error }));
    return outcome.finally(() => clearTimeout(timerId));
  }

  /** Rejects with the recording's error, including one from its start. */
  async function stopRecording() {
    if (!recording) {
      throw new Error('stopRecording() was called with no recording in progress.');
    }
    const stopTimestampMs = getLatestTimestampMs();
    const { video, endTimestampMs, error } = await endRecording(camera => camera.stopRecording());
    if (error) {
      throw error;
    }
    const durationMs = 1000 * video.duration;
    return {
      // iOS returns a file URL, and Android a path.
      path: decodeURI(video.path.replace(/^file:\/\//, '')),
      durationMs,
      // VisionCamera does not report the first frame's timestamp, so this is an estimate.
      startTimestampMs: Math.min(stopTimestampMs, endTimestampMs) - durationMs,
    };
  }

  async function cancelRecording() {
    if (recording) {
      await endRecording(camera => camera.cancelRecording());
    }
  }

  return {
    startRecording: serializeOperation(startRecording),
    stopRecording: serializeOperation(stopRecording),
    cancelRecording: serializeOperation(cancelRecording),
  };
}

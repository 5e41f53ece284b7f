/**
 * Records the commands and frames of a session on the synthetic green as JSON, because the Hermes
 * VM cannot read files and would render slowly.
 *
 * @typedef {object} RecordedFrame
 * @property {number} timestampMs
 * @property {object[]} commands Applied before the frame.
 * @property {number[]} spans Offset and length of each run of pixels that changed.
 * @property {string} spanPixels The runs' pixels, in base64.
 *
 * @typedef {{width: number, height: number, frames: RecordedFrame[]}} Recording
 */

const CAMERA_UPDATE_INTERVAL_MS = 250;
const TARGET_TAP_DISTANCE_M = 0.3;

function encodeChanges(previousPixels, { pixels, width, height }) {
  const spans = [];
  const chunks = [];
  for (let row = 0; row < height; row += 1) {
    let start = row * width;
    let end = start + width;
    if (previousPixels.compare(pixels, start, end, start, end) !== 0) {
      while (pixels[start] === previousPixels[start]) {
        start += 1;
      }
      while (pixels[end - 1] === previousPixels[end - 1]) {
        end -= 1;
      }
      const chunk = pixels.subarray(start, end);
      spans.push(start, end - start);
      chunks.push(chunk);
      previousPixels.set(chunk, start);
    }
  }
  return { spans, spanPixels: Buffer.concat(chunks).toString('base64') };
}

/** Returns a `recording` of `scene` and the functions that extend it. */
export function createSessionRecorder(scene) {
  const { width, height } = scene.renderFrame();
  const recording = { width, height, frames: [] };
  const previousPixels = Buffer.alloc(width * height);
  const pendingCommands = [];
  let nextCameraUpdateMs = 0;

  /** Records `durationMs` of frames, which a scene action returns. */
  function recordAction({ durationMs }) {
    scene.renderFrames(durationMs, frame => {
      const { timestampMs } = frame;
      if (timestampMs >= nextCameraUpdateMs) {
        pendingCommands.unshift({ type: 'setCamera', ...scene.getCamera() });
        nextCameraUpdateMs = timestampMs + CAMERA_UPDATE_INTERVAL_MS;
      }
      const commands = pendingCommands.splice(0);
      recording.frames.push({ timestampMs, commands, ...encodeChanges(previousPixels, frame) });
    });
  }

  function sendCommand(command) {
    pendingCommands.push(command);
  }

  /** Records the golfer tapping the ball, tapping the target and pressing Start. */
  function recordSetup() {
    recordAction({ durationMs: 300 });
    sendCommand({ type: 'lockBall', point: scene.getBallPoint() });
    recordAction({ durationMs: 600 });
    sendCommand({
      type: 'setTarget',
      point: scene.getTargetPoint(TARGET_TAP_DISTANCE_M),
      targetDistanceM: 3,
      aimMode: 'target',
    });
    recordAction({ durationMs: 300 });
    sendCommand({ type: 'arm' });
    recordAction({ durationMs: 300 });
  }

  return { recording, recordAction, recordSetup, sendCommand };
}

/** Replays a recording through a tracker, on Node or on Hermes. */

import { toByteArray } from 'base64-js';
import { rebuildWorklets } from './rebuildWorklets';

/** Returns a function that calls its argument with each `frame` and its `commands`, in order. */
export function createPlayer({ width, height, frames }) {
  const decodedSpans = frames.map(frame => toByteArray(frame.spanPixels));

  return function playFrames(onFrame) {
    const pixels = new Uint8Array(width * height);
    frames.forEach(({ timestampMs, commands, spans }, frameIndex) => {
      let position = 0;
      for (let index = 0; index < spans.length; index += 2) {
        const end = position + spans[index + 1];
        pixels.set(decodedSpans[frameIndex].subarray(position, end), spans[index]);
        position = end;
      }
      onFrame({ pixels, lumaOffset: 0, rowStride: width, width, height, timestampMs }, commands);
    });
  };
}

/** Does the frame processor's work for one frame, and returns the events. */
export function analyzeFrame(analyzer, tracker, frame, commands) {
  commands.forEach(command => analyzer.applyCommand(tracker, command));
  return analyzer.processFrame(tracker, frame) ?? [];
}

/** Returns every event that a new tracker of `analyzer` emits for `recording`. */
export function replaySession(analyzer, recording) {
  const tracker = analyzer.createTracker();
  const events = [];
  createPlayer(recording)((frame, commands) => {
    events.push(...analyzeFrame(analyzer, tracker, frame, commands));
  });
  return events;
}

export function replayRebuiltSession({ worklets, recording }) {
  return replaySession(rebuildWorklets(worklets), recording);
}

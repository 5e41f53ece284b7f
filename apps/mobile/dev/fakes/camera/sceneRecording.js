/** A fake recording: the scene's motions over a time span, as JSON in a `data:` URI. */

import { trimTracks } from '../../scene/motions';

/** Returns what the camera's `stopRecording` does, for the span from `startTimestampMs` to now. */
export function encodeRecording(scene, startTimestampMs) {
  const durationMs = scene.getTimeMs() - startTimestampMs;
  const json = JSON.stringify({
    startTimestampMs,
    durationMs,
    settings: scene.getSettings(),
    tracks: trimTracks(scene.getTracks(), startTimestampMs),
  });
  return { path: `data:application/json;base64,${btoa(json)}`, durationMs, startTimestampMs };
}

export function decodeRecording(uri) {
  return JSON.parse(atob(uri.split(',')[1]));
}

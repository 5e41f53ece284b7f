/** Drives the putt tracker through one clip, with the commands that the Setup screen sends. */

import { applyCommand, createTracker, processFrame } from '../../src/analysis/puttTracker';
import { computeDistanceM, computeOfflineCm } from '../../src/domain/puttMetrics';

const PENDING_EVENT_TYPES = ['impact', 'trackEnded'];
const STATUS_BY_EVENT_TYPE = { puttMeasured: 'analysed', puttFailed: 'failed' };

function summarizeEvents(events, { stimpFt, targetDistanceM }) {
  const firstPutt = events.find(event => event.type in STATUS_BY_EVENT_TYPE);
  const measurement = firstPutt?.measurement;
  return {
    status: STATUS_BY_EVENT_TYPE[firstPutt?.type] ?? 'none',
    puttCount: events.filter(event => event.type === 'puttMeasured').length,
    impactMs: (measurement ?? firstPutt)?.impactMs ?? null,
    speedMps: measurement?.speedMps ?? null,
    startAngleDeg: measurement?.startAngleDeg ?? null,
    distanceM: measurement ? computeDistanceM(measurement.speedMps, stimpFt) : null,
    offlineCm: measurement ? computeOfflineCm(measurement.startAngleDeg, targetDistanceM) : null,
    backstrokeMs: measurement?.backstrokeMs ?? null,
    forwardMs: measurement?.forwardMs ?? null,
    failureReason: firstPutt?.reason ?? null,
  };
}

/** Call `addFrame(pixels)` for each frame of the clip, then `finishClip()` for the result. */
export function createClipAnalyzer(setup) {
  const { width, height, timestampsMs, fieldOfViewDeg, gravity, targetDistanceM } = setup;
  const tracker = createTracker();
  const events = [];
  let frameCount = 0;
  let lastPixels = null;

  [
    { type: 'setCamera', fieldOfViewDeg, gravity, isMirrored: false },
    { type: 'lockBall', point: setup.ballTap },
    { type: 'setTarget', point: setup.targetTap, targetDistanceM, aimMode: 'target' },
    { type: 'arm' },
  ].forEach(command => applyCommand(tracker, command));

  function sendFrame(pixels, timestampMs) {
    const frame = { pixels, lumaOffset: 0, rowStride: width, width, height, timestampMs };
    events.push(...(processFrame(tracker, frame) ?? []).filter(event => event.type !== 'status'));
  }

  return {
    addFrame(pixels) {
      if (frameCount < timestampsMs.length) {
        sendFrame(pixels, timestampsMs[frameCount]);
      }
      frameCount += 1;
      lastPixels = pixels;
    },

    finishClip() {
      if (frameCount !== timestampsMs.length) {
        throw new Error(
          `the video has ${frameCount} frames of ${width}×${height}, ` +
            `but timestampsMs has ${timestampsMs.length}`,
        );
      }
      // The tracker computes a result over the frames that follow a putt, so the last one is held.
      const endMs = timestampsMs[frameCount - 1];
      const intervalMs = Math.max(1, (endMs - timestampsMs[0]) / (frameCount - 1));
      for (let count = 1; PENDING_EVENT_TYPES.includes(events.at(-1)?.type); count += 1) {
        sendFrame(lastPixels, endMs + count * intervalMs);
      }
      return summarizeEvents(events, setup);
    },
  };
}

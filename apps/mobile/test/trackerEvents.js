/** Scripted tracker events, for tests of the logic above the tracker. */

export const GEOMETRY = {
  width: 1280,
  height: 720,
  rotationDeg: 90,
  isPreviewMirrored: false,
  isClipMirrored: false,
};

export const BALL = { x: 800, y: 360, radiusPx: 18, rangeM: 0.9 };

export const ARMED_EVENT = { type: 'armed', ball: BALL, targetPoint: [320, 360] };

export const PUTT_FAILED_EVENT = {
  type: 'puttFailed',
  reason: 'noBall',
  impactMs: 5000,
  captureFps: 240,
};

export function buildMeasurement(fields = {}) {
  return {
    impactMs: 5000,
    speedMps: 2,
    startAngleDeg: 0,
    backstrokeMs: 600,
    forwardMs: 300,
    captureFps: 240,
    ballPath: [
      { x: 800, y: 360, radiusPx: 18, timestampMs: 5000 },
      { x: 640, y: 180, radiusPx: 9, timestampMs: 5100 },
    ],
    targetLine: [
      [800, 360],
      [320, 360],
    ],
    ...fields,
  };
}

export function buildMeasuredEvent(fields) {
  return { type: 'puttMeasured', measurement: buildMeasurement(fields) };
}

export function buildStatusEvent(fields) {
  return {
    type: 'status',
    fps: 240,
    timestampMs: 0,
    isPutterStill: true,
    framing: null,
    ...fields,
  };
}

/** Expands the type of an event that has no other field. */
export function toEvent(eventOrType) {
  return typeof eventOrType === 'string' ? { type: eventOrType } : eventOrType;
}

/** The timing of a tempo preset. One beat spans start to impact, and the ratio divides it. */

import clamp from './clamp';
import { TEMPO_RANGE_BPM } from './settings';

/** @typedef {{bpm: number, ratio: '2:1' | '3:1'}} TempoPreset */

const MS_PER_MINUTE = 60_000;
const BACKSTROKE_FRACTIONS = { '2:1': 2 / 3, '3:1': 3 / 4 };
const RATIO_MIDPOINT = 2.5;

/** The stroke takes one beat; three soft ticks then divide the four beats until the next start. */
const BEATS_PER_CYCLE = 5;

/** @param {TempoPreset} preset */
export function computeTempoTiming({ bpm, ratio }) {
  const beatMs = MS_PER_MINUTE / bpm;
  return {
    topMs: beatMs * BACKSTROKE_FRACTIONS[ratio],
    impactMs: beatMs,
    cycleMs: beatMs * BEATS_PER_CYCLE,
  };
}

/** @returns {{kind: 'start' | 'top' | 'impact' | 'soft', timeMs: number}[]} One cycle's ticks. */
export function listTempoTicks(preset) {
  const { topMs, impactMs } = computeTempoTiming(preset);
  return [
    { kind: 'start', timeMs: 0 },
    { kind: 'top', timeMs: topMs },
    { kind: 'impact', timeMs: impactMs },
    ...[2, 3, 4].map(beatIndex => ({ kind: 'soft', timeMs: beatIndex * impactMs })),
  ];
}

/** @returns {TempoPreset} */
export function findNearestPreset({ backstrokeMs, forwardMs }) {
  const bpm = Math.round(MS_PER_MINUTE / (backstrokeMs + forwardMs));
  return {
    bpm: clamp(bpm, TEMPO_RANGE_BPM.min, TEMPO_RANGE_BPM.max),
    ratio: backstrokeMs / forwardMs < RATIO_MIDPOINT ? '2:1' : '3:1',
  };
}

/** Returns the putter's position at `timeMs`: 0 at the ball, −1 at the top and 1 at the finish. */
export function computeSwingPosition(timeMs, { topMs, impactMs, cycleMs }) {
  'worklet';

  const phaseMs = timeMs % cycleMs;
  const forwardMs = impactMs - topMs;
  const finishMs = impactMs + forwardMs;
  if (phaseMs < topMs) {
    return (Math.cos((Math.PI * phaseMs) / topMs) - 1) / 2;
  }
  if (phaseMs < finishMs) {
    return Math.sin((Math.PI / 2) * ((phaseMs - impactMs) / forwardMs));
  }
  // The finish is held until the first soft tick; the putter is back at the ball by the third.
  const returnFraction = Math.min(Math.max((phaseMs / impactMs - 2) / 2, 0), 1);
  return (Math.cos(Math.PI * returnFraction) + 1) / 2;
}

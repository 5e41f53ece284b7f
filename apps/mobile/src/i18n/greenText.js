/** Text of the virtual green that several screens show or speak. `t` has the `green` namespace. */

import { HOLE_COUNT } from '../domain/green/createRound';
import { judgeStroke } from '../domain/green/roundRules';
import { countPutts, summarizeRound } from '../domain/green/roundStatistics';
import { getMissDirection, describeSlope } from '../domain/green/strokes';
import { formatSpokenQuantity } from './speechText';

export const FALL_ARROWS = { left: '←', right: '→' };

/** Formats a length in centimetres or inches below one metre, and otherwise in metres or feet. */
export function formatLength(formatter, lengthM) {
  return lengthM < 1
    ? formatter.formatOffset(100 * lengthM)
    : formatter.formatTargetDistance(lengthM);
}

/** Formats the X of "Missed by X": always centimetres, but feet where inches would be many. */
export function formatMissDistance(formatter, missDistanceM) {
  return formatter.units === 'metric'
    ? formatter.formatOffset(100 * missDistanceM)
    : formatLength(formatter, missDistanceM);
}

/** Formats the mean miss of `summarizeStrokes`, which is null when no putt missed. */
export function formatMeanMiss(formatter, meanMissM) {
  return meanMissM === null ? { value: '–' } : formatLength(formatter, meanMissM);
}

/** Returns "Stimp 9 · Moderate · Medium". An 18-hole round has no single slope. */
export function formatRoundSettings(t, { mode, settings }) {
  return [
    t('common:stimp', { value: settings.stimpFt }),
    ...(mode === 'practice' ? [t(`slopes.${settings.slope}`)] : []),
    t(`firmnessLevels.${settings.firmness}`),
  ].join(' · ');
}

/** Returns "6 of 18 holes · 12 putts", or only the putts of a practice round. */
export function formatRoundProgress(t, round) {
  const { puttCount, completeHoleCount } = summarizeRound(round);
  const putts = t('common:puttCount', { count: puttCount });
  const holes = t('holesPlayed', { playedCount: completeHoleCount, holeCount: HOLE_COUNT });
  return round.mode === 'practice' ? putts : `${holes} · ${putts}`;
}

/** Returns "3.6 metres. Breaks right.". */
export function formatLieDescription(t, formatter, lie) {
  return t('spoken.lie', {
    distance: formatSpokenQuantity(t, formatLength(formatter, lie.distanceM)),
    fall: t(`falls.${describeSlope(lie).fall}`),
  });
}

/** Returns what is spoken when capture is ready for a putt from a new lie. */
export function formatSpokenLie(t, formatter, lie, mode) {
  const isNewHole = mode === 'play18' && lie.puttNumber === 1;
  return t(isNewHole ? 'spoken.nextHole' : 'spoken.nextPutt', {
    number: lie.holeNumber,
    lie: formatLieDescription(t, formatter, lie),
  });
}

/** Returns what is spoken when `stroke`, the last one of `round`, has rolled out. */
export function formatSpokenOutcome(t, formatter, stroke, round) {
  const outcome = judgeStroke(stroke, round.mode);
  const miss = t('spoken.miss', {
    amount: formatSpokenQuantity(t, formatLength(formatter, stroke.rollOut.missDistanceM)),
    direction: t(`spoken.directions.${getMissDirection(stroke)}`),
  });
  const text = t(`spoken.outcomes.${outcome}`, { miss });
  if (round.state === 'in_progress') {
    return text;
  }
  const putts = t('common:puttCount', { count: countPutts(round.holes) });
  return `${text} ${t('spoken.roundOver', { putts })}`;
}

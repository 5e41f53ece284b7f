/**
 * Chooses a putt's one-line tip. Each rule offers candidates only for what was measured. Faults
 * come before praise, and the golfer's costliest long-term fault comes first.
 */

import { getMissSide } from './puttMetrics';
import { computeMean, findTendency, selectAnalysedPutts } from './statistics';

const RECENT_PUTT_COUNT = 10;
const STREAK_LENGTH = 3;
const MIN_SPEED_SAMPLE_COUNT = 2;
const UNEVEN_SPEED_FRACTION = 0.08;
const STEADY_SPEED_FRACTION = 0.03;
const GOOD_FINISH_MAX_M = 0.6;
const LONG_FINISH_MIN_M = 0.9;
const TEMPO_RATIO_TOLERANCE = 0.25;

const createFault = (name, faultCode) => ({ name, faultCode, isFault: true });
const createPraise = name => ({ name, faultCode: null, isFault: false });

/** Always offers two candidates, so that a tip never has to repeat. */
function listLineCandidates(putt, recentPutts, { handedness, faultCodes }) {
  const side = getMissSide(putt.offlineCm);
  const recentSides = recentPutts.map(recentPutt => getMissSide(recentPutt.offlineCm));
  if (side === 'onLine') {
    const lastSides = [...recentSides, side].slice(-STREAK_LENGTH);
    const isStreak = lastSides.filter(lastSide => lastSide === side).length === STREAK_LENGTH;
    return [createPraise(isStreak ? 'onLineStreak' : 'onLine'), createPraise('onLineRoutine')];
  }
  const kind = side === handedness ? 'push' : 'pull';
  const biasCode = `bias_${side}`;
  const isPattern =
    faultCodes.includes(biasCode) ||
    findTendency([...recentPutts, putt], handedness)?.side === side;
  const isOppositeMiss =
    recentSides[recentSides.length - 1] === (side === 'left' ? 'right' : 'left');
  return [
    isPattern && createFault(`${kind}Pattern`, biasCode),
    isOppositeMiss && createFault('bothSides', 'direction_spread'),
    createFault(kind, biasCode),
    { name: `${kind}Setup`, faultCode: null, isFault: false },
  ];
}

/** Speaks of long and short, so it needs a calibrated surface. */
function findDistanceCandidate({ distanceM, targetDistanceM }) {
  const overshootM = distanceM - targetDistanceM;
  if (overshootM < 0) {
    return createFault('short', 'speed_spread');
  }
  if (overshootM > LONG_FINISH_MIN_M) {
    return createFault('long', 'speed_spread');
  }
  return overshootM <= GOOD_FINISH_MAX_M ? createPraise('goodPace') : null;
}

function findSpeedCandidate({ speedMps, targetDistanceM }, recentPutts) {
  const speeds = recentPutts
    .filter(recentPutt => recentPutt.targetDistanceM === targetDistanceM)
    .map(recentPutt => recentPutt.speedMps);
  if (speeds.length < MIN_SPEED_SAMPLE_COUNT) {
    return null;
  }
  const deviation = speedMps / computeMean(speeds) - 1;
  if (Math.abs(deviation) > UNEVEN_SPEED_FRACTION) {
    return createFault(deviation > 0 ? 'faster' : 'slower', 'speed_spread');
  }
  return Math.abs(deviation) <= STEADY_SPEED_FRACTION ? createPraise('steadySpeed') : null;
}

function findTempoCandidate({ backstrokeMs, forwardMs }, tempoRatio) {
  if (!backstrokeMs || !forwardMs) {
    return null;
  }
  const deviation = backstrokeMs / forwardMs / Number.parseInt(tempoRatio, 10) - 1;
  if (Math.abs(deviation) <= TEMPO_RATIO_TOLERANCE) {
    return null;
  }
  return createFault(deviation < 0 ? 'quickBackstroke' : 'quickForwardStroke', 'tempo_spread');
}

/**
 * Returns the translation key of the tip for an analysed `putt`.
 * @param {object[]} earlierPutts The session's putts before `putt`, oldest first.
 * @param {object} golfer
 * @param {'right' | 'left'} golfer.handedness
 * @param {'2:1' | '3:1'} golfer.tempoRatio
 * @param {boolean} [golfer.isPaceVaried] The golfer changes the pace on purpose.
 * @param {string[]} [golfer.faultCodes] Fault codes of GET /coaching, costliest first.
 */
export default function chooseTip(putt, earlierPutts, golfer) {
  const { handedness, tempoRatio, isPaceVaried = false, faultCodes = [] } = golfer;
  const recentPutts = selectAnalysedPutts(earlierPutts).slice(-RECENT_PUTT_COUNT);
  const findPaceCandidate = putt.isCalibrated ? findDistanceCandidate : findSpeedCandidate;
  const candidates = [
    ...listLineCandidates(putt, recentPutts, { handedness, faultCodes }),
    !isPaceVaried && findPaceCandidate(putt, recentPutts),
    findTempoCandidate(putt, tempoRatio),
  ].filter(Boolean);

  const getKey = ({ name }) => `tips:${name}`;
  const recentTips = recentPutts.map(recentPutt => recentPutt.tip);
  const getLastUseIndex = candidate => recentTips.lastIndexOf(getKey(candidate));
  return [
    ...faultCodes.flatMap(code => candidates.filter(({ faultCode }) => faultCode === code)),
    ...candidates.filter(({ isFault }) => isFault),
    ...[...candidates].sort((a, b) => getLastUseIndex(a) - getLastUseIndex(b)),
  ]
    .map(getKey)
    .find(key => key !== recentTips[recentTips.length - 1]);
}

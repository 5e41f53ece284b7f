/** The rule-based stroke analysis. It has the shape of GET /coaching, and needs no server. */

import { DIRECTION_SPREAD_DEG, DISTANCE_SPREAD_PCT } from './puttingBaselines';
import { computeMean, computeStandardDeviation, findTendency, summarizePutts } from './statistics';

export const MIN_EVIDENCE_PUTT_COUNT = 10;

/** The server's bands of target distance; `maxM` is exclusive. */
export const DISTANCE_BANDS = {
  short: { minM: 0, maxM: 2 },
  medium: { minM: 2, maxM: 5 },
  long: { minM: 5, maxM: Infinity },
};

const MIN_PUTT_COUNT = 20;

// A spread is a fault from this multiple of its reference, which allows for sampling noise.
const MIN_SPREAD_RATIO = 1.25;

// Distance is proportional to the square of speed, so its relative spread is double.
const DISTANCE_TO_SPEED_SPREAD = 2;

const SPREAD_RULES = [
  {
    code: 'direction_spread',
    drillType: 'gate',
    field: 'startAngleSdDeg',
    countField: 'puttCount',
    reference: DIRECTION_SPREAD_DEG.amateur,
  },
  {
    code: 'speed_spread',
    drillType: 'ladder',
    field: 'speedSdPct',
    countField: 'puttCount',
    reference: DISTANCE_SPREAD_PCT.amateur / DISTANCE_TO_SPEED_SPREAD,
  },
  {
    code: 'tempo_spread',
    drillType: 'streak',
    field: 'tempoRatioSd',
    countField: 'tempoPuttCount',
    // Not a published figure: a tenth of the usual 2:1 ratio.
    reference: 0.2,
  },
];

/** Pools the relative spread of the putts that share a session and a target distance. */
function computeSpeedSpreadPct(putts) {
  const speedsByGroup = {};
  putts.forEach(({ sessionId, targetDistanceM, speedMps }) => {
    const groupKey = `${sessionId}/${targetDistanceM}`;
    speedsByGroup[groupKey] ??= [];
    speedsByGroup[groupKey].push(speedMps);
  });
  // A group's variance counts once for each of its degrees of freedom.
  const variances = Object.values(speedsByGroup).flatMap(speeds =>
    Array(speeds.length - 1).fill((computeStandardDeviation(speeds) / computeMean(speeds)) ** 2),
  );
  return variances.length === 0 ? null : 100 * Math.sqrt(computeMean(variances));
}

function buildProfile(putts, band) {
  const { puttCount, sideCounts, startAngleDeg } = summarizePutts(putts);
  const speedSdPct = computeSpeedSpreadPct(putts);
  const tempoRatios = putts
    .filter(putt => putt.backstrokeMs && putt.forwardMs)
    .map(putt => putt.backstrokeMs / putt.forwardMs);
  return {
    band,
    puttCount,
    leftMissCount: sideCounts.left,
    rightMissCount: sideCounts.right,
    meanStartAngleDeg: startAngleDeg.mean,
    startAngleSdDeg: startAngleDeg.spread,
    speedSdPct,
    distanceSdPct: speedSdPct === null ? null : DISTANCE_TO_SPEED_SPREAD * speedSdPct,
    tempoPuttCount: tempoRatios.length,
    meanTempoRatio: computeMean(tempoRatios),
    tempoRatioSd: computeStandardDeviation(tempoRatios),
  };
}

function createFault(code, drillType, evidence) {
  return { code, band: null, evidence, puttsCost: null, drillType };
}

function listBiasFaults(putts, { meanStartAngleDeg: value, puttCount }) {
  // Handedness changes a tendency's name, not its side.
  const side = findTendency(putts, 'right')?.side;
  return side ? [createFault(`bias_${side}`, 'gate', { value, reference: 0, puttCount })] : [];
}

function listSpreadFaults(profile) {
  return SPREAD_RULES.map(({ code, drillType, field, countField, reference }) =>
    createFault(code, drillType, {
      value: profile[field],
      reference,
      puttCount: profile[countField],
    }),
  ).filter(
    ({ evidence: { value, reference, puttCount } }) =>
      puttCount >= MIN_EVIDENCE_PUTT_COUNT && value >= MIN_SPREAD_RATIO * reference,
  );
}

/** Returns the fault's error as a multiple of an amateur's spread, to which a bias adds. */
function computeSeverity({ code, evidence: { value, reference } }) {
  return code.startsWith('bias')
    ? 1 + Math.abs(value) / DIRECTION_SPREAD_DEG.amateur
    : value / reference;
}

/**
 * Unlike the server's report, it has a null `puttsCost`, and null for a figure without putts.
 * @param {object[]} putts From `selectTrendPutts`.
 */
export function buildRuleBasedReport(putts, windowDays) {
  const overall = buildProfile(putts, null);
  const puttsNeeded = Math.max(MIN_PUTT_COUNT - putts.length, 0);
  const faults =
    puttsNeeded > 0 ? [] : [...listBiasFaults(putts, overall), ...listSpreadFaults(overall)];
  return {
    windowDays,
    puttCount: putts.length,
    puttsNeeded,
    faults: faults.sort((first, second) => computeSeverity(second) - computeSeverity(first)),
    overall,
    bands: Object.entries(DISTANCE_BANDS).map(([band, { minM, maxM }]) =>
      buildProfile(
        putts.filter(({ targetDistanceM }) => targetDistanceM >= minM && targetDistanceM < maxM),
        band,
      ),
    ),
  };
}

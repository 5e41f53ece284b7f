/** How putts advance a round: the next lie, concessions, and the end of a hole and of the round. */

import {
  createLie,
  getAimOffsetDeg,
  getStartPosition,
  listStrokes,
  planIdealPutt,
  playStroke,
} from './strokes';

const MAX_HOLE_PUTT_COUNT = 5;
// The server stores at most this many putts on one hole.
const MAX_PRACTICE_PUTT_COUNT = 500;

const CONCESSION_DISTANCE_M = 0.3;

export function isHoleComplete(hole) {
  return hole.holed || hole.puttIds.length >= MAX_HOLE_PUTT_COUNT;
}

export function hasPutts(round) {
  return round.holes.some(hole => hole.puttIds.length > 0);
}

/** @returns {'holed' | 'missed' | 'conceded' | 'limitReached'} */
export function judgeStroke({ lie, rollOut }, mode) {
  if (rollOut.isHoled) {
    return 'holed';
  }
  if (mode === 'practice') {
    return 'missed';
  }
  if (lie.puttNumber >= MAX_HOLE_PUTT_COUNT) {
    return 'limitReached';
  }
  return rollOut.missDistanceM < CONCESSION_DISTANCE_M ? 'conceded' : 'missed';
}

/** Returns the lie of the next putt of a round in progress. */
export function getNextLie(round, putts, practiceDistanceM) {
  if (round.mode === 'practice') {
    const [hole] = round.holes;
    return createLie(round, hole, getStartPosition(practiceDistanceM), hole.puttIds.length + 1);
  }
  const hole = round.holes.find(candidate => !isHoleComplete(candidate));
  const lastStroke = listStrokes(round, hole, putts).pop();
  const position = lastStroke?.rollOut.end ?? getStartPosition(hole.distanceM);
  return createLie(round, hole, position, hole.puttIds.length + 1);
}

/** Returns the strokes of the last hole that has any. */
export function listLatestStrokes(round, putts) {
  const hole = round.holes.filter(candidate => candidate.puttIds.length > 0).pop();
  return hole ? listStrokes(round, hole, putts) : [];
}

function addStroke(round, stroke, aimOffsetDeg) {
  const isPractice = round.mode === 'practice';
  const outcome = judgeStroke(stroke, round.mode);
  const hole = round.holes.find(({ number }) => number === stroke.lie.holeNumber);
  const playedHole = {
    ...hole,
    distanceM: isPractice ? stroke.lie.distanceM : hole.distanceM,
    puttIds: [...hole.puttIds, stroke.putt.id],
    aimOffsetsDeg: [...hole.aimOffsetsDeg, aimOffsetDeg],
    holed: hole.holed || outcome === 'holed' || outcome === 'conceded',
    isConceded: outcome === 'conceded',
  };
  const holes = round.holes.map(other => (other === hole ? playedHole : other));
  const isFinished = isPractice
    ? playedHole.puttIds.length >= MAX_PRACTICE_PUTT_COUNT
    : holes.every(isHoleComplete);
  return { ...round, holes, state: isFinished ? 'finished' : 'in_progress' };
}

/**
 * Plays the analysed putts that `round` does not hold yet, and returns `round` itself when there
 * are none. A putt is stored before its round, so this also recovers from a restart between the
 * two writes.
 */
export function applyNewPutts(round, putts, customAim) {
  const playedIds = new Set(round.holes.flatMap(hole => hole.puttIds));
  return putts
    .filter(putt => putt.status === 'analysed' && !playedIds.has(putt.id))
    .reduce((currentRound, putt) => {
      if (currentRound.state !== 'in_progress') {
        return currentRound;
      }
      const lie = getNextLie(currentRound, putts, putt.targetDistanceM);
      const aimOffsetDeg = getAimOffsetDeg(lie, planIdealPutt(lie), customAim);
      return addStroke(currentRound, playStroke(lie, aimOffsetDeg, putt), aimOffsetDeg);
    }, round);
}

/**
 * Lies and strokes. Neither is stored: both follow from a round's putts and their aims.
 *
 * @typedef {object} Lie Where a putt starts.
 * @property {string} key Equal for lies at the same position of the same hole.
 * @property {number} holeNumber
 * @property {number} puttNumber The number, from 1, of the putt on its hole.
 * @property {{x: number, y: number}} position
 * @property {number} distanceM
 * @property {number} headingRad Towards the hole.
 * @property {import('./rollOut').Surface} surface
 *
 * @typedef {object} Stroke A measured putt, played from a lie.
 * @property {Lie} lie
 * @property {object} putt
 * @property {import('./rollOut').RollOut} rollOut
 */

import clamp from '../clamp';
import { toRadians } from '../puttMetrics';
import { roundToTenth } from './createRound';
import { findIdealPutt } from './idealPutt';
import { alignToHeading, getDistance, getHeadingRad, HOLE_POSITION } from './plane';
import { createSurface, simulateRollOut } from './rollOut';

const MAX_AIM_OFFSET_DEG = 60;

/** @returns {Lie} */
export function createLie(round, hole, position, puttNumber) {
  return {
    key: [round.id, hole.number, position.x.toFixed(2), position.y.toFixed(2)].join('/'),
    holeNumber: hole.number,
    puttNumber,
    position,
    distanceM: getDistance(position, HOLE_POSITION),
    headingRad: getHeadingRad(position, HOLE_POSITION),
    surface: createSurface(round.settings, hole),
  };
}

export function getStartPosition(distanceM) {
  return { x: 0, y: -distanceM };
}

/** Rolls a ball from `lie`, `offsetDeg` to the right of the straight line to the hole. */
export function rollFromLie(lie, offsetDeg, speedMps) {
  const headingRad = lie.headingRad + toRadians(offsetDeg);
  return simulateRollOut({ start: lie.position, headingRad, speedMps, surface: lie.surface });
}

/** @returns {Stroke} */
export function playStroke(lie, aimOffsetDeg, putt) {
  return { lie, putt, rollOut: rollFromLie(lie, aimOffsetDeg + putt.startAngleDeg, putt.speedMps) };
}

/** @returns {Stroke[]} The strokes of `hole`, without those whose putt is not in `putts`. */
export function listStrokes(round, hole, putts) {
  const puttsById = new Map(putts.map(putt => [putt.id, putt]));
  const strokes = [];
  hole.puttIds.forEach((puttId, index) => {
    const putt = puttsById.get(puttId);
    if (!putt) {
      return;
    }
    const position =
      round.mode === 'practice'
        ? getStartPosition(putt.targetDistanceM)
        : (strokes[strokes.length - 1]?.rollOut.end ?? getStartPosition(hole.distanceM));
    const lie = createLie(round, hole, position, index + 1);
    strokes.push(playStroke(lie, hole.aimOffsetsDeg[index], putt));
  });
  return strokes;
}

/** @returns {Stroke[]} The strokes of every hole, in the order of play. */
export function listRoundStrokes(round, putts) {
  return round.holes.flatMap(hole => listStrokes(round, hole, putts));
}

/** Returns the aim, speed and roll-out of the ideal putt from `lie`. */
export function planIdealPutt(lie) {
  const { aimOffsetDeg, speedMps } = findIdealPutt(lie.position, lie.surface);
  const rollOut = rollFromLie(lie, aimOffsetDeg, speedMps);
  return { aimOffsetDeg: roundToTenth(aimOffsetDeg), speedMps, rollOut };
}

/** Returns the player's own aim for `lie`, as the `greenAim` setting stores it. */
export function createCustomAim(lie, offsetDeg) {
  const clampedDeg = clamp(offsetDeg, -MAX_AIM_OFFSET_DEG, MAX_AIM_OFFSET_DEG);
  return { lieKey: lie.key, offsetDeg: roundToTenth(clampedDeg) };
}

/** Returns the offset of `customAim` if it was set for `lie`, and otherwise the ideal one. */
export function getAimOffsetDeg(lie, idealPutt, customAim) {
  return customAim?.lieKey === lie.key ? customAim.offsetDeg : idealPutt.aimOffsetDeg;
}

/**
 * Describes the slope as seen from `lie`.
 * @returns {{slopePct: number, fall: 'flat' | 'left' | 'right' | 'uphill' | 'downhill'}}
 */
export function describeSlope({ surface, headingRad }) {
  const slopePct = 100 * Math.abs(surface.gradient);
  const fall = alignToHeading({ x: surface.gradient, y: 0 }, headingRad);
  if (slopePct === 0) {
    return { slopePct, fall: 'flat' };
  }
  if (Math.abs(fall.y) > Math.abs(fall.x)) {
    return { slopePct, fall: fall.y > 0 ? 'downhill' : 'uphill' };
  }
  return { slopePct, fall: fall.x > 0 ? 'right' : 'left' };
}

/**
 * Returns the direction of a miss's larger component, as seen from the stroke's lie.
 * @returns {'left' | 'right' | 'short' | 'long'}
 */
export function getMissDirection({ lie, rollOut }) {
  const { x, y } = alignToHeading(rollOut.end, lie.headingRad);
  if (Math.abs(x) > Math.abs(y)) {
    return x > 0 ? 'right' : 'left';
  }
  return y > 0 ? 'long' : 'short';
}

/** Builds lies and played rounds of the virtual green with the app's own rules. */

import { createRound } from '../src/domain/green/createRound';
import { applyNewPutts, getNextLie } from '../src/domain/green/roundRules';
import { createLie, planIdealPutt } from '../src/domain/green/strokes';
import createId from '../src/services/createId';
import { buildHole, buildPutt, buildRound, buildSession } from './builders';

export function buildLie({
  position = { x: 0, y: -3 },
  stimpFt = 9,
  firmness = 'medium',
  ...hole
} = {}) {
  return createLie({ id: 'round', settings: { stimpFt, firmness } }, buildHole(hole), position, 1);
}

/** Returns `{session, round, putts}` before the first putt. `hole` overrides every hole's fields. */
export function buildGame({ mode = 'play18', seed = 7, hole = {}, ...settings } = {}) {
  const session = buildSession({ kind: 'green', endedAt: null });
  const round = createRound({
    id: createId(),
    sessionId: session.id,
    mode,
    seed,
    settings: { speedLevel: 3, slope: 'flat', firmness: 'medium', ...settings },
    practiceDistanceM: 3,
  });
  const holes = round.holes.map(drawnHole => ({ ...drawnHole, ...hole }));
  return { session, round: buildRound({ ...round, holes }), putts: [] };
}

/** Returns the next putt of `game`: the ideal one times `speedFactor`, unless `fields` differ. */
export function buildNextPutt({ session, round, putts }, { speedFactor = 1, ...fields } = {}) {
  const lie = getNextLie(round, putts, fields.targetDistanceM ?? 3);
  return buildPutt({
    sessionId: session.id,
    index: putts.length + 1,
    targetDistanceM: lie.distanceM,
    speedMps: speedFactor * planIdealPutt(lie).speedMps,
    ...fields,
  });
}

/** Returns `game` after one putt for each element of `strokes`, as `buildNextPutt` takes them. */
export function playPutts(game, strokes) {
  return strokes.reduce((current, stroke) => {
    const putts = [...current.putts, buildNextPutt(current, stroke)];
    return { ...current, putts, round: applyNewPutts(current.round, putts, null) };
  }, game);
}

export function repeatStroke(count, stroke = {}) {
  return Array(count).fill(stroke);
}

/** Returns the records of `game`, as `seedRecords` takes them. */
export function toRecords({ session, round, putts }) {
  const endedAt = round.state === 'in_progress' ? null : session.startedAt;
  return { sessions: [{ ...session, endedAt }], putts, rounds: [round] };
}

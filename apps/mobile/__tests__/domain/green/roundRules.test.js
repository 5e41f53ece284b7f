import { applyNewPutts, getNextLie, listLatestStrokes } from '../../../src/domain/green/roundRules';
import { createCustomAim } from '../../../src/domain/green/strokes';
import { buildGame, buildNextPutt, playPutts, repeatStroke } from '../../../test/greenBuilders';

const HOLED = { speedMps: 2 };
const SHORT_BY_63_CM = { speedMps: 1.7 };
const SHORT_BY_20_CM = { speedMps: 1.849 };
const ROLLS_20_CM = { speedMps: 0.5 };

const buildFlatGame = options => buildGame({ hole: { distanceM: 3, slopePct: 0 }, ...options });
const getLie = ({ round, putts }) => getNextLie(round, putts, 3);

describe('18-Hole Play', () => {
  it('moves to the next hole after a holed putt', () => {
    const game = playPutts(buildFlatGame(), [HOLED]);

    expect(game.round.holes[0]).toMatchObject({
      puttIds: [game.putts[0].id],
      aimOffsetsDeg: [0],
      holed: true,
      isConceded: false,
    });
    expect(getLie(game)).toMatchObject({ holeNumber: 2, puttNumber: 1, distanceM: 3 });
  });

  it('plays the next putt from where the ball stopped', () => {
    const lie = getLie(playPutts(buildFlatGame(), [SHORT_BY_63_CM]));

    expect(lie).toMatchObject({ holeNumber: 1, puttNumber: 2 });
    expect(lie.distanceM).toBeCloseTo(0.633, 3);
  });

  it('concedes a tap-in inside 30 cm', () => {
    const { round } = playPutts(buildFlatGame(), [SHORT_BY_20_CM]);

    expect(round.holes[0]).toMatchObject({ holed: true, isConceded: true });
  });

  it('ends a hole unholed after five putts', () => {
    const game = playPutts(buildFlatGame(), repeatStroke(5, ROLLS_20_CM));

    expect(game.round.holes[0].holed).toBe(false);
    expect(getLie(game).holeNumber).toBe(2);
  });

  it('concedes no sixth putt', () => {
    const game = playPutts(buildFlatGame(), [...repeatStroke(4, ROLLS_20_CM), { speedMps: 1.57 }]);

    expect(listLatestStrokes(game.round, game.putts)[4].rollOut.missDistanceM).toBeLessThan(0.3);
    expect(game.round.holes[0]).toMatchObject({ holed: false, isConceded: false });
  });

  it('charges no stroke for a failed detection', () => {
    const game = buildFlatGame();

    expect(playPutts(game, [{ status: 'failed', speedMps: null }]).round).toBe(game.round);
  });

  it('finishes with hole 18', () => {
    const game = playPutts(buildGame(), repeatStroke(17));

    expect(game.round.state).toBe('in_progress');
    expect(playPutts(game, repeatStroke(1)).round.state).toBe('finished');
  });

  it('keeps the slope fixed to the green, so that the putt back breaks the other way', () => {
    const game = buildGame({ hole: { distanceM: 3, slopePct: 2, slopeSide: 'right' } });

    const [firstAimDeg, returnAimDeg] = playPutts(game, [{ speedMps: 2.8 }, {}]).round.holes[0]
      .aimOffsetsDeg;

    expect(firstAimDeg).toBeLessThan(0);
    expect(returnAimDeg).toBeGreaterThan(0);
  });
});

describe('Practice', () => {
  it.each([HOLED, SHORT_BY_63_CM, SHORT_BY_20_CM])('repeats the putt after %j', stroke => {
    const game = playPutts(buildGame({ mode: 'practice' }), repeatStroke(6, stroke));

    expect(getLie(game)).toMatchObject({ holeNumber: 1, puttNumber: 7, distanceM: 3 });
  });

  it('keeps the distance that each putt was played from', () => {
    const { round, putts } = playPutts(buildGame({ mode: 'practice' }), [
      { speedMps: 1.7, targetDistanceM: 2 },
      { speedMps: 1.7, targetDistanceM: 3 },
    ]);

    expect(listLatestStrokes(round, putts).map(stroke => stroke.rollOut.isHoled)).toEqual([
      true,
      false,
    ]);
  });

  it('leaves out a deleted putt', () => {
    const { round, putts } = playPutts(buildGame({ mode: 'practice' }), [HOLED, SHORT_BY_63_CM]);

    expect(listLatestStrokes(round, [putts[1]])).toMatchObject([{ putt: putts[1] }]);
  });

  it('finishes at the 500 putts that the server accepts', () => {
    const hole = { puttIds: Array(499).fill('earlier'), aimOffsetsDeg: Array(499).fill(0) };

    expect(playPutts(buildGame({ mode: 'practice', hole }), [HOLED]).round.state).toBe('finished');
  });
});

describe('applyNewPutts', () => {
  it("adds the measured start angle to the player's aim", () => {
    const game = buildFlatGame();
    const putt = buildNextPutt(game, { ...HOLED, startAngleDeg: 10 });

    const round = applyNewPutts(game.round, [putt], createCustomAim(getLie(game), -10));

    expect(round.holes[0]).toMatchObject({ aimOffsetsDeg: [-10], holed: true, isConceded: false });
  });

  it('ignores an aim that was set for another lie', () => {
    const start = buildFlatGame();
    const game = playPutts(start, [HOLED]);
    const putts = [...game.putts, buildNextPutt(game)];

    const round = applyNewPutts(game.round, putts, createCustomAim(getLie(start), -10));

    expect(round.holes[1].aimOffsetsDeg).toEqual([0]);
  });

  it('rebuilds the same round from putts that the stored round lacks', () => {
    const start = buildGame();
    const { round, putts } = playPutts(
      start,
      repeatStroke(12, { speedFactor: 0.9, startAngleDeg: 1 }),
    );

    expect(applyNewPutts(start.round, putts, null)).toEqual(round);
  });

  it('adds nothing to a round that has ended', () => {
    const game = buildFlatGame();
    const round = { ...game.round, state: 'abandoned' };

    expect(applyNewPutts(round, [buildNextPutt(game)], null)).toBe(round);
  });
});

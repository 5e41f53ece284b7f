/**
 * A stored round's ball positions are recomputed on every read, so a change to the physics would
 * alter rounds that users have already played. Never regenerate the sample: give rounds a physics
 * version, and keep these results for the rounds that have none.
 */

import { listRoundStrokes } from '../../../src/domain/green/strokes';
import storedRounds from './storedRounds.json';

describe('a stored round', () => {
  it.each(storedRounds)('keeps the results of $name', ({ round, putts, expectedEnds }) => {
    const rollOuts = listRoundStrokes(round, putts).map(stroke => stroke.rollOut);

    expect(rollOuts).toMatchObject(
      expectedEnds.map(({ x, y, isHoled }) => ({
        end: { x: expect.closeTo(x, 3), y: expect.closeTo(y, 3) },
        isHoled,
      })),
    );
  });
});

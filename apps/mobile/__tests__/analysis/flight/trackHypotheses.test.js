import {
  createHypothesis,
  selectDistinctHypotheses,
} from '../../../src/analysis/flight/trackHypotheses';
import { BALL, buildPuttScene } from '../../../test/imageBuilders';

const { scene } = buildPuttScene();
const TIMING = { restMs: -10, departureMs: 10, intervalMs: 20 };
// Each frame has the ball, the slower putter, and a patch of light that stays where it is.
const frames = Array.from({ length: 8 }, (_, index) => ({
  image: { timestampMs: 10 + 20 * index },
  blobs: [
    { x: BALL.x + 40 * (index + 0.5), y: BALL.y, score: 1 },
    { x: BALL.x + 15 * (index - 1), y: BALL.y, score: 0.5 },
    { x: 400, y: 165, score: 1 },
  ],
}));
const hypothesizeBlob = (frameIndex, blobIndex) =>
  createHypothesis(
    scene,
    frames,
    frames[frameIndex].blobs[blobIndex],
    frames[frameIndex].image.timestampMs,
    TIMING,
  );

describe('track hypotheses', () => {
  it('links the ball of every frame from one blob', () => {
    expect(hypothesizeBlob(4, 0).matches.map(match => match.blob)).toEqual(
      frames.map(frame => frame.blobs[0]),
    );
  });

  it('scores a blob that does not move far below the ball', () => {
    expect(hypothesizeBlob(4, 2).score).toBeLessThan(hypothesizeBlob(4, 0).score / 2);
  });

  it('keeps one hypothesis for each moving object, best first', () => {
    const [ball, putter] = [hypothesizeBlob(7, 0), hypothesizeBlob(7, 1)];
    expect(
      selectDistinctHypotheses([putter, ball, { ...ball, score: 0.9 * ball.score }], 3),
    ).toEqual([ball, putter]);
  });
});

import { comparePose, createPoseReference } from '../../../src/analysis/scene/phoneMotion';
import { applyGain, buildImage, GRASS, paintBox, paintGround } from '../../../test/imageBuilders';

const DOWN = [0, 0, 1];

function hasMoved(layersBefore, layersAfter, gravity = DOWN) {
  const before = buildImage(layersBefore);
  const reference = createPoseReference(before, DOWN);
  comparePose(reference, before, DOWN);
  return comparePose(reference, buildImage(layersAfter), gravity);
}

describe('phone motion', () => {
  it('notices a shift of five pixels', () => {
    expect(hasMoved([GRASS], [paintGround(100, 16, 5)])).toBe(true);
  });

  it('notices a tilt of two degrees', () => {
    expect(hasMoved([GRASS], [GRASS], [0, Math.sin(0.035), Math.cos(0.035)])).toBe(true);
  });

  it.each([
    ['a change of exposure', applyGain(2)],
    ['a person who covers half of the view', paintBox([0, 0, 250, 200], 30)],
  ])('ignores %s', (_, layer) => {
    expect(hasMoved([GRASS], [GRASS, layer])).toBe(false);
  });

  it('draws no conclusion from a floor without texture', () => {
    expect(hasMoved([paintGround(100, 0)], [paintGround(100, 2)])).toBe(false);
  });
});

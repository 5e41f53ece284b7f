import {
  findLevelCrossings,
  sampleOpacityProfile,
} from '../../../src/analysis/flight/opacityProfile';
import {
  applyGain,
  BALL,
  buildImage,
  buildPuttScene,
  COARSE_CARPET,
  paintDisc,
} from '../../../test/imageBuilders';

const { scene } = buildPuttScene({ ground: COARSE_CARPET, luma: 195 });
const MOVED_BALL = { ...BALL, x: 300 };
const BAND = { unitX: 1, unitY: 0, fromPx: 0, toPx: 0, stepPx: 1, halfWidthPx: 12 };

describe('sampleOpacityProfile', () => {
  it.each([
    ['a ball as bright as the carpet', 1, paintDisc(MOVED_BALL, { luma: 195 })],
    ['a shadow', 0, applyGain(0.5)],
  ])('gives %s a texture opacity of %d', (_, expectedOpacity, layer) => {
    const match = { image: buildImage([COARSE_CARPET, layer]), blob: { gain: 1 } };
    const [sample] = sampleOpacityProfile(scene, match, MOVED_BALL, BAND);
    expect(sample.textureProduct / sample.textureEnergy).toBeCloseTo(expectedOpacity, 1);
  });
});

describe('findLevelCrossings', () => {
  it('interpolates between samples', () => {
    expect(findLevelCrossings([0, 4, 4, 2, 0], 2, 1)).toEqual([0.25, 3.5]);
  });

  it('gives NaN on a side that stays above the level', () => {
    expect(findLevelCrossings([0, 4, 4], 1, 2)).toEqual([0.5, NaN]);
  });
});

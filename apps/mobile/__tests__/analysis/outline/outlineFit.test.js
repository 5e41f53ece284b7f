import {
  fitOutline,
  measureOutline,
  searchOutline,
} from '../../../src/analysis/outline/outlineFit';
import { createStillView } from '../../../src/analysis/outline/rayProfiles';
import {
  BALL,
  buildImage,
  CAMERA,
  getErrorPx,
  GRASS,
  paintBox,
  paintDisc,
} from '../../../test/imageBuilders';

const buildView = (...layers) => createStillView(CAMERA, buildImage([GRASS, ...layers]));
const ROUGH = { x: 81.5, y: 99.5, radiusPx: 18.5 };

describe('outline fit', () => {
  it.each([
    ['a white ball', [paintDisc(BALL)]],
    ['a ball darker than the ground', [paintDisc(BALL, { luma: 40 })]],
    ['a ball beside its shadow', [paintDisc({ ...BALL, x: 84 }, { luma: 40 }), paintDisc(BALL)]],
    ['a ball partly behind a white putter', [paintDisc(BALL), paintBox([20, 108, 140, 140], 230)]],
  ])('measures %s to a fifth of a pixel', (_, layers) => {
    expect(getErrorPx(measureOutline(buildView(...layers), ROUGH), BALL)).toBeLessThan(0.2);
  });

  it('finds a ball from half a radius away', () => {
    expect(
      getErrorPx(
        searchOutline(buildView(paintDisc(BALL)), { ...BALL, x: 88, y: 107 }, false),
        BALL,
      ),
    ).toBeLessThan(0.5);
  });

  it('locates a blurred ball at the middle of the exposure', () => {
    const view = { ...buildView(paintDisc(BALL, { blurPx: 10 })), blurPx: [10, 0] };
    expect(getErrorPx(fitOutline(view, { ...BALL, x: 82, y: 99 }, 3), BALL)).toBeLessThan(0.6);
  });

  it('ignores an outline that is already in the background', () => {
    const view = buildView(paintDisc(BALL));
    const background = { image: view.image, gain: 1, ball: { ...BALL, x: 300 } };
    expect(fitOutline({ ...view, background }, BALL, 3).support).toBe(0);
  });

  it('uses the visible arc of a ball at the border of the image', () => {
    const ball = { ...BALL, x: 12 };
    expect(
      getErrorPx(fitOutline(buildView(paintDisc(ball)), { ...ball, x: 13 }, 2), ball),
    ).toBeLessThan(0.2);
  });
});

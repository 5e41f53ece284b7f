import fc from 'fast-check';
import {
  computePictureBox,
  extrapolatePath,
  mapClipToView,
  positionLabel,
  projectBallPath,
} from '../../src/domain/replayGeometry';

const TOLERANCE = 1e-6;

const fractionArbitrary = fc.nat(100).map(percent => percent / 100);
const pointArbitrary = fc.record({ x: fractionArbitrary, y: fractionArbitrary });
const lengthArbitrary = fc.integer({ min: 200, max: 1200 });

function assertForAnyClip(checkBox) {
  const replayArbitrary = fc.record({
    aspectRatio: fc.double({ min: 0.1, max: 10, noNaN: true }),
    targetLine: fc.tuple(pointArbitrary, pointArbitrary),
  });
  const sizeArbitrary = fc.record({ width: lengthArbitrary, height: lengthArbitrary });
  fc.assert(
    fc.property(replayArbitrary, sizeArbitrary, (replay, viewSize) => {
      checkBox(computePictureBox(replay, viewSize), replay, viewSize);
    }),
    { seed: 5 },
  );
}

describe('computePictureBox', () => {
  it("keeps the clip's aspect ratio", () => {
    assertForAnyClip((box, replay) => {
      expect(box.width / box.height).toBeCloseTo(replay.aspectRatio, 9);
    });
  });

  it('covers the view', () => {
    assertForAnyClip((box, replay, { width, height }) => {
      const gaps = [box.left, box.top, width - box.left - box.width, height - box.top - box.height];
      expect(Math.max(...gaps)).toBeLessThan(TOLERANCE);
    });
  });

  it('never crops the ball at address', () => {
    assertForAnyClip((box, replay, { width, height }) => {
      const { x, y } = mapClipToView(replay.targetLine[0], box);
      expect(Math.min(x, y, width - x, height - y)).toBeGreaterThan(-TOLERANCE);
    });
  });
});

describe('projectBallPath', () => {
  it('maps fractions of the clip to the view and accumulates the length', () => {
    const ballPath = [
      { x: 0.5, y: 0.75, radius: 0.05, timeMs: 100 },
      { x: 0.875, y: 0.5, radius: 0.025, timeMs: 200 },
    ];

    expect(projectBallPath(ballPath, { left: 0, top: -100, width: 400, height: 800 })).toEqual([
      { x: 200, y: 500, radius: 20, length: 0, timeMs: 100 },
      { x: 350, y: 300, radius: 10, length: 250, timeMs: 200 },
    ]);
  });
});

describe('extrapolatePath', () => {
  const ADDRESS = { x: 100, y: 300 };
  const TARGET_LINE = [ADDRESS, { x: 100, y: 200 }];

  it.each([
    ["continues a short path to the target line's length", { x: 103, y: 296 }, { x: 160, y: 220 }],
    ['does not shorten a longer path', { x: 110, y: 50 }, { x: 110, y: 50 }],
    ['stays at address for a path without length', ADDRESS, ADDRESS],
  ])('%s', (_, lastPoint, expected) => {
    expect(extrapolatePath([ADDRESS, lastPoint], TARGET_LINE)).toEqual(expected);
  });
});

describe('positionLabel', () => {
  const AREA = { left: 0, right: 400, top: 0, bottom: 500 };
  const LABEL_SIZE = { width: 100, height: 60 };

  it.each([
    ['right of a steep path', [200, 400, 200, 200], { left: 228, top: 270 }],
    ['left of a steep path near the right edge', [350, 400, 350, 200], { left: 222, top: 270 }],
    ['below a shallow path', [100, 200, 300, 200], { left: 150, top: 228 }],
    ['above a shallow path near the bottom', [100, 480, 300, 480], { left: 150, top: 392 }],
    ['inside the area when the path leaves it', [300, 200, 900, 200], { left: 300, top: 228 }],
  ])('puts the label %s', (_, [startX, startY, endX, endY], expected) => {
    const segment = [
      { x: startX, y: startY },
      { x: endX, y: endY },
    ];

    expect(positionLabel(segment, LABEL_SIZE, AREA)).toEqual(expected);
  });
});

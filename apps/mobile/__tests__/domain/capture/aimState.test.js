import {
  computeGuideBox,
  createAimState,
  getAimStep,
  nudgePoint,
  reduceAim,
} from '../../../src/domain/capture/aimState';
import { BALL, GEOMETRY, toEvent } from '../../../test/trackerEvents';

const BALL_PLACED = { type: 'ballPlaced', point: [800, 360] };
const BALL_LOCKED = { type: 'ballLocked', ball: BALL };
const TARGET_PLACED = { type: 'targetPlaced', point: [320, 360] };

describe('getAimStep', () => {
  it.each([
    ['ball', 'while the tracker searches', [BALL_PLACED]],
    ['ballNotFound', 'when the search fails', [BALL_PLACED, 'ballNotFound']],
    ['target', 'once the ball is locked', [BALL_PLACED, BALL_LOCKED]],
    [
      'target',
      'when the user goes on without a ball',
      [BALL_PLACED, 'ballNotFound', 'ballSkipped'],
    ],
    [
      'complete',
      'even if the ball is lifted',
      [BALL_PLACED, BALL_LOCKED, TARGET_PLACED, 'ballLost'],
    ],
    ['ball', 'when a lock arrives after Reset', [BALL_PLACED, 'aimReset', BALL_LOCKED]],
    ['ball', 'when a phone shift is reported after Reset', [BALL_PLACED, 'aimReset', 'phoneMoved']],
  ])('is %s %s', (expectedStep, _, events) => {
    const initialAim = createAimState({ targetDistanceM: 3, aimMode: 'target' });

    expect(getAimStep(events.map(toEvent).reduce(reduceAim, initialAim))).toBe(expectedStep);
  });
});

describe('nudgePoint', () => {
  it.each([
    [{ rotationDeg: 0 }, [641, 360]],
    [{ rotationDeg: 90 }, [640, 359]],
    [{ rotationDeg: 90, isPreviewMirrored: true }, [640, 361]],
  ])('moves one pixel to the right of the preview with %j', (orientation, expectedPoint) => {
    const point = nudgePoint([640, 360], [1, 0], { ...GEOMETRY, ...orientation });

    expect(point).toEqual(expectedPoint.map(value => expect.closeTo(value)));
  });

  it('stops at the edge of the buffer', () => {
    expect(nudgePoint([0, 360], [0, -1], GEOMETRY)).toEqual([0, 360]);
  });
});

describe('computeGuideBox', () => {
  it('keeps its size in a corner of the buffer', () => {
    expect(computeGuideBox([1275, 5], GEOMETRY)).toEqual({ x: 906, y: 0, width: 374, height: 374 });
  });
});

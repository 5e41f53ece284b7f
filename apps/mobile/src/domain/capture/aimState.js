/**
 * The ball and the target that the user marks in Setup. Points are in buffer pixels.
 *
 * @typedef {object} AimState
 * @property {'unset' | 'searching' | 'locked' | 'notFound'} ballStatus
 * @property {number[] | null} ballPoint Where the tracker is asked to find the ball.
 * @property {import('../../analysis/trackerProtocol').Ball | null} ball What it found there.
 * @property {boolean} isBallSkipped The user goes on although the ball was not found.
 * @property {number[] | null} targetPoint
 * @property {number[] | null} armedTargetPoint What the resting ball aims at, once capture is armed.
 * @property {'ball' | 'target'} selectedPoint The point that a tap or a nudge moves.
 * @property {number} targetDistanceM
 * @property {'target' | 'parallel'} aimMode
 */

import clamp from '../clamp';
import { getUprightSize, mapBufferToView, mapViewToBuffer } from '../viewMapping';

const GUIDE_BOX_FRACTION = 0.52;

const UNSET_POINTS = {
  ballStatus: 'unset',
  ballPoint: null,
  ball: null,
  isBallSkipped: false,
  targetPoint: null,
  armedTargetPoint: null,
  selectedPoint: 'ball',
};

const moveBallPoint = ({ point }) => ({
  ballStatus: 'searching',
  ballPoint: point,
  selectedPoint: 'ball',
});
const clearBall = () => ({ ballStatus: 'notFound', ball: null });

const AIM_UPDATES = {
  ballDragged: event => ({ ...moveBallPoint(event), ball: null }),
  ballPlaced: moveBallPoint,
  ballLocked: ({ ball }) => ({ ballStatus: 'locked', ball }),
  ballNotFound: clearBall,
  ballLost: clearBall,
  phoneMoved: () => ({ ...clearBall(), selectedPoint: 'ball' }),
  ballSkipped: () => ({ isBallSkipped: true }),
  targetPlaced: ({ point }) => ({ targetPoint: point, selectedPoint: 'target' }),
  pointSelected: ({ pointName }) => ({ selectedPoint: pointName }),
  targetDistanceChanged: ({ targetDistanceM }) => ({ targetDistanceM }),
  aimReset: () => UNSET_POINTS,
  armed: ({ ball, targetPoint }) => ({
    ballStatus: 'locked',
    ball,
    armedTargetPoint: targetPoint,
  }),
};

const BALL_REPORT_TYPES = ['ballLocked', 'ballNotFound', 'ballLost', 'armed', 'phoneMoved'];

/** @returns {AimState} */
export function createAimState({ targetDistanceM, aimMode }) {
  return { ...UNSET_POINTS, targetDistanceM, aimMode };
}

export function reduceAim(aim, event) {
  const isReportAfterReset = aim.ballPoint === null && BALL_REPORT_TYPES.includes(event.type);
  const changes = isReportAfterReset ? null : AIM_UPDATES[event.type]?.(event);
  return changes ? { ...aim, ...changes } : aim;
}

/** @returns {'ball' | 'ballNotFound' | 'target' | 'complete'} What the user is to do next. */
export function getAimStep({ ballStatus, ball, isBallSkipped, targetPoint }) {
  if (targetPoint) {
    return 'complete';
  }
  if (ball || isBallSkipped) {
    return 'target';
  }
  return ballStatus === 'notFound' ? 'ballNotFound' : 'ball';
}

export function clampToBuffer([x, y], { width, height }) {
  return [clamp(x, 0, width - 1), clamp(y, 0, height - 1)];
}

/** Moves `point` by `[dx, dy]` buffer pixels along the axes of the preview. */
export function nudgePoint(point, [dx, dy], geometry) {
  const unscaledSize = getUprightSize(geometry);
  const [x, y] = mapBufferToView(point, geometry, unscaledSize);
  return clampToBuffer(mapViewToBuffer([x + dx, y + dy], geometry, unscaledSize), geometry);
}

/** Returns the square around `[x, y]` in which balls are searched, shifted into the buffer. */
export function computeGuideBox([x, y], { width, height }) {
  const side = Math.round(GUIDE_BOX_FRACTION * Math.min(width, height));
  return {
    x: Math.round(clamp(x - side / 2, 0, width - side)),
    y: Math.round(clamp(y - side / 2, 0, height - side)),
    width: side,
    height: side,
  };
}

/** Positions of the ball, the target and the guide box in a view of the camera. */

import { computeGuideBox } from '../../domain/capture/aimState';
import { getViewScale, mapBufferToView, mapViewToBuffer } from '../../domain/viewMapping';

// Before the ball is tapped, the box suggests a position that leaves it room to roll.
const SUGGESTED_BALL_HEIGHT_FRACTION = 0.6;

export default function computeAimMarks(aim, geometry, viewSize) {
  const toViewPoint = point => point && mapBufferToView(point, geometry, viewSize);
  const scale = getViewScale(geometry, viewSize);
  const suggestedPoint = [viewSize.width / 2, SUGGESTED_BALL_HEIGHT_FRACTION * viewSize.height];
  const boxPoint = aim.ballPoint ?? mapViewToBuffer(suggestedPoint, geometry, viewSize);
  const box = computeGuideBox(boxPoint, geometry);
  return {
    guideBox: {
      center: toViewPoint([box.x + box.width / 2, box.y + box.height / 2]),
      side: scale * box.width,
    },
    ballPoint: toViewPoint(aim.ballPoint),
    ball: aim.ball && {
      center: toViewPoint([aim.ball.x, aim.ball.y]),
      radius: scale * aim.ball.radiusPx,
    },
    targetPoint: toViewPoint(aim.targetPoint),
    armedTargetPoint: toViewPoint(aim.armedTargetPoint),
  };
}

/** Positions a clip and its overlay in the view that shows them. All results are in points. */

import clamp from './clamp';

/** The room kept around the ball at address for the putter, as a fraction of the view. */
const ADDRESS_MARGIN = 0.3;
const LABEL_GAP = 28;
const MAX_LABEL_DISTANCE = 120;

function computeDistance(start, end) {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

function interpolatePoint(start, end, fraction) {
  return { x: start.x + fraction * (end.x - start.x), y: start.y + fraction * (end.y - start.y) };
}

/** Centres the target on one axis, as far as the address margin and the picture's edges allow. */
function computePictureOffset(addressFraction, targetFraction, pictureLength, viewLength) {
  const targetOffset = (targetFraction - addressFraction) * pictureLength;
  const margin = ADDRESS_MARGIN * viewLength;
  const addressPosition = clamp(viewLength / 2 - targetOffset, margin, viewLength - margin);
  return clamp(addressPosition - addressFraction * pictureLength, viewLength - pictureLength, 0);
}

/** Returns the box of the whole picture, which covers the view and is cropped around the stroke. */
export function computePictureBox({ aspectRatio, targetLine }, viewSize) {
  const width = Math.max(viewSize.width, viewSize.height * aspectRatio);
  const height = width / aspectRatio;
  const [address, target] = targetLine;
  return {
    left: computePictureOffset(address.x, target.x, width, viewSize.width),
    top: computePictureOffset(address.y, target.y, height, viewSize.height),
    width,
    height,
  };
}

export function mapClipToView({ x, y }, { left, top, width, height }) {
  return { x: left + x * width, y: top + y * height };
}

/** Returns the path's points in the view, each with the `length` of the path up to it. */
export function projectBallPath(ballPath, pictureBox) {
  const points = [];
  ballPath.forEach(position => {
    const { x, y } = mapClipToView(position, pictureBox);
    const previous = points.at(-1);
    const length = previous ? previous.length + computeDistance(previous, { x, y }) : 0;
    const radius = position.radius * pictureBox.width;
    points.push({ x, y, radius, length, timeMs: position.timeMs });
  });
  return points;
}

/**
 * Returns the end of the start line: the tracked path, continued straight to the target line's
 * length. A straight line on the ground is straight in the picture too.
 */
export function extrapolatePath(ballPoints, [lineStart, lineEnd]) {
  const first = ballPoints[0];
  const last = ballPoints.at(-1);
  const pathLength = computeDistance(first, last);
  const scale = pathLength > 0 ? Math.max(computeDistance(lineStart, lineEnd) / pathLength, 1) : 1;
  return interpolatePoint(first, last, scale);
}

/**
 * Returns the `{left, top}` of a label beside the segment from `start` to `end`:
 * right of a steep segment and below a shallow one, or opposite when `area` has no room there.
 */
export function positionLabel([start, end], { width, height }, area) {
  const fraction = Math.min(MAX_LABEL_DISTANCE / computeDistance(start, end), 0.5);
  const anchor = interpolatePoint(start, end, fraction);
  const x = clamp(anchor.x, area.left, area.right);
  const y = clamp(anchor.y, area.top, area.bottom);
  const position = { left: x - width / 2, top: y - height / 2 };
  if (Math.abs(end.y - start.y) >= Math.abs(end.x - start.x)) {
    position.left = x + LABEL_GAP + width <= area.right ? x + LABEL_GAP : x - LABEL_GAP - width;
  } else {
    position.top = y + LABEL_GAP + height <= area.bottom ? y + LABEL_GAP : y - LABEL_GAP - height;
  }
  return {
    left: clamp(position.left, area.left, area.right - width),
    top: clamp(position.top, area.top, area.bottom - height),
  };
}

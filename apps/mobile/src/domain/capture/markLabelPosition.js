import clamp from '../clamp';

const GAP = 8;

/**
 * Returns the top left corner of a round mark's label: to the mark's right, else to its left, and
 * below it when neither side of a view of `viewWidth` has room.
 */
export default function computeMarkLabelPosition({ center: [x, y], radius }, labelSize, viewWidth) {
  const maxLeft = viewWidth - labelSize.width;
  const sideLeft = [x + radius + GAP, x - radius - GAP - labelSize.width].find(
    left => left >= 0 && left <= maxLeft,
  );
  return sideLeft === undefined
    ? [clamp(x - labelSize.width / 2, 0, maxLeft), y + radius + GAP]
    : [sideLeft, y - labelSize.height / 2];
}

import clamp from '../clamp';

const GAP = 8;

/**
 * Returns the top left corner of a round mark's label, within `bounds` (`{top, width}`). It goes
 * to the mark's right, else to its left; when neither side has room, above it, else below it.
 */
export default function computeMarkLabelPosition({ center: [x, y], radius }, labelSize, bounds) {
  const offset = radius + GAP;
  const maxLeft = bounds.width - labelSize.width;
  const sideLeft = [x + offset, x - offset - labelSize.width].find(
    left => left >= 0 && left <= maxLeft,
  );
  if (sideLeft !== undefined) {
    return [sideLeft, Math.max(y - labelSize.height / 2, bounds.top)];
  }
  const aboveTop = y - offset - labelSize.height;
  return [
    clamp(x - labelSize.width / 2, 0, maxLeft),
    aboveTop >= bounds.top ? aboveTop : y + offset,
  ];
}

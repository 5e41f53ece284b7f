/** SVG path data for shapes in screen coordinates. */

function formatPair(x, y) {
  'worklet';

  return `${Math.round(10 * x) / 10} ${Math.round(10 * y) / 10}`;
}

export function formatPolyline(points) {
  'worklet';

  return points.length < 2 ? '' : `M${points.map(point => formatPair(point.x, point.y)).join('L')}`;
}

export function formatPolygon(points) {
  'worklet';

  return points.length < 3 ? '' : `${formatPolyline(points)}Z`;
}

/** The outline runs clockwise. */
export function formatEllipse(x, y, radiusX, radiusY) {
  'worklet';

  const arc = `A${formatPair(radiusX, radiusY)} 0 0 1 `;
  const left = formatPair(x - radiusX, y);
  // Four arcs, because rounding displaces the centre of a half ellipse visibly.
  const ends = [formatPair(x, y - radiusY), formatPair(x + radiusX, y), formatPair(x, y + radiusY)];
  return `M${left}${arc}${ends.join(arc)}${arc}${left}Z`;
}

/**
 * The outline of a sphere is an ellipse, elongated away from the image centre. The outline stages
 * work in shape coordinates, where it is a circle around the origin: the shape point (u, v) is the
 * pixel position (x + xx * u + xy * v, y + xy * u + yy * v).
 *
 * @typedef {{x: number, y: number, radiusPx: number}} Circle The projection of the ball's centre,
 *   and the outline's minor semi-axis.
 * @typedef {Circle & {xx: number, xy: number, yy: number}} OutlineShape
 */

/** @returns {OutlineShape} */
export function getOutlineShape(camera, circle) {
  'worklet';

  const { focalLengthPx } = camera;
  const tangentX = (circle.x - camera.width / 2) / focalLengthPx;
  const tangentY = (circle.y - camera.height / 2) / focalLengthPx;
  const elongation = 1 / (1 + Math.sqrt(1 + tangentX * tangentX + tangentY * tangentY));
  const centerShiftPx = (circle.radiusPx * circle.radiusPx) / focalLengthPx;
  return {
    x: circle.x + centerShiftPx * tangentX,
    y: circle.y + centerShiftPx * tangentY,
    radiusPx: circle.radiusPx,
    xx: 1 + elongation * tangentX * tangentX,
    xy: elongation * tangentX * tangentY,
    yy: 1 + elongation * tangentY * tangentY,
  };
}

/** Converts `fit`, made in the coordinates of the `shape` of `circle`, to pixel positions. */
export function mapFitToImage(circle, shape, fit) {
  'worklet';

  return {
    x: circle.x + shape.xx * fit.x + shape.xy * fit.y,
    y: circle.y + shape.xy * fit.x + shape.yy * fit.y,
    radiusPx: fit.radiusPx,
    support: fit.support,
    contrastLuma: fit.contrastLuma,
  };
}

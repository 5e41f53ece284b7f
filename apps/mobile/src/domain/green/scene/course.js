/** The fixed shapes around the hole, in the green's coordinates. None of them affects the roll. */

const GREEN = { x: 0, y: -9.5, radiusX: 7.5, radiusY: 14.5 };
const FRINGE_WIDTH_M = 1.3;
const STRIPE_WIDTH_M = 0.4;
const GRID = { cellM: 0.5, left: -6, right: 6, near: -22, far: 3.5 };
const ARROW_HALF_WIDTH_M = 3;

function createRange(first, last, step) {
  const length = Math.floor((last - first) / step) + 1;
  return Array.from({ length }, (_, index) => first + index * step);
}

/** Returns an ellipse whose radius varies by the fraction `waviness` in three lobes. */
function createOutline({ x, y, radiusX, radiusY }, pointCount, waviness = 0) {
  return Array.from({ length: pointCount }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / pointCount;
    const factor = 1 + waviness * Math.sin(3 * angleRad + x);
    return {
      x: x + factor * radiusX * Math.cos(angleRad),
      y: y + factor * radiusY * Math.sin(angleRad),
    };
  });
}

export const GREEN_OUTLINE = createOutline(GREEN, 72);

export const FRINGE_OUTLINE = createOutline(
  { ...GREEN, radiusX: GREEN.radiusX + FRINGE_WIDTH_M, radiusY: GREEN.radiusY + FRINGE_WIDTH_M },
  72,
);

export const BUNKER_OUTLINES = [
  { x: -6.2, y: 10, radiusX: 3, radiusY: 3.2 },
  { x: 10.5, y: 2.5, radiusX: 2.4, radiusY: 3.6 },
].map(ellipse => createOutline(ellipse, 32, 0.16));

/** The light mowing stripes. */
export const STRIPE_OUTLINES = createRange(-7.2, 7.2, 2 * STRIPE_WIDTH_M).map(x => [
  { x, y: GREEN.y - GREEN.radiusY },
  { x, y: GREEN.y + GREEN.radiusY },
  { x: x + STRIPE_WIDTH_M, y: GREEN.y + GREEN.radiusY },
  { x: x + STRIPE_WIDTH_M, y: GREEN.y - GREEN.radiusY },
]);

const GRID_COLUMNS = createRange(GRID.left, GRID.right, GRID.cellM);
const GRID_ROWS = createRange(GRID.near, GRID.far, GRID.cellM);

export const GRID_LINES = [
  ...GRID_COLUMNS.map(x => [GRID.near, GRID.far].map(y => ({ x, y }))),
  ...GRID_ROWS.map(y => [GRID.left, GRID.right].map(x => ({ x, y }))),
];

/** Every second intersection of the grid near the line of play, which leaves out the hole. */
export const ARROW_POSITIONS = GRID_ROWS.flatMap(y => GRID_COLUMNS.map(x => ({ x, y }))).filter(
  ({ x, y }) => Math.abs(x) <= ARROW_HALF_WIDTH_M && ((x + y) / GRID.cellM) % 2 !== 0,
);

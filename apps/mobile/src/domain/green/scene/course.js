/** The fixed shapes around the hole, in the green's coordinates. None of them affects the roll. */

const GREEN = { x: 0, y: -7.5, radiusX: 7.2, radiusY: 17 };
const FRINGE_WIDTH_M = 1.4;
const STRIPE_WIDTH_M = 0.25;
const GRID = { cellM: 0.5, left: -6, right: 6, near: -22, far: 6 };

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
  {
    ...GREEN,
    radiusX: GREEN.radiusX + FRINGE_WIDTH_M,
    radiusY: GREEN.radiusY + 2 * FRINGE_WIDTH_M,
  },
  72,
);

export const BUNKER_OUTLINES = [
  { x: -7.4, y: 16, radiusX: 3.2, radiusY: 5 },
  { x: 11, y: 2, radiusX: 2.4, radiusY: 3.6 },
].map(ellipse => createOutline(ellipse, 32, 0.16));

export const POND_OUTLINE = createOutline({ x: 15, y: 36, radiusX: 10.5, radiusY: 13 }, 32, 0.14);

/** The light mowing stripes. */
export const STRIPE_OUTLINES = createRange(-7, 7, 2 * STRIPE_WIDTH_M).map(x => [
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

function createLattice(spacingM, { left, right, near, far }) {
  const columns = createRange(left, right, spacingM);
  return createRange(near, far, spacingM).flatMap(y => columns.map(x => ({ x, y })));
}

/** Levels of detail of the slope arrows. Each fills the gaps of the last as the camera descends. */
export const ARROW_LEVELS = [
  {
    maxCameraHeightM: Infinity,
    positions: createLattice(1, GRID).filter(({ x, y }) => x !== 0 || y !== 0),
  },
  {
    maxCameraHeightM: 3,
    positions: createLattice(1, { left: -4.5, right: 4.5, near: -11.5, far: 5.5 }),
  },
  {
    maxCameraHeightM: 1.5,
    positions: createLattice(0.5, { left: -2.25, right: 2.25, near: -2.25, far: 2.25 }),
  },
];

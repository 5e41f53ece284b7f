/** Path data of the clouds, and of one tile of hills and trees, which repeats sideways. */

import { createRandom } from '../seededRandom';
import { formatEllipse, formatPolygon } from './pathData';

export const SKYLINE_SIZE = { width: 520, height: 76 };

const { width: WIDTH, height: HEIGHT } = SKYLINE_SIZE;
const SEED = 11;
const RIDGE_STEP_COUNT = 52;
const CONIFER_TIER_COUNT = 4;
const CROWN_LOBE_COUNT = 7;
const MAX_TREE_RADIUS = 30;

const CLOUDS = [
  { widthFraction: 0.3, altitude: 54, radius: 15 },
  { widthFraction: 0.62, altitude: 40, radius: 9 },
  { widthFraction: 0.86, altitude: 68, radius: 12 },
];
// In radii of the cloud.
const CLOUD_DOMES = [
  { offset: -1.7, size: 0.42 },
  { offset: -0.5, size: 1 },
  { offset: 0.8, size: 0.68 },
  { offset: 1.9, size: 0.36 },
];

/** Returns 0 at the tile's edges, where the clearing behind the hole is, and 1 in its middle. */
function getForestDensity(x) {
  return Math.sin((Math.PI * x) / WIDTH) ** 2;
}

/** The ridge runs one step into the next tile, which hides the seam. */
function drawHills() {
  const ridge = Array.from({ length: RIDGE_STEP_COUNT + 2 }, (_, index) => {
    const angleRad = (2 * Math.PI * index) / RIDGE_STEP_COUNT;
    const height = 31 - 8 * Math.cos(angleRad) - 8 * Math.cos(2 * angleRad + 0.5);
    return { x: (WIDTH * index) / RIDGE_STEP_COUNT, y: HEIGHT - height };
  });
  return formatPolygon([
    ...ridge,
    { x: ridge[ridge.length - 1].x, y: HEIGHT },
    { x: 0, y: HEIGHT },
  ]);
}

function drawConifer({ x, height }) {
  return Array.from({ length: CONIFER_TIER_COUNT }, (_, tier) => {
    const top = HEIGHT - height * (1 - 0.19 * tier);
    const bottom = top + height * (0.3 + 0.045 * tier);
    const halfWidth = height * (0.13 + 0.055 * tier);
    return formatPolygon([
      { x, y: top },
      { x: x + halfWidth, y: bottom },
      { x: x - halfWidth, y: bottom },
    ]);
  }).join('');
}

/** Draws `lobeCount` circles of `lobeRadius` on a ring. */
function drawLobes({ x, y, ringRadius, lobeRadius, lobeCount, phaseRad }) {
  return Array.from({ length: lobeCount }, (_, index) => {
    const angleRad = phaseRad + (2 * Math.PI * index) / lobeCount;
    const lobeX = x + ringRadius * Math.cos(angleRad);
    return formatEllipse(lobeX, y + ringRadius * Math.sin(angleRad), lobeRadius, lobeRadius);
  }).join('');
}

function drawBroadleaf({ x, height, phaseRad }) {
  const y = HEIGHT - 0.42 * height;
  const ringRadius = 0.36 * height;
  const lobeRadius = 0.21 * height;
  const lobes = drawLobes({ x, y, ringRadius, lobeRadius, lobeCount: CROWN_LOBE_COUNT, phaseRad });
  return formatEllipse(x, y, 0.42 * height, 0.48 * height) + lobes;
}

function drawHighlight({ x, height, phaseRad }) {
  return drawLobes({
    x: x - 0.12 * height,
    y: HEIGHT - 0.62 * height,
    ringRadius: 0.11 * height,
    lobeRadius: 0.12 * height,
    lobeCount: 3,
    phaseRad,
  });
}

function createTrees({ count, minDensity, minHeight, maxHeight }, drawNumber) {
  return Array.from({ length: count }, (_, index) => {
    const x = (WIDTH * (index + drawNumber(0.1, 0.9))) / count;
    const height = minHeight + (maxHeight - minHeight) * getForestDensity(x);
    return { x, height: height * drawNumber(0.68, 1), phaseRad: drawNumber(0, Math.PI) };
  }).filter(tree => getForestDensity(tree.x) >= minDensity);
}

/** Draws `trees`, repeating those that cross an edge of the tile at the opposite edge. */
function drawTrees(trees, drawTree) {
  return trees
    .flatMap(tree => [-WIDTH, 0, WIDTH].map(offset => ({ ...tree, x: tree.x + offset })))
    .filter(({ x }) => x > -MAX_TREE_RADIUS && x < WIDTH + MAX_TREE_RADIUS)
    .map(drawTree)
    .join('');
}

export function drawSkyline() {
  const drawNumber = createRandom(SEED);
  const [farConifers, farBroadleaves, conifers, broadleaves] = [
    { count: 34, minDensity: 0, minHeight: 25, maxHeight: 48 },
    { count: 64, minDensity: 0, minHeight: 14, maxHeight: 30 },
    { count: 15, minDensity: 0.3, minHeight: 54, maxHeight: 76 },
    { count: 30, minDensity: 0.09, minHeight: 18, maxHeight: 50 },
  ].map(options => createTrees(options, drawNumber));
  return {
    hills: drawHills(),
    farTrees: drawTrees(farConifers, drawConifer) + drawTrees(farBroadleaves, drawBroadleaf),
    nearTrees: drawTrees(conifers, drawConifer) + drawTrees(broadleaves, drawBroadleaf),
    treeHighlights: drawTrees(broadleaves, drawHighlight),
  };
}

/** Draws clouds with flat bases above the horizon of `viewport`. */
export function drawClouds({ width, horizonY }) {
  return CLOUDS.flatMap(({ widthFraction, altitude, radius }) =>
    CLOUD_DOMES.map(({ offset, size }) => {
      const radiusY = size * radius;
      const radiusX = 0.45 * radius + 0.8 * radiusY;
      const left = widthFraction * width + offset * radius - radiusX;
      return `M${left} ${horizonY - altitude}a${radiusX} ${radiusY} 0 0 1 ${2 * radiusX} 0Z`;
    }),
  ).join('');
}

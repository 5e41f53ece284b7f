/**
 * Chooses among the circles that a ball's edges suggest. A printed line near the rim, the border of
 * the sunlit half and the ball's shadow each form a false one, in which a local fit would stay.
 */

const TRIPLE_COUNT = 26;
// As fractions of the edges. A narrow triple can avoid a long false part of the outline.
const WIDE_TRIPLE_SPACING = 0.3;
const NARROW_TRIPLE_SPACING = 0.2;
const TOLERANCE_FRACTION = 0.7;
const MAX_CHANGE_RADII = 0.35;

/**
 * Scores `circle` by the weight of the edges that lie closely on it. A larger circle scores more,
 * because a long arc is less likely to be round by chance.
 */
export function scoreCircle(edgeSet, circle) {
  'worklet';

  const { edges, rayCount } = edgeSet;
  const { x, y, radiusPx } = circle;
  const squaredRadius = radiusPx * radiusPx;
  const scale = 1 / (2 * radiusPx * TOLERANCE_FRACTION);
  let score = 0;
  for (let index = 0; index < edges.length; index += 1) {
    const edge = edges[index];
    const dx = edge.x - x;
    const dy = edge.y - y;
    const ratio = ((dx * dx + dy * dy - squaredRadius) * scale) / edge.tolerancePx;
    if (ratio > -1 && ratio < 1) {
      score += edge.weight * (1 - ratio * ratio) * edge.tolerancePx * edge.tolerancePx;
    }
  }
  return (score / rayCount) * Math.sqrt(radiusPx);
}

function getCircumcircle(a, b, c) {
  'worklet';

  const bx = b.x - a.x;
  const by = b.y - a.y;
  const cx = c.x - a.x;
  const cy = c.y - a.y;
  const divisor = 2 * (bx * cy - by * cx);
  const x = (cy * (bx * bx + by * by) - by * (cx * cx + cy * cy)) / divisor;
  const y = (bx * (cx * cx + cy * cy) - cx * (bx * bx + by * by)) / divisor;
  return { x: a.x + x, y: a.y + y, radiusPx: Math.hypot(x, y) };
}

/** Returns the best of `start` and the circles through three edges, which are in ray order. */
export function findConsensusCircle(edgeSet, start) {
  'worklet';

  const edges = edgeSet.edges.filter(edge => edge.isStrongest);
  const getEdge = fraction => edges[Math.floor(fraction * edges.length) % edges.length];
  let best = start;
  let bestScore = scoreCircle(edgeSet, start);
  for (let index = 0; index < TRIPLE_COUNT && edges.length >= 3; index += 1) {
    const first = index / TRIPLE_COUNT;
    const spacing = index % 2 === 0 ? WIDE_TRIPLE_SPACING : NARROW_TRIPLE_SPACING;
    const circle = getCircumcircle(
      getEdge(first),
      getEdge(first + spacing),
      getEdge(first + 2 * spacing),
    );
    const changePx = Math.max(
      Math.hypot(circle.x - start.x, circle.y - start.y),
      Math.abs(circle.radiusPx - start.radiusPx),
    );
    const score = changePx <= MAX_CHANGE_RADII * start.radiusPx ? scoreCircle(edgeSet, circle) : 0;
    if (score > bestScore) {
      best = circle;
      bestScore = score;
    }
  }
  return best;
}

/** Path data of the surface: stripes, slope grid, fringe, rough and bunkers. */

import {
  ARROW_POSITIONS,
  BUNKER_OUTLINES,
  FRINGE_OUTLINE,
  GREEN_OUTLINE,
  GRID_LINES,
  STRIPE_OUTLINES,
} from './course';
import { formatPolygon, formatPolyline } from './pathData';
import { projectPoints, projectPolygon, projectPolyline } from './projection';

// In points per metre. Farther arrows would merge.
const MIN_ARROW_SCALE = 58;

export function drawPolygons(polygons, camera, viewport) {
  'worklet';

  return polygons.map(points => formatPolygon(projectPolygon(points, camera, viewport))).join('');
}

export function drawPolylines(lines, camera, viewport) {
  'worklet';

  return lines.map(points => formatPolyline(projectPolyline(points, camera, viewport))).join('');
}

/** Draws the whole viewport except `outline`, for the even-odd fill rule. */
function drawSurroundings(outline, camera, viewport) {
  'worklet';

  return `M0 0H${viewport.width}V${viewport.height}H0Z${drawPolygons([outline], camera, viewport)}`;
}

/** Draws chevrons that point downhill, and are longer on a steeper slope. */
function drawArrows(gradient, camera, viewport) {
  'worklet';

  if (gradient === 0) {
    return '';
  }
  const halfWidthM = 0.022 * camera.heightM;
  const lengthM = halfWidthM * (0.4 * Math.sign(gradient) + 18 * gradient);
  const screenPoints = projectPoints(ARROW_POSITIONS, camera, viewport);
  const chevrons = ARROW_POSITIONS.filter((_, index) => {
    const { x, y, scale } = screenPoints[index];
    return scale > MIN_ARROW_SCALE && x > 0 && x < viewport.width && y < viewport.height;
  }).map(tip => [
    { x: tip.x - lengthM, y: tip.y - halfWidthM },
    tip,
    { x: tip.x - lengthM, y: tip.y + halfWidthM },
  ]);
  return drawPolylines(chevrons, camera, viewport);
}

export function drawGround(gradient, camera, viewport) {
  'worklet';

  return {
    stripes: drawPolygons(STRIPE_OUTLINES, camera, viewport),
    grid: drawPolylines(GRID_LINES, camera, viewport),
    arrows: drawArrows(gradient, camera, viewport),
    fringe: drawSurroundings(GREEN_OUTLINE, camera, viewport),
    rough: drawSurroundings(FRINGE_OUTLINE, camera, viewport),
    bunkers: drawPolygons(BUNKER_OUTLINES, camera, viewport),
  };
}

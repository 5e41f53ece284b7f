/** Path data of the surface: stripes, slope grid, fringe, rough and hazards. */

import { alignToHeading } from '../plane';
import {
  ARROW_LEVELS,
  BUNKER_OUTLINES,
  FRINGE_OUTLINE,
  GREEN_OUTLINE,
  GRID_LINES,
  POND_OUTLINE,
  STRIPE_OUTLINES,
} from './course';
import { formatPolygon, formatPolyline } from './pathData';
import { projectPoints, projectPolygon, projectPolyline } from './projection';

/** The grid and its arrows are invisible in this fraction of the ground, below the horizon. */
export const GRID_FADE_FRACTION = 0.22;

// An arrow's half width over its distance from the horizon.
const ARROW_SIZE_FRACTION = 0.013;
// A level's arrows grow to their full size while the camera descends this far.
const ARROW_GROWTH_RANGE_M = 0.2;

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
function drawArrows({ positions, maxCameraHeightM }, gradient, camera, viewport) {
  'worklet';

  const growth = Math.min(1, (maxCameraHeightM - camera.heightM) / ARROW_GROWTH_RANGE_M);
  if (gradient === 0 || growth <= 0) {
    return '';
  }
  const { width, height, horizonY, focalLength } = viewport;
  const topY = horizonY + GRID_FADE_FRACTION * (height - horizonY);
  const tips = projectPoints(positions, camera, viewport).filter(
    ({ x, y }) => x > 0 && x < width && y > topY && y < height,
  );
  // One metre downhill, in the camera's axes.
  const fall = alignToHeading({ x: Math.sign(gradient), y: 0 }, camera.headingRad);
  const lengthRatio = 0.6 + 18 * Math.abs(gradient);
  return tips
    .map(({ x, y }) => {
      // The derivative of the projection along `fall`.
      const deltaX = focalLength * fall.x - (x - width / 2) * fall.y;
      const deltaY = focalLength * fall.x * camera.crossGradient - (y - horizonY) * fall.y;
      const factor = (growth * ARROW_SIZE_FRACTION * (y - horizonY)) / Math.hypot(deltaX, deltaY);
      const getWingEnd = side => ({
        x: x - factor * (lengthRatio * deltaX + side * deltaY),
        y: y - factor * (lengthRatio * deltaY - side * deltaX),
      });
      return formatPolyline([getWingEnd(-1), { x, y }, getWingEnd(1)]);
    })
    .join('');
}

export function drawGround(gradient, camera, viewport) {
  'worklet';

  return {
    stripes: drawPolygons(STRIPE_OUTLINES, camera, viewport),
    grid: drawPolylines(GRID_LINES, camera, viewport),
    arrows: ARROW_LEVELS.map(level => drawArrows(level, gradient, camera, viewport)).join(''),
    fringe: drawSurroundings(GREEN_OUTLINE, camera, viewport),
    rough: drawSurroundings(FRINGE_OUTLINE, camera, viewport),
    pond: drawPolygons([POND_OUTLINE], camera, viewport),
    bunkers: drawPolygons(BUNKER_OUTLINES, camera, viewport),
  };
}

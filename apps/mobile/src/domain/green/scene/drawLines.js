/** Path data of the lines on the surface: the aim, the ideal line and the traces. */

import { getHeadingRad, movePoint } from '../plane';
import { drawPolygons, drawPolylines } from './drawGround';
import { drawDisc, getMagnification } from './drawMarkers';

const TRACE_HALF_WIDTH_M = 0.015;
const AIM_HALF_WIDTH_M = 0.0045;
const AIM_DASH_COUNT = 14;
const START_MARK_RADIUS_M = 0.03;
const REST_MARK_RADIUS_M = 0.02;

/** Returns the outline of a band along `points`. */
function createRibbon(points, halfWidthM) {
  'worklet';

  const createEdge = offsetM =>
    points.map((point, index) => {
      const headingRad = getHeadingRad(points[index - 1] ?? point, points[index + 1] ?? point);
      return movePoint(point, headingRad + Math.PI / 2, offsetM);
    });
  return createEdge(-halfWidthM).concat(createEdge(halfWidthM).reverse());
}

function drawRibbon(points, halfWidthM, camera, viewport) {
  'worklet';

  if (points.length < 2) {
    return '';
  }
  const ribbon = createRibbon(points, halfWidthM * getMagnification(camera, viewport));
  return drawPolygons([ribbon], camera, viewport);
}

/** Draws a dashed arrow of `lengthM` from `start`. */
function drawAim({ start, headingRad, lengthM }, camera, viewport) {
  'worklet';

  const halfWidthM = AIM_HALF_WIDTH_M * getMagnification(camera, viewport);
  const getPoint = dashes =>
    movePoint(start, headingRad, (lengthM * dashes) / (AIM_DASH_COUNT + 1));
  const shapes = Array.from({ length: AIM_DASH_COUNT }, (_, index) =>
    createRibbon([getPoint(index), getPoint(index + 0.6)], halfWidthM),
  );
  shapes.push([
    movePoint(getPoint(AIM_DASH_COUNT), headingRad + Math.PI / 2, -6 * halfWidthM),
    getPoint(AIM_DASH_COUNT + 1.4),
    movePoint(getPoint(AIM_DASH_COUNT), headingRad + Math.PI / 2, 6 * halfWidthM),
  ]);
  return drawPolygons(shapes, camera, viewport);
}

export function drawGuides({ aim, idealPath, earlierRollOuts }, camera, viewport) {
  'worklet';

  const earlierPaths = earlierRollOuts.map(rollOut => rollOut.path);
  return {
    aim: aim ? drawAim(aim, camera, viewport) : '',
    idealLine: drawRibbon(idealPath, 1.5 * TRACE_HALF_WIDTH_M, camera, viewport),
    earlierTraces: drawPolylines(earlierPaths, camera, viewport),
    earlierBalls: earlierRollOuts
      .filter(rollOut => !rollOut.isHoled)
      .map(rollOut => drawDisc(rollOut.end, REST_MARK_RADIUS_M, camera, viewport))
      .join(''),
  };
}

export function drawTrace(points, camera, viewport) {
  'worklet';

  return {
    traceGlow: drawRibbon(points, 2 * TRACE_HALF_WIDTH_M, camera, viewport),
    trace: drawRibbon(points, TRACE_HALF_WIDTH_M, camera, viewport),
    startMark: points.length > 0 ? drawDisc(points[0], START_MARK_RADIUS_M, camera, viewport) : '',
  };
}

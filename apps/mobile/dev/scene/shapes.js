/**
 * Projects the scene's objects to flat shapes in drawing order. The luma frames and the colour
 * picture both draw these shapes, so an overlay on one registers with the other.
 *
 * A shape is `{id, points, colour, opacity?, blurPx?}`, where `points` is a convex outline in
 * pixels. The ball is `{id, point, radiusPx, sphereCentre}`, with its centre in camera axes.
 */

import { computeCross } from '../../src/analysis/geometry/vector';
import { HOLE_RADIUS_M } from '../../src/domain/puttMetrics';
import { addVectors } from './pinholeCamera';

export const BALL_RADIUS_M = 0.04267 / 2;
export const HOLE_POSITION = [0, 3, 0];
export const STRIPE_WIDTH_M = 0.16;

// At its true size, the cup would be under two points tall in the preview.
const CUP_RADIUS_M = 1.7 * HOLE_RADIUS_M;
const SHADOW = { colour: '#0B3B2A', opacity: 0.5, blurPx: 5 };
const STEEL = ['#7C8594', '#929BAA', '#B6BDC9'];
const LEATHER = ['#1B1F27', '#242934', '#343B49'];

function buildDisc(camera, centre, radiusM) {
  const vertices = Array.from({ length: 20 }, (_, index) => {
    const angleRad = (index * Math.PI) / 10;
    return addVectors(centre, [Math.cos(angleRad), Math.sin(angleRad), 0], radiusM);
  });
  return camera.projectPolygon(vertices);
}

/** Returns the outline of a thin cylinder. */
function buildRod(camera, start, end, radiusM) {
  const side = computeCross(addVectors(end, start, -1), addVectors(start, camera.position, -1));
  const scale = radiusM / Math.hypot(...side);
  return camera.projectPolygon([
    addVectors(start, side, scale),
    addVectors(end, side, scale),
    addVectors(end, side, -scale),
    addVectors(start, side, -scale),
  ]);
}

/** Returns the outline of a box's cross-section at `coordinate` along the axis `axisIndex`. */
function buildRectangle(camera, [low, high], axisIndex, coordinate) {
  const corners = [low, low, high, high];
  const vertices = corners.map((corner, cornerIndex) => {
    const vertex = [...corner];
    const nextAxisIndex = (axisIndex + 1) % 3;
    vertex[axisIndex] = coordinate;
    vertex[nextAxisIndex] = corners[(cornerIndex + 1) % 4][nextAxisIndex];
    return vertex;
  });
  return camera.projectPolygon(vertices);
}

/** Returns the visible faces of an axis-aligned box; `colours` has one entry per axis. */
function buildBox(camera, id, box, colours) {
  return colours.flatMap((colour, axisIndex) => {
    const eye = camera.position[axisIndex];
    const nearest = Math.min(Math.max(eye, box[0][axisIndex]), box[1][axisIndex]);
    if (nearest === eye) {
      return [];
    }
    const points = buildRectangle(camera, box, axisIndex, nearest);
    return [{ id: `${id}${axisIndex}`, colour, points }];
  });
}

function buildBall(camera, position) {
  const centre = addVectors(position, [0, 0, BALL_RADIUS_M]);
  const sphereCentre = camera.toCameraPoint(centre);
  const shadowCentre = [centre[0] + 0.45 * centre[2], centre[1] - 0.1 * centre[2], 0];
  const ball = {
    id: 'ball',
    sphereCentre,
    point: camera.projectPoint(centre),
    radiusPx: (camera.focalLengthPx * BALL_RADIUS_M) / sphereCentre[2],
  };
  return {
    shadow: buildDisc(camera, shadowCentre, 1.05 * BALL_RADIUS_M),
    shapes: sphereCentre[2] > 2 * BALL_RADIUS_M ? [ball] : [],
  };
}

function buildPutter(camera, position) {
  const toWorld = (...offset) => addVectors(position, offset);
  const head = [toWorld(-0.055, -0.028, 0), toWorld(0.055, 0, 0.021)];
  const cavity = [toWorld(-0.028, 0, 0.004), toWorld(0.028, 0, 0.017)];
  const sightLine = [toWorld(-0.001, -0.026, 0), toWorld(0.001, -0.002, 0)];
  const heel = toWorld(-0.045, -0.008, 0.021);
  const hosel = toWorld(-0.045, -0.008, 0.06);
  const grip = toWorld(-0.33, -0.008, 0.82);
  const isBackVisible = camera.position[1] < head[0][1];
  return {
    shadow: buildRectangle(
      camera,
      head.map(corner => addVectors(corner, [0.008, -0.005, 0])),
      2,
      0,
    ),
    shapes: [
      ...buildBox(camera, 'head', head, STEEL),
      {
        id: 'cavity',
        colour: '#39445C',
        points: isBackVisible ? buildRectangle(camera, cavity, 1, head[0][1]) : [],
      },
      {
        id: 'sightLine',
        colour: '#39445C',
        points: buildRectangle(camera, sightLine, 2, head[1][2]),
      },
      { id: 'hosel', colour: STEEL[1], points: buildRod(camera, heel, hosel, 0.0045) },
      { id: 'shaft', colour: STEEL[1], points: buildRod(camera, hosel, grip, 0.0045) },
      { id: 'shaftHighlight', colour: '#E9EDF2', points: buildRod(camera, hosel, grip, 0.0015) },
    ],
  };
}

function buildFoot(camera, position) {
  const toWorld = (...offset) => addVectors(position, offset);
  const shoe = [toWorld(-0.14, -0.05, 0), toWorld(0.14, 0.05, 0.07)];
  const leg = buildRod(camera, toWorld(-0.08, 0, 0.07), toWorld(-0.12, 0, 0.9), 0.055);
  return {
    shadow: buildRectangle(camera, shoe, 2, 0),
    shapes: [
      ...buildBox(camera, 'shoe', shoe, LEATHER),
      { id: 'leg', colour: '#2B3A59', points: leg },
    ],
  };
}

const BUILDERS = { ball: buildBall, putter: buildPutter, foot: buildFoot };

/** Returns the shapes of the objects in `positions`: all shadows, then the objects from far to near. */
export function buildMovingShapes(camera, positions) {
  const getGroundRange = ([x, y]) => Math.hypot(x - camera.position[0], y - camera.position[1]);
  const objects = Object.keys(BUILDERS)
    .filter(name => positions[name])
    .sort((a, b) => getGroundRange(positions[b]) - getGroundRange(positions[a]))
    .map(name => ({ name, ...BUILDERS[name](camera, positions[name]) }));
  return [
    ...objects.map(({ name, shadow }) => ({ id: `${name}Shadow`, ...SHADOW, points: shadow })),
    ...objects.flatMap(({ shapes }) => shapes),
  ];
}

export function buildHoleShapes(camera) {
  const toWorld = (...offset) => addVectors(HOLE_POSITION, offset);
  const flag = [toWorld(0, 0, 0.62), toWorld(0.27, 0, 0.53), toWorld(0, 0, 0.44)];
  const pinShadow = [toWorld(0, 0.03, 0), toWorld(0.4, -0.16, 0), toWorld(0, -0.06, 0)];
  return [
    { id: 'pinShadow', ...SHADOW, opacity: 0.25, points: camera.projectPolygon(pinShadow) },
    { id: 'rim', colour: '#E4F2DC', points: buildDisc(camera, HOLE_POSITION, 1.3 * CUP_RADIUS_M) },
    { id: 'cup', colour: '#0A1222', points: buildDisc(camera, HOLE_POSITION, CUP_RADIUS_M) },
    { id: 'flag', colour: '#FF8236', points: camera.projectPolygon(flag) },
    { id: 'pin', colour: '#FFFFFF', points: buildRod(camera, HOLE_POSITION, flag[0], 0.007) },
  ];
}

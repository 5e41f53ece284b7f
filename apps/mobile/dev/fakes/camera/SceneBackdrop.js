/** The still part of the colour picture: sky, tree line, rough and the striped green. */

import PropTypes from 'prop-types';
import { memo, useId } from 'react';
import { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { toDegrees } from '../../../src/domain/puttMetrics';
import { generateNoise } from '../../scene/lumaRenderer';
import { STRIPE_WIDTH_M } from '../../scene/shapes';

// These paths have their origin on the horizon, in the middle of the picture.
const HILLS = 'M-760 -40Q-520 -30 -360 -64T-120 -56T100 -50T360 -76T760 -40V2H-760Z';
const ROUGH = 'M-760 0V150L-380 74C-270 30 -120 26 40 32S290 36 380 66L760 150V0Z';
const FRINGE = 'M-760 0V260L-380 110C-270 44 -120 38 40 48S290 54 380 96L760 260V0Z';
const BUNKER = 'M-370 22C-320 13 -230 13 -190 18S-230 25 -264 28S-316 43 -370 46Z';

export function toPath(points) {
  return points.length > 0 ? `M${points.join('L')}Z` : '';
}

function buildCircle(x, y, radius) {
  return `M${x - radius} ${y}a1 1 0 0 1 ${2 * radius} 0a1 1 0 0 1 ${-2 * radius} 0Z`;
}

function buildConifer(x, height) {
  const tiers = [0, 1, 2, 3].map(tier => {
    const halfWidth = height * (0.12 + 0.05 * tier);
    return `M${x} ${height * (0.2 * tier - 1)}l${halfWidth} ${0.4 * height}h${-2 * halfWidth}Z`;
  });
  return tiers.join('');
}

function buildBroadleaf(x, height) {
  const radius = height / 2.3;
  const clumps = [0, 1, 2, 3, 4, 5, 6].map(index => {
    const angleRad = x + 0.9 * index;
    const y = radius * (0.75 * Math.sin(angleRad) - 1);
    return buildCircle(x + 0.7 * radius * Math.cos(angleRad), y, 0.42 * radius);
  });
  return buildCircle(x, -0.7 * radius, radius) + clumps.join('');
}

/** Builds a row of trees, lower toward the middle, with none within `gapPx` of it. */
function buildTreeLine(seed, maxHeight, gapPx) {
  return Array.from(generateNoise(seed, 70), (random, index) => {
    const x = (index - 35 + random) * 21;
    const height = maxHeight * (0.55 + 0.45 * random) * Math.min(1, 0.55 + Math.abs(x) / 600);
    if (Math.abs(x) < gapPx) {
      return '';
    }
    return random > 0.72 ? buildConifer(x, 1.45 * height) : buildBroadleaf(x, height);
  }).join('');
}

const TREE_LINES = [
  { fill: '#6FA48A', path: buildTreeLine(1, 56, 0) },
  { fill: '#3C7C56', path: buildTreeLine(2, 72, 85) },
  { fill: '#1F5C40', path: buildTreeLine(3, 62, 120) },
];

function buildStripes(camera) {
  return Array.from({ length: 41 }, (_, index) => {
    const left = (2 * (index - 20) - 0.5) * STRIPE_WIDTH_M;
    const right = left + STRIPE_WIDTH_M;
    const corners = [left, right, right, left].map((x, corner) => [x, corner < 2 ? -5 : 15, 0]);
    return toPath(camera.projectPolygon(corners));
  }).join('');
}

function buildBlades(camera, seed) {
  const noise = generateNoise(seed, 2700);
  return Array.from({ length: noise.length / 3 }, (_, index) => {
    const [across, along, lean] = noise.subarray(3 * index);
    const root = [1.4 * (across - 0.5), 1.6 * along ** 2 - 0.5, 0];
    const tip = [root[0] + 0.003 * (lean - 0.5), root[1], 0.004];
    return toPath(camera.projectPolygon([root, tip]));
  }).join('');
}

function SceneBackdrop({ camera }) {
  const id = useId();
  const { width, height, focalLengthPx, gravity } = camera;
  const horizonOffset = (-focalLengthPx * gravity[2]) / Math.hypot(gravity[0], gravity[1]);
  const rollDeg = -toDegrees(Math.atan2(gravity[0], gravity[1]));
  const horizonY = Math.max(0, height / 2 + horizonOffset);

  return (
    <>
      <Defs>
        <LinearGradient
          id={`${id}sky`}
          x1={0}
          y1={-260}
          x2={0}
          y2={0}
          gradientUnits="userSpaceOnUse"
        >
          <Stop offset={0} stopColor="#8FC3EC" />
          <Stop offset={0.65} stopColor="#D5EAF3" />
          <Stop offset={1} stopColor="#F7F2DC" />
        </LinearGradient>
        <LinearGradient id={`${id}turf`} x1={0} y1={horizonY / height} x2={0} y2={1}>
          <Stop offset={0.04} stopColor="#86C96F" />
          <Stop offset={0.3} stopColor="#4DA65A" />
          <Stop offset={0.7} stopColor="#2F8A4C" />
          <Stop offset={1} stopColor="#1F6B42" />
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id}turf)`} />
      <Path d={buildStripes(camera)} fill="#FFFFFF" opacity={0.07} />
      <Path d={buildBlades(camera, 4)} stroke="#0B3B2A" strokeWidth={1.4} opacity={0.16} />
      <Path d={buildBlades(camera, 5)} stroke="#E4F2DC" strokeWidth={1.2} opacity={0.13} />
      <G
        transform={`translate(${width / 2} ${height / 2}) rotate(${rollDeg}) translate(0 ${horizonOffset})`}
      >
        <Rect x={-760} y={-1500} width={1520} height={1502} fill={`url(#${id}sky)`} />
        <Path d={HILLS} fill="#A9CBD0" opacity={0.7} />
        {TREE_LINES.map(({ fill, path }) => (
          <Path key={fill} d={path} fill={fill} />
        ))}
        <Path d={FRINGE} fill="#59A656" />
        <Path d={ROUGH} fill="#37834A" />
        <Path d={BUNKER} fill="#F0E4BF" />
      </G>
    </>
  );
}

SceneBackdrop.propTypes = {
  camera: PropTypes.shape({
    width: PropTypes.number,
    height: PropTypes.number,
    focalLengthPx: PropTypes.number,
    gravity: PropTypes.arrayOf(PropTypes.number),
  }).isRequired,
};

export default memo(SceneBackdrop);

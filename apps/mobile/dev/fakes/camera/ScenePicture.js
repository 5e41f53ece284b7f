/** The scene in colour, upright and cropped to cover its parent. */

import PropTypes from 'prop-types';
import { useId, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { createPinholeCamera } from '../../scene/pinholeCamera';
import { buildHoleShapes, buildMovingShapes } from '../../scene/shapes';
import SceneBackdrop, { toPath } from './SceneBackdrop';

const GOLDEN_ANGLE_RAD = 2.39996;
const DIMPLES = Array.from({ length: 42 }, (_, index) => {
  const radius = 0.9 * Math.sqrt((index + 0.5) / 42);
  const angleRad = index * GOLDEN_ANGLE_RAD;
  return `M${radius * Math.cos(angleRad)} ${radius * Math.sin(angleRad)}h0.01`;
}).join('');

function renderShape({ id, points, colour, opacity, point, radiusPx }, ballGradientId) {
  if (points) {
    return (
      <Path
        key={id}
        d={toPath(points)}
        fill={colour}
        opacity={opacity}
        stroke={colour}
        strokeLinejoin="round"
      />
    );
  }
  return (
    <G key={id} transform={`translate(${point.join(' ')}) scale(${radiusPx})`}>
      <Circle r={1} fill={`url(#${ballGradientId})`} />
      <Path d={DIMPLES} stroke="#8FA0A6" strokeWidth={0.12} strokeLinecap="round" opacity={0.25} />
    </G>
  );
}

function ScenePicture({ settings, positions }) {
  const ballGradientId = useId();
  const { pose, isMirrored, exposureGain } = settings;
  const camera = useMemo(
    () => createPinholeCamera({ pose, isMirrored, rotationDeg: 0 }),
    [pose, isMirrored],
  );
  const { width, height } = camera;
  const shapes = [...buildHoleShapes(camera), ...buildMovingShapes(camera, positions)];

  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <RadialGradient id={ballGradientId} cx="36%" cy="30%" r="75%">
          <Stop offset={0.35} stopColor="#FFFFFF" />
          <Stop offset={1} stopColor="#B4C4BC" />
        </RadialGradient>
      </Defs>
      <SceneBackdrop camera={camera} />
      {shapes.map(shape => renderShape(shape, ballGradientId))}
      {exposureGain < 1 && (
        <Rect width={width} height={height} fill="#000000" opacity={1 - Math.sqrt(exposureGain)} />
      )}
    </Svg>
  );
}

ScenePicture.propTypes = {
  settings: PropTypes.shape({
    pose: PropTypes.shape({}),
    isMirrored: PropTypes.bool,
    exposureGain: PropTypes.number,
  }).isRequired,
  positions: PropTypes.objectOf(PropTypes.arrayOf(PropTypes.number)).isRequired,
};

export default ScenePicture;

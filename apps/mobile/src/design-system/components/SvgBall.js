/** A dimpled golf ball and its shadow inside an SVG, centred on `x` and `y`. */

import { useId } from 'react';
import PropTypes from 'prop-types';
import { Circle, Defs, Ellipse, G, RadialGradient, Stop } from 'react-native-svg';
import { fixedColors } from '../themes';

const DRAWING_RADIUS = 21;
const DIMPLE_RING_RADII = [5, 11, 17];

const { onOverlay, onOverlayMuted, turf900 } = fixedColors;

function SvgBall({ x, y, radius }) {
  const gradientId = useId();
  return (
    <G transform={`translate(${x} ${y}) scale(${radius / DRAWING_RADIUS})`}>
      <Defs>
        <RadialGradient id={gradientId} cx="35%" cy="30%" r="75%">
          <Stop offset={0.4} stopColor={onOverlay} />
          <Stop offset={1} stopColor={onOverlayMuted} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={5} cy={20} rx={DRAWING_RADIUS} ry={5} fill={turf900} opacity={0.6} />
      <Circle r={DRAWING_RADIUS} fill={`url(#${gradientId})`} />
      {DIMPLE_RING_RADII.map(ringRadius => (
        <Circle
          key={ringRadius}
          r={ringRadius}
          fill="none"
          stroke={onOverlayMuted}
          strokeOpacity={0.55}
          strokeWidth={2.6}
          strokeLinecap="round"
          strokeDasharray={[0.1, 2 * Math.PI - 0.1]}
        />
      ))}
    </G>
  );
}

SvgBall.propTypes = {
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
  radius: PropTypes.number.isRequired,
};

export default SvgBall;

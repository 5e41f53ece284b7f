/** A hole and its flag inside an SVG. `x` and `y` are the hole's centre. */

import PropTypes from 'prop-types';
import { Ellipse, G, Path } from 'react-native-svg';
import { fixedColors } from '../themes';

export const SVG_HOLE_RADIUS = 12;

const { ballTrace, onOverlay, turf900 } = fixedColors;

function SvgHole({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Ellipse rx={SVG_HOLE_RADIUS} ry={4} fill={turf900} stroke={onOverlay} />
      <Path d="M1 -69L27 -60L1 -50Z" fill={ballTrace} />
      <Path d="M0 -69V1" stroke={onOverlay} strokeWidth={2.5} strokeLinecap="round" />
    </G>
  );
}

SvgHole.propTypes = {
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
};

export default SvgHole;

/** A ring with a fine centre mark, for a point that is placed to the pixel. An SVG element. */

import PropTypes from 'prop-types';
import { Circle, G, Path } from 'react-native-svg';
import { fixedColors } from '../../../design-system/themes';
import { viewPointPropType } from '../propTypes';

const TICK_LENGTH = 7;

function Crosshair({ center: [x, y], radius, color }) {
  const ticks = `M${x - radius} ${y}h${TICK_LENGTH}M${x + radius} ${y}h${-TICK_LENGTH}`;
  return (
    <G fill="none" stroke={color} strokeWidth={2.5}>
      <Circle
        cx={x}
        cy={y}
        r={radius}
        stroke={fixedColors.turf900}
        strokeOpacity={0.25}
        strokeWidth={5}
      />
      <Circle cx={x} cy={y} r={radius} />
      <Path d={ticks} strokeLinecap="round" />
      <Circle cx={x} cy={y} r={3} fill={fixedColors.ballTrace} strokeWidth={1} />
    </G>
  );
}

Crosshair.propTypes = {
  center: viewPointPropType.isRequired,
  radius: PropTypes.number.isRequired,
  color: PropTypes.string.isRequired,
};

export default Crosshair;

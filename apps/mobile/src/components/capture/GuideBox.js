/** The four corners of the square in which the ball belongs. An SVG element. */

import PropTypes from 'prop-types';
import { G, Path } from 'react-native-svg';
import { fixedColors } from '../../design-system/themes';
import { viewPointPropType } from './propTypes';

const CORNER_ANGLES_DEG = [0, 90, 180, 270];

function GuideBox({ center: [x, y], side }) {
  const armLength = 0.1 * side;
  const radius = 0.06 * side;
  const start = `M${x - side / 2} ${y - side / 2 + radius + armLength}`;
  const corner = `${start}v${-armLength}q0 ${-radius} ${radius} ${-radius}h${armLength}`;
  return (
    <G
      fill="none"
      stroke={fixedColors.onOverlay}
      strokeWidth={Math.max(0.02 * side, 1.5)}
      strokeLinecap="round"
    >
      {CORNER_ANGLES_DEG.map(angleDeg => (
        <Path key={angleDeg} d={corner} transform={`rotate(${angleDeg} ${x} ${y})`} />
      ))}
    </G>
  );
}

GuideBox.propTypes = {
  center: viewPointPropType.isRequired,
  side: PropTypes.number.isRequired,
};

export default GuideBox;

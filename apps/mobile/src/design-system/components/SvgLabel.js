/** Text inside an SVG, centred vertically on `y`. */

import PropTypes from 'prop-types';
import { Text } from 'react-native-svg';

const HALF_CAP_HEIGHT_EM = 0.36;

function SvgLabel({ y, fontSize = 11, ...textProps }) {
  return (
    <Text
      y={y + HALF_CAP_HEIGHT_EM * fontSize}
      fontSize={fontSize}
      fontWeight="600"
      textAnchor="middle"
      {...textProps}
    />
  );
}

SvgLabel.propTypes = {
  y: PropTypes.number.isRequired,
  fontSize: PropTypes.number,
};

export default SvgLabel;

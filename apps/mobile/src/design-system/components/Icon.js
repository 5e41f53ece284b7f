/** A decorative Ionicon in one of the theme's colour tokens. */

import Ionicons from '@react-native-vector-icons/ionicons';
import PropTypes from 'prop-types';
import { useTheme } from '../../context/ThemeContext';

function Icon({ name, size = 22, color = 'textPrimary' }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

Icon.propTypes = {
  name: PropTypes.string.isRequired,
  size: PropTypes.number,
  color: PropTypes.string,
};

export default Icon;

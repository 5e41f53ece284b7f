/** An orange icon on a tinted, rounded square. */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import createThemedStyles from '../createThemedStyles';
import Icon from './Icon';

const useStyles = createThemedStyles(({ colors, controlEdge }) => ({
  tile: {
    ...controlEdge,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));

function IconTile({ icon, size = 56 }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: 0.3 * size }]}>
      <Icon name={icon} size={size / 2} color="primaryText" />
    </View>
  );
}

IconTile.propTypes = {
  icon: PropTypes.string.isRequired,
  size: PropTypes.number,
};

export default IconTile;

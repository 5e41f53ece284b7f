/** A short highlighted tag, such as "Beta". */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import createThemedStyles from '../createThemedStyles';
import { radii, spacing } from '../spacing';
import AppText from './AppText';

const useStyles = createThemedStyles(({ colors, controlEdge }) => ({
  badge: {
    ...controlEdge,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.primaryContainer,
  },
}));

function Badge({ label }) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="captionStrong" color="primaryText">
        {label}
      </AppText>
    </View>
  );
}

Badge.propTypes = {
  label: PropTypes.string.isRequired,
};

export default Badge;

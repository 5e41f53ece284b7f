/** One of several side-by-side choices, with a heading beside its check mark. */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import createThemedStyles from '../createThemedStyles';
import { radii, spacing } from '../spacing';
import Icon from './Icon';
import PressableScale from './PressableScale';

const useStyles = createThemedStyles(({ colors, isHighContrast }) => ({
  card: {
    flex: 1,
    padding: spacing.dense,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    gap: spacing.xs,
  },
  selected: { borderColor: isHighContrast ? colors.primary : colors.secondary },
  headingRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));

function RadioCard({ heading, isSelected, children, ...pressableProps }) {
  const styles = useStyles();
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected]}
      {...pressableProps}
    >
      <View style={styles.headingRow}>
        {heading}
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'secondary' : 'borderStrong'}
        />
      </View>
      {children}
    </PressableScale>
  );
}

RadioCard.propTypes = {
  heading: PropTypes.node.isRequired,
  isSelected: PropTypes.bool.isRequired,
  children: PropTypes.node.isRequired,
};

export default RadioCard;

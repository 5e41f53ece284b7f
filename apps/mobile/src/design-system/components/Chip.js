/** A pill that shows a status, or acts as a button when it has `onPress`. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../spacing';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

const VARIANT_COLORS = {
  surface: { background: 'surface', content: 'textPrimary' },
  tonal: { background: 'surfaceMuted', content: 'textPrimary' },
  selected: { background: 'secondary', content: 'onSecondary' },
  overlay: { background: 'overlay', content: 'onOverlay' },
  success: { background: 'success', content: 'onMiss' },
};

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center', flexShrink: 1 },
  pill: {
    minHeight: sizes.chip,
    paddingHorizontal: spacing.dense,
    borderRadius: radii.full,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});

function Chip({
  label,
  variant = 'surface',
  icon = undefined,
  iconColor = undefined,
  trailingIcon = undefined,
  onPress = undefined,
  ...containerProps
}) {
  const { colors, controlEdge } = useTheme();
  const { background, content } = VARIANT_COLORS[variant];
  const pill = (
    <View style={[styles.pill, controlEdge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={17} color={iconColor ?? content} />}
      <AppText variant="label" color={content} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={content} />}
    </View>
  );
  if (!onPress) {
    return <View {...containerProps}>{pill}</View>;
  }
  return (
    <PressableScale
      aria-label={label}
      onPress={onPress}
      style={styles.touchTarget}
      {...containerProps}
    >
      {pill}
    </PressableScale>
  );
}

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  variant: PropTypes.oneOf(Object.keys(VARIANT_COLORS)),
  icon: PropTypes.string,
  iconColor: PropTypes.string,
  trailingIcon: PropTypes.string,
  onPress: PropTypes.func,
};

export default Chip;

/** A labelled action. A screen has one `primary` button. */

import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { stylePropType } from '../propTypes';
import { radii, sizes, spacing } from '../spacing';
import AppText, { MAX_FONT_SCALE } from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

const VARIANT_COLORS = {
  primary: { background: 'primary', content: 'onPrimary' },
  tonal: { background: 'surfaceMuted', content: 'textPrimary', hasEdge: true },
  destructive: { background: 'errorContainer', content: 'error', hasEdge: true },
  text: { content: 'primaryText' },
};

// Two full-size buttons then still fit side by side on a narrow phone.
const MAX_FULL_SIZE_FONT_SCALE = 1.25;

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.dense,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  text: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});

function Button({
  label,
  variant = 'primary',
  icon = undefined,
  trailingIcon = undefined,
  isCompact = variant === 'text',
  isDisabled = false,
  isLoading = false,
  style = undefined,
  ...pressableProps
}) {
  const { colors, controlEdge } = useTheme();
  const { background, content, hasEdge } = VARIANT_COLORS[variant];
  return (
    <PressableScale
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        background ? { backgroundColor: colors[background] } : styles.text,
        hasEdge && controlEdge,
        style,
      ]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={content} />}
      <AppText
        variant={isCompact ? 'label' : 'headline'}
        color={content}
        align="center"
        maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE : MAX_FULL_SIZE_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={content} />}
    </PressableScale>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  variant: PropTypes.oneOf(Object.keys(VARIANT_COLORS)),
  icon: PropTypes.string,
  trailingIcon: PropTypes.string,
  isCompact: PropTypes.bool,
  isDisabled: PropTypes.bool,
  isLoading: PropTypes.bool,
  style: stylePropType,
};

export default Button;

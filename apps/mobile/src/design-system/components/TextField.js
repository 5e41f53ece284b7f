/** A labelled text input with an inline error. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import createThemedStyles from '../createThemedStyles';
import { radii, sizes, spacing } from '../spacing';
import AppText, { MAX_FONT_SCALE } from './AppText';
import Icon from './Icon';
import InlineError from './InlineError';

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  box: {
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.dense,
  },
  focused: { borderColor: colors.secondary },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.row,
    fontSize: 17,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { height: 128, paddingVertical: spacing.dense, textAlignVertical: 'top' },
}));

function TextField({
  label,
  icon = undefined,
  suffix = undefined,
  error = undefined,
  multiline = false,
  ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          multiline={multiline}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, multiline && styles.multiline]}
          {...inputProps}
        />
        {Boolean(suffix) && <AppText color="textSecondary">{suffix}</AppText>}
      </View>
      {Boolean(error) && <InlineError message={error} />}
    </View>
  );
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  suffix: PropTypes.string,
  error: PropTypes.string,
  multiline: PropTypes.bool,
};

export default TextField;

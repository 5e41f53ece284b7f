/** One box per digit, under a single text input that takes typing, paste and autofill. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii, spacing } from '../../design-system/spacing';
import { CODE_LENGTH } from '../../domain/signInInput';

const DIGIT_POSITIONS = [...Array(CODE_LENGTH).keys()];

const useStyles = createThemedStyles(({ colors }) => ({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 64,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: { borderWidth: 2.5, borderColor: colors.primaryText },
  invalid: { borderWidth: 2, borderColor: colors.error },
  // iOS sends no touches, and so shows no paste menu, at an opacity of 0.01 or less.
  input: { ...StyleSheet.absoluteFillObject, opacity: 0.02, color: 'transparent' },
}));

function CodeInput({ label, value, isInvalid, ...inputProps }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {DIGIT_POSITIONS.map(position => (
          <View
            key={position}
            style={[
              styles.box,
              isFocused && position === value.length && styles.active,
              isInvalid && styles.invalid,
            ]}
          >
            <AppText variant="title1">{value[position]}</AppText>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={value}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
}

CodeInput.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  isInvalid: PropTypes.bool.isRequired,
};

export default CodeInput;

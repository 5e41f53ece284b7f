/** A large numeral that can be typed over, followed by its unit. */

import PropTypes from 'prop-types';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import Icon from '../../design-system/components/Icon';
import { spacing } from '../../design-system/spacing';
import { createNumeralStyle } from '../../design-system/typography';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  // iOS misaligns the text of an input that has a line height.
  numeral: { ...createNumeralStyle(52), lineHeight: undefined },
  hidden: { opacity: 0, lineHeight: 62 },
  input: { ...StyleSheet.absoluteFillObject, padding: 0, outlineStyle: 'solid', outlineWidth: 0 },
});

function NumeralInput({ label, value, unit, color, ...inputProps }) {
  const { colors, isDark } = useTheme();
  // An input does not size to its text, so a hidden copy of the text positions the unit.
  return (
    <View style={styles.row}>
      <AppText aria-hidden allowFontScaling={false} style={[styles.numeral, styles.hidden]}>
        {value || '0'}
      </AppText>
      <AppText variant="bodyStrong" color="textSecondary">
        {unit}
      </AppText>
      <Icon name="pencil" size={14} color="textSecondary" />
      <TextInput
        aria-label={`${label}, ${unit}`}
        inputMode="decimal"
        returnKeyType="done"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxLength={5}
        selectTextOnFocus
        allowFontScaling={false}
        value={value}
        style={[styles.numeral, styles.input, { color: colors[color] }]}
        {...inputProps}
      />
    </View>
  );
}

NumeralInput.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  unit: PropTypes.string.isRequired,
  color: PropTypes.string.isRequired,
};

export default NumeralInput;

/** The platform's slider between labels of its two limits. */

import Slider from '@react-native-community/slider';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../spacing';
import AppText from './AppText';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
});

function RangeSlider({ label, minimumLabel, maximumLabel, ...sliderProps }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {minimumLabel}
      </AppText>
      <Slider
        accessibilityLabel={label}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.secondary}
        style={styles.slider}
        {...sliderProps}
      />
      <AppText variant="caption" color="textSecondary">
        {maximumLabel}
      </AppText>
    </View>
  );
}

RangeSlider.propTypes = {
  label: PropTypes.string.isRequired,
  minimumLabel: PropTypes.string.isRequired,
  maximumLabel: PropTypes.string.isRequired,
};

export default RangeSlider;

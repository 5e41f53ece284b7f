/** A large numeral and its unit on one baseline; the numeral shrinks to fit. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { stylePropType } from '../propTypes';
import { createNumeralStyle } from '../typography';
import AppText from './AppText';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  numeral: { flexShrink: 1 },
});

function getUnitVariant(numeralSize) {
  if (numeralSize >= 80) {
    return 'title2';
  }
  return numeralSize >= 44 ? 'bodyStrong' : 'captionStrong';
}

function MetricValue({
  value,
  unit = '',
  size = 28,
  color = 'textPrimary',
  unitColor = 'textSecondary',
  style = undefined,
  testID = undefined,
}) {
  return (
    <View accessible testID={testID} style={[styles.row, style]}>
      <AppText
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={[createNumeralStyle(size), styles.numeral]}
      >
        {value}
      </AppText>
      {Boolean(unit) && (
        <AppText variant={getUnitVariant(size)} color={unitColor}>
          {`\u00A0${unit}`}
        </AppText>
      )}
    </View>
  );
}

MetricValue.propTypes = {
  value: PropTypes.oneOfType([PropTypes.string, PropTypes.number]).isRequired,
  unit: PropTypes.string,
  size: PropTypes.number,
  color: PropTypes.string,
  unitColor: PropTypes.string,
  style: stylePropType,
  testID: PropTypes.string,
};

export default MetricValue;

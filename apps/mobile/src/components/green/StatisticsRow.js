/** Labelled numerals spread across a card. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import MetricValue from '../../design-system/components/MetricValue';
import { spacing } from '../../design-system/spacing';
import { DENSE_TEXT_PROPS } from '../denseText';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  statistic: { flexShrink: 1, justifyContent: 'space-between', gap: 2 },
});

function StatisticsRow({
  statistics,
  size,
  labelVariant = 'caption',
  labelColor = 'textSecondary',
}) {
  return (
    <View style={styles.row}>
      {statistics.map(({ name, label, value, unit = '' }) => (
        <View
          key={name}
          accessible
          aria-label={`${label} ${value} ${unit}`.trim()}
          style={styles.statistic}
        >
          <AppText variant={labelVariant} color={labelColor} {...DENSE_TEXT_PROPS}>
            {label}
          </AppText>
          <MetricValue
            testID={`green-${name}`}
            value={value}
            unit={unit}
            size={size}
            unitColor={labelColor}
          />
        </View>
      ))}
    </View>
  );
}

StatisticsRow.propTypes = {
  statistics: PropTypes.arrayOf(
    PropTypes.shape({
      name: PropTypes.string.isRequired,
      label: PropTypes.string.isRequired,
      value: PropTypes.oneOfType([PropTypes.string, PropTypes.number]).isRequired,
      unit: PropTypes.string,
    }),
  ).isRequired,
  size: PropTypes.number.isRequired,
  labelVariant: PropTypes.string,
  labelColor: PropTypes.string,
};

export default StatisticsRow;

/** The golfer's standard deviation beside the tour and amateur figures. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText, { MAX_FONT_SCALE } from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import { spacing } from '../../design-system/spacing';
import { formatNumber } from '../../i18n/createFormatter';
import ProportionBar from './ProportionBar';

const TEXT_COLUMN_WIDTH = 68;

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  bar: { flex: 1 },
  value: { fontVariant: ['tabular-nums'] },
});

function SpreadComparison({ title, description, spread = null, baselines, unit }) {
  const { t } = useTranslation('coaching');
  const { fontScale } = useWindowDimensions();
  const columnStyle = { minWidth: TEXT_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) };
  const maxSpread = Math.max(spread ?? 0, baselines.amateur);

  function renderRow([group, value]) {
    const isGolfer = group === 'you';
    const textProps = isGolfer
      ? { variant: 'label' }
      : { variant: 'bodySmall', color: 'textSecondary' };
    return (
      <View key={group} accessible style={styles.row}>
        <AppText {...textProps} style={columnStyle}>
          {t(`spread.${group}`)}
        </AppText>
        <ProportionBar
          segments={[
            { fraction: (value ?? 0) / maxSpread, color: isGolfer ? 'primary' : 'borderStrong' },
          ]}
          style={styles.bar}
        />
        <AppText {...textProps} align="right" style={[styles.value, columnStyle]}>
          {value === null ? '–' : `±${formatNumber(value, 1)}${unit}`}
        </AppText>
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View>
        <AppText role="heading" variant="bodyStrong">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
      {Object.entries({ you: spread, ...baselines }).map(renderRow)}
    </Card>
  );
}

SpreadComparison.propTypes = {
  title: PropTypes.string.isRequired,
  description: PropTypes.string.isRequired,
  spread: PropTypes.number,
  baselines: PropTypes.shape({
    tour: PropTypes.number.isRequired,
    amateur: PropTypes.number.isRequired,
  }).isRequired,
  unit: PropTypes.string.isRequired,
};

export default SpreadComparison;

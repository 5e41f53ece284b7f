/** The last putt's speed, and its offline miss or distance. Pressing it reopens the result. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import DirectionLabel from '../../design-system/components/DirectionLabel';
import MetricValue from '../../design-system/components/MetricValue';
import PressableScale from '../../design-system/components/PressableScale';
import { spacing } from '../../design-system/spacing';
import { MISS_SIDE_COLORS } from '../../design-system/themes';
import { getMissSide } from '../../domain/puttMetrics';
import useFormatter from '../../hooks/useFormatter';
import { DENSE_TEXT_PROPS } from '../denseText';
import { puttPropType } from '../review/propTypes';

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, flexDirection: 'row', alignItems: 'flex-end' },
  metric: { flex: 1, alignItems: 'center', gap: spacing.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});

function Metric({ label, quantity: { value, unit }, size, side = undefined }) {
  return (
    <View style={styles.metric}>
      <View style={styles.labels}>
        <AppText variant="label" color="onOverlayMuted" {...DENSE_TEXT_PROPS}>
          {label}
        </AppText>
        {side && <DirectionLabel side={side} {...DENSE_TEXT_PROPS} />}
      </View>
      <MetricValue size={size} value={value} unit={unit} color={MISS_SIDE_COLORS[side]} />
    </View>
  );
}

Metric.propTypes = {
  label: PropTypes.string.isRequired,
  quantity: PropTypes.shape({ value: PropTypes.string, unit: PropTypes.string }).isRequired,
  size: PropTypes.number.isRequired,
  side: PropTypes.string,
};

function LastPuttSummary({ putt, hasHole, isCompact, onPress }) {
  const { t } = useTranslation('capture');
  const { formatSpeed, formatOffset, formatDistance } = useFormatter();
  const size = isCompact ? 32 : 56;
  return (
    <PressableScale
      testID="last-putt"
      accessibilityHint={t('lastPutt.hint')}
      onPress={onPress}
      style={styles.row}
    >
      <Metric label={t('lastPutt.speed')} quantity={formatSpeed(putt.speedMps)} size={size} />
      {hasHole ? (
        <Metric
          label={t('lastPutt.offline')}
          quantity={formatOffset(putt.offlineCm)}
          size={size}
          side={getMissSide(putt.offlineCm)}
        />
      ) : (
        <Metric
          label={t('result.distance')}
          quantity={formatDistance(putt.distanceM)}
          size={size}
        />
      )}
    </PressableScale>
  );
}

LastPuttSummary.propTypes = {
  putt: puttPropType.isRequired,
  hasHole: PropTypes.bool.isRequired,
  isCompact: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default LastPuttSummary;

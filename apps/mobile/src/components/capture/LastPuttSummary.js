/** The last putt's speed and offline miss. Pressing it shows the whole result again. */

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
import useIsShortScreen from '../../hooks/capture/useIsShortScreen';
import useFormatter from '../../hooks/useFormatter';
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

function LastPuttSummary({ putt, onPress }) {
  const { t } = useTranslation('capture');
  const { formatSpeed, formatOffset } = useFormatter();
  const size = useIsShortScreen() ? 32 : 56;
  const side = getMissSide(putt.offlineCm);
  const speed = formatSpeed(putt.speedMps);
  const offline = formatOffset(putt.offlineCm);
  return (
    <PressableScale
      testID="last-putt"
      accessibilityHint={t('lastPutt.hint')}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.metric}>
        <AppText variant="label" color="onOverlayMuted">
          {t('lastPutt.speed')}
        </AppText>
        <MetricValue size={size} value={speed.value} unit={speed.unit} />
      </View>
      <View style={styles.metric}>
        <View style={styles.labels}>
          <AppText variant="label" color="onOverlayMuted">
            {t('lastPutt.offline')}
          </AppText>
          <DirectionLabel side={side} />
        </View>
        <MetricValue
          size={size}
          value={offline.value}
          unit={offline.unit}
          color={MISS_SIDE_COLORS[side]}
        />
      </View>
    </PressableScale>
  );
}

LastPuttSummary.propTypes = {
  putt: puttPropType.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default LastPuttSummary;

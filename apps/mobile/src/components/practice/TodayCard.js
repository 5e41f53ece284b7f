/** Today's latest session: putt count, tendency, dispersion and means. It opens the summary. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OverlayTheme } from '../../context/ThemeContext';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import DirectionLabel from '../../design-system/components/DirectionLabel';
import MetricValue from '../../design-system/components/MetricValue';
import PressableScale from '../../design-system/components/PressableScale';
import TurfStripes from '../../design-system/components/TurfStripes';
import { spacing } from '../../design-system/spacing';
import { MISS_SIDE_COLORS } from '../../design-system/themes';
import { getMissSide } from '../../domain/puttMetrics';
import { summarizePutts } from '../../domain/statistics';
import useFormatter from '../../hooks/useFormatter';
import formatTargetRange from '../../i18n/formatTargetRange';
import DispersionPlot from '../review/DispersionPlot';
import { puttsPropType } from '../review/propTypes';
import TendencyLabel from '../review/TendencyLabel';

const styles = StyleSheet.create({
  turf: { minHeight: 168, flexDirection: 'row' },
  headline: {
    width: '46%',
    paddingLeft: spacing.md,
    paddingVertical: spacing.md,
    justifyContent: 'space-between',
  },
  count: { flexWrap: 'wrap' },
  plot: { flex: 1, marginRight: spacing.dense },
  means: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.dense,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  mean: { gap: spacing.xs },
  meanValue: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
});

function Statistic({ label, side = 'onLine', ...metricProps }) {
  return (
    <View style={styles.mean}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.meanValue}>
        <MetricValue {...metricProps} />
        {side !== 'onLine' && <DirectionLabel side={side} variant="captionStrong" />}
      </View>
    </View>
  );
}

Statistic.propTypes = {
  label: PropTypes.string.isRequired,
  side: PropTypes.string,
};

function TodayCard({ putts, onPress }) {
  const { t } = useTranslation('practice');
  const formatter = useFormatter();
  const { puttCount, sideCounts, offlineCm, speedMps, targetDistanceRangeM } =
    summarizePutts(putts);
  const side = getMissSide(offlineCm.mean);
  const offline = formatter.formatOffset(offlineCm.mean);
  const speed = formatter.formatSpeed(speedMps.mean);
  const distance = formatTargetRange(targetDistanceRangeM, formatter);

  return (
    <PressableScale testID="today-card" accessibilityHint={t('today.hint')} onPress={onPress}>
      <Card padding="none">
        <View style={styles.turf}>
          <TurfStripes />
          <OverlayTheme>
            <View style={styles.headline}>
              <AppText variant="label" color="onTurfMuted">
                {t('today.title')}
              </AppText>
              <MetricValue
                testID="today-putt-count"
                size={puttCount < 100 ? 64 : 48}
                value={puttCount}
                unit={t('today.puttUnit', { count: puttCount })}
                unitColor="textPrimary"
                style={styles.count}
              />
              <View>
                <TendencyLabel putts={putts} />
                <AppText variant="caption" color="onTurfMuted">
                  {t('today.from', { distance })}
                </AppText>
              </View>
            </View>
            <DispersionPlot variant="compact" putts={putts} style={styles.plot} />
          </OverlayTheme>
        </View>
        <View style={styles.means}>
          <Statistic
            label={t('today.meanOffline')}
            side={side}
            value={offline.value}
            unit={offline.unit}
            color={MISS_SIDE_COLORS[side]}
          />
          <Statistic label={t('today.meanSpeed')} value={speed.value} unit={speed.unit} />
          <Statistic
            label={t('common:direction.onLine')}
            value={sideCounts.onLine}
            unit={t('today.outOf', { total: puttCount })}
          />
        </View>
      </Card>
    </PressableScale>
  );
}

TodayCard.propTypes = {
  /** At least one is analysed. */
  putts: puttsPropType.isRequired,
  onPress: PropTypes.func.isRequired,
};

export default TodayCard;

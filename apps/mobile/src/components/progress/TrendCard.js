/**
 * A metric's value on the selected day, and its chart. The chart is beside the value for a week,
 * and below it for a longer window or large text.
 */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import DirectionLabel from '../../design-system/components/DirectionLabel';
import MetricValue from '../../design-system/components/MetricValue';
import { spacing } from '../../design-system/spacing';
import { FREE_WINDOW_DAYS } from '../../domain/trends';
import useFormatter from '../../hooks/useFormatter';
import useIsLargeText from '../../hooks/useIsLargeText';
import { datePropType, dayPropType, metricPropType } from './propTypes';
import TrendChange from './TrendChange';
import TrendChart from './TrendChart';
import { getSide, getSideColor, isDisplayedAsZero } from './trendMetrics';

const MISSING_HEADLINE = { value: '–', unit: '' };

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1, flexDirection: 'row', gap: 6 },
  footnote: { marginTop: spacing.xs },
});

const sideBySideStyles = StyleSheet.create({
  body: { flexDirection: 'row', alignItems: 'center' },
  figures: { width: 122, gap: spacing.sm },
  change: {},
  chart: { flex: 1, height: 92 },
});

const stackedStyles = StyleSheet.create({
  body: { paddingTop: spacing.sm, gap: spacing.xs },
  figures: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  change: { flex: 1, minHeight: 32, alignItems: 'flex-end', justifyContent: 'center' },
  chart: { height: 108 },
});

function TrendCard({ metric, dates, days, selectedDay, onSelectDay, footnote = undefined }) {
  const { t } = useTranslation('progress');
  const formatter = useFormatter();
  const isLargeText = useIsLargeText();
  const isWeek = dates.length === FREE_WINDOW_DAYS;
  const layoutStyles = isWeek && !isLargeText ? sideBySideStyles : stackedStyles;

  const value = selectedDay[metric.field];
  const title = t(`trends.${metric.field}.title`);
  const headline = value === null ? MISSING_HEADLINE : metric.formatHeadline(value, formatter);
  const hasSide = metric.isSigned && !isDisplayedAsZero(metric, value, formatter);
  const dayName = formatter.formatDay(selectedDay.date);
  const amount = `${headline.value} ${headline.unit}`.trim();
  const spokenAmount = hasSide ? t(`common:directionSpoken.${getSide(value)}`, { amount }) : amount;

  return (
    <Card padding="dense" testID={`trend-${metric.field}`}>
      <View style={styles.header}>
        <View style={styles.title}>
          <AppText role="heading" variant="label">
            {title}
          </AppText>
          {hasSide && <DirectionLabel side={getSide(value)} />}
        </View>
        <AppText variant="caption" color="textSecondary">
          {`${dayName} · ${t('common:puttCount', { count: selectedDay.puttCount })}`}
        </AppText>
      </View>
      <View style={layoutStyles.body}>
        <View style={layoutStyles.figures}>
          <MetricValue
            value={headline.value}
            unit={headline.unit}
            size={30}
            color={hasSide ? getSideColor(value) : 'textPrimary'}
          />
          <TrendChange
            metric={metric}
            days={days}
            selectedDay={selectedDay}
            dateStyle={isWeek ? 'weekday' : 'monthDay'}
            style={layoutStyles.change}
          />
        </View>
        <TrendChart
          metric={metric}
          dates={dates}
          days={days}
          selectedDay={selectedDay}
          onSelectDay={onSelectDay}
          label={title}
          valueText={`${dayName}, ${spokenAmount}`}
          style={layoutStyles.chart}
        />
      </View>
      {footnote && (
        <AppText variant="caption" color="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </Card>
  );
}

TrendCard.propTypes = {
  metric: metricPropType.isRequired,
  dates: PropTypes.arrayOf(datePropType).isRequired,
  days: PropTypes.arrayOf(dayPropType).isRequired,
  selectedDay: dayPropType.isRequired,
  onSelectDay: PropTypes.func.isRequired,
  footnote: PropTypes.string,
};

export default TrendCard;

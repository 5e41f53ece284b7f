/** How the selected day compares with the window's first: "0.04 tighter since Saturday". */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import { stylePropType } from '../../design-system/propTypes';
import { computeImprovement } from '../../domain/trends';
import useFormatter from '../../hooks/useFormatter';
import { dayPropType, metricPropType } from './propTypes';
import { isDisplayedAsZero } from './trendMetrics';

function TrendChange({ metric, days, selectedDay, dateStyle, style = undefined }) {
  const { t } = useTranslation('progress');
  const formatter = useFormatter();
  const change = computeImprovement(days, selectedDay, metric.field);

  if (!change) {
    return (
      <View style={style}>
        <AppText variant="caption" color="textSecondary">
          {t(selectedDay[metric.field] === null ? 'trends.tooFewPutts' : 'trends.firstDay')}
        </AppText>
      </View>
    );
  }

  const isUnchanged = isDisplayedAsZero(metric, change.improvement, formatter);
  const isBetter = !isUnchanged && change.improvement > 0;
  const amount = metric.formatMagnitude(Math.abs(change.improvement), formatter);
  return (
    <View accessible style={style}>
      <AppText variant="captionStrong" color={isBetter ? 'success' : 'textPrimary'}>
        {isUnchanged
          ? t('trends.unchanged')
          : t(`trends.${metric.field}.${isBetter ? 'better' : 'worse'}`, { amount })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {t('trends.since', { day: formatter.formatDate(change.baselineDate, dateStyle) })}
      </AppText>
    </View>
  );
}

TrendChange.propTypes = {
  metric: metricPropType.isRequired,
  days: PropTypes.arrayOf(dayPropType).isRequired,
  selectedDay: dayPropType.isRequired,
  dateStyle: PropTypes.oneOf(['weekday', 'monthDay']).isRequired,
  style: stylePropType,
};

export default TrendChange;

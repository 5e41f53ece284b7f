/** The distance filter and the three trend cards, which share one selected day. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import useTrends from '../../hooks/progress/useTrends';
import useFormatter from '../../hooks/useFormatter';
import { puttsPropType } from '../review/propTypes';
import DistanceFilter from './DistanceFilter';
import NoSessionsState from './NoSessionsState';
import { datePropType } from './propTypes';
import TrendCard from './TrendCard';
import { TREND_METRICS } from './trendMetrics';

const hasMixedDistances = ({ targetDistanceRangeM: { min, max } }) => min !== max;

function TrendSection({ putts, dates }) {
  const { t } = useTranslation('progress');
  const { formatOffset } = useFormatter();
  const { distancesM, distanceM, chooseDistance, days, selectedDay, selectDay } = useTrends(
    putts,
    dates,
  );

  if (days.length === 0) {
    return <NoSessionsState message={t('empty.windowMessage', { dayCount: dates.length })} />;
  }

  const cardProps = { dates, days, selectedDay, onSelectDay: selectDay };
  const hasFilter = distancesM.length > 1;
  const isSpreadInflated = hasFilter && distanceM === null && days.some(hasMixedDistances);
  const absoluteOffline = formatOffset(selectedDay.meanAbsoluteOfflineCm);
  return (
    <>
      {hasFilter && (
        <DistanceFilter distancesM={distancesM} value={distanceM} onChange={chooseDistance} />
      )}
      <TrendCard
        {...cardProps}
        metric={TREND_METRICS.speed}
        footnote={isSpreadInflated ? t('trends.mixedDistances') : undefined}
      />
      <TrendCard
        {...cardProps}
        metric={TREND_METRICS.offline}
        footnote={t('trends.absoluteOffline', { amount: absoluteOffline.text })}
      />
      <TrendCard {...cardProps} metric={TREND_METRICS.angle} />
    </>
  );
}

TrendSection.propTypes = {
  putts: puttsPropType.isRequired,
  dates: PropTypes.arrayOf(datePropType).isRequired,
};

export default TrendSection;

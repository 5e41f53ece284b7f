/** A chart's rules, its labels in the colours of left and right, and the selected day's column. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import SvgLabel from '../../design-system/components/SvgLabel';
import useFormatter from '../../hooks/useFormatter';
import { axisPropType, datePropType, metricPropType, plotPropType } from './propTypes';
import { getSide, getSideColor } from './trendMetrics';

const DAYS_PER_WEEK = 7;
const DATE_LABEL_INTERVAL_DAYS = 14;
const TICK_LABEL_GAP = 6;
const DATE_LABEL_OFFSET = 15;
const SELECTION_OVERHANG = 6;

function TrendAxes({ metric, axis, plot, dates, selectedDayIndex }) {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const right = plot.left + plot.width;
  const bottom = plot.top + plot.height;

  function renderTick(tick) {
    const y = bottom - (plot.height * (tick - axis.min)) / (axis.max - axis.min);
    const amount = metric.formatTick(Math.abs(tick));
    const hasSide = metric.isSigned && tick !== 0;
    const stroke = metric.isSigned && tick === 0 ? colors.borderStrong : colors.border;
    return (
      <G key={tick}>
        <Line x1={plot.left} x2={right} y1={y} y2={y} stroke={stroke} />
        <SvgLabel
          x={plot.left - TICK_LABEL_GAP}
          y={y}
          textAnchor="end"
          fontWeight="500"
          fill={colors[hasSide ? getSideColor(tick) : 'textSecondary']}
        >
          {hasSide ? t(`trends.axis.${getSide(tick)}`, { amount }) : amount}
        </SvgLabel>
      </G>
    );
  }

  /** Labels every day of a week, and a few dates of a longer window. */
  function renderDate(date, dayIndex) {
    const isWeek = dates.length <= DAYS_PER_WEEK;
    const daysAgo = dates.length - 1 - dayIndex;
    if (!isWeek && daysAgo % DATE_LABEL_INTERVAL_DAYS !== 0) {
      return null;
    }
    const isAtRightEdge = !isWeek && daysAgo === 0;
    const isSelected = dayIndex === selectedDayIndex;
    return (
      <SvgLabel
        key={dayIndex}
        x={isAtRightEdge ? right : plot.left + (dayIndex + 0.5) * plot.columnWidth}
        y={bottom + DATE_LABEL_OFFSET}
        textAnchor={isAtRightEdge ? 'end' : 'middle'}
        fontWeight={isSelected ? '700' : '500'}
        fill={isSelected ? colors.textPrimary : colors.textSecondary}
      >
        {formatDate(date, isWeek ? 'weekdayInitial' : 'monthDay')}
      </SvgLabel>
    );
  }

  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Rect
        x={plot.left + selectedDayIndex * plot.columnWidth}
        y={plot.top - SELECTION_OVERHANG}
        width={plot.columnWidth}
        height={plot.height + 2 * SELECTION_OVERHANG}
        rx={Math.min(SELECTION_OVERHANG, plot.columnWidth / 2)}
        fill={colors.surfaceMuted}
      />
      {axis.ticks.map(renderTick)}
      {dates.map(renderDate)}
    </Svg>
  );
}

TrendAxes.propTypes = {
  metric: metricPropType.isRequired,
  axis: axisPropType.isRequired,
  plot: plotPropType.isRequired,
  dates: PropTypes.arrayOf(datePropType).isRequired,
  selectedDayIndex: PropTypes.number.isRequired,
};

export default TrendAxes;

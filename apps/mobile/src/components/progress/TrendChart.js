/** One metric over the window. A tap, a drag or a screen reader's swipe selects a day. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { stylePropType } from '../../design-system/propTypes';
import { computeSignedAxis, computeUnsignedAxis } from '../../domain/trendAxis';
import { findNearestDay } from '../../domain/trends';
import useFormatter from '../../hooks/useFormatter';
import useLayoutSize from '../../hooks/useLayoutSize';
import { computePlotArea } from './chartLayout';
import { datePropType, dayPropType, metricPropType } from './propTypes';
import TrendAxes from './TrendAxes';
import TrendBars from './TrendBars';
import TrendLine from './TrendLine';
import { listChartPoints } from './trendMetrics';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DRAG_THRESHOLDS = [-10, 10];

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none', overflow: 'hidden' },
});

function TrendChart({ metric, dates, days, selectedDay, onSelectDay, label, valueText, style }) {
  const formatter = useFormatter();
  const { size, onLayout } = useLayoutSize();
  const plot = size && computePlotArea(size, dates.length);
  const points = listChartPoints(metric, days, formatter);
  const computeAxis = metric.isSigned ? computeSignedAxis : computeUnsignedAxis;
  const values = points.map(point => point.value);
  const axis = computeAxis(values, metric.minTickStep);

  const selectTouchedDay = ({ x }) =>
    onSelectDay(findNearestDay(days, (x - plot.left) / plot.columnWidth - 0.5));

  const selectAdjacentDay = ({ nativeEvent: { actionName } }) => {
    const offset = actionName === 'increment' ? 1 : -1;
    onSelectDay(days[days.indexOf(selectedDay) + offset] ?? selectedDay);
  };

  // A vertical drag fails both gestures, and scrolls the screen.
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX(DRAG_THRESHOLDS)
      .failOffsetY(DRAG_THRESHOLDS)
      .onUpdate(selectTouchedDay),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLDS[1]).onStart(selectTouchedDay),
  );

  function renderMarks() {
    if (metric.chartType === 'bar') {
      return <TrendBars points={points} axis={axis} plot={plot} dayCount={dates.length} />;
    }
    return (
      <TrendLine
        points={points}
        axis={axis}
        plot={plot}
        selectedDayIndex={selectedDay.dayIndex}
        isArea={metric.chartType === 'area'}
      />
    );
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS derives no adjustable trait from role="slider".
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={selectAdjacentDay}
        onLayout={onLayout}
        style={style}
      >
        {plot && (
          <View aria-hidden style={styles.drawing}>
            <TrendAxes
              metric={metric}
              axis={axis}
              plot={plot}
              dates={dates}
              selectedDayIndex={selectedDay.dayIndex}
            />
            {points.length > 0 && renderMarks()}
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

TrendChart.propTypes = {
  metric: metricPropType.isRequired,
  dates: PropTypes.arrayOf(datePropType).isRequired,
  days: PropTypes.arrayOf(dayPropType).isRequired,
  selectedDay: dayPropType.isRequired,
  onSelectDay: PropTypes.func.isRequired,
  label: PropTypes.string.isRequired,
  valueText: PropTypes.string.isRequired,
  style: stylePropType.isRequired,
};

export default TrendChart;

/** A dot for each day with a value, joined across the days without one. */

import PropTypes from 'prop-types';
import { LineChart } from 'react-native-gifted-charts';
import { useTheme } from '../../context/ThemeContext';
import { getMarkProps } from './chartLayout';
import { axisPropType, plotPropType, pointsPropType } from './propTypes';

const DOT_RADIUS = 3;
const SELECTED_DOT_RADIUS = 4.25;

// LineChart draws its marks this many points above its plot area.
const LINE_CHART_OFFSET = 1;

function TrendLine({ points, axis, plot, selectedDayIndex, isArea }) {
  const { colors } = useTheme();

  const data = points.map(({ dayIndex, value, color }, index) => {
    const isSelected = dayIndex === selectedDayIndex;
    const nextDayIndex = points[index + 1]?.dayIndex ?? dayIndex + 1;
    return {
      value: value - axis.min,
      spacing: (nextDayIndex - dayIndex) * plot.columnWidth,
      dataPointRadius: isSelected ? SELECTED_DOT_RADIUS : DOT_RADIUS,
      dataPointColor: colors[isArea && isSelected ? 'secondary' : color],
    };
  });

  // LineChart ends the area's base at `spacing` times the number of segments.
  const lineWidth = (points[points.length - 1].dayIndex - points[0].dayIndex) * plot.columnWidth;
  const meanSpacing = lineWidth / Math.max(points.length - 1, 1);

  return (
    <LineChart
      {...getMarkProps(plot)}
      data={data}
      yAxisExtraHeight={plot.top + LINE_CHART_OFFSET}
      height={plot.height}
      maxValue={axis.max - axis.min}
      initialSpacing={(points[0].dayIndex + 0.5) * plot.columnWidth}
      spacing={meanSpacing}
      overflowBottom={SELECTED_DOT_RADIUS}
      color={isArea ? colors.primary : colors.secondary}
      thickness={isArea ? 2.5 : 1.5}
      areaChart={isArea}
      startFillColor={colors.primary}
      endFillColor={colors.primary}
      startOpacity={0.35}
      endOpacity={0.02}
    />
  );
}

TrendLine.propTypes = {
  points: pointsPropType.isRequired,
  axis: axisPropType.isRequired,
  plot: plotPropType.isRequired,
  selectedDayIndex: PropTypes.number.isRequired,
  isArea: PropTypes.bool.isRequired,
};

export default TrendLine;

/** A bar for each day with a value: up for right, down for left. */

import PropTypes from 'prop-types';
import { BarChart } from 'react-native-gifted-charts';
import { useTheme } from '../../context/ThemeContext';
import { getMarkProps } from './chartLayout';
import { axisPropType, plotPropType, pointsPropType } from './propTypes';

const BAR_WIDTH_FRACTION = 0.6;

// Keeps a day whose mean is zero distinct from a day without putts.
const MIN_BAR_HEIGHT = 2;

function TrendBars({ points, axis, plot, dayCount }) {
  const { colors } = useTheme();
  const barWidth = BAR_WIDTH_FRACTION * plot.columnWidth;
  const spacing = plot.columnWidth - barWidth;
  const heightPerUnit = plot.height / (axis.max - axis.min);

  const data = Array.from({ length: dayCount }, () => ({ value: 0, frontColor: 'transparent' }));
  points.forEach(({ dayIndex, value, color }) => {
    data[dayIndex] = { value, frontColor: colors[color] };
  });

  return (
    <BarChart
      {...getMarkProps(plot)}
      data={data}
      maxValue={axis.max}
      stepValue={axis.step}
      stepHeight={axis.step * heightPerUnit}
      noOfSections={Math.round(axis.max / axis.step)}
      noOfSectionsBelowXAxis={Math.round(-axis.min / axis.step)}
      barWidth={barWidth}
      barBorderRadius={barWidth / 4}
      minHeight={MIN_BAR_HEIGHT}
      spacing={spacing}
      initialSpacing={0}
      yAxisLabelWidth={plot.left + spacing / 2}
      disablePress
    />
  );
}

TrendBars.propTypes = {
  points: pointsPropType.isRequired,
  axis: axisPropType.isRequired,
  plot: plotPropType.isRequired,
  dayCount: PropTypes.number.isRequired,
};

export default TrendBars;

/** The geometry that a chart's marks, axes and touch handling share. */

const INSETS = { left: 38, top: 10, bottom: 22 };

/** Returns the rectangle inside the axis labels, which has one column for each day. */
export function computePlotArea({ width, height }, dayCount) {
  const plotWidth = width - INSETS.left;
  return {
    left: INSETS.left,
    top: INSETS.top,
    width: plotWidth,
    height: height - INSETS.top - INSETS.bottom,
    columnWidth: plotWidth / dayCount,
  };
}

/** Returns the gifted-charts props that draw only the marks, since `TrendAxes` draws the rest. */
export function getMarkProps(plot) {
  return {
    width: plot.width,
    yAxisExtraHeight: plot.top,
    yAxisLabelWidth: plot.left,
    yAxisThickness: 0,
    xAxisThickness: 0,
    endSpacing: 0,
    hideAxesAndRules: true,
    disableScroll: true,
  };
}

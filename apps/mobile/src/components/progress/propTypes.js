import PropTypes from 'prop-types';

export const datePropType = PropTypes.instanceOf(Date);

export const sessionPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(['camera', 'green']).isRequired,
  startedAt: PropTypes.string.isRequired,
  drillType: PropTypes.string,
});

/** An element of the result of `summarizeDays`. */
export const dayPropType = PropTypes.shape({
  dayIndex: PropTypes.number.isRequired,
  date: datePropType.isRequired,
  puttCount: PropTypes.number.isRequired,
});

/** The result of `listChartPoints`. */
export const pointsPropType = PropTypes.arrayOf(
  PropTypes.shape({
    dayIndex: PropTypes.number.isRequired,
    value: PropTypes.number.isRequired,
    color: PropTypes.string.isRequired,
  }),
);

export const axisPropType = PropTypes.shape({
  min: PropTypes.number.isRequired,
  max: PropTypes.number.isRequired,
  step: PropTypes.number.isRequired,
  ticks: PropTypes.arrayOf(PropTypes.number).isRequired,
});

/** The result of `computePlotArea`. */
export const plotPropType = PropTypes.objectOf(PropTypes.number);

/** An element of `TREND_METRICS`. */
export const metricPropType = PropTypes.shape({
  field: PropTypes.string.isRequired,
  isSigned: PropTypes.bool.isRequired,
});

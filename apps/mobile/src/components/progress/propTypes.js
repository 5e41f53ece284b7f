import PropTypes from 'prop-types';

export const datePropType = PropTypes.instanceOf(Date);

export const sessionPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  kind: PropTypes.oneOf(['camera', 'green']).isRequired,
  startedAt: PropTypes.string.isRequired,
  drillType: PropTypes.string,
});

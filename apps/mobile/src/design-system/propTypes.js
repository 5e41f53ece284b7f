import PropTypes from 'prop-types';

export const stylePropType = PropTypes.oneOfType([PropTypes.object, PropTypes.array]);

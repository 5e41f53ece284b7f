/** Parts of a coaching report. The server's OpenAPI file lists every field. */

import PropTypes from 'prop-types';

export const profilePropType = PropTypes.shape({
  band: PropTypes.string,
  puttCount: PropTypes.number.isRequired,
});

export const faultPropType = PropTypes.shape({
  code: PropTypes.string.isRequired,
  drillType: PropTypes.string.isRequired,
  puttsCost: PropTypes.number,
});

import PropTypes from 'prop-types';
import { DRILL_TYPES } from '../../domain/drills/evaluateDrill';

export const drillTypePropType = PropTypes.oneOf(DRILL_TYPES);

export const attemptsPropType = PropTypes.arrayOf(
  PropTypes.shape({ puttId: PropTypes.string.isRequired, outcome: PropTypes.string.isRequired }),
);

/** The result of `evaluateDrill`. */
export const progressPropType = PropTypes.shape({ attempts: attemptsPropType.isRequired });

import PropTypes from 'prop-types';

/** The result of `useCapture`. */
export const capturePropType = PropTypes.object;

/** The result of `createCaptureStore`. */
export const captureStorePropType = PropTypes.shape({ getState: PropTypes.func.isRequired });

export const viewPointPropType = PropTypes.arrayOf(PropTypes.number);

export const viewSizePropType = PropTypes.shape({
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
});

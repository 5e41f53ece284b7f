import PropTypes from 'prop-types';

export const puttPropType = PropTypes.shape({
  id: PropTypes.string,
  index: PropTypes.number,
  status: PropTypes.oneOf(['analysed', 'failed']).isRequired,
});

export const puttsPropType = PropTypes.arrayOf(puttPropType);

export const sizePropType = PropTypes.shape({
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
});

export const holePropType = PropTypes.shape({
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
  radius: PropTypes.number.isRequired,
});

/** The result of `computeDispersionLayout`. */
export const dispersionLayoutPropType = PropTypes.shape({ hole: holePropType.isRequired });

export const sessionPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  startedAt: PropTypes.string.isRequired,
});

/** The result of `summarizePutts`. */
export const summaryPropType = PropTypes.shape({ puttCount: PropTypes.number.isRequired });

/** The result of `useReplayPlayback`. */
export const playbackPropType = PropTypes.shape({ isPlaying: PropTypes.bool.isRequired });

export const pointsPropType = PropTypes.arrayOf(
  PropTypes.shape({ x: PropTypes.number.isRequired, y: PropTypes.number.isRequired }),
);

import PropTypes from 'prop-types';

export default {
  style: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
  uri: PropTypes.string.isRequired,
  rate: PropTypes.number,
  isPaused: PropTypes.bool,
  /** Receives `{durationMs}`. */
  onLoad: PropTypes.func,
  /** Receives `{positionMs}` about once per display frame during playback. */
  onProgress: PropTypes.func,
  onEnd: PropTypes.func,
  onError: PropTypes.func,
  /** Receives `{seekTo(positionMs)}`. */
  ref: PropTypes.oneOfType([PropTypes.object, PropTypes.func]),
};

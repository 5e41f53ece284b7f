import PropTypes from 'prop-types';

export default {
  style: PropTypes.oneOfType([PropTypes.object, PropTypes.array]),
  position: PropTypes.oneOf(['back', 'front']).isRequired,
  isActive: PropTypes.bool.isRequired,
  /** Three worklets, read once when the view mounts. */
  frameAnalyzer: PropTypes.shape({
    createTracker: PropTypes.func.isRequired,
    applyCommand: PropTypes.func.isRequired,
    processFrame: PropTypes.func.isRequired,
  }).isRequired,
  /** Receives each event that `frameAnalyzer.processFrame` returns. */
  onEvent: PropTypes.func.isRequired,
  /** Receives a `CameraGeometry` before the first event, and whenever it changes. */
  onGeometry: PropTypes.func.isRequired,
  onError: PropTypes.func.isRequired,
  /** Receives `{sendCommand, focusAt, startRecording, stopRecording, cancelRecording}`. */
  ref: PropTypes.oneOfType([PropTypes.object, PropTypes.func]),
};

/** Plays a putt's clip under its overlay, with the scrubber and the playback controls. */

import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { useServices } from '../../context/RuntimeContext';
import useReplayPlayback from '../../hooks/useReplayPlayback';
import FrameReadout from './FrameReadout';
import FrameScrubber from './FrameScrubber';
import PlaybackControls from './PlaybackControls';
import { puttPropType } from './propTypes';
import ReplayStage from './ReplayStage';

function ReplayPlayer({ putt, uri = null, onError }) {
  const { VideoView } = useServices().video;
  const playback = useReplayPlayback(putt);
  const video = uri && (
    <VideoView
      style={StyleSheet.absoluteFill}
      uri={uri}
      onError={onError}
      {...playback.videoProps}
    />
  );
  return (
    <ReplayStage putt={putt} video={video} playback={playback}>
      <FrameReadout playback={playback}>
        <FrameScrubber putt={putt} playback={playback} />
      </FrameReadout>
      <PlaybackControls playback={playback} />
    </ReplayStage>
  );
}

ReplayPlayer.propTypes = {
  putt: puttPropType.isRequired,
  /** null shows the loading state. */
  uri: PropTypes.string,
  onError: PropTypes.func.isRequired,
};

export default ReplayPlayer;

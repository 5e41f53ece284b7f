/** Plays a clip, upright and cropped to cover the view. */

import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import Video from 'react-native-video';
import createSeeker from './createSeeker';
import videoViewPropTypes from './videoViewPropTypes';

const DISPLAY_FRAME_MS = 16;

function VideoView({
  style,
  uri,
  rate = 1,
  isPaused = false,
  onLoad,
  onProgress,
  onEnd,
  onError,
  ref,
}) {
  const videoRef = useRef(null);
  const source = useMemo(() => ({ uri }), [uri]);
  const [seeker] = useState(() =>
    createSeeker(positionMs => videoRef.current?.seek(positionMs / 1000)),
  );
  useImperativeHandle(ref, () => ({ seekTo: seeker.seekTo }), [seeker]);

  const reportProgress = ({ currentTime }) => {
    // During a seek the player can still report its previous position.
    if (!seeker.isSeeking()) {
      onProgress?.({ positionMs: 1000 * currentTime });
    }
  };

  return (
    <Video
      ref={videoRef}
      style={style}
      source={source}
      resizeMode="cover"
      rate={rate}
      paused={isPaused}
      // iOS measures the interval in media time, and Android in real time.
      progressUpdateInterval={Platform.OS === 'ios' ? DISPLAY_FRAME_MS * rate : DISPLAY_FRAME_MS}
      // Clips are silent, so playback leaves music, speech and tempo ticks alone.
      muted
      disableFocus
      disableAudioSessionManagement
      onLoad={({ duration }) => onLoad?.({ durationMs: 1000 * duration })}
      onProgress={reportProgress}
      onSeek={seeker.finishSeek}
      onEnd={onEnd}
      onError={({ error }) => onError?.(new Error(`Cannot play ${uri}.`, { cause: error }))}
    />
  );
}

VideoView.propTypes = videoViewPropTypes;

export default VideoView;

/** Plays a clip, upright and cropped to cover the view. */

import { useImperativeHandle, useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import Video from 'react-native-video';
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

  useImperativeHandle(
    ref,
    () => ({ seekTo: positionMs => videoRef.current.seek(positionMs / 1000) }),
    [],
  );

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
      onProgress={({ currentTime }) => onProgress?.({ positionMs: 1000 * currentTime })}
      onEnd={onEnd}
      onError={({ error }) => onError?.(new Error(`Cannot play ${uri}.`, { cause: error }))}
    />
  );
}

VideoView.propTypes = videoViewPropTypes;

export default VideoView;

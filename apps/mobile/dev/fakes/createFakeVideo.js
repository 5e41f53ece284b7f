/** The video service for the fake camera's recordings, which it redraws from their description. */

import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import videoViewPropTypes from '../../src/device/video/videoViewPropTypes';
import { getPositions } from '../scene/motions';
import ScenePicture from './camera/ScenePicture';
import { decodeRecording } from './camera/sceneRecording';

const DISPLAY_FRAME_MS = 16;

function loadRecording(uri) {
  try {
    return { recording: decodeRecording(uri) };
  } catch (error) {
    return { error };
  }
}

function FakeVideoView({ style, uri, rate = 1, isPaused = false, ref, ...callbacks }) {
  const { recording, error } = useMemo(() => loadRecording(uri), [uri]);
  const [positionMs, setPositionMs] = useState(0);
  const handlers = useRef(null);
  const hasEnded = positionMs >= recording?.durationMs;
  const isPlaying = Boolean(recording) && !isPaused && !hasEnded;

  useImperativeHandle(ref, () => ({ seekTo: setPositionMs }), []);

  useEffect(() => {
    handlers.current = { ...callbacks, onProgress: isPaused ? null : callbacks.onProgress };
  });

  useEffect(() => {
    if (error) {
      handlers.current.onError?.(error);
    } else {
      handlers.current.onLoad?.({ durationMs: recording.durationMs });
    }
  }, [recording, error]);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    let previousTickMs = Date.now();
    const timerId = setInterval(() => {
      const stepMs = rate * (Date.now() - previousTickMs);
      previousTickMs = Date.now();
      setPositionMs(previousMs => Math.min(previousMs + stepMs, recording.durationMs));
    }, DISPLAY_FRAME_MS);
    return () => clearInterval(timerId);
  }, [isPlaying, rate, recording]);

  useEffect(() => {
    if (positionMs > 0) {
      handlers.current.onProgress?.({ positionMs });
    }
    if (hasEnded) {
      handlers.current.onEnd?.();
    }
  }, [positionMs, hasEnded]);

  return (
    <View style={style} testID="video-view">
      {recording && (
        <ScenePicture
          settings={recording.settings}
          positions={getPositions(recording.tracks, recording.startTimestampMs + positionMs)}
        />
      )}
    </View>
  );
}

FakeVideoView.propTypes = videoViewPropTypes;

export default function createFakeVideo() {
  return { VideoView: FakeVideoView };
}

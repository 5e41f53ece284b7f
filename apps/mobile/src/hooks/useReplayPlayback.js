import { useMemo, useRef, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useSharedValue } from 'react-native-reanimated';
import clamp from '../domain/clamp';
import {
  createTimeline,
  getFrameIndex,
  getFrameTimeMs,
  PLAYBACK_RATES,
} from '../domain/replayTimeline';
import useIsAppActive from './useIsAppActive';

/**
 * Loops the stroke's window in the `VideoView` that receives `videoProps`. `frameIndex` is a
 * shared value, so a new frame renders nothing in the caller.
 */
export default function useReplayPlayback(putt) {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const videoRef = useRef(null);
  const frameIndex = useSharedValue(0);
  const [durationMs, setDurationMs] = useState(null);
  const [rate, setRate] = useState(PLAYBACK_RATES[0]);
  const [isPlaying, setIsPlaying] = useState(false);
  // A progress event can arrive between a pause and the render that applies it.
  const isPlayingRef = useRef(false);
  const timeline = useMemo(() => createTimeline(putt, durationMs), [putt, durationMs]);

  function changePlayState(isNowPlaying) {
    isPlayingRef.current = isNowPlaying;
    setIsPlaying(isNowPlaying);
  }

  function seekToFrame(index) {
    frameIndex.set(index);
    videoRef.current?.seekTo(getFrameTimeMs(timeline, index));
  }

  function pauseAtFrame(index) {
    const clampedIndex = clamp(index, 0, timeline.frameCount - 1);
    if (isPlayingRef.current || clampedIndex !== frameIndex.get()) {
      changePlayState(false);
      seekToFrame(clampedIndex);
    }
  }

  function startPlayback(clip) {
    setDurationMs(clip.durationMs);
    seekToFrame(0);
    changePlayState(true);
  }

  function advanceToFrame(index) {
    if (!isPlayingRef.current) {
      return;
    }
    if (index >= timeline.frameCount) {
      seekToFrame(0);
    } else {
      frameIndex.set(Math.max(index, 0));
    }
  }

  return {
    timeline,
    frameIndex,
    isLoaded: durationMs !== null,
    isPlaying,
    rate,
    setRate,
    pauseAtFrame,
    stepFrames: frameCount => pauseAtFrame(frameIndex.get() + frameCount),
    togglePlayback: () => (isPlaying ? pauseAtFrame(frameIndex.get()) : changePlayState(true)),
    videoProps: {
      ref: videoRef,
      rate,
      isPaused: !(isPlaying && isFocused && isAppActive),
      onLoad: startPlayback,
      onProgress: ({ positionMs }) => advanceToFrame(getFrameIndex(timeline, positionMs)),
      onEnd: () => advanceToFrame(timeline.frameCount),
    },
  };
}

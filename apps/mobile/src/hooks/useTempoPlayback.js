import { useEffect, useRef } from 'react';
import { useServices } from '../context/RuntimeContext';
import loadTempoPlayback from '../services/tempoPlayback';
import useSettings from './useSettings';
import useStableCallback from './useStableCallback';

/** Plays the user's tempo preset while `isPlaying`, and restarts when the preset changes. */
export default function useTempoPlayback({ isPlaying, isMuted = false, onTick, onError }) {
  const { audio } = useServices();
  const bpm = useSettings(settings => settings.tempoBpm);
  const ratio = useSettings(settings => settings.tempoRatio);
  const playbackRef = useRef(null);

  const reportTick = useStableCallback(tick => onTick?.(tick));
  const reportError = useStableCallback(error => onError(error));
  const startPlayback = useStableCallback(playback => {
    playbackRef.current = playback;
    playback.setMuted(isMuted);
    playback.startPlayback(reportTick);
  });

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    let isCancelled = false;
    loadTempoPlayback(audio, { bpm, ratio }).then(
      playback => (isCancelled ? playback.stopPlayback() : startPlayback(playback)),
      error => isCancelled || reportError(error),
    );
    return () => {
      isCancelled = true;
      playbackRef.current?.stopPlayback();
      playbackRef.current = null;
    };
  }, [audio, bpm, ratio, isPlaying, reportError, startPlayback]);

  useEffect(() => {
    playbackRef.current?.setMuted(isMuted);
  }, [isMuted]);
}

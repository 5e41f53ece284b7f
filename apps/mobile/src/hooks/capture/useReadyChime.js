import { useEffect, useState } from 'react';
import { useServices } from '../../context/RuntimeContext';
import createReadyChimeWav from '../../domain/capture/readyChimeWav';
import useIsAppActive from '../useIsAppActive';
import useSettings from '../useSettings';

// The audio service plays loops, so the sound is released in the silence after the notes.
const PLAYBACK_DURATION_MS = 1500;

/** Returns the function that plays the re-arm chime. It is silent unless the voice is muted. */
export default function useReadyChime() {
  const { audio } = useServices();
  const isVoiceEnabled = useSettings(settings => settings.isVoiceEnabled);
  const isAppActive = useIsAppActive();
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    if (!isPlaying || !isAppActive) {
      return undefined;
    }
    // The screen still shows the armed state when the sound cannot be loaded.
    const soundPromise = audio.loadSound(createReadyChimeWav()).catch(() => null);
    soundPromise.then(sound => sound?.playLoop());
    const timerId = setTimeout(() => setIsPlaying(false), PLAYBACK_DURATION_MS);
    return () => {
      clearTimeout(timerId);
      setIsPlaying(false);
      soundPromise.then(sound => sound?.releaseSound());
    };
  }, [audio, isAppActive, isPlaying]);

  return () => setIsPlaying(!isVoiceEnabled);
}

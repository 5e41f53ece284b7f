import { useEffect, useRef } from 'react';
import { useServices } from '../../context/RuntimeContext';
import createReadyChimeWav from '../../domain/capture/readyChimeWav';
import useSettings from '../useSettings';

/** Returns the function that plays the re-arm chime. It is silent unless the voice is muted. */
export default function useReadyChime() {
  const { audio } = useServices();
  const isVoiceEnabled = useSettings(settings => settings.isVoiceEnabled);
  const soundPromiseRef = useRef(null);

  useEffect(() => {
    if (isVoiceEnabled) {
      return undefined;
    }
    // The screen still shows the armed state when the sound cannot be loaded.
    const soundPromise = audio.loadSound(createReadyChimeWav()).catch(() => null);
    soundPromiseRef.current = soundPromise;
    return () => {
      soundPromiseRef.current = null;
      soundPromise.then(sound => sound?.releaseSound());
    };
  }, [audio, isVoiceEnabled]);

  return () => soundPromiseRef.current?.then(sound => sound?.playOnce());
}

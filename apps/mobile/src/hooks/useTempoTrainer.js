import { useEffect, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSharedValue } from 'react-native-reanimated';
import { useServices } from '../context/RuntimeContext';
import useIsAppActive from './useIsAppActive';
import useSettings from './useSettings';
import useTempoPlayback from './useTempoPlayback';
import useToast from './useToast';

const HAPTIC_STRENGTHS = { start: 'light', top: 'medium', impact: 'heavy' };

/**
 * Runs the trainer's ticks and haptics until it is stopped, left or sent to the background.
 * `cycleStartTime` is a shared value: when the current cycle began, on the clock of `Date.now`.
 */
export default function useTempoTrainer() {
  const { t } = useTranslation('tempo');
  const { haptics, keepAwake } = useServices();
  const showToast = useToast();
  const isSoundEnabled = useSettings(settings => settings.isTempoSoundEnabled);
  const areHapticsEnabled = useSettings(settings => settings.isTempoHapticsEnabled);
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isPlaying, setIsPlaying] = useState(false);
  const cycleStartTime = useSharedValue(null);

  if (isPlaying && !(isFocused && isAppActive)) {
    setIsPlaying(false);
  }

  useTempoPlayback({
    isPlaying,
    isMuted: !isSoundEnabled,
    onTick(tick) {
      cycleStartTime.set(tick.cycleStartTime);
      if (areHapticsEnabled && tick.kind in HAPTIC_STRENGTHS) {
        haptics.triggerImpact(HAPTIC_STRENGTHS[tick.kind]);
      }
    },
    onError() {
      setIsPlaying(false);
      showToast({ tone: 'error', message: t('playbackError') });
    },
  });

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    // The screen's auto-lock would send the app to the background, which stops the trainer.
    keepAwake.activateKeepAwake();
    return () => {
      keepAwake.deactivateKeepAwake();
      cycleStartTime.set(null);
    };
  }, [cycleStartTime, isPlaying, keepAwake]);

  return { isPlaying, cycleStartTime, togglePlayback: () => setIsPlaying(!isPlaying) };
}

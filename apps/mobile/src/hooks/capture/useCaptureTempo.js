import { useTranslation } from 'react-i18next';
import { isTracking } from '../../domain/capture/captureSelectors';
import useSettings from '../useSettings';
import useTempoPlayback from '../useTempoPlayback';
import useToast from '../useToast';

const AUDIBLE_STATUSES = ['armed', 'recording'];

/**
 * Plays the tempo ticks while the golfer is over the ball. Between putts they are muted, not
 * stopped, because loading them writes a large file. A haptic would shake the camera.
 */
export default function useCaptureTempo(capture) {
  const { t } = useTranslation('tempo');
  const showToast = useToast();
  const isEnabled = useSettings(settings => settings.isCaptureTempoEnabled);
  const updateSettings = useSettings(settings => settings.updateSettings);

  useTempoPlayback({
    isPlaying: isEnabled && isTracking(capture),
    isMuted: !AUDIBLE_STATUSES.includes(capture.status),
    onError() {
      updateSettings({ isCaptureTempoEnabled: false });
      showToast({ tone: 'error', message: t('playbackError') });
    },
  });

  return { isEnabled, toggleTempo: () => updateSettings({ isCaptureTempoEnabled: !isEnabled }) };
}

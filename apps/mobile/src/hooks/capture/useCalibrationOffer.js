import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useSettings from '../useSettings';

/**
 * Decides when a session asks how far a putt rolled: in the user's first session, on request, and
 * when the selected surface has no calibration at this frame rate. It asks until it is closed.
 */
export default function useCalibrationOffer({ isRequested }) {
  const { t } = useTranslation('voice');
  const settings = useSettings();
  const [isDue] = useState(isRequested || !settings.hasOfferedCalibration);
  const [isClosed, setIsClosed] = useState(false);
  const wasSpokenRef = useRef(false);

  return {
    isOfferedFor(putt) {
      const isRateMissing = settings.surfaceName !== null && !putt.isCalibrated;
      return !isClosed && (isDue || isRateMissing);
    },

    /** Adds the offer to the session's first spoken result only. */
    appendSpokenOffer(resultText) {
      if (!isDue || wasSpokenRef.current) {
        return resultText;
      }
      wasSpokenRef.current = true;
      settings.updateSettings({ hasOfferedCalibration: true });
      return `${resultText} ${t('calibrationOffer')}`;
    },

    closeOffer: () => setIsClosed(true),
  };
}

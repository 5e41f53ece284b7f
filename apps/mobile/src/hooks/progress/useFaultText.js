import { useTranslation } from 'react-i18next';
import { DISTANCE_BANDS } from '../../domain/coachingRules';
import { formatNumber } from '../../i18n/createFormatter';
import useFormatter from '../useFormatter';
import useSettings from '../useSettings';

const BIAS_SIDES = { bias_left: 'left', bias_right: 'right' };

/** Returns the functions that put a coaching report's faults and distance bands into words. */
export default function useFaultText() {
  const { t } = useTranslation('coaching');
  const { formatTargetDistance } = useFormatter();
  const handedness = useSettings(settings => settings.handedness);

  function formatBand(band) {
    const min = formatTargetDistance(DISTANCE_BANDS.medium.minM);
    const max = formatTargetDistance(DISTANCE_BANDS.medium.maxM);
    return t(`bands.${band}`, { min: min.value, max: max.value, unit: max.unit });
  }

  function formatTitle({ code }) {
    const side = BIAS_SIDES[code];
    if (!side) {
      return t(`faults.${code}.title`);
    }
    return t(`session:tendency.${side === handedness ? 'push' : 'pull'}.${side}`);
  }

  function formatEvidence({ code, evidence }) {
    const fractionDigits = code === 'tempo_spread' ? 2 : 1;
    return t(`faults.${code}.evidence`, {
      value: formatNumber(Math.abs(evidence.value), fractionDigits),
      reference: formatNumber(evidence.reference, fractionDigits),
    });
  }

  return { formatBand, formatTitle, formatEvidence };
}

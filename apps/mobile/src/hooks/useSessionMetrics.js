import { useTranslation } from 'react-i18next';
import { formatNumber } from '../i18n/createFormatter';
import useFormatter from './useFormatter';

/**
 * Formats the means and spreads of a summary with at least one analysed putt. Each metric is
 * `{label, value, unit, text, spread}`; `spread` is null for one putt. `offline` is a magnitude,
 * and also has `side`, which is null when the mean rounds to zero.
 */
export default function useSessionMetrics(summary) {
  const { t } = useTranslation('session');
  const { formatAngle, formatDistance, formatOffset, formatSpeed } = useFormatter();
  const { speedMps, startAngleDeg, distanceM, offlineCm } = summary;
  const hasSpread = summary.puttCount > 1;

  const formatMetric = (name, { mean, spread }, formatQuantity) => ({
    ...formatQuantity(mean),
    label: t(`metrics.${name}`),
    spread: hasSpread ? `± ${formatQuantity(spread).value}` : null,
  });
  const angle = formatAngle(startAngleDeg.mean);
  const offline = formatMetric('offline', offlineCm, formatOffset);
  const offlineSide = offlineCm.mean < 0 ? 'left' : 'right';

  return {
    speed: formatMetric('speed', speedMps, formatSpeed),
    angle: {
      label: t('metrics.angle'),
      value: angle,
      unit: '',
      text: angle,
      spread: hasSpread ? `± ${formatNumber(startAngleDeg.spread, 1)}` : null,
    },
    distance: formatMetric('distance', distanceM, formatDistance),
    offline: { ...offline, side: Number(offline.value) === 0 ? null : offlineSide },
  };
}

/** How each trend is drawn and worded. `field` names the figure in a day of `summarizeDays`. */

import { MISS_SIDE_COLORS } from '../../design-system/themes';
import { toDisplayValue } from '../../domain/units';
import { formatNumber } from '../../i18n/createFormatter';

export const getSide = signedValue => (signedValue < 0 ? 'left' : 'right');
export const getSideColor = signedValue => MISS_SIDE_COLORS[getSide(signedValue)];

export const TREND_METRICS = {
  speed: {
    field: 'speedSpreadMps',
    chartType: 'area',
    isSigned: false,
    minTickStep: 0.05,
    toChartValue: (spreadMps, units) => toDisplayValue(spreadMps, 'speed', units),
    formatTick: magnitude => formatNumber(magnitude, 2),
    formatMagnitude: (spreadMps, { formatSpeed }) => formatSpeed(spreadMps).value,
    formatHeadline(spreadMps, { formatSpeed }) {
      const { value, unit } = formatSpeed(spreadMps);
      return { value: `±${value}`, unit };
    },
  },
  offline: {
    field: 'meanOfflineCm',
    chartType: 'bar',
    isSigned: true,
    minTickStep: 1,
    toChartValue: (offlineCm, units) => toDisplayValue(offlineCm, 'offset', units),
    formatTick: String,
    formatMagnitude: (offlineCm, { formatOffset }) => formatOffset(offlineCm).text,
    formatHeadline: (offlineCm, { formatOffset }) => formatOffset(offlineCm),
  },
  angle: {
    field: 'meanStartAngleDeg',
    chartType: 'line',
    isSigned: true,
    minTickStep: 1,
    toChartValue: angleDeg => angleDeg,
    formatTick: magnitude => `${magnitude}°`,
    formatMagnitude: angleDeg => `${formatNumber(angleDeg, 1)}°`,
    formatHeadline: (angleDeg, { formatAngle }) => ({ value: formatAngle(angleDeg), unit: '' }),
  },
};

/** Returns whether `value` is displayed as zero, and therefore has no side and is no change. */
export function isDisplayedAsZero(metric, value, formatter) {
  return Number.parseFloat(metric.formatMagnitude(Math.abs(value), formatter)) === 0;
}

/** Returns a point for each of `days` that has the metric, with `value` in the displayed unit. */
export function listChartPoints(metric, days, formatter) {
  function getColor(value) {
    if (!metric.isSigned) {
      return 'primary';
    }
    return isDisplayedAsZero(metric, value, formatter)
      ? MISS_SIDE_COLORS.onLine
      : getSideColor(value);
  }
  return days
    .filter(day => day[metric.field] !== null)
    .map(day => ({
      dayIndex: day.dayIndex,
      value: metric.toChartValue(day[metric.field], formatter.units),
      color: getColor(day[metric.field]),
    }));
}

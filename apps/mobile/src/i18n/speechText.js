/** Measurements as text-to-speech reads them, with units in words. */

import { getMissSide } from '../domain/puttMetrics';

/** Turns a formatter's quantity, such as `formatOffset(12)`, into "12 centimetres". */
export function formatSpokenQuantity(t, { value, unitName }) {
  return t(`voice:units.${unitName}`, { count: Number(value) });
}

/** Returns "7.3 centimetres right" or "On line". */
function formatSpokenOffline(t, formatter, offlineCm) {
  const amount = formatSpokenQuantity(t, formatter.formatOffset(offlineCm));
  return t(`common:directionSpoken.${getMissSide(offlineCm)}`, { amount });
}

/** The distance is reliable only on a calibrated surface, so elsewhere the speed is spoken. */
export function formatSpokenResult(t, formatter, putt) {
  const pace = putt.isCalibrated
    ? formatter.formatTargetDistance(putt.distanceM)
    : formatter.formatSpeed(putt.speedMps);
  return t('voice:result', {
    line: formatSpokenOffline(t, formatter, putt.offlineCm),
    pace: formatSpokenQuantity(t, pace),
  });
}

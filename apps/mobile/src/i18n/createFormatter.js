/** Formats measurements and dates in the user's language and units. */

import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';
import { DISPLAY_UNITS, toDisplayValue } from '../domain/units';

const DATE_LOCALES = { en: enGB, ko };
const MINUS_SIGN = '\u2212';

/** Formats `number` with a typographic minus sign; a value that rounds to zero has no sign. */
export function formatNumber(number, fractionDigits, positiveSign = '') {
  const digits = Math.abs(number).toFixed(fractionDigits);
  if (Number(digits) === 0) {
    return digits;
  }
  return `${number < 0 ? MINUS_SIGN : positiveSign}${digits}`;
}

export function formatSignedNumber(number, fractionDigits) {
  return formatNumber(number, fractionDigits, '+');
}

/** Formats a measured ratio of backstroke time to forward time. */
export function formatTempoRatio(ratio) {
  return `${formatNumber(ratio, 1)} : 1`;
}

export default function createFormatter({ t, language, units }) {
  /** @returns {{value: string, unit: string, unitName: string, text: string}} */
  function formatQuantity(storedValue, quantity, fractionDigits) {
    const value = formatNumber(toDisplayValue(storedValue, quantity, units), fractionDigits);
    const unitName = DISPLAY_UNITS[units][quantity].name;
    const unit = t(`units.${unitName}`);
    return { value, unit, unitName, text: `${value} ${unit}` };
  }

  /** @param {'full' | 'monthDay' | 'monthYear' | 'weekday' | 'weekdayInitial' | 'time'} style */
  function formatDate(date, style = 'full') {
    return format(date, t(`datePatterns.${style}`), { locale: DATE_LOCALES[language] });
  }

  return {
    units,
    formatDate,
    formatSpeed: speedMps => formatQuantity(speedMps, 'speed', 2),
    formatDistance: distanceM => formatQuantity(distanceM, 'distance', units === 'metric' ? 2 : 1),
    formatTargetDistance: distanceM => formatQuantity(distanceM, 'distance', 1),
    formatAngle: angleDeg => `${formatSignedNumber(angleDeg, 1)}°`,
    formatStimp: stimpFt => String(Number(stimpFt.toFixed(1))),

    /** Formats the magnitude of a miss; from 10 units it has no decimal. */
    formatOffset(offsetCm) {
      const magnitudeCm = Math.abs(offsetCm);
      const hasDecimal = Number(toDisplayValue(magnitudeCm, 'offset', units).toFixed(1)) < 10;
      return formatQuantity(magnitudeCm, 'offset', hasDecimal ? 1 : 0);
    },

    /** Returns "Today", "Yesterday" or the date. */
    formatDay(date) {
      if (isToday(date)) {
        return t('today');
      }
      if (isYesterday(date)) {
        return t('yesterday');
      }
      return formatDate(date, isThisYear(date) ? 'monthDay' : 'full');
    },
  };
}

/** Conversion between stored metric values and the user's units, and parsing of typed numbers. */

import { METRES_PER_FOOT } from './puttMetrics';

/** For each unit system and quantity: the displayed unit, and its size in the stored unit. */
export const DISPLAY_UNITS = {
  metric: {
    speed: { name: 'mps', size: 1 },
    distance: { name: 'm', size: 1 },
    offset: { name: 'cm', size: 1 },
  },
  imperial: {
    speed: { name: 'mph', size: 0.44704 },
    distance: { name: 'ft', size: METRES_PER_FOOT },
    offset: { name: 'in', size: 2.54 },
  },
};

/** @param {'speed' | 'distance' | 'offset'} quantity Stored in m/s, m and cm respectively. */
export function toDisplayValue(storedValue, quantity, units) {
  return storedValue / DISPLAY_UNITS[units][quantity].size;
}

export function toStoredValue(displayValue, quantity, units) {
  return displayValue * DISPLAY_UNITS[units][quantity].size;
}

/**
 * Parses a non-negative number typed with a decimal point or comma.
 * @returns {number | null} null when `text` is not such a number.
 */
export function parseDecimal(text) {
  const normalized = text
    .normalize('NFKC')
    .trim()
    .replace(/\s*[.,]\s*/, '.');
  return /^(\d+(\.\d*)?|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}

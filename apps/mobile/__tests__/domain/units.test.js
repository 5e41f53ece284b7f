import fc from 'fast-check';
import { parseDecimal, toDisplayValue, toStoredValue } from '../../src/domain/units';

describe('toDisplayValue', () => {
  it.each([
    ['speed', 2, 4.4739],
    ['distance', 3, 9.8425],
    ['offset', 5.4, 2.126],
  ])('converts a metric %s of %d to imperial', (quantity, storedValue, expected) => {
    expect(toDisplayValue(storedValue, quantity, 'imperial')).toBeCloseTo(expected, 3);
  });
});

describe('toStoredValue', () => {
  it('converts 10 ft to 3.048 m', () => {
    expect(toStoredValue(10, 'distance', 'imperial')).toBeCloseTo(3.048, 9);
  });
});

describe('parseDecimal', () => {
  it.each([
    ['3', 3],
    ['.5', 0.5],
    ['3,', 3],
    ['２．５', 2.5],
  ])('parses "%s"', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', 'abc', '1.2.3', '1,2,3', '1 5', '-1', '1e3', '0x10'])('rejects "%s"', text => {
    expect(parseDecimal(text)).toBeNull();
  });

  it('gives the same value for either separator and any padding', () => {
    const separators = fc.constantFrom('.', ',', ', ');
    const paddings = fc.constantFrom('', ' ', '\t', '\u00A0');
    fc.assert(
      fc.property(
        fc.nat(99),
        fc.nat(99),
        separators,
        paddings,
        (whole, fraction, separator, padding) => {
          const text = `${padding}${whole}${separator}${fraction}${padding}`;
          expect(parseDecimal(text)).toBe(Number(`${whole}.${fraction}`));
        },
      ),
      { seed: 1 },
    );
  });
});

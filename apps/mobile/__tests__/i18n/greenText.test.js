import createFormatter from '../../src/i18n/createFormatter';
import createI18n from '../../src/i18n/createI18n';
import { formatMissDistance } from '../../src/i18n/greenText';

describe('formatMissDistance', () => {
  it.each([
    [6, 'metric', '600 cm'],
    [0.5, 'imperial', '20 in'],
    [6, 'imperial', '19.7 ft'],
  ])('formats %d m in %s units as %s', (missDistanceM, units, expectedText) => {
    const formatter = createFormatter({ t: createI18n('en').t, language: 'en', units });

    expect(formatMissDistance(formatter, missDistanceM).text).toBe(expectedText);
  });
});

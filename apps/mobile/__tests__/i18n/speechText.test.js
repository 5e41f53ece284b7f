import createFormatter from '../../src/i18n/createFormatter';
import createI18n from '../../src/i18n/createI18n';
import { formatSpokenResult } from '../../src/i18n/speechText';

const PUTT = { offlineCm: -7.3, speedMps: 2.02, distanceM: 1 };

it.each([
  ['en', 'metric', false, '7.3 centimetres left. 2.02 metres per second.'],
  ['en', 'metric', true, '7.3 centimetres left. 1 metre.'],
  ['en', 'imperial', true, '2.9 inches left. 3.3 feet.'],
  ['ko', 'metric', false, '왼쪽 7.3센티미터. 초속 2.02미터.'],
])(
  'speaks %s with %s units in words (calibrated: %s)',
  (language, units, isCalibrated, expectedText) => {
    const { t } = createI18n(language);
    const formatter = createFormatter({ t, language, units });

    expect(formatSpokenResult(t, formatter, { ...PUTT, isCalibrated })).toBe(expectedText);
  },
);

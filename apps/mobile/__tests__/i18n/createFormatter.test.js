import createFormatter from '../../src/i18n/createFormatter';
import createI18n from '../../src/i18n/createI18n';

const buildFormatter = (language, units) =>
  createFormatter({ t: createI18n(language).t, language, units });

const metric = buildFormatter('en', 'metric');
const imperial = buildFormatter('en', 'imperial');

describe('createFormatter', () => {
  it('formats a speed in miles per hour', () => {
    expect(imperial.formatSpeed(2).text).toBe('4.47 mph');
  });

  it('formats a distance in feet', () => {
    expect(imperial.formatDistance(3.34).text).toBe('11.0 ft');
  });

  it.each([
    [1.44, '+1.4°'],
    [-1.26, '−1.3°'],
    [-0.04, '0.0°'],
  ])('formats an angle of %d as %s', (angleDeg, expected) => {
    expect(metric.formatAngle(angleDeg)).toBe(expected);
  });

  it.each([
    [-7.34, '7.3 cm'],
    [9.97, '10 cm'],
    [123.4, '123 cm'],
  ])('formats an offset of %d as %s', (offsetCm, expected) => {
    expect(metric.formatOffset(offsetCm).text).toBe(expected);
  });

  it('formats a date in Korean', () => {
    expect(buildFormatter('ko', 'metric').formatDate(new Date(2027, 0, 8))).toBe('2027년 1월 8일');
  });

  it.each([
    [new Date(2027, 0, 8, 0, 0), 'Today'],
    [new Date(2027, 0, 7, 23, 59), 'Yesterday'],
    [new Date(2027, 0, 2), '2 Jan'],
    [new Date(2026, 11, 31), '31 Dec 2026'],
  ])('names the day of %s as %s', (date, expected) => {
    jest.useFakeTimers({ now: new Date(2027, 0, 8, 0, 1) });

    expect(metric.formatDay(date)).toBe(expected);
  });
});

/** @jest-environment ./test/newYorkEnvironment.js */

import fc from 'fast-check';
import {
  computeImprovement,
  filterByTargetDistance,
  findNearestDay,
  listTargetDistances,
  listWindowDates,
  selectTrendPutts,
  summarizeDays,
} from '../../src/domain/trends';
import { buildPutt, buildSession } from '../../test/builders';

const NOON = '2026-06-10T12:00:00-04:00';

function summarizeWeek(now, puttFields, sessionFields) {
  const dates = listWindowDates(new Date(now), 7);
  const putts = puttFields.map(fields => buildPutt({ createdAt: now, ...fields }));
  const activity = [{ session: buildSession(sessionFields), putts }];
  return summarizeDays(selectTrendPutts(activity, dates), dates);
}

function countPuttsByDayIndex(now, timestamps) {
  const days = summarizeWeek(
    now,
    timestamps.map(createdAt => ({ createdAt })),
  );
  return Object.fromEntries(days.map(day => [day.dayIndex, day.puttCount]));
}

describe('listWindowDates', () => {
  it.each([
    ['23', '2026-03-09T00:30:00-04:00', ['2026-03-08T05:00:00.000Z', '2026-03-09T04:00:00.000Z']],
    ['25', '2026-11-02T23:30:00-05:00', ['2026-11-01T04:00:00.000Z', '2026-11-02T05:00:00.000Z']],
  ])('starts each day at local midnight across a %s-hour day', (_, now, expectedTimestamps) => {
    const dates = listWindowDates(new Date(now), 2);

    expect(dates.map(date => date.toISOString())).toEqual(expectedTimestamps);
  });
});

describe('day boundaries', () => {
  it('splits one session at local midnight', () => {
    const timestamps = ['2026-06-09T23:59:59.999-04:00', '2026-06-10T00:00:00-04:00'];

    expect(countPuttsByDayIndex(NOON, timestamps)).toEqual({ 5: 1, 6: 1 });
  });

  it('keeps an evening together across midnight UTC', () => {
    const timestamps = ['2026-06-09T23:59:00Z', '2026-06-10T00:01:00Z'];

    expect(countPuttsByDayIndex(NOON, timestamps)).toEqual({ 5: 2 });
  });

  it('excludes putts before the first day and after today', () => {
    const timestamps = [
      '2026-06-03T23:59:59.999-04:00',
      '2026-06-04T00:00:00-04:00',
      '2026-06-11T00:00:00-04:00',
    ];

    expect(countPuttsByDayIndex(NOON, timestamps)).toEqual({ 0: 1 });
  });

  it('ends the day after 23 hours when daylight saving starts', () => {
    const timestamps = [
      '2026-03-08T00:00:00-05:00',
      '2026-03-08T23:59:00-04:00',
      '2026-03-09T00:00:00-04:00',
    ];

    expect(countPuttsByDayIndex('2026-03-09T12:00:00-04:00', timestamps)).toEqual({ 5: 2, 6: 1 });
  });

  it('ends the day after 25 hours when daylight saving ends', () => {
    const timestamps = [
      '2026-11-01T00:00:00-04:00',
      '2026-11-01T23:59:00-05:00',
      '2026-11-02T00:00:00-05:00',
    ];

    expect(countPuttsByDayIndex('2026-11-02T12:00:00-05:00', timestamps)).toEqual({ 5: 2, 6: 1 });
  });

  it("puts a putt struck now on the window's last day at any time of year", () => {
    const dateArbitrary = fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2027-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(dateArbitrary, date => {
        const now = date.toISOString();
        expect(countPuttsByDayIndex(now, [now])).toEqual({ 6: 1 });
      }),
      { seed: 1 },
    );
  });
});

describe('summarizeDays', () => {
  it('computes the spread, the signed means and the mean absolute offline', () => {
    const [day] = summarizeWeek(NOON, [
      { speedMps: 1.8, startAngleDeg: -2, offlineCm: -10 },
      { speedMps: 2, startAngleDeg: 1, offlineCm: 4 },
      { speedMps: 2.2, startAngleDeg: 2.5, offlineCm: 12 },
    ]);

    expect(day).toMatchObject({
      puttCount: 3,
      speedSpreadMps: expect.closeTo(0.2, 9),
      meanStartAngleDeg: 0.5,
      meanOfflineCm: 2,
      meanAbsoluteOfflineCm: expect.closeTo(8.6667, 4),
    });
  });

  it('has no spread for a day with one putt', () => {
    expect(summarizeWeek(NOON, [{}])[0].speedSpreadMps).toBeNull();
  });

  it('has no point for a day with only failed putts', () => {
    expect(summarizeWeek(NOON, [{ status: 'failed' }])).toEqual([]);
  });
});

describe('selectTrendPutts', () => {
  it.each([{ kind: 'green' }, { drillType: 'ladder' }])('excludes a session with %j', fields => {
    expect(summarizeWeek(NOON, [{}], fields)).toEqual([]);
  });

  it.each(['gate', 'streak'])('includes the %s drill', drillType => {
    expect(summarizeWeek(NOON, [{}], { drillType })).toHaveLength(1);
  });
});

describe('the target distance filter', () => {
  const putts = [10, 3, 3.048, 2].map(targetDistanceM => buildPutt({ targetDistanceM }));

  it('lists each displayed distance once, shortest first', () => {
    expect(listTargetDistances(putts, 'metric')).toEqual([2, 3, 10]);
  });

  it.each([
    ['metric', [[2], [3, 3.048], [10]]],
    ['imperial', [[2], [3], [3.048], [10]]],
  ])('groups the targets that look the same in %s units', (units, expectedGroups) => {
    const groups = listTargetDistances(putts, units).map(distanceM =>
      filterByTargetDistance(putts, distanceM, units).map(putt => putt.targetDistanceM),
    );

    expect(groups).toEqual(expectedGroups);
  });
});

describe('findNearestDay', () => {
  it.each([
    [-2, 1],
    [2.9, 1],
    [3.1, 5],
    [9, 5],
  ])('maps position %d to day %d', (dayIndex, expectedDayIndex) => {
    const days = [{ dayIndex: 1 }, { dayIndex: 5 }];

    expect(findNearestDay(days, dayIndex).dayIndex).toBe(expectedDayIndex);
  });
});

describe('computeImprovement', () => {
  const days = [null, -3, 1, 4].map((value, index) => ({
    date: new Date(2026, 5, index + 1),
    value,
  }));

  it('compares distances from zero, starting at the first day with a value', () => {
    expect(computeImprovement(days, days[2], 'value')).toEqual({
      baselineDate: days[1].date,
      improvement: 2,
    });
  });

  it('is negative for a value further from zero', () => {
    expect(computeImprovement(days, days[3], 'value').improvement).toBe(-1);
  });

  it.each([0, 1])('is null for day %d, which has nothing to compare', dayIndex => {
    expect(computeImprovement(days, days[dayIndex], 'value')).toBeNull();
  });
});

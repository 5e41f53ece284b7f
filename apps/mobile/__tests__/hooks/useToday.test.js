/** @jest-environment ./test/newYorkEnvironment.js */

import { act, renderHook } from '@testing-library/react-native';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import useToday from '../../src/hooks/useToday';
import changeAppState from '../../test/changeAppState';

jest.useFakeTimers();

describe('useToday', () => {
  it.each([
    [24, '2026-06-10T00:00:00-04:00', '2026-06-11T00:00:00-04:00'],
    [23, '2026-03-08T00:00:00-05:00', '2026-03-09T00:00:00-04:00'],
    [25, '2026-11-01T00:00:00-04:00', '2026-11-02T00:00:00-05:00'],
  ])('changes exactly at the end of a %d-hour day', (hourCount, today, tomorrow) => {
    jest.setSystemTime(new Date(today));
    const { result } = renderHook(useToday);

    act(() => jest.advanceTimersByTime(hoursToMilliseconds(hourCount) - 1));
    expect(result.current).toEqual(new Date(today));

    act(() => jest.advanceTimersByTime(1));
    expect(result.current).toEqual(new Date(tomorrow));
  });

  it('updates on return from the background, where timers do not run', async () => {
    jest.setSystemTime(new Date('2026-06-10T22:00:00-04:00'));
    const { result } = renderHook(useToday);
    await changeAppState('background');

    jest.setSystemTime(new Date('2026-06-12T08:00:00-04:00'));
    await changeAppState('active');

    expect(result.current).toEqual(new Date('2026-06-12T00:00:00-04:00'));
  });
});

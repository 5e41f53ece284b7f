import { useMemo, useState } from 'react';
import { isSameDay } from 'date-fns/isSameDay';
import {
  filterByDates,
  filterByTargetDistance,
  listTargetDistances,
  summarizeDays,
} from '../../domain/trends';
import useSettings from '../useSettings';

/**
 * Summarizes `putts` for each of `dates`, with a distance filter and one selected day. A choice
 * that has no putts any more gives way to all distances, or to the latest day.
 */
export default function useTrends(putts, dates) {
  const units = useSettings(settings => settings.units);
  const [chosenDistanceM, chooseDistance] = useState(null);
  const [chosenDate, setChosenDate] = useState(null);

  const { distancesM, distanceM, days } = useMemo(() => {
    const windowPutts = filterByDates(putts, dates);
    const options = listTargetDistances(windowPutts, units);
    const choice = options.includes(chosenDistanceM) ? chosenDistanceM : null;
    return {
      distancesM: options,
      distanceM: choice,
      days: summarizeDays(filterByTargetDistance(windowPutts, choice, units), dates),
    };
  }, [putts, dates, units, chosenDistanceM]);

  const chosenDay = chosenDate && days.find(day => isSameDay(day.date, chosenDate));
  return {
    distancesM,
    distanceM,
    chooseDistance,
    days,
    selectedDay: chosenDay ?? days[days.length - 1],
    selectDay: day => setChosenDate(day.date),
  };
}

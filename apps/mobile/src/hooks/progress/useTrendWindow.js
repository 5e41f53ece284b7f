import { useState } from 'react';
import { getMaxWindowDays, PREMIUM_WINDOW_DAYS } from '../../domain/trends';
import usePremium from '../usePremium';

/** The length of the charts' window. Choosing one beyond the user's tier offers Premium. */
export default function useTrendWindow() {
  const { isPremium, openPremiumSheet } = usePremium();
  const [chosenDays, setChosenDays] = useState(PREMIUM_WINDOW_DAYS);
  const maxWindowDays = getMaxWindowDays(isPremium);

  function chooseWindowDays(dayCount) {
    setChosenDays(dayCount);
    if (dayCount > maxWindowDays) {
      openPremiumSheet();
    }
  }

  return { windowDays: Math.min(chosenDays, maxWindowDays), maxWindowDays, chooseWindowDays };
}

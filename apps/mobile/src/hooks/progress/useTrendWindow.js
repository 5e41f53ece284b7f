import { useState } from 'react';
import { getMaxWindowDays, PREMIUM_WINDOW_DAYS } from '../../domain/trends';
import usePremium from '../usePremium';

/** The length of the charts' window. Choosing one beyond the user's tier offers Premium. */
export default function useTrendWindow() {
  const { isPremium, openPremiumSheet } = usePremium();
  const [chosenDays, setChosenDays] = useState(PREMIUM_WINDOW_DAYS);
  const maxWindowDays = getMaxWindowDays(isPremium);

  function chooseWindowDays(dayCount) {
    // On the free tier the choice stays at the longer window, so that an unlock shows it at once.
    setChosenDays(isPremium ? dayCount : PREMIUM_WINDOW_DAYS);
    if (dayCount > maxWindowDays) {
      openPremiumSheet();
    }
  }

  return { windowDays: Math.min(chosenDays, maxWindowDays), maxWindowDays, chooseWindowDays };
}

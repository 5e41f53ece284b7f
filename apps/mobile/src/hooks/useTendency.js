import { useTranslation } from 'react-i18next';
import { findTendency, MIN_TENDENCY_PUTT_COUNT, selectAnalysedPutts } from '../domain/statistics';
import useSettings from './useSettings';

/**
 * Describes the tendency of `putts` for the user's handedness.
 * @returns {{text: string, side: 'left' | 'right' | null}} `side` is null without a tendency.
 */
export default function useTendency(putts) {
  const { t } = useTranslation('session');
  const handedness = useSettings(settings => settings.handedness);
  const tendency = findTendency(putts, handedness);
  if (tendency) {
    return { text: t(`tendency.${tendency.kind}.${tendency.side}`), side: tendency.side };
  }
  const hasEnoughPutts = selectAnalysedPutts(putts).length >= MIN_TENDENCY_PUTT_COUNT;
  return { text: t(hasEnoughPutts ? 'tendency.none' : 'tendency.tooFewPutts'), side: null };
}

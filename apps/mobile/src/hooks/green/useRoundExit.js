import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { endRound } from '../../services/greenRounds';
import useToast from '../useToast';

/** The two ways out of Green play. Each takes the capture pipeline, which it stops first. */
export default function useRoundExit(round) {
  const { t } = useTranslation('green');
  const navigation = useNavigation();
  const { records } = useServices();
  const showToast = useToast();
  const [isExiting, setIsExiting] = useState(false);

  /** Ends the round and opens its summary; a round without putts is discarded. */
  async function finishRound(capture) {
    if (isExiting) {
      return;
    }
    setIsExiting(true);
    try {
      const isKept = await endRound(records, round);
      await capture.stopCapture();
      if (isKept) {
        navigation.replace('RoundSummary', { sessionId: round.sessionId });
      } else {
        navigation.popTo('Tabs');
      }
    } catch {
      setIsExiting(false);
      showToast({ tone: 'error', message: t('play.saveError') });
    }
  }

  /** Leaves the round in progress. */
  async function leaveRound(capture) {
    setIsExiting(true);
    await capture.stopCapture();
    navigation.popTo('Tabs');
  }

  return { isExiting, finishRound, leaveRound };
}

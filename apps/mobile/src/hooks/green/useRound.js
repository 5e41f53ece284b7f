import { useCallback, useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/RuntimeContext';
import { applyNewPutts, getNextLie, listLatestStrokes } from '../../domain/green/roundRules';
import { saveRound } from '../../services/greenRounds';
import useSettings from '../useSettings';

/**
 * Holds the round being played, and saves it after each putt. `nextLie` is null once it is over.
 * @param {{round: object, putts: object[], isSaved: boolean}} loadedRound Read once.
 */
export default function useRound(loadedRound) {
  const { records } = useServices();
  const customAim = useSettings(settings => settings.greenAim);
  const practiceDistanceM = useSettings(settings => settings.greenPracticeDistanceM);
  const [{ round, putts, isSaved }, setProgress] = useState(loadedRound);
  const [hasSaveError, setHasSaveError] = useState(false);

  const saveProgress = useCallback(async () => {
    try {
      await saveRound(records, round);
      setHasSaveError(false);
    } catch {
      setHasSaveError(true);
    }
  }, [records, round]);

  useEffect(() => {
    if (!isSaved) {
      saveProgress();
    }
  }, [isSaved, saveProgress]);

  const latestStrokes = useMemo(() => listLatestStrokes(round, putts), [round, putts]);
  const nextLie = useMemo(
    () => (round.state === 'in_progress' ? getNextLie(round, putts, practiceDistanceM) : null),
    [round, putts, practiceDistanceM],
  );

  function addPutt(putt) {
    setProgress(previous => {
      const allPutts = [...previous.putts, putt];
      const nextRound = applyNewPutts(previous.round, allPutts, customAim);
      return { round: nextRound, putts: allPutts, isSaved: false };
    });
  }

  return { round, latestStrokes, nextLie, addPutt, hasSaveError, retrySave: saveProgress };
}

import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import evaluateDrill from '../../domain/drills/evaluateDrill';
import { STREAK_DISTANCE_M } from '../../domain/drills/streak';
import { formatReadySpeech, formatResultSpeech } from '../../i18n/drillText';
import useCapture from '../capture/useCapture';
import useEndSession from '../capture/useEndSession';
import useFormatter from '../useFormatter';
import useSettings from '../useSettings';
import usePersonalBest from './usePersonalBest';

/** Captures a drill: scores and speaks each putt, and opens the summary after the last one. */
export default function useDrill({ drillType, sessionId }) {
  const { t } = useTranslation('drills');
  const formatter = useFormatter();
  const targetDistanceM = useSettings(settings => settings.targetDistanceM);
  const { bestScore } = usePersonalBest(drillType);
  const [putts, setPutts] = useState([]);
  const progress = useMemo(() => evaluateDrill(drillType, putts), [drillType, putts]);

  const capture = useCapture({
    sessionId,
    sessionFields: { kind: 'camera', drillType },
    targetDistanceM: drillType === 'streak' ? STREAK_DISTANCE_M : targetDistanceM,
    hasHole: drillType !== 'ladder',
    isHeld: progress.isFinished,
    readySpeech: formatReadySpeech(t, formatter, progress),
    getResultSpeech: () => formatResultSpeech(t, progress, bestScore),
  });
  // The options of `useCapture` depend on the putts that it returns. Copying them during the
  // render, not in an effect, updates the options before anything is spoken.
  if (capture.putts !== putts) {
    setPutts(capture.putts);
  }

  const endSession = useEndSession(capture);
  useEffect(() => {
    if (progress.isFinished) {
      endSession();
    }
  }, [progress.isFinished, endSession]);

  return { capture, progress, endSession };
}

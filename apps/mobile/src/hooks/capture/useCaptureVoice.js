import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { listVoiceCues } from '../../domain/capture/captureSelectors';
import { formatSpokenResult } from '../../i18n/speechText';
import useFormatter from '../useFormatter';
import useStableCallback from '../useStableCallback';
import useReadyChime from './useReadyChime';
import useSpeech from './useSpeech';

/** Speaks the transitions of `machine` that the golfer has to know about. */
export default function useCaptureVoice(machine, { putts, getResultSpeech, readySpeech }) {
  const { t } = useTranslation('voice');
  const formatter = useFormatter();
  const { speakText, isSpeaking } = useSpeech();
  const playReadyChime = useReadyChime();
  const previousRef = useRef(machine);

  function getCueText(cue) {
    if (cue === 'result') {
      const { putt } = machine;
      const text = formatSpokenResult(t, formatter, putt);
      return getResultSpeech ? getResultSpeech(putt, putts, text) : text;
    }
    return cue === 'ready' && readySpeech ? readySpeech : t(cue);
  }

  const speakCue = useStableCallback(cue => {
    const text = getCueText(cue);
    if (text) {
      speakText(text);
    }
    if (cue === 'ready') {
      playReadyChime();
    }
  });

  useEffect(() => {
    listVoiceCues(previousRef.current, machine).forEach(cue => speakCue(cue));
    previousRef.current = machine;
  }, [machine, speakCue]);

  return { isSpeaking };
}

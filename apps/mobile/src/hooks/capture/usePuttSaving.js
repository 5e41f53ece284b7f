import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../context/RuntimeContext';
import { computeStopDelayMs } from '../../domain/capture/recordingPolicy';
import createId from '../../services/createId';
import { deleteClipFiles, getClipName } from '../../services/records/clipFiles';
import useStableCallback from '../useStableCallback';

const selectOutcomeToSave = ({ machine }) => (machine.reason === 'saving' ? machine.outcome : null);

async function finishClip(recorder, puttId, { measurement }) {
  if (!measurement) {
    await recorder.cancelRecording();
    return null;
  }
  return recorder.saveClip({
    clipName: getClipName(puttId),
    delayMs: computeStopDelayMs(measurement),
  });
}

/** Stores the outcome and its clip whenever the machine enters `analysing.saving`. */
export default function usePuttSaving(store, { buildPutt, storePutt, onPuttStored }) {
  const { files } = useServices();
  const { dispatchEvent } = store.getState();
  const outcomeToSave = useStore(store, selectOutcomeToSave);
  // A retry stores the same putt again, because its recording can be finished only once.
  const draftRef = useRef(null);
  const saveRef = useRef(null);
  const reportPutt = useStableCallback(putt => onPuttStored?.(putt));

  async function createDraft(outcome) {
    const { recorder, geometry } = store.getState();
    const id = createId();
    const createdAt = new Date().toISOString();
    const clip = await finishClip(recorder, id, outcome);
    return { outcome, putt: { id, createdAt, ...buildPutt(outcome, { clip, geometry }) } };
  }

  const saveOutcome = useStableCallback(async outcome => {
    if (draftRef.current?.outcome !== outcome) {
      draftRef.current = await createDraft(outcome);
    }
    await storePutt(draftRef.current.putt).then(
      putt => {
        dispatchEvent({ type: 'puttStored', putt });
        reportPutt(putt);
      },
      () => dispatchEvent({ type: 'saveFailed' }),
    );
  });

  useEffect(() => {
    if (outcomeToSave) {
      saveRef.current = saveOutcome(outcomeToSave);
    }
  }, [outcomeToSave, saveOutcome]);

  function discardOutcome() {
    deleteClipFiles(files, [draftRef.current.putt.id]);
    dispatchEvent({ type: 'outcomeDiscarded' });
  }

  return { waitForSave: () => saveRef.current, discardOutcome };
}

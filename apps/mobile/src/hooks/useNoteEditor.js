import { useState } from 'react';
import { useServices } from '../context/RuntimeContext';
import { parseNote } from '../domain/sessionNote';

/**
 * Edits a session's note. `step` is `closed`, `editing`, `saving`, `saveError` or `confirming`,
 * which asks before changes are discarded.
 */
export default function useNoteEditor(session) {
  const { records } = useServices();
  const [step, setStep] = useState('closed');
  const [draft, setDraft] = useState('');
  const savedNote = session.note ?? '';
  const { note, length, isValid } = parseNote(draft);
  const hasChanges = note !== savedNote;

  function openEditor() {
    setDraft(savedNote);
    setStep('editing');
  }

  function requestClose() {
    if (step === 'confirming') {
      setStep('editing');
    } else {
      setStep(hasChanges ? 'confirming' : 'closed');
    }
  }

  async function saveNote() {
    setStep('saving');
    try {
      await records.updateSession(session.id, { note });
      setStep('closed');
    } catch {
      setStep('saveError');
    }
  }

  return {
    step,
    draft,
    length,
    isValid,
    hasChanges,
    setDraft,
    openEditor,
    requestClose,
    saveNote,
    resumeEditing: () => setStep('editing'),
    discardDraft: () => setStep('closed'),
  };
}

/** The note's editor. Closing it with changes shows a question in the same sheet. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import AppText from '../../design-system/components/AppText';
import BottomSheet from '../../design-system/components/BottomSheet';
import Button from '../../design-system/components/Button';
import ButtonRow from '../../design-system/components/ButtonRow';
import TextField from '../../design-system/components/TextField';
import { MAX_NOTE_LENGTH } from '../../domain/sessionNote';

function NoteSheet({ editor }) {
  const { t } = useTranslation('session');
  const { step, draft, length, isValid, hasChanges } = editor;
  const isConfirming = step === 'confirming';
  const saveError = step === 'saveError' ? t('note.saveError') : undefined;
  return (
    <BottomSheet
      isOpen={step !== 'closed'}
      isDraggable={!hasChanges}
      title={t(isConfirming ? 'note.discardTitle' : 'note.title')}
      onClose={editor.requestClose}
    >
      {isConfirming ? (
        <>
          <AppText color="textSecondary">{t('note.discardMessage')}</AppText>
          <ButtonRow hasEqualWidths>
            <Button variant="destructive" label={t('note.discard')} onPress={editor.discardDraft} />
            <Button label={t('note.keepEditing')} onPress={editor.resumeEditing} />
          </ButtonRow>
        </>
      ) : (
        <>
          <TextField
            autoFocus
            multiline
            label={t('note.prompt')}
            placeholder={t('note.placeholder')}
            value={draft}
            onChangeText={editor.setDraft}
            error={isValid ? saveError : t('note.tooLong', { maxLength: MAX_NOTE_LENGTH })}
          />
          <ButtonRow hasEqualWidths>
            <AppText variant="label" color={isValid ? 'textSecondary' : 'error'}>
              {`${length} / ${MAX_NOTE_LENGTH}`}
            </AppText>
            <Button
              label={t('common:save')}
              isDisabled={!isValid}
              isLoading={step === 'saving'}
              onPress={editor.saveNote}
            />
          </ButtonRow>
        </>
      )}
    </BottomSheet>
  );
}

NoteSheet.propTypes = {
  /** The result of `useNoteEditor`. */
  editor: PropTypes.object.isRequired,
};

export default NoteSheet;

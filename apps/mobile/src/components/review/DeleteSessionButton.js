/** Deletes a session with its putts and clips, after confirmation. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import ConfirmSheet from '../../design-system/components/ConfirmSheet';
import IconButton from '../../design-system/components/IconButton';
import useToast from '../../hooks/useToast';

function DeleteSessionButton({ sessionId, onDeleted }) {
  const { t } = useTranslation('session');
  const { records } = useServices();
  const showToast = useToast();
  const [step, setStep] = useState('closed');

  const deleteSession = async () => {
    setStep('deleting');
    try {
      await records.deleteSession(sessionId);
    } catch {
      setStep('error');
      return;
    }
    showToast({ message: t('delete.done') });
    onDeleted();
  };

  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('delete.action')}
        onPress={() => setStep('confirming')}
      />
      <ConfirmSheet
        isDestructive
        isOpen={step !== 'closed'}
        isLoading={step === 'deleting'}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        error={step === 'error' ? t('delete.error') : undefined}
        onConfirm={deleteSession}
        onCancel={() => setStep('closed')}
      />
    </>
  );
}

DeleteSessionButton.propTypes = {
  sessionId: PropTypes.string.isRequired,
  onDeleted: PropTypes.func.isRequired,
};

export default DeleteSessionButton;

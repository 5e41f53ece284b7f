/** Deletes a session with its putts and clips, after confirmation. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import ConfirmSheet from '../../design-system/components/ConfirmSheet';
import IconButton from '../../design-system/components/IconButton';
import useAsyncAction from '../../hooks/useAsyncAction';
import useToast from '../../hooks/useToast';

function DeleteSessionButton({ sessionId, onDeleted }) {
  const { t } = useTranslation('session');
  const { records } = useServices();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const deletion = useAsyncAction(async () => {
    await records.deleteSession(sessionId);
    showToast({ message: t('delete.done') });
    onDeleted();
  });

  const openConfirmation = () => {
    deletion.clearError();
    setIsConfirming(true);
  };

  return (
    <>
      <IconButton icon="trash-outline" label={t('delete.action')} onPress={openConfirmation} />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        isLoading={deletion.isRunning}
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        error={deletion.error ? t('delete.error') : undefined}
        onConfirm={deletion.runAction}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

DeleteSessionButton.propTypes = {
  sessionId: PropTypes.string.isRequired,
  onDeleted: PropTypes.func.isRequired,
};

export default DeleteSessionButton;

/** Confirms the deletion of the account, or of a guest's data. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import ConfirmSheet from '../../design-system/components/ConfirmSheet';
import useAccount from '../../hooks/useAccount';
import useAsyncAction from '../../hooks/useAsyncAction';
import useToast from '../../hooks/useToast';

function DeleteDataSheet({ onClose }) {
  const { t } = useTranslation('profile');
  const { api, records } = useServices();
  const { user, signOut, eraseAuxiliaryData } = useAccount();
  const showToast = useToast();
  const keyPrefix = user ? 'deleteAccount' : 'deleteGuestData';

  const { runAction, isRunning, error } = useAsyncAction(async () => {
    if (user) {
      await api.deleteAccount();
      await signOut({ userId: user.id, reason: 'account_deleted' });
    } else {
      await records.eraseGuestRecords();
      await eraseAuxiliaryData();
      onClose();
      showToast({ message: t('deleteGuestData.done') });
    }
  });

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      confirmLabel={t('common:delete')}
      error={error ? t(`${keyPrefix}.error`) : undefined}
      isLoading={isRunning}
      onConfirm={runAction}
      onCancel={onClose}
    />
  );
}

DeleteDataSheet.propTypes = {
  onClose: PropTypes.func.isRequired,
};

export default DeleteDataSheet;

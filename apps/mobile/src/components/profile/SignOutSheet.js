/** Confirms a sign-out, and says what happens to data that has not been uploaded. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../design-system/components/ConfirmSheet';
import useAccount from '../../hooks/useAccount';
import useAsyncAction from '../../hooks/useAsyncAction';
import useSyncStatus from '../../hooks/useSyncStatus';

function SignOutSheet({ onClose }) {
  const { t } = useTranslation('profile');
  const signOut = useAccount(account => account.signOut);
  const { uploads } = useSyncStatus();
  const { runAction, isRunning, error } = useAsyncAction(() => signOut());
  const isBackedUp =
    uploads && uploads.pendingRecordCount + uploads.pendingClipCount + uploads.rejectedCount === 0;

  return (
    <ConfirmSheet
      isOpen
      title={t('signOut.title')}
      message={t(isBackedUp ? 'signOut.backedUpMessage' : 'signOut.pendingMessage')}
      confirmLabel={t('signOut.label')}
      error={error ? t('storageError') : undefined}
      isLoading={isRunning}
      onConfirm={runAction}
      onCancel={onClose}
    />
  );
}

SignOutSheet.propTypes = {
  onClose: PropTypes.func.isRequired,
};

export default SignOutSheet;

/** Asks before going back ends a capture. A putt that is being measured is stored first. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import ConfirmSheet from '../../design-system/components/ConfirmSheet';
import { isMeasuring } from '../../domain/capture/captureSelectors';
import useLeaveGuard from '../../hooks/capture/useLeaveGuard';
import { capturePropType } from './propTypes';

function getMessageKey({ reason, putts }) {
  if (reason === 'saveFailed') {
    return 'end.unsavedMessage';
  }
  return putts.length > 0 ? 'end.message' : 'end.emptyMessage';
}

function EndSessionSheet({ capture, onEndSession }) {
  const { t } = useTranslation('capture');
  const { isConfirming, cancelLeave } = useLeaveGuard(capture.hasStarted);
  return (
    <ConfirmSheet
      isOpen={isConfirming}
      title={t('end.title')}
      message={t(getMessageKey(capture))}
      confirmLabel={t('end.action')}
      cancelLabel={t('end.cancel')}
      isLoading={isMeasuring(capture)}
      onCancel={cancelLeave}
      onConfirm={() => {
        cancelLeave();
        onEndSession();
      }}
    />
  );
}

EndSessionSheet.propTypes = {
  capture: capturePropType.isRequired,
  onEndSession: PropTypes.func.isRequired,
};

export default EndSessionSheet;

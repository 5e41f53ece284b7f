/** Warnings that do not stop capture: a low frame rate, low storage and a failed recording. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import Notice from '../../design-system/components/Notice';
import { isSlowMotionRate } from '../../domain/frameRate';
import { captureStorePropType } from './propTypes';

function CaptureNotices({ store, isClipMissing = false }) {
  const { t } = useTranslation('capture');
  const hasLowFrameRate = useStore(store, ({ fps }) => fps > 0 && !isSlowMotionRate(fps));
  const hasLowStorage = useStore(store, state => state.isStorageLow);
  return (
    <>
      {hasLowFrameRate && <Notice tone="warning" message={t('notice.lowFrameRate')} />}
      {hasLowStorage && <Notice tone="warning" message={t('notice.lowStorage')} />}
      {isClipMissing && !hasLowStorage && (
        <Notice tone="warning" message={t('notice.recordingFailed')} />
      )}
    </>
  );
}

CaptureNotices.propTypes = {
  store: captureStorePropType.isRequired,
  isClipMissing: PropTypes.bool,
};

export default CaptureNotices;

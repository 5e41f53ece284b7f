/** What is waiting to upload, what the server rejected, and a button to sync at once. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../design-system/components/Button';
import InlineError from '../../design-system/components/InlineError';
import ListRow from '../../design-system/components/ListRow';
import Notice from '../../design-system/components/Notice';
import useAsyncAction from '../../hooks/useAsyncAction';
import useFormatter from '../../hooks/useFormatter';

const NOTICE_TONES = { synced: 'success', retrying: 'warning', rejected: 'error' };

function SyncDetails({ status, uploads, onSync }) {
  const { t } = useTranslation('profile');
  const { formatDate, formatDay } = useFormatter();
  const { runAction, isRunning, error } = useAsyncAction(onSync);

  return (
    <>
      <Notice tone={NOTICE_TONES[status]} message={t(`sync.explanation.${status}`)} />
      <View>
        <ListRow
          icon="golf-outline"
          title={t('sync.pendingRecords')}
          value={String(uploads.pendingRecordCount)}
        />
        <ListRow
          icon="videocam-outline"
          title={t('sync.pendingClips')}
          value={String(uploads.pendingClipCount)}
        />
        {uploads.rejections.map(({ uploadType, id, date, code }) => (
          <ListRow
            key={`${uploadType}/${id}`}
            icon="alert-circle-outline"
            color="error"
            title={t(`sync.uploadTypes.${uploadType}`, {
              date: `${formatDay(date)} ${formatDate(date, 'time')}`,
            })}
            subtitle={t([`sync.rejections.${code}`, 'sync.rejections.unknown'])}
          />
        ))}
      </View>
      {error && <InlineError message={t('storageError')} />}
      <Button
        label={t('sync.syncNow')}
        isDisabled={status === 'offline'}
        isLoading={isRunning}
        onPress={runAction}
      />
    </>
  );
}

SyncDetails.propTypes = {
  status: PropTypes.string.isRequired,
  uploads: PropTypes.object.isRequired,
  onSync: PropTypes.func.isRequired,
};

export default SyncDetails;

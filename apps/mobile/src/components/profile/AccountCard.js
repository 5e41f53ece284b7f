/** The signed-in account and its sync status. Pressing it opens the details. */

import { useState } from 'react';
import { isToday } from 'date-fns/isToday';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import BottomSheet from '../../design-system/components/BottomSheet';
import Card from '../../design-system/components/Card';
import Icon from '../../design-system/components/Icon';
import PressableScale from '../../design-system/components/PressableScale';
import { spacing } from '../../design-system/spacing';
import useFormatter from '../../hooks/useFormatter';
import useSyncStatus from '../../hooks/useSyncStatus';
import Avatar from './Avatar';
import SyncDetails from './SyncDetails';

const STATUS_ICONS = {
  offline: { name: 'cloud-offline', color: 'textSecondary' },
  retrying: { name: 'warning', color: 'primaryText' },
  uploadingRecords: { name: 'cloud-upload', color: 'textSecondary' },
  syncing: { name: 'sync', color: 'textSecondary' },
  rejected: { name: 'alert-circle', color: 'error' },
  waitingForWifi: { name: 'wifi', color: 'textSecondary' },
  uploadingClips: { name: 'cloud-upload', color: 'textSecondary' },
  synced: { name: 'cloud-done', color: 'success' },
};

const STATUS_COUNT_FIELDS = {
  uploadingRecords: 'pendingRecordCount',
  rejected: 'rejectedCount',
  waitingForWifi: 'pendingClipCount',
  uploadingClips: 'pendingClipCount',
};

const styles = StyleSheet.create({
  row: { padding: spacing.md, flexDirection: 'row', alignItems: 'center', gap: spacing.dense },
  status: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
});

function AccountCard({ email }) {
  const { t } = useTranslation('profile');
  const { formatDate } = useFormatter();
  const { status, uploads, lastSyncedAt, retryRejections } = useSyncStatus();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const statusText = t(`sync.status.${status}`, {
    count: uploads?.[STATUS_COUNT_FIELDS[status]],
    time: lastSyncedAt && formatDate(lastSyncedAt, isToday(lastSyncedAt) ? 'time' : 'monthDay'),
  });

  return (
    <Card padding="none">
      <PressableScale testID="account-card" onPress={() => setIsSheetOpen(true)} style={styles.row}>
        <Avatar email={email} />
        <View style={styles.fill}>
          <AppText variant="headline" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
          <View testID={`sync-status-${status}`} style={styles.status}>
            <Icon size={16} {...STATUS_ICONS[status]} />
            <AppText variant="bodySmall" color="textSecondary" style={styles.fill}>
              {statusText}
            </AppText>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </PressableScale>
      {uploads && (
        <BottomSheet
          isOpen={isSheetOpen}
          eyebrow={email}
          title={t('sync.title')}
          onClose={() => setIsSheetOpen(false)}
        >
          <SyncDetails status={status} uploads={uploads} onSync={retryRejections} />
        </BottomSheet>
      )}
    </Card>
  );
}

AccountCard.propTypes = {
  email: PropTypes.string.isRequired,
};

export default AccountCard;

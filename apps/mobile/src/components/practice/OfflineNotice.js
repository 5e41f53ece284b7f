/** Tells a signed-in user without a connection that practice goes on and uploads later. */

import { useTranslation } from 'react-i18next';
import Notice from '../../design-system/components/Notice';
import useSyncStatus from '../../hooks/useSyncStatus';

export default function OfflineNotice() {
  const { t } = useTranslation('practice');
  const { status } = useSyncStatus();
  return status === 'offline' && <Notice icon="cloud-offline-outline" message={t('offline')} />;
}

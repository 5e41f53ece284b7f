/** The newest sessions. */

import { useTranslation } from 'react-i18next';
import AdSlot from '../../components/premium/AdSlot';
import NoSessionsState from '../../components/progress/NoSessionsState';
import RecentSessions from '../../components/progress/RecentSessions';
import LoadErrorState from '../../design-system/components/LoadErrorState';
import Screen from '../../design-system/components/Screen';
import SkeletonLoader from '../../design-system/components/SkeletonLoader';
import TitleHeader from '../../design-system/components/TitleHeader';
import useRecordQuery from '../../hooks/useRecordQuery';

const listRecentSessions = records => records.listSessionPage({ limit: 3 });

export default function ProgressHomeScreen() {
  const { t } = useTranslation('progress');
  const { data, status, reload } = useRecordQuery(listRecentSessions);

  function renderContent() {
    if (status === 'error') {
      return <LoadErrorState onRetry={reload} />;
    }
    if (!data) {
      return <SkeletonLoader heights={[132, 132, 132]} />;
    }
    if (data.sessions.length === 0) {
      return <NoSessionsState />;
    }
    return (
      <>
        <RecentSessions sessions={data.sessions} />
        <AdSlot />
      </>
    );
  }

  return (
    <Screen testID="progress-home" header={<TitleHeader title={t('title')} />}>
      {renderContent()}
    </Screen>
  );
}

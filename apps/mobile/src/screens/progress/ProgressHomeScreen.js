/** Trends, the stroke analysis's main finding, and the newest sessions. */

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import StrokeAnalysisCard from '../../components/coaching/StrokeAnalysisCard';
import AdSlot from '../../components/premium/AdSlot';
import NoSessionsState from '../../components/progress/NoSessionsState';
import RecentSessions from '../../components/progress/RecentSessions';
import TrendSection from '../../components/progress/TrendSection';
import LoadErrorState from '../../design-system/components/LoadErrorState';
import Screen from '../../design-system/components/Screen';
import SegmentedControl from '../../design-system/components/SegmentedControl';
import SkeletonLoader from '../../design-system/components/SkeletonLoader';
import TitleHeader from '../../design-system/components/TitleHeader';
import { FREE_WINDOW_DAYS, PREMIUM_WINDOW_DAYS } from '../../domain/trends';
import usePracticePutts from '../../hooks/progress/usePracticePutts';
import useTrendWindow from '../../hooks/progress/useTrendWindow';
import useRecordQuery from '../../hooks/useRecordQuery';

const RECENT_SESSION_COUNT = 3;

const listRecentSessions = records => records.listSessionPage({ limit: RECENT_SESSION_COUNT });

export default function ProgressHomeScreen() {
  const { t } = useTranslation('progress');
  const { windowDays, maxWindowDays, chooseWindowDays } = useTrendWindow();
  const { putts, dates, ...puttQuery } = usePracticePutts();
  const sessionQuery = useRecordQuery(listRecentSessions);
  const chartDates = useMemo(() => dates.slice(-windowDays), [dates, windowDays]);
  const sessions = sessionQuery.data?.sessions;
  const failedQueries = [puttQuery, sessionQuery].filter(query => query.status === 'error');

  function renderContent() {
    if (failedQueries.length > 0) {
      return <LoadErrorState onRetry={() => failedQueries.forEach(query => query.reload())} />;
    }
    if (!putts || !sessions) {
      return <SkeletonLoader heights={[134, 154, 134, 74, 188]} />;
    }
    if (sessions.length === 0) {
      return <NoSessionsState />;
    }
    return (
      <>
        <TrendSection putts={putts} dates={chartDates} />
        <StrokeAnalysisCard putts={putts} windowDays={maxWindowDays} />
        <RecentSessions sessions={sessions} />
        <AdSlot />
      </>
    );
  }

  const header = (
    <TitleHeader title={t('title')}>
      <SegmentedControl
        label={t('window.label')}
        options={[FREE_WINDOW_DAYS, PREMIUM_WINDOW_DAYS].map(dayCount => ({
          value: dayCount,
          label: t('window.days', { dayCount }),
          isLocked: dayCount > maxWindowDays,
        }))}
        value={windowDays}
        onChange={chooseWindowDays}
      />
    </TitleHeader>
  );

  return (
    <Screen testID="progress-home" header={header}>
      {renderContent()}
    </Screen>
  );
}

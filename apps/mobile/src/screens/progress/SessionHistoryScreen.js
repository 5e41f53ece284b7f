/** Every session, newest first, on the free tier too. */

import { useNavigation } from '@react-navigation/native';
import { isSameMonth } from 'date-fns/isSameMonth';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import NoSessionsState from '../../components/progress/NoSessionsState';
import SessionHistoryItem from '../../components/progress/SessionHistoryItem';
import { SESSION_ROW_HEIGHT } from '../../components/progress/SessionRow';
import LoadErrorState from '../../design-system/components/LoadErrorState';
import NavigationHeader from '../../design-system/components/NavigationHeader';
import Screen from '../../design-system/components/Screen';
import SkeletonLoader from '../../design-system/components/SkeletonLoader';
import { spacing } from '../../design-system/spacing';
import useSessionHistory from '../../hooks/progress/useSessionHistory';
import useToday from '../../hooks/useToday';

const RENDERED_VIEWPORT_COUNT = 5;

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});

export default function SessionHistoryScreen() {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const today = useToday();
  const { sessions, hasNextPage, status, reload, loadNextPage } = useSessionHistory();

  const renderSession = ({ item: session, index }) => (
    <SessionHistoryItem
      // The memoized item says "Today" or "Yesterday", which changes at midnight.
      key={today.getTime()}
      session={session}
      hasMonthHeading={
        index === 0 || !isSameMonth(session.startedAt, sessions[index - 1].startedAt)
      }
    />
  );

  function renderFooter() {
    if (status === 'error') {
      return <LoadErrorState onRetry={reload} />;
    }
    if (!sessions || hasNextPage) {
      return <SkeletonLoader heights={Array(3).fill(SESSION_ROW_HEIGHT)} />;
    }
    return sessions.length === 0 ? <NoSessionsState /> : null;
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('sessions.title')} onLeave={navigation.goBack} />}
    >
      <FlatList
        testID="session-history"
        data={sessions}
        renderItem={renderSession}
        ListFooterComponent={renderFooter()}
        onEndReached={loadNextPage}
        windowSize={RENDERED_VIEWPORT_COUNT}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

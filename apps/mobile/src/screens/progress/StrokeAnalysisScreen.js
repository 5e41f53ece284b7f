/** What to work on, and the evidence, over the longest window of the user's tier. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import StrokeAnalysis from '../../components/coaching/StrokeAnalysis';
import ListCard from '../../design-system/components/ListCard';
import ListRow from '../../design-system/components/ListRow';
import LoadErrorState from '../../design-system/components/LoadErrorState';
import NavigationHeader from '../../design-system/components/NavigationHeader';
import Screen from '../../design-system/components/Screen';
import SkeletonLoader from '../../design-system/components/SkeletonLoader';
import { PREMIUM_WINDOW_DAYS } from '../../domain/trends';
import usePracticePutts from '../../hooks/progress/usePracticePutts';
import usePremium from '../../hooks/usePremium';

export default function StrokeAnalysisScreen() {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const { isPremium, openPremiumSheet } = usePremium();
  const { putts, windowDays, status, reload } = usePracticePutts();

  function renderContent() {
    if (status === 'error') {
      return <LoadErrorState onRetry={reload} />;
    }
    if (!putts) {
      return <SkeletonLoader heights={[96, 180, 150]} />;
    }
    return (
      <>
        <StrokeAnalysis putts={putts} windowDays={windowDays} />
        {!isPremium && (
          <ListCard>
            <ListRow
              icon="lock-closed-outline"
              title={t('upgrade.title', { dayCount: PREMIUM_WINDOW_DAYS })}
              subtitle={t('upgrade.message')}
              hasChevron
              onPress={openPremiumSheet}
            />
          </ListCard>
        )}
      </>
    );
  }

  return (
    <Screen
      testID="stroke-analysis"
      header={
        <NavigationHeader
          title={t('title')}
          subtitle={t('window', { dayCount: windowDays })}
          onLeave={navigation.goBack}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}

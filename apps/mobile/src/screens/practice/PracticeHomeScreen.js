/** The Practice tab: today's session, the target distance, the green speed and Start session. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DrillsSection from '../../components/drills/DrillsSection';
import GettingStartedCard from '../../components/practice/GettingStartedCard';
import OfflineNotice from '../../components/practice/OfflineNotice';
import OpenSessionCard from '../../components/practice/OpenSessionCard';
import StimpControl from '../../components/practice/StimpControl';
import TargetDistanceCard from '../../components/practice/TargetDistanceCard';
import TodayCard from '../../components/practice/TodayCard';
import AdSlot from '../../components/premium/AdSlot';
import BottomActionBar from '../../design-system/components/BottomActionBar';
import Button from '../../design-system/components/Button';
import LoadErrorState from '../../design-system/components/LoadErrorState';
import Screen from '../../design-system/components/Screen';
import SkeletonLoader from '../../design-system/components/SkeletonLoader';
import TitleHeader from '../../design-system/components/TitleHeader';
import useAccount from '../../hooks/useAccount';
import usePracticeHome from '../../hooks/usePracticeHome';
import useSettings from '../../hooks/useSettings';

const SKELETON_HEIGHTS = [240];

export default function PracticeHomeScreen() {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  const isSignedIn = useAccount(account => account.user !== null);
  const targetDistanceM = useSettings(settings => settings.targetDistanceM);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const { data, status, reload, endSession } = usePracticeHome();
  const { today, resumableSession, hasHistory } = data ?? {};

  function resumeSession({ id, drillType }) {
    if (drillType) {
      navigation.navigate('Drill', { drillType, resumeSessionId: id });
    } else {
      navigation.navigate('Capture', { resumeSessionId: id });
    }
  }

  const header = (
    <TitleHeader title={t('title')}>
      <StimpControl onCalibrate={() => navigation.navigate('Capture', { shouldCalibrate: true })} />
    </TitleHeader>
  );

  const footer = (
    <BottomActionBar>
      <Button
        testID="start-session"
        icon="play"
        label={t('start')}
        onPress={() => navigation.navigate('Capture')}
      />
    </BottomActionBar>
  );

  return (
    <Screen testID="practice-home" header={header} footer={footer}>
      {isSignedIn && <OfflineNotice />}
      {status === 'loading' && <SkeletonLoader heights={SKELETON_HEIGHTS} />}
      {status === 'error' && <LoadErrorState onRetry={reload} />}
      {resumableSession && (
        <OpenSessionCard
          startedAt={resumableSession.startedAt}
          onResume={() => resumeSession(resumableSession)}
          onEnd={() => endSession(resumableSession)}
        />
      )}
      {today && (
        <TodayCard
          putts={today.putts}
          onPress={() => navigation.navigate('SessionSummary', { sessionId: today.session.id })}
        />
      )}
      {status === 'ready' && !today && <GettingStartedCard hasSteps={!hasHistory} />}
      <TargetDistanceCard
        distanceM={targetDistanceM}
        onChange={distanceM => updateSettings({ targetDistanceM: distanceM })}
      />
      <DrillsSection />
      <AdSlot />
    </Screen>
  );
}

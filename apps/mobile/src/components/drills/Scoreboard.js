/** The live score, with the verdict on `shownPutt`, or else the goal of the next putt. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import MetricValue from '../../design-system/components/MetricValue';
import { spacing } from '../../design-system/spacing';
import useIsShortScreen from '../../hooks/useIsShortScreen';
import useFormatter from '../../hooks/useFormatter';
import { formatGoal, formatScoreUnit, formatVerdict } from '../../i18n/drillText';
import { puttPropType } from '../review/propTypes';
import AttemptMarks from './AttemptMarks';
import { progressPropType } from './propTypes';

const styles = StyleSheet.create({
  card: { paddingVertical: 10, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});

function Scoreboard({ progress, shownPutt = null }) {
  const { t } = useTranslation('drills');
  const formatter = useFormatter();
  const isShortScreen = useIsShortScreen();
  const hasRoomForMarks = !(isShortScreen && shownPutt);
  const { drillType, attempts, score, runLength = score, remainingCount, isFinished } = progress;
  const attempt = attempts.find(({ puttId }) => puttId === shownPutt?.id);
  const prompt =
    shownPutt?.status === 'failed' ? t('failedPutt') : formatGoal(t, formatter, progress);
  const captionParts = [
    score > runLength ? t('streak.longestRun', { score }) : t(`${drillType}.name`),
    !isFinished && t(`${drillType}.remaining`, { count: remainingCount }),
  ];

  return (
    <Card testID="drill-scoreboard" variant="turf" padding="horizontal" style={styles.card}>
      <View style={styles.row}>
        <View accessible style={styles.texts}>
          <AppText variant="label" color="onTurfMuted">
            {captionParts.filter(Boolean).join(' · ')}
          </AppText>
          <AppText
            variant={isShortScreen ? 'headline' : 'title2'}
            color={attempt?.outcome === 'hit' ? 'success' : 'onOverlay'}
          >
            {attempt ? formatVerdict(t, drillType, attempt) : prompt}
          </AppText>
        </View>
        <MetricValue
          testID="drill-live-score"
          size={isShortScreen ? 40 : 48}
          value={runLength}
          unit={formatScoreUnit(t, drillType)}
          color="onOverlay"
          unitColor="onTurfMuted"
        />
      </View>
      {hasRoomForMarks && <AttemptMarks progress={progress} isLive />}
    </Card>
  );
}

Scoreboard.propTypes = {
  progress: progressPropType.isRequired,
  shownPutt: puttPropType,
};

export default Scoreboard;

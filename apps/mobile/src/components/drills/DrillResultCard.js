/** A drill session's score against the personal best, and each of its attempts. */

import { useMemo } from 'react';
import PropTypes from 'prop-types';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Chip from '../../design-system/components/Chip';
import MetricValue from '../../design-system/components/MetricValue';
import { spacing } from '../../design-system/spacing';
import compareWithBest from '../../domain/drills/compareWithBest';
import evaluateDrill from '../../domain/drills/evaluateDrill';
import usePersonalBest from '../../hooks/drills/usePersonalBest';
import { formatScoreUnit } from '../../i18n/drillText';
import { puttsPropType, sessionPropType } from '../review/propTypes';
import AttemptChart from './AttemptChart';
import AttemptMarks from './AttemptMarks';

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  scoreRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  playAgain: { marginTop: spacing.sm },
});

function PersonalBestChip({ session, score }) {
  const { t } = useTranslation('drills');
  const { bestScore } = usePersonalBest(session.drillType, session.id);
  const comparison = session.endedAt && compareWithBest(score, bestScore);
  if (comparison) {
    return <Chip variant="success" icon="trophy" label={t(`best.${comparison}`)} />;
  }
  return (
    bestScore > 0 && (
      <Chip variant="tonal" icon="trophy-outline" label={t('best.short', { score: bestScore })} />
    )
  );
}

PersonalBestChip.propTypes = {
  session: sessionPropType.isRequired,
  score: PropTypes.number.isRequired,
};

function DrillResultCard({ session, putts }) {
  const { t } = useTranslation('drills');
  const navigation = useNavigation();
  const { drillType, endedAt } = session;
  const progress = useMemo(() => evaluateDrill(drillType, putts), [drillType, putts]);
  const { attempts, score, maxScore, isFinished } = progress;

  return (
    <Card testID="drill-result" variant="overlay" style={styles.card}>
      <AppText role="heading" variant="headline">
        {t(`${drillType}.title`)}
        {!isFinished && (
          <AppText variant="label" color="onOverlayMuted">
            {` · ${t(endedAt ? 'endedEarly' : 'inProgress')}`}
          </AppText>
        )}
      </AppText>
      <View style={styles.scoreRow}>
        <MetricValue
          testID="drill-score"
          size={64}
          value={score}
          unit={formatScoreUnit(t, drillType)}
        />
        <PersonalBestChip session={session} score={score} />
      </View>
      {attempts.length > 0 && maxScore !== null && <AttemptChart progress={progress} />}
      <AttemptMarks progress={progress} />
      {Boolean(endedAt) && (
        <Button
          variant="tonal"
          icon="refresh"
          label={t('playAgain')}
          isCompact
          onPress={() => navigation.replace('Drill', { drillType })}
          style={styles.playAgain}
        />
      )}
    </Card>
  );
}

DrillResultCard.propTypes = {
  /** Must have a `drillType`. */
  session: sessionPropType.isRequired,
  putts: puttsPropType.isRequired,
};

export default DrillResultCard;

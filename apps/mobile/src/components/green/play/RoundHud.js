/** The lie and the score above the green. */

import { memo } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../../design-system/components/Card';
import { radii, spacing } from '../../../design-system/spacing';
import { fixedColors } from '../../../design-system/themes';
import { HOLE_COUNT } from '../../../domain/green/createRound';
import { countPutts, summarizeStrokes } from '../../../domain/green/roundStatistics';
import { describeSlope } from '../../../domain/green/strokes';
import useFormatter from '../../../hooks/useFormatter';
import { FALL_ARROWS, formatMeanMiss } from '../../../i18n/greenText';
import { liePropType, roundPropType, strokePropType } from '../propTypes';
import StatisticsRow from '../StatisticsRow';

const styles = StyleSheet.create({
  segments: { marginTop: spacing.sm, flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: fixedColors.onOverlay },
  current: { backgroundColor: fixedColors.ballTrace },
  remaining: { opacity: 0.22 },
});

/** While the ball rolls, the score leaves out the outcome that the round already holds. */
function RoundHud({ round, lie, strokes, isRolling }) {
  const { t } = useTranslation('green');
  const formatter = useFormatter();
  const { slopePct, fall } = describeSlope(lie);
  const slopeLabel =
    fall === 'uphill' || fall === 'downhill'
      ? t(`falls.${fall}`)
      : `${t('slope')} ${FALL_ARROWS[fall] ?? ''}`;
  const lieStatistics = [
    { name: 'distance', label: t('distance'), ...formatter.formatTargetDistance(lie.distanceM) },
    { name: 'slope', label: slopeLabel, value: slopePct.toFixed(1), unit: '%' },
  ];

  if (round.mode === 'practice') {
    const { holedCount, puttCount, meanMissM } = summarizeStrokes(
      isRolling ? strokes.slice(0, -1) : strokes,
    );
    const statistics = [
      ...lieStatistics,
      { name: 'holed', label: t('result.holed'), value: holedCount, unit: `/\u00A0${puttCount}` },
      { name: 'mean-miss', label: t('meanMiss'), ...formatMeanMiss(formatter, meanMissM) },
    ];
    return (
      <Card variant="overlay" padding="dense">
        <StatisticsRow statistics={statistics} size={28} />
      </Card>
    );
  }

  const puttCount = isRolling
    ? countPutts(round.holes.slice(0, lie.holeNumber - 1)) + lie.puttNumber
    : countPutts(round.holes);
  const statistics = [
    { name: 'hole', label: t('hole'), value: lie.holeNumber, unit: `/\u00A0${HOLE_COUNT}` },
    ...lieStatistics,
    { name: 'score', label: t('totalPutts'), value: puttCount },
  ];
  return (
    <Card variant="overlay" padding="dense">
      <StatisticsRow statistics={statistics} size={30} />
      <View style={styles.segments}>
        {round.holes.map(({ number }) => (
          <View
            key={number}
            style={[
              styles.segment,
              number === lie.holeNumber && styles.current,
              number > lie.holeNumber && styles.remaining,
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

RoundHud.propTypes = {
  round: roundPropType.isRequired,
  lie: liePropType.isRequired,
  strokes: PropTypes.arrayOf(strokePropType).isRequired,
  isRolling: PropTypes.bool.isRequired,
};

export default memo(RoundHud);

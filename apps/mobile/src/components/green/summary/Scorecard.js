/** The 18 holes with their distance, slope and putts, and the total. */

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Card from '../../../design-system/components/Card';
import Divider from '../../../design-system/components/Divider';
import createThemedStyles from '../../../design-system/createThemedStyles';
import { radii, spacing } from '../../../design-system/spacing';
import { HOLE_DISTANCE_RANGE_M } from '../../../domain/green/createRound';
import { countHolePutts, summarizeRound } from '../../../domain/green/roundStatistics';
import useFormatter from '../../../hooks/useFormatter';
import { FALL_ARROWS } from '../../../i18n/greenText';
import { DENSE_TEXT_PROPS } from '../../denseText';
import { holePropType, roundPropType } from '../propTypes';
import ScoreMark from './ScoreMark';

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  row: { minHeight: 24, paddingHorizontal: spacing.md, flexDirection: 'row', alignItems: 'center' },
  headerRow: { minHeight: 32 },
  totalRow: { minHeight: 40, gap: spacing.sm },
  stripedRow: { backgroundColor: isDark ? colors.surfaceMuted : colors.background },
  numberCell: { width: '13%' },
  distanceCell: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  distance: { minWidth: 48, fontVariant: ['tabular-nums'] },
  barTrack: { flex: 1, marginLeft: spacing.sm, marginRight: spacing.md },
  bar: { height: 4, borderRadius: radii.full, backgroundColor: colors.turf400 },
  slopeCell: { minWidth: '22%', fontVariant: ['tabular-nums'] },
  scoreCell: { minWidth: '14%', alignItems: 'center' },
  halves: { flex: 1 },
  note: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}));

function describeScore(t, hole) {
  const putts = t('common:puttCount', { count: countHolePutts(hole) });
  if (hole.holed) {
    return putts;
  }
  return hole.puttIds.length === 0 ? t('summary.notPlayed') : t('summary.notHoled', { putts });
}

function HoleRow({ hole }) {
  const styles = useStyles();
  const { t } = useTranslation('green');
  const distance = useFormatter().formatTargetDistance(hole.distanceM).text;
  const fall = hole.slopePct === 0 ? 'flat' : hole.slopeSide;
  const slope = `${hole.slopePct.toFixed(1)}%`;
  const score = describeScore(t, hole);
  return (
    <View
      accessible
      testID="scorecard-row"
      aria-label={t('summary.holeRow', {
        number: hole.number,
        distance,
        fall: t(`falls.${fall}`),
        slope,
        score,
      })}
      style={[styles.row, hole.number % 2 === 1 && styles.stripedRow]}
    >
      <AppText variant="label" style={styles.numberCell}>
        {hole.number}
      </AppText>
      <View style={styles.distanceCell}>
        <AppText variant="bodySmall" align="right" style={styles.distance}>
          {distance}
        </AppText>
        <View style={styles.barTrack}>
          <View
            style={[
              styles.bar,
              { width: `${(100 * hole.distanceM) / HOLE_DISTANCE_RANGE_M.max}%` },
            ]}
          />
        </View>
      </View>
      <AppText variant="bodySmall" color="textSecondary" style={styles.slopeCell}>
        {fall === 'flat' ? t('falls.flat') : `${FALL_ARROWS[fall]} ${slope}`}
      </AppText>
      <View style={styles.scoreCell}>
        <ScoreMark hole={hole} testID="scorecard-score" />
      </View>
    </View>
  );
}

HoleRow.propTypes = {
  hole: holePropType.isRequired,
};

function Scorecard({ round }) {
  const styles = useStyles();
  const { t } = useTranslation('green');
  const summary = summarizeRound(round);
  const captionProps = { variant: 'caption', color: 'textSecondary', ...DENSE_TEXT_PROPS };
  return (
    <Card padding="none">
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <AppText {...captionProps} style={styles.numberCell}>
          {t('hole')}
        </AppText>
        <AppText {...captionProps} style={styles.distanceCell}>
          {t('distance')}
        </AppText>
        <AppText {...captionProps} style={styles.slopeCell}>
          {t('slope')}
        </AppText>
        <View style={styles.scoreCell}>
          <AppText {...captionProps}>{t('putts')}</AppText>
        </View>
      </View>
      {round.holes.map(hole => (
        <HoleRow key={hole.number} hole={hole} />
      ))}
      <Divider />
      <View accessible style={[styles.row, styles.totalRow]}>
        <AppText variant="label">{t('summary.total')}</AppText>
        <AppText {...captionProps} align="right" style={styles.halves}>
          {t('summary.halves', summary)}
        </AppText>
        <View style={styles.scoreCell}>
          <AppText testID="scorecard-total" variant="headline">
            {summary.puttCount}
          </AppText>
        </View>
      </View>
      {round.holes.some(hole => hole.puttIds.length > 0 && !hole.holed) && (
        <AppText {...captionProps} style={styles.note}>
          {t('summary.notHoledNote')}
        </AppText>
      )}
    </Card>
  );
}

Scorecard.propTypes = {
  round: roundPropType.isRequired,
};

export default Scorecard;

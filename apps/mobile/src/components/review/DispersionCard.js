/** A session's tendency, dispersion plot, means and spreads. It needs one analysed putt. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import { radii, spacing } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';
import useSessionMetrics from '../../hooks/useSessionMetrics';
import { DOT_COLORS } from './DispersionMarks';
import DispersionPlot from './DispersionPlot';
import { puttsPropType, summaryPropType } from './propTypes';
import SessionFigure from './SessionFigure';
import TendencyLabel from './TendencyLabel';

const MIN_FOUR_COLUMN_WIDTH = 370;

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md, paddingVertical: spacing.dense },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 1.5,
    borderColor: fixedColors.turf800,
    borderRadius: radii.full,
  },
  metrics: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.dense,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.dense,
    columnGap: spacing.xs,
  },
  halfWidth: { width: '48%' },
});

function DispersionCard({ putts, summary }) {
  const { t } = useTranslation('session');
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width / fontScale < MIN_FOUR_COLUMN_WIDTH;
  const metrics = useSessionMetrics(summary);
  return (
    <Card padding="none">
      <View style={styles.heading}>
        <TendencyLabel role="heading" variant="title1" putts={putts} />
        <View style={styles.legend}>
          {Object.entries(summary.sideCounts).map(([side, puttCount]) => (
            <View key={side} style={styles.legendItem}>
              <View style={[styles.dot, { backgroundColor: DOT_COLORS[side] }]} />
              <AppText variant="bodySmall" color="textSecondary">
                {t(`sideCount.${side}`, { puttCount })}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <DispersionPlot putts={putts} />
      <View style={styles.metrics}>
        {Object.entries(metrics).map(([name, metric]) => (
          <SessionFigure
            key={name}
            name={name}
            figure={metric}
            caption={metric.spread}
            style={hasTwoColumns ? styles.halfWidth : undefined}
          />
        ))}
      </View>
    </Card>
  );
}

DispersionCard.propTypes = {
  putts: puttsPropType.isRequired,
  summary: summaryPropType.isRequired,
};

export default DispersionCard;

/** The coaching tip, and the stroke's tempo when it was measured. */

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Icon from '../../../design-system/components/Icon';
import ListCard from '../../../design-system/components/ListCard';
import MetricValue from '../../../design-system/components/MetricValue';
import createThemedStyles from '../../../design-system/createThemedStyles';
import { radii, spacing } from '../../../design-system/spacing';
import { formatTempoRatio } from '../../../i18n/createFormatter';
import { puttPropType } from '../../review/propTypes';

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    paddingVertical: spacing.dense,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  tempoRow: { flexWrap: 'wrap' },
  phases: { flexGrow: 1, minWidth: 136, marginLeft: spacing.sm, gap: spacing.xs },
  pair: { flexDirection: 'row', justifyContent: 'space-between', gap: 3 },
  bar: { height: 6, borderRadius: radii.full, backgroundColor: colors.secondary },
  forwardBar: { backgroundColor: colors.primary },
  tip: { flex: 1 },
}));

function StrokeCard({ putt: { backstrokeMs, forwardMs, tip } }) {
  const styles = useStyles();
  const { t } = useTranslation('capture');
  return (
    <ListCard>
      {Boolean(tip) && (
        <View style={styles.row}>
          <Icon name="bulb" size={20} color="primaryText" />
          <AppText testID="result-tip" variant="label" style={styles.tip}>
            {t(tip)}
          </AppText>
        </View>
      )}
      {Boolean(backstrokeMs && forwardMs) && (
        <View accessible testID="result-tempo" style={[styles.row, styles.tempoRow]}>
          <AppText variant="label" color="textSecondary">
            {t('result.tempo')}
          </AppText>
          <MetricValue size={24} value={formatTempoRatio(backstrokeMs / forwardMs)} />
          <View style={styles.phases}>
            <View style={styles.pair}>
              <View style={[styles.bar, { flex: backstrokeMs }]} />
              <View style={[styles.bar, styles.forwardBar, { flex: forwardMs }]} />
            </View>
            <View style={styles.pair}>
              <AppText variant="caption" color="textSecondary">
                {t('result.backstroke', { durationMs: backstrokeMs })}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {`${forwardMs} ${t('common:units.ms')}`}
              </AppText>
            </View>
          </View>
        </View>
      )}
    </ListCard>
  );
}

StrokeCard.propTypes = {
  putt: puttPropType.isRequired,
};

export default StrokeCard;

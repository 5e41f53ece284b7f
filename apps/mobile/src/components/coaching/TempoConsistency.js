/** The mean and the spread of the ratio of backstroke time to forward time. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import MetricValue from '../../design-system/components/MetricValue';
import { spacing } from '../../design-system/spacing';
import { MIN_EVIDENCE_PUTT_COUNT } from '../../domain/coachingRules';
import { formatNumber, formatTempoRatio } from '../../i18n/createFormatter';
import { profilePropType } from './propTypes';

const styles = StyleSheet.create({
  figures: { marginTop: spacing.dense, flexDirection: 'row', gap: spacing.md },
  figure: { flex: 1, gap: spacing.xs },
});

function TempoConsistency({ profile }) {
  const { t } = useTranslation('coaching');
  const { tempoPuttCount, meanTempoRatio, tempoRatioSd } = profile;
  const missingCount = MIN_EVIDENCE_PUTT_COUNT - tempoPuttCount;

  const renderFigure = (value, label) => (
    <View accessible style={styles.figure}>
      <MetricValue value={value} />
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </View>
  );

  return (
    <Card testID="tempo-consistency">
      <AppText role="heading" variant="bodyStrong">
        {t('tempo.title')}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {missingCount > 0
          ? t('tempo.strokesNeeded', { count: missingCount })
          : t('tempo.description', { strokeCount: tempoPuttCount })}
      </AppText>
      {missingCount <= 0 && (
        <View style={styles.figures}>
          {renderFigure(formatTempoRatio(meanTempoRatio), t('tempo.mean'))}
          {renderFigure(`±${formatNumber(tempoRatioSd, 2)}`, t('tempo.spread'))}
        </View>
      )}
    </Card>
  );
}

TempoConsistency.propTypes = {
  profile: profilePropType.isRequired,
};

export default TempoConsistency;

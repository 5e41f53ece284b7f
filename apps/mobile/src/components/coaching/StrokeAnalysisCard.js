/** The analysis's main finding on Progress. It opens the full analysis. */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import Icon from '../../design-system/components/Icon';
import PressableScale from '../../design-system/components/PressableScale';
import { spacing } from '../../design-system/spacing';
import useFaultText from '../../hooks/progress/useFaultText';
import useStrokeAnalysis from '../../hooks/progress/useStrokeAnalysis';
import { puttsPropType } from '../review/propTypes';
import SourceIcon from './SourceIcon';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.dense },
  texts: { flex: 1, gap: 2 },
});

function StrokeAnalysisCard({ putts, windowDays }) {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const { formatTitle } = useFaultText();
  const { report, fallbackReason } = useStrokeAnalysis(putts, windowDays);

  function getFinding() {
    if (report.puttsNeeded > 0) {
      return t('puttsNeeded.title', { count: report.puttsNeeded });
    }
    return report.faults.length > 0 ? formatTitle(report.faults[0]) : t('noFaults.title');
  }

  return (
    <PressableScale
      testID="stroke-analysis-card"
      onPress={() => navigation.navigate('StrokeAnalysis')}
    >
      <Card variant="overlay" style={styles.card}>
        <SourceIcon isRuleBased={Boolean(fallbackReason)} />
        <View style={styles.texts}>
          <AppText variant="caption" color="onOverlayMuted">
            {`${t('title')} · ${t(fallbackReason ? 'source.rules' : 'source.model')}`}
          </AppText>
          <AppText variant="headline" color="onOverlay">
            {getFinding()}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={18} color="onOverlayMuted" />
      </Card>
    </PressableScale>
  );
}

StrokeAnalysisCard.propTypes = {
  putts: puttsPropType.isRequired,
  windowDays: PropTypes.number.isRequired,
};

export default StrokeAnalysisCard;

/** Says how many more putts the analysis needs. */

import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import MetricValue from '../../design-system/components/MetricValue';
import { spacing } from '../../design-system/spacing';
import ProportionBar from './ProportionBar';

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});

function PuttsNeededCard({ puttCount, puttsNeeded, windowDays }) {
  const { t } = useTranslation('coaching');
  const navigation = useNavigation();
  const requiredCount = puttCount + puttsNeeded;
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="title2">
        {t('puttsNeeded.title', { count: puttsNeeded })}
      </AppText>
      <MetricValue value={puttCount} unit={`/ ${requiredCount}`} size={56} />
      <ProportionBar segments={[{ fraction: puttCount / requiredCount, color: 'primary' }]} />
      <AppText variant="bodySmall" color="textSecondary">
        {t('puttsNeeded.message', { requiredCount, dayCount: windowDays })}
      </AppText>
      <Button label={t('progress:startPractice')} onPress={() => navigation.navigate('Practice')} />
    </Card>
  );
}

PuttsNeededCard.propTypes = {
  puttCount: PropTypes.number.isRequired,
  puttsNeeded: PropTypes.number.isRequired,
  windowDays: PropTypes.number.isRequired,
};

export default PuttsNeededCard;

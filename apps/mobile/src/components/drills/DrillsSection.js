/** The drills on Practice home. */

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import SectionHeader from '../../design-system/components/SectionHeader';
import { spacing } from '../../design-system/spacing';
import { DRILL_TYPES } from '../../domain/drills/evaluateDrill';
import DrillCard from './DrillCard';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});

export default function DrillsSection() {
  const { t } = useTranslation('drills');
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader title={t('title')} />
      <View style={styles.row}>
        {DRILL_TYPES.map(drillType => (
          <DrillCard
            key={drillType}
            drillType={drillType}
            onPress={() => navigation.navigate('Drill', { drillType })}
          />
        ))}
      </View>
    </>
  );
}

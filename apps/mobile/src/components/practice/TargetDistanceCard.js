/** The target distance control on a card. */

import { StyleSheet } from 'react-native';
import Card from '../../design-system/components/Card';
import { spacing } from '../../design-system/spacing';
import TargetDistanceControl from './TargetDistanceControl';

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
});

export default function TargetDistanceCard(controlProps) {
  return (
    <Card style={styles.card}>
      <TargetDistanceControl {...controlProps} />
    </Card>
  );
}

/** The target distance control on a card. */

import { StyleSheet } from 'react-native';
import Card from '../../design-system/components/Card';
import TargetDistanceControl from './TargetDistanceControl';

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
});

export default function TargetDistanceCard(controlProps) {
  return (
    <Card padding="dense" style={styles.card}>
      <TargetDistanceControl {...controlProps} />
    </Card>
  );
}

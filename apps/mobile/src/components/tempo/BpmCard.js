/** Sets the tempo. A drag is reported on release, because each change reloads the audio. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../design-system/components/Card';
import IconButton from '../../design-system/components/IconButton';
import MetricValue from '../../design-system/components/MetricValue';
import RangeSlider from '../../design-system/components/RangeSlider';
import { spacing } from '../../design-system/spacing';
import { TEMPO_RANGE_BPM } from '../../domain/settings';

const styles = StyleSheet.create({
  stepper: {
    paddingTop: spacing.dense,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});

function BpmCard({ bpm, onChange }) {
  const { t } = useTranslation('tempo');
  const [draggedBpm, setDraggedBpm] = useState(null);
  const { min, max } = TEMPO_RANGE_BPM;

  const commitBpm = nextBpm => {
    setDraggedBpm(null);
    onChange(nextBpm);
  };

  return (
    <Card padding="horizontal">
      <View style={styles.stepper}>
        <IconButton
          variant="tonal"
          icon="remove"
          label={t('slower')}
          isDisabled={bpm <= min}
          onPress={() => commitBpm(bpm - 1)}
        />
        <MetricValue testID="tempo-bpm" size={64} value={draggedBpm ?? bpm} unit={t('bpm')} />
        <IconButton
          variant="tonal"
          icon="add"
          label={t('faster')}
          isDisabled={bpm >= max}
          onPress={() => commitBpm(bpm + 1)}
        />
      </View>
      <RangeSlider
        label={t('beatsPerMinute')}
        minimumLabel={String(min)}
        maximumLabel={String(max)}
        minimumValue={min}
        maximumValue={max}
        step={1}
        value={bpm}
        onValueChange={setDraggedBpm}
        onSlidingComplete={commitBpm}
      />
    </Card>
  );
}

BpmCard.propTypes = {
  bpm: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default BpmCard;

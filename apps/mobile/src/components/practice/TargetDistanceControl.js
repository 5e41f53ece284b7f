/** Sets the target distance by stepping, sliding or typing. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import IconButton from '../../design-system/components/IconButton';
import InlineError from '../../design-system/components/InlineError';
import RangeSlider from '../../design-system/components/RangeSlider';
import { spacing } from '../../design-system/spacing';
import { TARGET_DISTANCE_RANGE_M } from '../../domain/puttMetrics';
import {
  parseTargetDistance,
  snapTargetDistance,
  stepTargetDistance,
} from '../../domain/targetDistance';
import useFormatter from '../../hooks/useFormatter';
import NumeralInput from './NumeralInput';

// Text that more typing can still make valid, such as "0." on the way to "0.5".
const INCOMPLETE_TEXT_PATTERN = /^\s*[01]?[.,]?\s*$/;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1, gap: 2 },
});

function TargetDistanceControl({ distanceM, onChange }) {
  const { t } = useTranslation('practice');
  const { units, formatTargetDistance } = useFormatter();
  const [draggedM, setDraggedM] = useState(null);
  /** `{text, initialM, isFinished}` while typed text is shown. */
  const [draft, setDraft] = useState(null);
  const { min, max } = TARGET_DISTANCE_RANGE_M;
  const limits = { min: formatTargetDistance(min).text, max: formatTargetDistance(max).text };
  const { value, unit } = formatTargetDistance(draggedM ?? distanceM);
  const isDraftInvalid = draft !== null && parseTargetDistance(draft.text, units) === null;
  const hasError =
    isDraftInvalid && (draft.isFinished || !INCOMPLETE_TEXT_PATTERN.test(draft.text));

  function commitDistance(nextDistanceM) {
    setDraggedM(null);
    setDraft(null);
    onChange(nextDistanceM);
  }

  /** Applies valid text at once, because a button can be pressed with the keyboard still open. */
  const changeText = text => {
    const initialM = draft?.initialM ?? distanceM;
    setDraft({ text, initialM, isFinished: false });
    onChange(parseTargetDistance(text, units) ?? initialM);
  };

  return (
    <View>
      <View style={styles.row}>
        <View style={styles.value}>
          <AppText variant="label" color="textSecondary">
            {t('distance.label')}
          </AppText>
          <NumeralInput
            testID="target-distance"
            label={t('distance.label')}
            value={draft?.text ?? value}
            unit={unit}
            color={hasError ? 'error' : 'textPrimary'}
            onChangeText={changeText}
            onBlur={() => setDraft(isDraftInvalid ? { ...draft, isFinished: true } : null)}
          />
        </View>
        <IconButton
          variant="tonal"
          icon="remove"
          label={t('distance.shorter')}
          isDisabled={distanceM <= min}
          onPress={() => commitDistance(stepTargetDistance(distanceM, -1, units))}
        />
        <IconButton
          variant="tonal"
          icon="add"
          label={t('distance.longer')}
          isDisabled={distanceM >= max}
          onPress={() => commitDistance(stepTargetDistance(distanceM, 1, units))}
        />
      </View>
      {hasError && <InlineError message={t('distance.error', limits)} />}
      <RangeSlider
        label={t('distance.label')}
        minimumLabel={limits.min}
        maximumLabel={limits.max}
        minimumValue={min}
        maximumValue={max}
        value={distanceM}
        onSlidingStart={() => setDraft(null)}
        onValueChange={sliderM => setDraggedM(snapTargetDistance(sliderM, units))}
        onSlidingComplete={sliderM => commitDistance(snapTargetDistance(sliderM, units))}
      />
    </View>
  );
}

TargetDistanceControl.propTypes = {
  distanceM: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default TargetDistanceControl;

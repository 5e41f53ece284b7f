/**
 * The time and number of the current frame, above `children`, and the slider that screen readers
 * adjust. It is the only component that renders on each frame.
 */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import AppText from '../../design-system/components/AppText';
import MetricValue from '../../design-system/components/MetricValue';
import { spacing } from '../../design-system/spacing';
import { formatNumber } from '../../i18n/createFormatter';
import { playbackPropType } from './propTypes';

const ADJUSTMENT_SIGNS = { increment: 1, decrement: -1 };
const ADJUSTMENT_ACTIONS = Object.keys(ADJUSTMENT_SIGNS).map(name => ({ name }));
const ADJUSTMENT_STEP_COUNT = 20;

const styles = StyleSheet.create({
  row: {
    marginBottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  frame: { fontVariant: ['tabular-nums'] },
});

function FrameReadout({ playback, children }) {
  const { t } = useTranslation('replay');
  const { timeline, frameIndex, isLoaded, stepFrames } = playback;
  const { frameCount, frameIntervalMs } = timeline;
  const [index, setIndex] = useState(0);
  useAnimatedReaction(
    () => frameIndex.get(),
    currentIndex => scheduleOnRN(setIndex, currentIndex),
  );

  const frameText = isLoaded ? t('frame', { number: index + 1, frameCount }) : t('loading');
  const adjustPosition = ({ nativeEvent: { actionName } }) =>
    stepFrames(ADJUSTMENT_SIGNS[actionName] * Math.ceil(frameCount / ADJUSTMENT_STEP_COUNT));

  return (
    <View
      accessible
      // iOS derives no adjustable trait from role="slider".
      accessibilityRole="adjustable"
      aria-label={t('position')}
      aria-valuemin={1}
      aria-valuemax={frameCount}
      aria-valuenow={index + 1}
      aria-valuetext={frameText}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={adjustPosition}
    >
      <View style={styles.row}>
        <MetricValue
          value={formatNumber((index * frameIntervalMs) / 1000, 3)}
          unit={t('seconds')}
        />
        <AppText variant="label" color="textSecondary" style={styles.frame}>
          {frameText}
        </AppText>
      </View>
      {children}
    </View>
  );
}

FrameReadout.propTypes = {
  playback: playbackPropType.isRequired,
  children: PropTypes.node.isRequired,
};

export default FrameReadout;

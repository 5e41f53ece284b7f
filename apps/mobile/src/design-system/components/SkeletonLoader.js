/** Pulsing blocks, one for each of `heights`, shown where cards will appear. */

import { useEffect } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import createThemedStyles from '../createThemedStyles';
import { radii, spacing } from '../spacing';

const HALF_PERIOD_MS = 600;

const useStyles = createThemedStyles(({ colors }) => ({
  blocks: { gap: spacing.sm },
  block: { borderRadius: radii.card, backgroundColor: colors.surfaceMuted },
}));

function SkeletonLoader({ heights }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: HALF_PERIOD_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.blocks, pulseStyle]}
    >
      {Object.entries(heights).map(([index, height]) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

SkeletonLoader.propTypes = {
  heights: PropTypes.arrayOf(PropTypes.number).isRequired,
};

export default SkeletonLoader;

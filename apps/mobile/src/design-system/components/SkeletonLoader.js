/** Cards with a pulsing outline of a row, one for each of `heights`, shown while data loads. */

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
import Card from './Card';

const HALF_PERIOD_MS = 600;
const MIN_HEIGHT_WITH_BODY = 100;

const useStyles = createThemedStyles(({ colors }) => ({
  cards: { gap: spacing.sm },
  card: { justifyContent: 'center', gap: spacing.dense },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.dense },
  lines: { flex: 1, gap: spacing.sm },
  block: { borderRadius: radii.badge, backgroundColor: colors.surfaceMuted },
  tile: { width: 32, height: 32 },
  title: { width: '60%', height: 12 },
  subtitle: { width: '40%', height: 8 },
  body: { flex: 1, marginBottom: spacing.xs },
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
      style={[styles.cards, pulseStyle]}
    >
      {Object.entries(heights).map(([index, height]) => (
        <Card key={index} padding="dense" style={[styles.card, { height }]}>
          <View style={styles.row}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.title]} />
              <View style={[styles.block, styles.subtitle]} />
            </View>
          </View>
          {height >= MIN_HEIGHT_WITH_BODY && <View style={[styles.block, styles.body]} />}
        </Card>
      ))}
    </Animated.View>
  );
}

SkeletonLoader.propTypes = {
  heights: PropTypes.arrayOf(PropTypes.number).isRequired,
};

export default SkeletonLoader;

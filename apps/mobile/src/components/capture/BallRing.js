/** The ring that contracts onto a locked ball. While `isPulsing`, further rings expand from it. */

import { useEffect } from 'react';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii } from '../../design-system/spacing';
import { viewPointPropType } from './propTypes';

const LOCK_TIMING = { duration: 200 };
const PULSE_TIMING = { duration: 1600, easing: Easing.linear };
const PULSE_PHASES = [0, 0.5];

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { position: 'absolute', pointerEvents: 'none' },
  ring: {
    ...StyleSheet.absoluteFillObject,
    borderWidth: 3,
    borderRadius: radii.full,
    borderColor: colors.success,
  },
  pulse: { borderWidth: 1.5 },
}));

export function getRingRadius(ballRadius) {
  return 1.5 * ballRadius + 6;
}

function PulseRing({ phase }) {
  const styles = useStyles();
  const cycle = useSharedValue(0);
  useEffect(() => {
    cycle.set(withRepeat(withTiming(1, PULSE_TIMING), -1));
  }, [cycle]);
  const pulseStyle = useAnimatedStyle(() => {
    const progress = (cycle.get() + phase) % 1;
    return { opacity: 1 - progress, transform: [{ scale: 1 + 1.3 * progress }] };
  });
  return <Animated.View style={[styles.ring, styles.pulse, pulseStyle]} />;
}

PulseRing.propTypes = {
  phase: PropTypes.number.isRequired,
};

function BallRing({ center: [x, y], radius, isPulsing = false }) {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1.8);
  useEffect(() => {
    scale.set(withTiming(1, LOCK_TIMING));
  }, [scale]);
  const lockStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const side = 2 * getRingRadius(radius);
  return (
    <View
      style={[styles.frame, { left: x - side / 2, top: y - side / 2, width: side, height: side }]}
    >
      <Animated.View style={[styles.ring, lockStyle]} />
      {isPulsing &&
        !isMotionReduced &&
        PULSE_PHASES.map(phase => <PulseRing key={phase} phase={phase} />)}
    </View>
  );
}

BallRing.propTypes = {
  center: viewPointPropType.isRequired,
  radius: PropTypes.number.isRequired,
  isPulsing: PropTypes.bool,
};

export default BallRing;

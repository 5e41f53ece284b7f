/** A putter that swings in step with the ticks. The swing runs on the UI thread. */

import { useEffect } from 'react';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { fixedColors } from '../../design-system/themes';
import { computeSwingPosition } from '../../domain/tempo';
import PendulumDial from './PendulumDial';
import { DIAL_SIZE, PIVOT, SWING_AMPLITUDE_DEG } from './pendulumGeometry';
import PendulumPutter from './PendulumPutter';

const VIEW_BOX = `0 0 ${DIAL_SIZE.width} ${DIAL_SIZE.height}`;

const styles = StyleSheet.create({
  pendulum: { alignSelf: 'center' },
});

function TempoPendulum({ height, timing, isPlaying, cycleStartTime }) {
  const position = useSharedValue(0);
  const frameCallback = useFrameCallback(() => {
    if (cycleStartTime.get() !== null) {
      position.set(computeSwingPosition(Date.now() - cycleStartTime.get(), timing));
    }
  }, false);

  useEffect(() => {
    frameCallback.setActive(isPlaying);
    if (!isPlaying) {
      position.set(withTiming(0));
    }
  }, [frameCallback, isPlaying, position]);

  const swingStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-SWING_AMPLITUDE_DEG * position.get()}deg` }],
  }));

  const scale = height / DIAL_SIZE.height;
  const size = { width: scale * DIAL_SIZE.width, height };
  const transformOrigin = `50% ${Math.round(scale * PIVOT.y)}px`;
  return (
    <View aria-hidden style={[styles.pendulum, size]}>
      <Svg viewBox={VIEW_BOX} {...size}>
        <PendulumDial />
      </Svg>
      <Animated.View
        testID="pendulum-putter"
        style={[StyleSheet.absoluteFill, { transformOrigin }, swingStyle]}
      >
        <Svg viewBox={VIEW_BOX} {...size}>
          <PendulumPutter hasGrip />
          <Circle
            cx={PIVOT.x}
            cy={PIVOT.y}
            r={7}
            fill={fixedColors.overlay}
            stroke={fixedColors.onOverlay}
            strokeWidth={3}
          />
        </Svg>
      </Animated.View>
    </View>
  );
}

TempoPendulum.propTypes = {
  height: PropTypes.number.isRequired,
  timing: PropTypes.objectOf(PropTypes.number).isRequired,
  isPlaying: PropTypes.bool.isRequired,
  cycleStartTime: PropTypes.shape({ get: PropTypes.func }).isRequired,
};

export default TempoPendulum;

/** The base of every tappable control: it shrinks and dims while pressed. */

import { useState } from 'react';
import PropTypes from 'prop-types';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { stylePropType } from '../propTypes';

const PRESSED_SCALE = 0.98;
const PRESS_TIMING = { duration: 120 };

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const styles = StyleSheet.create({
  pressed: { opacity: 0.8 },
  disabled: { opacity: 0.45 },
});

function PressableScale({ isDisabled = false, style = undefined, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const changePressState = isNowPressed => {
    setIsPressed(isNowPressed);
    scale.set(withTiming(isNowPressed ? PRESSED_SCALE : 1, PRESS_TIMING));
  };

  return (
    <AnimatedPressable
      role="button"
      disabled={isDisabled}
      onPressIn={() => changePressState(true)}
      onPressOut={() => changePressState(false)}
      style={[style, isPressed && styles.pressed, isDisabled && styles.disabled, scaleStyle]}
      {...pressableProps}
    />
  );
}

PressableScale.propTypes = {
  isDisabled: PropTypes.bool,
  style: stylePropType,
};

export default PressableScale;

/** A choice of one among a few options. A locked option still reports its press. */

import { useEffect, useState } from 'react';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import createThemedStyles from '../createThemedStyles';
import { stylePropType } from '../propTypes';
import { radii, sizes, spacing } from '../spacing';
import AppText from './AppText';
import Icon from './Icon';
import PressableScale from './PressableScale';

// With this many options, larger text or padding would break words on a narrow phone.
const MIN_DENSE_OPTION_COUNT = 4;
const DENSE_TEXT_PROPS = { maxFontSizeMultiplier: 1.2 };
const INDICATOR_INSET = spacing.xs;
const INDICATOR_TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

const useStyles = createThemedStyles(({ colors, controlEdge }) => ({
  track: { ...controlEdge, borderRadius: radii.control, backgroundColor: colors.surfaceMuted },
  segments: { flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.dense,
    paddingVertical: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  denseSegment: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
  indicator: {
    position: 'absolute',
    top: INDICATOR_INSET,
    bottom: INDICATOR_INSET,
    left: INDICATOR_INSET,
    borderRadius: radii.badge,
    backgroundColor: colors.secondary,
  },
}));

function Indicator({ x, width }) {
  const styles = useStyles();
  const frame = useSharedValue({ x, width });
  useEffect(() => {
    frame.set(withTiming({ x, width }, INDICATOR_TIMING));
  }, [frame, x, width]);
  const frameStyle = useAnimatedStyle(() => ({
    width: frame.get().width - 2 * INDICATOR_INSET,
    transform: [{ translateX: frame.get().x }],
  }));
  return <Animated.View style={[styles.indicator, frameStyle]} />;
}

Indicator.propTypes = {
  x: PropTypes.number.isRequired,
  width: PropTypes.number.isRequired,
};

function SegmentedControl({ label, options, value, onChange, style = undefined }) {
  const styles = useStyles();
  const [widths, setWidths] = useState({});
  const isDense = options.length >= MIN_DENSE_OPTION_COUNT;
  const selectedIndex = options.findIndex(option => option.value === value);
  const selectedX = options
    .slice(0, selectedIndex)
    .reduce((sum, option) => sum + (widths[option.value] ?? 0), 0);

  const storeWidth = (optionValue, { width }) => {
    // A hidden screen reports a width of 0, which would restart the indicator's animation.
    if (width > 0) {
      setWidths(previous => ({ ...previous, [optionValue]: width }));
    }
  };

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      <View style={styles.segments}>
        {value in widths && <Indicator x={selectedX} width={widths[value]} />}
        {options.map(option => {
          const color = option.value === value ? 'onSecondary' : 'textSecondary';
          return (
            <PressableScale
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
              onLayout={event => storeWidth(option.value, event.nativeEvent.layout)}
              style={[styles.segment, isDense && styles.denseSegment]}
            >
              {option.isLocked && <Icon name="lock-closed" size={13} color={color} />}
              <AppText
                variant="label"
                color={color}
                align="center"
                style={styles.label}
                {...(isDense && DENSE_TEXT_PROPS)}
              >
                {option.label}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const valuePropType = PropTypes.oneOfType([PropTypes.string, PropTypes.number]);

SegmentedControl.propTypes = {
  label: PropTypes.string.isRequired,
  options: PropTypes.arrayOf(
    PropTypes.shape({
      value: valuePropType.isRequired,
      label: PropTypes.string.isRequired,
      isLocked: PropTypes.bool,
    }),
  ).isRequired,
  value: valuePropType.isRequired,
  onChange: PropTypes.func.isRequired,
  style: stylePropType,
};

export default SegmentedControl;

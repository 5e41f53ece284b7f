/**
 * The target line and the ball's path over a clip. The start line is dotted, and a solid trace
 * follows the ball along its tracked part.
 */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { fixedColors } from '../../design-system/themes';
import { extrapolatePath } from '../../domain/replayGeometry';
import { getFrameTimeMs } from '../../domain/replayTimeline';
import { playbackPropType, pointsPropType } from './propTypes';

const TRACE_WIDTH = 5;
const TRACE_PROPS = { stroke: fixedColors.ballTrace, strokeWidth: TRACE_WIDTH };
const OUTLINE_PROPS = { stroke: fixedColors.turf900, strokeOpacity: 0.45 };

const AnimatedPath = Animated.createAnimatedComponent(Path);

function buildPath(points) {
  return `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
}

function AnimatedTrace({ points, playback }) {
  const { timeline, frameIndex } = playback;
  const timesMs = points.map(point => point.timeMs);
  // The trace ends behind the ball, which it would otherwise cover.
  const lengths = points.map(point => Math.max(point.length - point.radius - TRACE_WIDTH / 2, 0));
  const totalLength = points.at(-1).length;
  const animatedProps = useAnimatedProps(() => {
    const timeMs = getFrameTimeMs(timeline, frameIndex.get());
    const length = interpolate(timeMs, timesMs, lengths, Extrapolation.CLAMP);
    return { strokeDashoffset: totalLength - length };
  });
  return (
    <AnimatedPath
      d={buildPath(points)}
      strokeDasharray={[totalLength, 2 * totalLength]}
      animatedProps={animatedProps}
      {...TRACE_PROPS}
    />
  );
}

AnimatedTrace.propTypes = {
  points: pointsPropType.isRequired,
  playback: playbackPropType.isRequired,
};

function ReplayOverlay({ ballPoints, targetPoints, playback }) {
  const { t } = useTranslation('replay');
  const [address] = ballPoints;
  const targetLineProps = { d: buildPath(targetPoints), strokeDasharray: '7 8' };
  const startLinePoints = [...ballPoints, extrapolatePath(ballPoints, targetPoints)];
  const ballPathProps = { d: buildPath(startLinePoints), strokeDasharray: '0.1 8' };
  return (
    <View accessible role="img" aria-label={t('overlay')} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path {...targetLineProps} {...OUTLINE_PROPS} strokeWidth={4} />
          <Path {...targetLineProps} stroke={fixedColors.onOverlay} strokeWidth={2} />
          <Path {...ballPathProps} {...OUTLINE_PROPS} strokeWidth={5} />
          <Path testID="replay-ball-path" {...ballPathProps} {...TRACE_PROPS} strokeWidth={3} />
          <AnimatedTrace points={ballPoints} playback={playback} />
          <Circle
            cx={address.x}
            cy={address.y}
            r={address.radius + 2}
            {...TRACE_PROPS}
            strokeWidth={2}
          />
        </G>
      </Svg>
    </View>
  );
}

ReplayOverlay.propTypes = {
  ballPoints: pointsPropType.isRequired,
  targetPoints: pointsPropType.isRequired,
  playback: playbackPropType.isRequired,
};

export default ReplayOverlay;

/** A touch or a drag on the track pauses the replay at the frame under the finger. */

import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii } from '../../design-system/spacing';
import { listStrokeMarkers } from '../../domain/replayTimeline';
import useLayoutSize from '../../hooks/useLayoutSize';
import { playbackPropType, puttPropType } from './propTypes';
import ScrubberTrack, { TRACK_HEIGHT, TRACK_TOP } from './ScrubberTrack';

const PLAYHEAD_WIDTH = 11;
const PLAYHEAD_OVERHANG = 7;

const useStyles = createThemedStyles(({ colors }) => ({
  scrubber: { height: TRACK_TOP + TRACK_HEIGHT },
  playhead: {
    position: 'absolute',
    top: TRACK_TOP - PLAYHEAD_OVERHANG,
    bottom: -PLAYHEAD_OVERHANG,
    left: -PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));

function FrameScrubber({ putt, playback }) {
  const styles = useStyles();
  const { size, onLayout } = useLayoutSize();
  const { timeline, frameIndex, isLoaded, pauseAtFrame } = playback;
  const frameWidth = (size?.width ?? 0) / timeline.frameCount;

  const scrubToTouch = ({ x }) => pauseAtFrame(Math.floor(x / frameWidth));
  const panGesture = Gesture.Pan()
    .enabled(isLoaded)
    .minDistance(0)
    .runOnJS(true)
    .onBegin(scrubToTouch)
    .onUpdate(scrubToTouch);
  const playheadStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (frameIndex.get() + 0.5) * frameWidth }],
  }));

  return (
    <GestureDetector gesture={panGesture}>
      <View testID="replay-scrubber" onLayout={onLayout} style={styles.scrubber}>
        {size && (
          <ScrubberTrack markers={listStrokeMarkers(timeline, putt.replay)} width={size.width} />
        )}
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  );
}

FrameScrubber.propTypes = {
  putt: puttPropType.isRequired,
  playback: playbackPropType.isRequired,
};

export default FrameScrubber;

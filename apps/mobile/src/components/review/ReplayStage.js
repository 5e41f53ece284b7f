/**
 * Replay's picture and overlay above a panel of `children`. `video` and the overlay are positioned
 * from one box, so they agree at any aspect ratio. Without `playback` the putt is illustrated.
 */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayTheme } from '../../context/ThemeContext';
import TurfStripes from '../../design-system/components/TurfStripes';
import createThemedStyles from '../../design-system/createThemedStyles';
import { radii, spacing } from '../../design-system/spacing';
import {
  computePictureBox,
  extrapolatePath,
  mapClipToView,
  projectBallPath,
} from '../../domain/replayGeometry';
import useLayoutSize from '../../hooks/useLayoutSize';
import { playbackPropType, puttPropType } from './propTypes';
import PuttIllustration from './PuttIllustration';
import ReplayHeader, { REPLAY_HEADER_HEIGHT } from './ReplayHeader';
import ReplayMetrics from './ReplayMetrics';
import ReplayOverlay from './ReplayOverlay';

const useStyles = createThemedStyles(({ colors }) => ({
  stage: {
    flex: 1,
    marginBottom: -radii.sheet,
    overflow: 'hidden',
    backgroundColor: colors.turf800,
  },
  picture: { position: 'absolute' },
  panel: {
    padding: spacing.md,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    gap: spacing.md,
  },
}));

function ReplayStage({ putt, video = undefined, playback = undefined, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { size, onLayout } = useLayoutSize();
  const { replay } = putt;
  const pictureBox = replay && size && computePictureBox(replay, size);
  const hasPath = Boolean(playback) && replay?.ballPath.length > 1;
  const ballPoints = hasPath && size ? projectBallPath(replay.ballPath, pictureBox) : null;
  const targetPoints =
    ballPoints && replay.targetLine.map(point => mapClipToView(point, pictureBox));

  return (
    <>
      <View testID="replay-stage" onLayout={onLayout} style={styles.stage}>
        <OverlayTheme>
          {playback && <TurfStripes stripeCount={12} />}
          {!playback && size && (
            <PuttIllustration putt={putt} aspectRatio={size.width / size.height} />
          )}
          <View style={[styles.picture, pictureBox ?? StyleSheet.absoluteFill]}>{video}</View>
          {ballPoints && (
            <ReplayOverlay
              ballPoints={ballPoints}
              targetPoints={targetPoints}
              playback={playback}
            />
          )}
          {size && putt.status === 'analysed' && (
            <ReplayMetrics
              putt={putt}
              startLine={ballPoints && [ballPoints[0], extrapolatePath(ballPoints, targetPoints)]}
              area={{
                left: spacing.md,
                right: size.width - spacing.md,
                top: insets.top + REPLAY_HEADER_HEIGHT,
                bottom: size.height - radii.sheet - spacing.md,
              }}
            />
          )}
          <ReplayHeader putt={putt} />
        </OverlayTheme>
      </View>
      <View style={styles.panel}>{children}</View>
    </>
  );
}

ReplayStage.propTypes = {
  putt: puttPropType.isRequired,
  video: PropTypes.node,
  playback: playbackPropType,
  children: PropTypes.node.isRequired,
};

export default ReplayStage;

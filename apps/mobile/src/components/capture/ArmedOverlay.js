/** Over the camera after Setup: the guide box while a ball is awaited, then the ball's line. */

import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';
import { fixedColors } from '../../design-system/themes';
import { isPaused } from '../../domain/capture/captureSelectors';
import computeAimMarks from './aimMarks';
import BallRing, { getRingRadius } from './BallRing';
import GuideBox from './GuideBox';
import { captureStorePropType, viewSizePropType } from './propTypes';
import TargetLine from './TargetLine';

const LINE_WIDTH_FRACTION = 1 / 130;

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFillObject, backgroundColor: fixedColors.overlay, opacity: 0.6 },
});

function ArmedOverlay({ store, viewSize }) {
  const machine = useStore(store, state => state.machine);
  const aim = useStore(store, state => state.aim);
  const geometry = useStore(store, state => state.geometry);
  const { guideBox, ball, armedTargetPoint } = computeAimMarks(aim, geometry, viewSize);
  const isArmed = machine.status === 'armed' && ball !== null;
  if (isPaused(machine)) {
    return <View style={styles.scrim} />;
  }
  return (
    <>
      <Svg style={StyleSheet.absoluteFill} {...viewSize}>
        {machine.reason === 'waiting' && <GuideBox {...guideBox} />}
        {isArmed && armedTargetPoint && (
          <TargetLine
            from={ball.center}
            to={armedTargetPoint}
            startGap={getRingRadius(ball.radius)}
            strokeWidth={Math.max(LINE_WIDTH_FRACTION * viewSize.width, 1.25)}
          />
        )}
      </Svg>
      {isArmed && <BallRing {...ball} isPulsing />}
    </>
  );
}

ArmedOverlay.propTypes = {
  store: captureStorePropType.isRequired,
  viewSize: viewSizePropType.isRequired,
};

export default ArmedOverlay;

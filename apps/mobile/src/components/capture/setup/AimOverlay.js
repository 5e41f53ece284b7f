/** The surface over the camera on which the user marks the ball and the target. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';
import { useTheme } from '../../../context/ThemeContext';
import Chip from '../../../design-system/components/Chip';
import useAimGesture from '../../../hooks/capture/useAimGesture';
import useFormatter from '../../../hooks/useFormatter';
import computeAimMarks from '../aimMarks';
import BallRing, { getRingRadius } from '../BallRing';
import GuideBox from '../GuideBox';
import { captureStorePropType, viewSizePropType } from '../propTypes';
import TargetLine from '../TargetLine';
import Crosshair from './Crosshair';
import MarkLabel from './MarkLabel';

const TARGET_RADIUS = 18;
const UNLOCKED_BALL_RADIUS = 22;

function AimOverlay({ store, hasHole, viewSize }) {
  const { t } = useTranslation('capture');
  const { colors } = useTheme();
  const { formatTargetDistance } = useFormatter();
  const aim = useStore(store, state => state.aim);
  const geometry = useStore(store, state => state.geometry);
  const gesture = useAimGesture(store, viewSize);
  const { guideBox, ballPoint, ball, targetPoint } = computeAimMarks(aim, geometry, viewSize);
  const ballCenter = ball?.center ?? ballPoint;
  const ballRadius = ball ? getRingRadius(ball.radius) : UNLOCKED_BALL_RADIUS;
  const isNotFound = aim.ballStatus === 'notFound';
  const distance = formatTargetDistance(aim.targetDistanceM).text;

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} testID="aim-overlay" style={StyleSheet.absoluteFill}>
        <Svg {...viewSize}>
          <GuideBox {...guideBox} />
          {targetPoint && <TargetLine from={ballCenter} to={targetPoint} startGap={ballRadius} />}
          {targetPoint && (
            <Crosshair center={targetPoint} radius={TARGET_RADIUS} color={colors.onOverlay} />
          )}
          {ballPoint && !ball && (
            <Crosshair
              center={ballPoint}
              radius={ballRadius}
              color={isNotFound ? colors.error : colors.onOverlay}
            />
          )}
          {ball && targetPoint && aim.selectedPoint === 'ball' && (
            <Circle cx={ballPoint[0]} cy={ballPoint[1]} r={2.5} fill={colors.ballTrace} />
          )}
        </Svg>
        {ball && <BallRing {...ball} />}
        {ball && (
          <MarkLabel center={ballCenter} radius={ballRadius} viewSize={viewSize}>
            <Chip
              testID="ball-locked"
              variant="success"
              icon="lock-closed"
              label={t('setup.ballLocked')}
            />
          </MarkLabel>
        )}
        {isNotFound && (
          <MarkLabel center={ballCenter} radius={ballRadius} viewSize={viewSize}>
            <Chip
              testID="ball-not-found"
              variant="overlay"
              icon="alert-circle"
              iconColor="error"
              label={t('setup.noBall')}
            />
          </MarkLabel>
        )}
        {targetPoint && (
          <MarkLabel center={targetPoint} radius={TARGET_RADIUS} viewSize={viewSize}>
            <Chip
              variant="overlay"
              label={hasHole ? t('target', { distance }) : t('nudge.target')}
            />
          </MarkLabel>
        )}
      </View>
    </GestureDetector>
  );
}

AimOverlay.propTypes = {
  store: captureStorePropType.isRequired,
  hasHole: PropTypes.bool.isRequired,
  viewSize: viewSizePropType.isRequired,
};

export default AimOverlay;

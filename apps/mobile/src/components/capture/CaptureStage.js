/**
 * The root of a screen that measures putts: permission, Setup, and one camera that stays mounted.
 * After Setup, `children` go below the camera, or under an inset placed by `insetStyle`.
 */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import createThemedStyles from '../../design-system/createThemedStyles';
import { stylePropType } from '../../design-system/propTypes';
import useCameraAccess from '../../hooks/capture/useCameraAccess';
import ArmedOverlay from './ArmedOverlay';
import CameraPane from './CameraPane';
import CameraProblem from './CameraProblem';
import { useTopBarBottom } from './CameraTopBar';
import InsetStatus, { CAMERA_INSET_STYLE } from './InsetStatus';
import { capturePropType } from './propTypes';
import SaveProblem from './SaveProblem';
import AimOverlay from './setup/AimOverlay';
import SetupControls from './setup/SetupControls';

const useStyles = createThemedStyles(({ colors }) => ({
  stage: { flex: 1, backgroundColor: colors.overlay },
}));

function CaptureStage({ capture, insetStyle = undefined, children }) {
  const styles = useStyles();
  const { access, position, otherPosition } = useCameraAccess();
  // Extending it under the panel centres the picture between the top bar and the panel.
  const fullStyle = { flex: 1, marginBottom: -useTopBarBottom() };
  const { store, isSetup, reason } = capture;

  if (access === 'pending') {
    return <View style={styles.stage} />;
  }
  if (access !== 'granted') {
    return <CameraProblem problem={access} />;
  }

  const isBlocked = reason === 'cameraFailed' || reason === 'saveFailed';
  const hasContent = !isSetup && !isBlocked;
  const isInset = hasContent && Boolean(insetStyle);

  // Every child keeps its index, so that a change of layout does not remount the camera.
  return (
    <View testID={`capture-${reason ?? capture.status}`} style={styles.stage}>
      {isInset && children}
      <CameraPane
        store={store}
        position={position}
        isActive={capture.isCameraActive}
        style={isInset ? [CAMERA_INSET_STYLE, insetStyle] : fullStyle}
        renderOverlay={viewSize =>
          isSetup ? (
            <AimOverlay store={store} hasHole={capture.hasHole} viewSize={viewSize} />
          ) : (
            <ArmedOverlay store={store} viewSize={viewSize} />
          )
        }
      >
        {isInset && <InsetStatus capture={capture} />}
      </CameraPane>
      {isSetup && <SetupControls store={store} otherPosition={otherPosition} />}
      {hasContent && !isInset && children}
      {isBlocked && (
        <View style={StyleSheet.absoluteFill}>
          {reason === 'saveFailed' ? (
            <SaveProblem capture={capture} />
          ) : (
            <CameraProblem
              problem={capture.cameraErrorCode === 'noGravity' ? 'noGravity' : 'failed'}
              onRetry={store.getState().restartCamera}
            />
          )}
        </View>
      )}
    </View>
  );
}

CaptureStage.propTypes = {
  capture: capturePropType.isRequired,
  insetStyle: stylePropType,
  children: PropTypes.node.isRequired,
};

export default CaptureStage;

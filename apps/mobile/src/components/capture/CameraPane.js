/** The camera, connected to the tracker and the capture store, with an overlay in its own axes. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { applyCommand, createTracker, processFrame } from '../../analysis/puttTracker';
import { useServices } from '../../context/RuntimeContext';
import { OverlayTheme } from '../../context/ThemeContext';
import { stylePropType } from '../../design-system/propTypes';
import useLayoutSize from '../../hooks/useLayoutSize';
import useStableCallback from '../../hooks/useStableCallback';
import { captureStorePropType } from './propTypes';

const FRAME_ANALYZER = { createTracker, applyCommand, processFrame };

const styles = StyleSheet.create({
  pane: { overflow: 'hidden' },
});

function CameraPane({ store, position, isActive, style, renderOverlay, children }) {
  const { CameraView } = useServices().camera;
  const { size, onLayout } = useLayoutSize();
  const cameraKey = useStore(store, state => state.cameraKey);
  const hasGeometry = useStore(store, state => state.geometry !== null);
  const { attachCamera, dispatchEvent, setGeometry } = store.getState();

  const reportError = useStableCallback(error => {
    // Another app may take an inactive camera, as in a video call. It starts again on return.
    if (isActive) {
      dispatchEvent({ type: 'cameraFailed', errorCode: error.code });
    }
  });

  return (
    <View testID="camera-pane" style={[styles.pane, style]} onLayout={onLayout}>
      <CameraView
        key={cameraKey}
        ref={attachCamera}
        style={StyleSheet.absoluteFill}
        position={position}
        isActive={isActive}
        frameAnalyzer={FRAME_ANALYZER}
        onEvent={dispatchEvent}
        onGeometry={setGeometry}
        onError={reportError}
      />
      <OverlayTheme>
        {size && hasGeometry && renderOverlay(size)}
        {children}
      </OverlayTheme>
    </View>
  );
}

CameraPane.propTypes = {
  store: captureStorePropType.isRequired,
  position: PropTypes.oneOf(['back', 'front']).isRequired,
  isActive: PropTypes.bool.isRequired,
  style: stylePropType.isRequired,
  renderOverlay: PropTypes.func.isRequired,
  children: PropTypes.node.isRequired,
};

export default CameraPane;

/** Shows one frame of the scene between its sky and its foreground. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { sharedValuePropType, viewportPropType } from '../propTypes';
import SceneBackdrop from './SceneBackdrop';
import SceneLayers from './SceneLayers';
import Skyline from './Skyline';

const styles = StyleSheet.create({
  canvas: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'box-only' },
});

function SceneCanvas({ viewport, frame, headingRad, label }) {
  return (
    <View accessible role="img" aria-label={label} style={styles.canvas}>
      <SceneBackdrop viewport={viewport} />
      <Skyline viewport={viewport} headingRad={headingRad} />
      <SceneLayers viewport={viewport} frame={frame} />
    </View>
  );
}

SceneCanvas.propTypes = {
  viewport: viewportPropType.isRequired,
  frame: sharedValuePropType.isRequired,
  headingRad: sharedValuePropType.isRequired,
  label: PropTypes.string.isRequired,
};

export default SceneCanvas;

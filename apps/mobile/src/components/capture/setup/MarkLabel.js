/** Positions `children` next to a round mark, wholly in view and clear of the top bar. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import computeMarkLabelPosition from '../../../domain/capture/markLabelPosition';
import useLayoutSize from '../../../hooks/useLayoutSize';
import { useTopBarBottom } from '../CameraTopBar';
import { viewPointPropType, viewSizePropType } from '../propTypes';

const styles = StyleSheet.create({
  // A transform positions it, because an inset would narrow the text.
  label: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  unmeasured: { opacity: 0 },
});

function MarkLabel({ center, radius, viewSize, children }) {
  const bounds = { top: useTopBarBottom(), width: viewSize.width };
  const { size, onLayout } = useLayoutSize();
  const [left, top] = size ? computeMarkLabelPosition({ center, radius }, size, bounds) : [0, 0];
  const transform = [{ translateX: left }, { translateY: top }];
  return (
    <View style={[styles.label, size ? { transform } : styles.unmeasured]} onLayout={onLayout}>
      {children}
    </View>
  );
}

MarkLabel.propTypes = {
  center: viewPointPropType.isRequired,
  radius: PropTypes.number.isRequired,
  viewSize: viewSizePropType.isRequired,
  children: PropTypes.node.isRequired,
};

export default MarkLabel;

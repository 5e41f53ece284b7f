/** Places `children` beside a round mark, on the side that has more room. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../../design-system/spacing';
import { useTopBarBottom } from '../CameraTopBar';
import { viewPointPropType, viewSizePropType } from '../propTypes';

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    height: sizes.touchTarget,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});

function MarkLabel({ center: [x, y], radius, viewSize: { width }, children }) {
  const topBarBottom = useTopBarBottom();
  const isOnLeft = x > 0.55 * width;
  const inset = (isOnLeft ? width - x : x) + radius + spacing.sm;
  const position = {
    [isOnLeft ? 'right' : 'left']: inset,
    top: Math.max(y - sizes.touchTarget / 2, topBarBottom),
    maxWidth: width - inset - spacing.xs,
  };
  return <View style={[styles.label, position]}>{children}</View>;
}

MarkLabel.propTypes = {
  center: viewPointPropType.isRequired,
  radius: PropTypes.number.isRequired,
  viewSize: viewSizePropType.isRequired,
  children: PropTypes.node.isRequired,
};

export default MarkLabel;

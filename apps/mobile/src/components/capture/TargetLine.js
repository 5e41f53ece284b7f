/** The dashed line from `startGap` beyond the ball's centre to the target. An SVG element. */

import PropTypes from 'prop-types';
import { Line } from 'react-native-svg';
import { fixedColors } from '../../design-system/themes';
import { viewPointPropType } from './propTypes';

function TargetLine({ from: [fromX, fromY], to: [toX, toY], startGap, strokeWidth = 3 }) {
  const length = Math.hypot(toX - fromX, toY - fromY);
  if (length <= startGap) {
    return null;
  }
  const fraction = startGap / length;
  const lineProps = {
    x1: fromX + fraction * (toX - fromX),
    y1: fromY + fraction * (toY - fromY),
    x2: toX,
    y2: toY,
    strokeLinecap: 'round',
    strokeDasharray: [2 * strokeWidth, 3 * strokeWidth],
  };
  // The dark underlay keeps the line visible on a pale floor.
  return (
    <>
      <Line
        {...lineProps}
        stroke={fixedColors.turf900}
        strokeOpacity={0.25}
        strokeWidth={1.6 * strokeWidth}
      />
      <Line {...lineProps} stroke={fixedColors.onOverlay} strokeWidth={strokeWidth} />
    </>
  );
}

TargetLine.propTypes = {
  from: viewPointPropType.isRequired,
  to: viewPointPropType.isRequired,
  startGap: PropTypes.number.isRequired,
  strokeWidth: PropTypes.number,
};

export default TargetLine;

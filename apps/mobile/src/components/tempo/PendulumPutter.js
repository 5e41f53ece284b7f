/** The pendulum's putter, hanging straight down from the pivot. */

import PropTypes from 'prop-types';
import { G, Line, Rect } from 'react-native-svg';
import { fixedColors } from '../../design-system/themes';
import { PIVOT, PUTTER_LENGTH } from './pendulumGeometry';

const HEAD_SIZE = { width: 19, height: 15 };
const GRIP_LENGTH = 48;

function PendulumPutter({ hasGrip = false }) {
  const headTop = PIVOT.y + PUTTER_LENGTH - HEAD_SIZE.height;
  return (
    <G strokeLinecap="round">
      <Line
        x1={PIVOT.x}
        y1={PIVOT.y}
        x2={PIVOT.x}
        y2={headTop}
        stroke={fixedColors.onOverlay}
        strokeWidth={3.5}
      />
      <Rect x={PIVOT.x - 14} y={headTop} rx={4} fill={fixedColors.onOverlay} {...HEAD_SIZE} />
      {hasGrip && (
        <Line
          x1={PIVOT.x}
          y1={PIVOT.y}
          x2={PIVOT.x}
          y2={PIVOT.y + GRIP_LENGTH}
          stroke={fixedColors.ballTrace}
          strokeWidth={9}
        />
      )}
    </G>
  );
}

PendulumPutter.propTypes = {
  hasGrip: PropTypes.bool,
};

export default PendulumPutter;

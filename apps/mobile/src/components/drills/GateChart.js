/** The narrowing gates from above, with each putt's start angle. Left is at the top. */

import PropTypes from 'prop-types';
import { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import clamp from '../../domain/clamp';
import { GATE_TOLERANCES_DEG } from '../../domain/drills/gate';
import OUTCOME_STYLES from './outcomeStyles';
import { attemptsPropType } from './propTypes';

const MAX_ANGLE_DEG = 4;
const BALL_RADIUS = 6;

function GateChart({ attempts, columnWidth, height }) {
  const { colors } = useTheme();
  const getX = index => (index + 0.5) * columnWidth;
  const getY = angleDeg =>
    height / 2 + clamp(angleDeg / MAX_ANGLE_DEG, -1, 1) * (height / 2 - BALL_RADIUS);
  const posts = GATE_TOLERANCES_DEG.flatMap((toleranceDeg, index) =>
    [-1, 1].map(
      sign => `M${getX(index)} ${getY(sign * toleranceDeg)}V${getY(sign * MAX_ANGLE_DEG)}`,
    ),
  );
  return (
    <>
      <Path
        d={`M0 ${height / 2}h${GATE_TOLERANCES_DEG.length * columnWidth}`}
        stroke={colors.onOverlayMuted}
        strokeDasharray={[2, 5]}
      />
      <Path d={posts.join('')} stroke={colors.ballTrace} strokeWidth={4} strokeLinecap="round" />
      {attempts.map(({ puttId, outcome, angleDeg }, index) => (
        <Circle
          key={puttId}
          cx={getX(index)}
          cy={getY(angleDeg)}
          r={BALL_RADIUS}
          fill={outcome === 'hit' ? colors.onOverlay : colors[OUTCOME_STYLES[outcome].color]}
          stroke={colors.overlay}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}

GateChart.propTypes = {
  attempts: attemptsPropType.isRequired,
  columnWidth: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
};

export default GateChart;

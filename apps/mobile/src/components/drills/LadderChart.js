/** Each putt's roll, relative to the farthest one. */

import PropTypes from 'prop-types';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import OUTCOME_STYLES from './outcomeStyles';
import { attemptsPropType } from './propTypes';

const BALL_RADIUS = 6;
const TRACE_WIDTH = 4;

function LadderChart({ attempts, columnWidth, height }) {
  const { colors } = useTheme();
  const maxDistance = Math.max(...attempts.map(attempt => attempt.relativeDistance));
  const startY = height - BALL_RADIUS;
  return attempts.map(({ puttId, outcome, relativeDistance }, index) => {
    const x = (index + 0.5) * columnWidth;
    const y = startY - (relativeDistance / maxDistance) * (startY - BALL_RADIUS);
    return (
      <G key={puttId}>
        <Path
          d={`M${x} ${startY}V${y}`}
          stroke={colors[OUTCOME_STYLES[outcome].color]}
          strokeWidth={TRACE_WIDTH}
          strokeLinecap="round"
        />
        <Circle cx={x} cy={y} r={BALL_RADIUS} fill={colors.onOverlay} />
      </G>
    );
  });
}

LadderChart.propTypes = {
  attempts: attemptsPropType.isRequired,
  columnWidth: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
};

export default LadderChart;

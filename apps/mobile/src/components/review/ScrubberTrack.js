/** The scrubber's drawing: frame ticks, which are taller during the stroke, and its markers. */

import { Fragment } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import Svg, { Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import SvgLabel from '../../design-system/components/SvgLabel';
import { radii } from '../../design-system/spacing';
import { separateLabels } from '../../domain/replayTimeline';

export const TRACK_TOP = 28;
export const TRACK_HEIGHT = 44;

const LABEL_WIDTH = 42;
const TICK_SPACING = 7;
const TICK_STYLES = {
  rest: { color: 'onTurfMuted', opacity: 0.45, height: 10 },
  backswing: { color: 'onOverlay', opacity: 1, height: 20 },
  forward: { color: 'ballTrace', opacity: 1, height: 26 },
};
const PHASES_AFTER_MARKER = { start: 'backswing', top: 'forward', impact: 'rest' };

function getPhase(fraction, markers) {
  const previousMarker = markers.filter(marker => marker.fraction <= fraction).at(-1);
  return previousMarker ? PHASES_AFTER_MARKER[previousMarker.name] : 'rest';
}

function buildTickPath(phase, markers, width) {
  const { height } = TICK_STYLES[phase];
  const intervalCount = Math.round(width / TICK_SPACING);
  return Array.from({ length: intervalCount - 1 }, (_, index) => (index + 1) / intervalCount)
    .filter(fraction => getPhase(fraction, markers) === phase)
    .map(fraction => `M${fraction * width} ${TRACK_TOP + (TRACK_HEIGHT - height) / 2}v${height}`)
    .join('');
}

function ScrubberTrack({ markers, width }) {
  const { t } = useTranslation('replay');
  const { colors } = useTheme();
  const positions = markers.map(marker => marker.fraction * width);
  const labelPositions = separateLabels(positions, LABEL_WIDTH, width);
  return (
    <Svg width={width} height={TRACK_TOP + TRACK_HEIGHT}>
      <Rect
        y={TRACK_TOP}
        width={width}
        height={TRACK_HEIGHT}
        rx={radii.badge}
        fill={colors.turf700}
      />
      {Object.entries(TICK_STYLES).map(([phase, { color, opacity }]) => (
        <Path
          key={phase}
          d={buildTickPath(phase, markers, width)}
          stroke={colors[color]}
          strokeOpacity={opacity}
          strokeWidth={2}
          strokeLinecap="round"
        />
      ))}
      {markers.map(({ name }, index) => (
        <Fragment key={name}>
          <SvgLabel x={labelPositions[index]} y={8} fontSize={12} fill={colors.textPrimary}>
            {t(`markers.${name}`)}
          </SvgLabel>
          <Path d={`M${positions[index]} ${TRACK_TOP - 3}l5 -7h-10z`} fill={colors.textPrimary} />
        </Fragment>
      ))}
    </Svg>
  );
}

ScrubberTrack.propTypes = {
  markers: PropTypes.arrayOf(
    PropTypes.shape({ name: PropTypes.string.isRequired, fraction: PropTypes.number.isRequired }),
  ).isRequired,
  width: PropTypes.number.isRequired,
};

export default ScrubberTrack;

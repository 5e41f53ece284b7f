/** The hole from above with every resting ball, and the number of misses on each side. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import SvgLabel from '../../../design-system/components/SvgLabel';
import { fixedColors, themes } from '../../../design-system/themes';
import { MISS_DIRECTIONS, summarizeStrokes } from '../../../domain/green/roundStatistics';
import { formatEllipse } from '../../../domain/green/scene/pathData';
import { HOLE_RADIUS_M } from '../../../domain/puttMetrics';
import useFormatter from '../../../hooks/useFormatter';
import { formatLength } from '../../../i18n/greenText';
import { strokePropType } from '../propTypes';

const MIN_RANGE_M = 0.5;
const LABEL_MARGIN = 30;
const BALL_RADIUS = 4;
const MIN_HOLE_RADIUS = 5;

const { onOverlay, onTurfMuted, overlay, turf900 } = fixedColors;
const { missLeft, missRight } = themes.dark.colors;

function FinishMap({ strokes, width, height }) {
  const { t } = useTranslation('green');
  const formatter = useFormatter();
  const misses = strokes.map(stroke => stroke.rollOut).filter(rollOut => !rollOut.isHoled);
  const { missCounts } = summarizeStrokes(strokes);
  const rangeM = Math.max(MIN_RANGE_M, ...misses.map(rollOut => rollOut.missDistanceM));
  const radius = height / 2 - LABEL_MARGIN;
  const scale = radius / rangeM;
  const balls = misses.map(({ end }) =>
    formatEllipse(scale * end.x, -scale * end.y, BALL_RADIUS, BALL_RADIUS),
  );
  const rings = [radius / 2, radius].map(size => formatEllipse(0, 0, size, size));
  const formatCount = direction => `${t(`missDirections.${direction}`)} ${missCounts[direction]}`;
  const labelProps = {
    long: { y: -radius - LABEL_MARGIN / 2, fill: onOverlay },
    short: { y: radius + LABEL_MARGIN / 2, fill: onOverlay },
    left: { x: -radius - 12, y: 0, textAnchor: 'end', fill: missLeft },
    right: { x: radius + 12, y: 0, textAnchor: 'start', fill: missRight },
  };

  return (
    <View
      accessible
      role="img"
      aria-label={`${t('summary.misses')}: ${MISS_DIRECTIONS.map(formatCount).join(', ')}`}
    >
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
      >
        <Path
          d={rings.join('')}
          fill={onOverlay}
          fillOpacity={0.06}
          stroke={onOverlay}
          strokeOpacity={0.3}
        />
        <Path
          d={`M${-radius} 0H${radius}M0 ${-radius}V${radius}`}
          stroke={onOverlay}
          strokeOpacity={0.3}
          strokeDasharray="3 4"
        />
        <Circle
          r={Math.max(MIN_HOLE_RADIUS, scale * HOLE_RADIUS_M)}
          fill={overlay}
          stroke={fixedColors.ballTrace}
          strokeWidth={2}
        />
        <Path d={balls.join('')} fill={onOverlay} stroke={turf900} />
        <SvgLabel x={0.78 * radius} y={-0.78 * radius} textAnchor="start" fill={onTurfMuted}>
          {formatLength(formatter, rangeM).text}
        </SvgLabel>
        {MISS_DIRECTIONS.map(direction => (
          <SvgLabel key={direction} fontSize={13} {...labelProps[direction]}>
            {formatCount(direction)}
          </SvgLabel>
        ))}
      </Svg>
    </View>
  );
}

FinishMap.propTypes = {
  strokes: PropTypes.arrayOf(strokePropType).isRequired,
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
};

export default FinishMap;

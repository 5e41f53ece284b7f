/**
 * Replaces a clip that cannot play: the putt's start line on a drawn green, with its miss to the
 * scale of the hole. A failed putt has only the outline of a ball, at dusk.
 */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import Illustration from '../../design-system/components/Illustration';
import SvgBall from '../../design-system/components/SvgBall';
import SvgHole, { SVG_HOLE_RADIUS } from '../../design-system/components/SvgHole';
import { fixedColors } from '../../design-system/themes';
import clamp from '../../domain/clamp';
import { HOLE_RADIUS_M } from '../../domain/puttMetrics';
import { puttPropType } from './propTypes';

// In the units of green-day.svg and green-dusk.svg, whose horizons differ.
const SCENE = { width: 390, height: 620 };
const CENTER_X = SCENE.width / 2;
const LAYOUTS = {
  analysed: { name: 'green-day', holeY: 268, ballY: 408, centerY: 290 },
  failed: { name: 'green-dusk', holeY: 412, ballY: 496, centerY: 385 },
};
const BALL_RADIUS = 16;
const MAX_MISS_WIDTH = 120;
const DASH_PROPS = {
  fill: 'none',
  stroke: fixedColors.onOverlay,
  strokeWidth: 2,
  strokeLinecap: 'round',
  strokeDasharray: '5 7.5',
};

/** The trace narrows with distance. */
function buildTracePath(offlineCm, { holeY, ballY }) {
  const missWidth = (SVG_HOLE_RADIUS * offlineCm) / (100 * HOLE_RADIUS_M);
  const endX = CENTER_X + clamp(missWidth, -MAX_MISS_WIDTH, MAX_MISS_WIDTH);
  return `M${CENTER_X - 6} ${ballY}L${endX - 1.5} ${holeY}h3L${CENTER_X + 6} ${ballY}Z`;
}

function PuttIllustration({ putt, aspectRatio }) {
  const { t } = useTranslation('replay');
  const layout = LAYOUTS[putt.status];
  const { name, holeY, ballY, centerY } = layout;
  const isAnalysed = putt.status === 'analysed';
  const height = Math.min(SCENE.width / aspectRatio, SCENE.height);
  const top = clamp(centerY - height / 2, 0, SCENE.height - height);
  const viewport = {
    viewBox: `0 ${top} ${SCENE.width} ${height}`,
    preserveAspectRatio: 'xMidYMid slice',
  };
  const imageProps = isAnalysed && { accessible: true, role: 'img', 'aria-label': t('overlay') };

  return (
    <View {...imageProps} style={StyleSheet.absoluteFill}>
      <Illustration name={name} {...viewport} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} {...viewport}>
        <Path d={`M${CENTER_X} ${ballY - BALL_RADIUS}V${holeY}`} {...DASH_PROPS} />
        <SvgHole x={CENTER_X} y={holeY} />
        {isAnalysed ? (
          <>
            <Path d={buildTracePath(putt.offlineCm, layout)} fill={fixedColors.ballTrace} />
            <SvgBall x={CENTER_X} y={ballY} radius={BALL_RADIUS} />
          </>
        ) : (
          <Circle cx={CENTER_X} cy={ballY} r={BALL_RADIUS} {...DASH_PROPS} />
        )}
      </Svg>
    </View>
  );
}

PuttIllustration.propTypes = {
  putt: puttPropType.isRequired,
  /** The width of the parent, which the illustration fills, divided by its height. */
  aspectRatio: PropTypes.number.isRequired,
};

export default PuttIllustration;

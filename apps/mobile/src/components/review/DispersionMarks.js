/** A dispersion plot's ellipse, hole and dots. A putt beyond the plot is a ring at its edge. */

import PropTypes from 'prop-types';
import { Circle, Ellipse, G, Path } from 'react-native-svg';
import { fixedColors, themes } from '../../design-system/themes';
import { dispersionLayoutPropType } from './propTypes';

export const DOT_COLORS = {
  left: themes.dark.colors.missLeft,
  onLine: fixedColors.onOverlay,
  right: themes.dark.colors.missRight,
};

const HOLE_COLOR = '#07271B';
const MIN_HOLE_RADIUS = 3;
const MIN_FLAGGED_HOLE_RADIUS = 10;
const MIN_ELLIPSE_RADIUS = 1;
const MAX_FULL_SIZE_DOT_COUNT = 20;
const MIN_DOT_SCALE = 0.45;

/** Joins the dots into one path, because each SVG element is a native view. */
function buildDotPath(dots, radius) {
  const arc = `a${radius} ${radius} 0 1 0`;
  return dots
    .map(({ x, y }) => `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`)
    .join('');
}

function DispersionMarks({ layout, maxDotRadius, hasEllipse }) {
  const { hole, dots, ellipse } = layout;
  const dotScale = Math.min(Math.cbrt(MAX_FULL_SIZE_DOT_COUNT / dots.length), 1);
  const dotRadius = maxDotRadius * Math.max(dotScale, MIN_DOT_SCALE);
  const hasFlag = hole.radius >= MIN_FLAGGED_HOLE_RADIUS;

  const renderDots = (side, isClamped) => {
    const group = dots.filter(dot => dot.side === side && dot.isClamped === isClamped);
    return (
      group.length > 0 && (
        <Path
          key={side}
          d={buildDotPath(group, dotRadius)}
          fill={isClamped ? 'none' : DOT_COLORS[side]}
          stroke={isClamped ? DOT_COLORS[side] : fixedColors.turf900}
          strokeWidth={dotRadius / 4}
        />
      )
    );
  };

  return (
    <>
      {hasEllipse && ellipse && (
        <Ellipse
          rx={Math.max(ellipse.majorRadius, MIN_ELLIPSE_RADIUS)}
          ry={Math.max(ellipse.minorRadius, MIN_ELLIPSE_RADIUS)}
          transform={`translate(${ellipse.x} ${ellipse.y}) rotate(${ellipse.rotationDeg})`}
          fill={fixedColors.onOverlay}
          fillOpacity={0.12}
          stroke={fixedColors.onTurfMuted}
          strokeOpacity={0.85}
          strokeWidth={1.25}
        />
      )}
      <Circle
        cx={hole.x}
        cy={hole.y}
        r={Math.max(hole.radius, MIN_HOLE_RADIUS)}
        fill={HOLE_COLOR}
        stroke={fixedColors.onOverlay}
        strokeWidth={hasFlag ? 2 : 1.25}
      />
      {hasFlag && (
        <G transform={`translate(${hole.x} ${hole.y}) scale(${hole.radius / 30})`}>
          <Path d="M-4 -13L12 -7L-4 -1z" fill={fixedColors.ballTrace} />
          <Path
            d="M-5 -13V13"
            stroke={fixedColors.onOverlay}
            strokeWidth={2.5}
            strokeLinecap="round"
          />
        </G>
      )}
      {Object.keys(DOT_COLORS).map(side => renderDots(side, false))}
      {Object.keys(DOT_COLORS).map(side => renderDots(side, true))}
    </>
  );
}

DispersionMarks.propTypes = {
  layout: dispersionLayoutPropType.isRequired,
  maxDotRadius: PropTypes.number.isRequired,
  hasEllipse: PropTypes.bool.isRequired,
};

export default DispersionMarks;

/**
 * The full dispersion plot's grid, at round values of the user's units. When the target distance
 * varied, lengths are labelled relative to the target.
 */

import { Fragment } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import SvgLabel from '../../design-system/components/SvgLabel';
import { spacing } from '../../design-system/spacing';
import { MISS_SIDE_COLORS } from '../../design-system/themes';
import { computeTickStep } from '../../domain/dispersion';
import { toDisplayValue, toStoredValue } from '../../domain/units';
import useFormatter from '../../hooks/useFormatter';
import { dispersionLayoutPropType, sizePropType } from './propTypes';

const GRID_LEFT = 58;
const GRID_TOP = 10;
const FOOTER_HEIGHT = 28;
const MIN_ROW_HEIGHT = 40;
const MIN_COLUMN_WIDTH = 24;
const SIDE_SIGNS = { left: -1, right: 1 };

/** Returns a step, in stored units, that is a round number of the user's units. */
function computeStoredStep(minimumStep, quantity, units) {
  const displayStep = computeTickStep(toDisplayValue(minimumStep, quantity, units));
  return toStoredValue(displayStep, quantity, units);
}

function listRows({ hole, lengthScale }, gridBottom, units) {
  const stepM = computeStoredStep(MIN_ROW_HEIGHT / lengthScale, 'distance', units);
  const rowHeight = stepM * lengthScale;
  const countAbove = Math.floor((hole.y - GRID_TOP) / rowHeight);
  const countBelow = Math.floor((gridBottom - spacing.xs - hole.y) / rowHeight);
  return Array.from({ length: countAbove + 1 + countBelow }, (_, index) => ({
    lengthM: (countAbove - index) * stepM,
    y: hole.y - (countAbove - index) * rowHeight,
  }));
}

/** Returns the largest round lateral offset that lies inside the grid. */
function computeColumnOffsetCm({ hole, lateralScale }, units) {
  const toCentimetres = width => (100 * width) / lateralScale;
  const stepCm = computeStoredStep(toCentimetres(MIN_COLUMN_WIDTH), 'offset', units);
  return stepCm * Math.floor(toCentimetres(hole.x - GRID_LEFT) / stepCm);
}

function DispersionGrid({ layout, size, targetRangeM }) {
  const { t } = useTranslation('session');
  const { colors } = useTheme();
  const { units, formatOffset, formatTargetDistance } = useFormatter();
  const { hole, lateralScale } = layout;
  const gridBottom = size.height - FOOTER_HEIGHT;
  const rows = listRows(layout, gridBottom, units).filter(row => row.lengthM >= -targetRangeM.max);
  const columnOffsetCm = computeColumnOffsetCm(layout, units);
  const columnOffset = formatOffset(columnOffsetCm);
  const amount = `${Number(columnOffset.value)} ${columnOffset.unit}`;

  const formatLength = lengthM => {
    if (targetRangeM.min === targetRangeM.max) {
      return formatTargetDistance(targetRangeM.min + lengthM).text;
    }
    const sign = lengthM > 0 ? '+' : '';
    return lengthM === 0 ? t('plot.target') : `${sign}${formatTargetDistance(lengthM).text}`;
  };

  return (
    <>
      {rows.map(({ lengthM, y }) => (
        <Fragment key={lengthM}>
          <Path
            d={`M${GRID_LEFT} ${y}H${size.width - spacing.md}`}
            stroke={colors.onTurfMuted}
            strokeOpacity={lengthM === 0 ? 0.4 : 0.2}
          />
          <SvgLabel x={GRID_LEFT - 8} y={y} textAnchor="end" fill={colors.onTurfMuted}>
            {formatLength(lengthM)}
          </SvgLabel>
        </Fragment>
      ))}
      <Path
        d={`M${hole.x} ${GRID_TOP}V${size.height - GRID_TOP}`}
        stroke={colors.onTurfMuted}
        strokeOpacity={0.8}
        strokeDasharray="3 5"
      />
      {Object.entries(SIDE_SIGNS).map(([side, sign]) => {
        const x = hole.x + (sign * columnOffsetCm * lateralScale) / 100;
        return (
          <Fragment key={side}>
            <Path
              d={`M${x} ${GRID_TOP}V${gridBottom + spacing.xs}`}
              stroke={colors.onTurfMuted}
              strokeOpacity={0.14}
            />
            <SvgLabel
              x={x}
              y={size.height - FOOTER_HEIGHT / 2}
              fill={colors[MISS_SIDE_COLORS[side]]}
            >
              {t(`common:direction.${side}`, { amount })}
            </SvgLabel>
          </Fragment>
        );
      })}
    </>
  );
}

DispersionGrid.propTypes = {
  layout: dispersionLayoutPropType.isRequired,
  size: sizePropType.isRequired,
  targetRangeM: PropTypes.shape({
    min: PropTypes.number.isRequired,
    max: PropTypes.number.isRequired,
  }).isRequired,
};

export default DispersionGrid;

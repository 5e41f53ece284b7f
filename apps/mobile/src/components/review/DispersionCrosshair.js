/** The compact dispersion plot's axes: two lines through the hole, with left and right marked. */

import { useTranslation } from 'react-i18next';
import { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import SvgLabel from '../../design-system/components/SvgLabel';
import { spacing } from '../../design-system/spacing';
import { holePropType, sizePropType } from './propTypes';

const LABEL_WIDTH = 28;

function DispersionCrosshair({ hole, size }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatSide = side => t(`direction.${side}`, { amount: '' }).trim();
  const horizontalLine = `M${LABEL_WIDTH} ${hole.y}H${size.width - LABEL_WIDTH}`;
  const verticalLine = `M${hole.x} ${spacing.sm}V${size.height - spacing.sm}`;
  return (
    <>
      <Path d={horizontalLine + verticalLine} stroke={colors.onTurfMuted} strokeOpacity={0.35} />
      <SvgLabel x={1} y={hole.y} textAnchor="start" fill={colors.missLeft}>
        {formatSide('left')}
      </SvgLabel>
      <SvgLabel x={size.width - 1} y={hole.y} textAnchor="end" fill={colors.missRight}>
        {formatSide('right')}
      </SvgLabel>
    </>
  );
}

DispersionCrosshair.propTypes = {
  hole: holePropType.isRequired,
  size: sizePropType.isRequired,
};

export default DispersionCrosshair;

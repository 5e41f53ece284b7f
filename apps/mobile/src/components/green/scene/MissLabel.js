/** Says where a missed ball stopped, beside it on the side away from the hole. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OverlayTheme } from '../../../context/ThemeContext';
import AppText from '../../../design-system/components/AppText';
import DirectionLabel from '../../../design-system/components/DirectionLabel';
import { radii, spacing } from '../../../design-system/spacing';
import { fixedColors, MISS_SIDE_COLORS } from '../../../design-system/themes';
import { getMissDirection } from '../../../domain/green/strokes';
import useFormatter from '../../../hooks/useFormatter';
import { formatLength } from '../../../i18n/greenText';
import { pointPropType, strokePropType, viewportPropType } from '../propTypes';

const HEIGHT = 28;
const REQUIRED_WIDTH = 136;
const BALL_GAP = 18;

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    height: HEIGHT,
    paddingHorizontal: spacing.dense,
    borderRadius: radii.full,
    justifyContent: 'center',
    backgroundColor: fixedColors.overlay,
  },
});

function getPosition({ x, y }, width) {
  const isOnRight = x >= width / 2 ? x + REQUIRED_WIDTH <= width : x < REQUIRED_WIDTH;
  const top = y - HEIGHT;
  return isOnRight ? { top, left: x + BALL_GAP } : { top, right: width - x + BALL_GAP };
}

function MissLabel({ stroke, ballPoint, viewport }) {
  const { t } = useTranslation('green');
  const direction = getMissDirection(stroke);
  const amount = formatLength(useFormatter(), stroke.rollOut.missDistanceM).text;
  return (
    <View style={[styles.label, getPosition(ballPoint, viewport.width)]}>
      <OverlayTheme>
        {direction in MISS_SIDE_COLORS ? (
          <DirectionLabel side={direction} amount={amount} allowFontScaling={false} />
        ) : (
          <AppText variant="label" allowFontScaling={false}>
            {t(`miss.${direction}`, { amount })}
          </AppText>
        )}
      </OverlayTheme>
    </View>
  );
}

MissLabel.propTypes = {
  stroke: strokePropType.isRequired,
  ballPoint: pointPropType.isRequired,
  viewport: viewportPropType.isRequired,
};

export default MissLabel;

/** A drawing of a month's trend line, of which the free plan shows the last week. */

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Polyline, Rect, Stop } from 'react-native-svg';
import AppText from '../../design-system/components/AppText';
import Card from '../../design-system/components/Card';
import { spacing } from '../../design-system/spacing';
import { fixedColors } from '../../design-system/themes';

const WIDTH = 358;
const HEIGHT = 120;
const FILL_COLOR = '#5B7BD0';
const LINE_HEIGHTS = [
  46, 55, 56, 52, 53, 61, 65, 60, 54, 53, 61, 67, 70, 68, 68, 75, 81, 84, 81, 77, 79, 85, 84, 80,
  90, 98, 100, 98, 99, 104,
];
const POINTS = LINE_HEIGHTS.map((y, dayIndex) => [16 + 11.2 * dayIndex, y]);
const FREE_POINTS = POINTS.slice(-7);
const PREMIUM_POINTS = POINTS.slice(0, -6);
const FREE_LEFT = FREE_POINTS[0][0];
const AREA_POINTS = [...PREMIUM_POINTS, [FREE_LEFT, HEIGHT], [POINTS[0][0], HEIGHT]];

const styles = StyleSheet.create({
  card: { height: HEIGHT },
  labels: {
    paddingTop: spacing.dense,
    paddingLeft: spacing.md,
    flexDirection: 'row',
    justifyContent: 'space-between',
  },
  freeLabel: { width: `${100 * (1 - FREE_LEFT / WIDTH)}%` },
});

export default function PremiumIllustration() {
  const { t } = useTranslation('premium');
  const lineProps = {
    fill: 'none',
    strokeWidth: 3,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  return (
    <Card aria-hidden variant="overlay" padding="none" style={styles.card}>
      <View style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id="premiumArea" x2={0} y2={1}>
              <Stop offset={0} stopColor={FILL_COLOR} stopOpacity={0.05} />
              <Stop offset={1} stopColor={FILL_COLOR} stopOpacity={0.4} />
            </LinearGradient>
          </Defs>
          <Rect
            x={FREE_LEFT}
            width={WIDTH}
            height={HEIGHT}
            fill={fixedColors.onOverlay}
            opacity={0.08}
          />
          <Polygon points={AREA_POINTS.join(' ')} fill="url(#premiumArea)" />
          <Polyline
            points={PREMIUM_POINTS.join(' ')}
            stroke={fixedColors.ballTrace}
            {...lineProps}
          />
          <Polyline points={FREE_POINTS.join(' ')} stroke={fixedColors.onOverlay} {...lineProps} />
        </Svg>
      </View>
      <View style={styles.labels}>
        <AppText variant="captionStrong" color="primaryText">
          {t('illustration.premium')}
        </AppText>
        <AppText variant="captionStrong" align="center" style={styles.freeLabel}>
          {t('illustration.free')}
        </AppText>
      </View>
    </Card>
  );
}

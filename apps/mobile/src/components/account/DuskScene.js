/** A putt curling into the hole at dusk. It fills its parent; a short one crops the sky. */

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import Chip from '../../design-system/components/Chip';
import Illustration from '../../design-system/components/Illustration';
import { fixedColors } from '../../design-system/themes';
import { computeDistanceM, DEFAULT_STIMP_FT } from '../../domain/puttMetrics';
import useFormatter from '../../hooks/useFormatter';
import useLayoutSize from '../../hooks/useLayoutSize';

// In the units of green-dusk.svg. Each bottom includes the part that the form covers.
const SCENE = { width: 390, height: 620, holeBottom: 440, ballTop: 452, ballBottom: 524 };
const EXAMPLE_SPEED_MPS = 2;

const { ballTrace, onOverlay, onOverlayMuted, turf900 } = fixedColors;

const styles = StyleSheet.create({
  example: { position: 'absolute', left: '38%' },
});

export default function DuskScene() {
  const { formatSpeed, formatDistance } = useFormatter();
  const { size, onLayout } = useLayoutSize();
  const scale = size ? size.width / SCENE.width : 1;
  const visibleHeight = size ? size.height / scale : SCENE.holeBottom;
  const top = Math.max(0, SCENE.holeBottom - visibleHeight);
  const viewport = {
    viewBox: `0 ${top} ${SCENE.width} ${SCENE.height - top}`,
    preserveAspectRatio: 'xMidYMin slice',
  };
  const distance = formatDistance(computeDistanceM(EXAMPLE_SPEED_MPS, DEFAULT_STIMP_FT));

  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={onLayout}>
      <Illustration name="green-dusk" {...viewport} />
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} {...viewport}>
        <Defs>
          <RadialGradient id="duskBall" cx="35%" cy="30%" r="75%">
            <Stop offset={0.4} stopColor={onOverlay} />
            <Stop offset={1} stopColor={onOverlayMuted} />
          </RadialGradient>
        </Defs>
        <Path
          d="M106 462C116 412 190 390 262 389.5V392C196 395 134 416 121 464Z"
          fill={ballTrace}
        />
        <Ellipse cx={270} cy={391} rx={12} ry={4} fill={turf900} stroke={onOverlay} />
        <Path d="M271 322L297 331L271 341Z" fill={ballTrace} />
        <Path d="M270 322V392" stroke={onOverlay} strokeWidth={2.5} strokeLinecap="round" />
        <Ellipse cx={117} cy={492} rx={21} ry={5} fill={turf900} opacity={0.6} />
        <Circle cx={112} cy={472} r={21} fill="url(#duskBall)" />
        {[5, 11, 17].map(radius => (
          <Circle
            key={radius}
            cx={112}
            cy={472}
            r={radius}
            fill="none"
            stroke={onOverlayMuted}
            strokeOpacity={0.55}
            strokeWidth={2.6}
            strokeLinecap="round"
            strokeDasharray={[0.1, 2 * Math.PI - 0.1]}
          />
        ))}
      </Svg>
      {visibleHeight >= SCENE.ballBottom && (
        <Chip
          variant="overlay"
          label={`${formatSpeed(EXAMPLE_SPEED_MPS).text} · ${distance.text}`}
          style={[styles.example, { top: SCENE.ballTop * scale }]}
        />
      )}
    </View>
  );
}

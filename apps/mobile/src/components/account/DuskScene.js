/** A putt curling into the hole at dusk. It fills its parent; a short one crops the sky. */

import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import Chip from '../../design-system/components/Chip';
import Illustration from '../../design-system/components/Illustration';
import SvgBall from '../../design-system/components/SvgBall';
import SvgHole from '../../design-system/components/SvgHole';
import { fixedColors } from '../../design-system/themes';
import { computeDistanceM, DEFAULT_STIMP_FT } from '../../domain/puttMetrics';
import useFormatter from '../../hooks/useFormatter';
import useLayoutSize from '../../hooks/useLayoutSize';

// In the units of green-dusk.svg. Each bottom includes the part that the form covers.
const SCENE = { width: 390, height: 620, holeBottom: 440, ballTop: 452, ballBottom: 524 };
const EXAMPLE_SPEED_MPS = 2;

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
        <Path
          d="M106 462C116 412 190 390 262 389.5V392C196 395 134 416 121 464Z"
          fill={fixedColors.ballTrace}
        />
        <SvgHole x={270} y={391} />
        <SvgBall x={112} y={472} radius={21} />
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

/** A trend line on a green: each day's point is closer to the line of the hole. */

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Polyline } from 'react-native-svg';
import Illustration from '../../design-system/components/Illustration';
import SvgBall from '../../design-system/components/SvgBall';
import SvgHole from '../../design-system/components/SvgHole';
import { fixedColors } from '../../design-system/themes';

// In the units of green-day.svg.
const VIEW = { top: 140, width: 390, height: 200 };
const VIEW_BOX = `0 ${VIEW.top} ${VIEW.width} ${VIEW.height}`;
const HOLE = { x: 336, y: 280 };
const POINTS = [38, -30, 22, -15, 9, -4].map((offset, dayIndex) => [
  30 + 45 * dayIndex,
  HOLE.y + offset,
]);
const BALL = { x: 300, y: HOLE.y - 5, radius: 9 };

const { ballTrace, onOverlay } = fixedColors;

const styles = StyleSheet.create({
  picture: { aspectRatio: VIEW.width / VIEW.height },
});

export default function TrendIllustration() {
  return (
    <View aria-hidden style={styles.picture}>
      <View style={StyleSheet.absoluteFill}>
        <Illustration name="green-day" viewBox={VIEW_BOX} />
      </View>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <Path
          d={`M0 ${HOLE.y}H${HOLE.x}`}
          stroke={onOverlay}
          strokeWidth={1.5}
          strokeDasharray="5 7"
        />
        <Polyline
          points={[...POINTS, [BALL.x, HOLE.y]].join(' ')}
          fill="none"
          stroke={ballTrace}
          strokeWidth={5}
          strokeLinejoin="round"
        />
        {POINTS.map(([x, y]) => (
          <Circle key={x} cx={x} cy={y} r={5} fill={onOverlay} stroke={ballTrace} strokeWidth={3} />
        ))}
        <SvgHole {...HOLE} />
        <SvgBall {...BALL} />
      </Svg>
    </View>
  );
}

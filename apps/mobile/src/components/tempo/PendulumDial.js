/** The pendulum's static background: the scale, the backswing's sweep and the three tick markers. */

import { memo } from 'react';
import { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import SvgLabel from '../../design-system/components/SvgLabel';
import { fixedColors } from '../../design-system/themes';
import { getDialPoint, PIVOT, PUTTER_LENGTH, SWING_AMPLITUDE_DEG } from './pendulumGeometry';
import PendulumPutter from './PendulumPutter';

const { ballTrace, onOverlay, onOverlayMuted, overlay } = fixedColors;

const SWEEP_COLOR = '#5B7BD0';
const SCALE_RADIUS = 178;
const BACKSWING_RADIUS = 208;
const FORWARD_RADIUS = 236;

const SCALE_ANGLES_DEG = Array.from({ length: 33 }, (_, index) => 3 * (index - 16));
const TRAIL_ANGLES_DEG = [12, 24, SWING_AMPLITUDE_DEG];

const START = getDialPoint(BACKSWING_RADIUS, 0);
const TOP = getDialPoint(BACKSWING_RADIUS, -SWING_AMPLITUDE_DEG);
const IMPACT = getDialPoint(FORWARD_RADIUS, 0);
const FINISH = getDialPoint(BACKSWING_RADIUS + 6, SWING_AMPLITUDE_DEG);

const MARKERS = [
  { label: '1', point: START, fill: onOverlay },
  { label: '2', point: TOP, fill: onOverlay },
  { label: '3', point: IMPACT, fill: ballTrace },
];

function createArcPath(from, to, radius) {
  return `M${from.x} ${from.y}A${radius} ${radius} 0 0 0 ${to.x} ${to.y}`;
}

const SWEEP_PATH = `${createArcPath(
  getDialPoint(PUTTER_LENGTH, -SWING_AMPLITUDE_DEG),
  getDialPoint(PUTTER_LENGTH, 0),
  PUTTER_LENGTH,
)}L${PIVOT.x} ${PIVOT.y}Z`;

function renderScaleMark(angleDeg) {
  const isMajor = angleDeg % 12 === 0;
  const inner = getDialPoint(SCALE_RADIUS, angleDeg);
  const outer = getDialPoint(SCALE_RADIUS + (isMajor ? 10 : 5), angleDeg);
  return (
    <Line
      key={angleDeg}
      x1={inner.x}
      y1={inner.y}
      x2={outer.x}
      y2={outer.y}
      stroke={onOverlayMuted}
      strokeWidth={1.5}
      opacity={isMajor ? 0.9 : 0.35}
    />
  );
}

function PendulumDial() {
  return (
    <G strokeLinecap="round">
      <Defs>
        <LinearGradient id="pendulumSweep">
          <Stop offset={0} stopColor={SWEEP_COLOR} stopOpacity={0.05} />
          <Stop offset={1} stopColor={SWEEP_COLOR} stopOpacity={0.45} />
        </LinearGradient>
      </Defs>
      <Path d={SWEEP_PATH} fill="url(#pendulumSweep)" />
      {TRAIL_ANGLES_DEG.map(angleDeg => (
        <G
          key={angleDeg}
          opacity={0.35 - angleDeg / 200}
          transform={`rotate(${angleDeg} ${PIVOT.x} ${PIVOT.y})`}
        >
          <PendulumPutter />
        </G>
      ))}
      {SCALE_ANGLES_DEG.map(renderScaleMark)}
      <Circle cx={PIVOT.x + 18} cy={PIVOT.y + PUTTER_LENGTH - 9} r={9} fill={onOverlay} />

      <G fill="none" strokeWidth={6}>
        <Path d={createArcPath(TOP, START, BACKSWING_RADIUS)} stroke={onOverlay} />
        <Path d={createArcPath(TOP, IMPACT, 160)} stroke={ballTrace} />
        <Path
          d={createArcPath(IMPACT, FINISH, 160)}
          stroke={ballTrace}
          strokeWidth={4}
          strokeDasharray="0.1 10"
        />
      </G>
      {MARKERS.map(({ label, point, fill }) => (
        <G key={label}>
          <Circle cx={point.x} cy={point.y} r={12} fill={fill} stroke={overlay} strokeWidth={2} />
          <SvgLabel x={point.x} y={point.y} fontSize={13} fontWeight="700" fill={overlay}>
            {label}
          </SvgLabel>
        </G>
      ))}
    </G>
  );
}

export default memo(PendulumDial);

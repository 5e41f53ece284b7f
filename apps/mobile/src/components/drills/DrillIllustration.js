/** A drill drawn from above on striped turf. It fills `style` and keeps its proportions. */

import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import SvgBall from '../../design-system/components/SvgBall';
import TurfStripes from '../../design-system/components/TurfStripes';
import { stylePropType } from '../../design-system/propTypes';
import { fixedColors } from '../../design-system/themes';
import { drillTypePropType } from './propTypes';

const { ballTrace, onOverlay } = fixedColors;

const BALL_RADIUS = 4.8;
const TRACE = { fill: 'none', stroke: ballTrace, strokeWidth: 2.5, strokeLinecap: 'round' };
const AIM_LINE = { ...TRACE, stroke: onOverlay, strokeWidth: 1.5, strokeDasharray: [1, 5] };
const HOLE = { r: 7, fill: '#07281C', stroke: onOverlay, strokeWidth: 1.5 };

const DRAWINGS = {
  gate: (
    <>
      <Path d="M25.5 36H88" {...AIM_LINE} />
      <Path d="M50 18v9M50 45v9" {...TRACE} strokeWidth={5} />
      <Circle cx={97} cy={36} {...HOLE} />
      <SvgBall x={17} y={36} radius={BALL_RADIUS} />
    </>
  ),
  ladder: (
    <>
      <Path d="M14 20H50M14 36H74M14 52H98" {...TRACE} />
      <SvgBall x={50} y={20} radius={BALL_RADIUS} />
      <SvgBall x={74} y={36} radius={BALL_RADIUS} />
      <SvgBall x={98} y={52} radius={BALL_RADIUS} />
    </>
  ),
  streak: (
    <>
      <Path d="M18 47H82" {...TRACE} />
      <Circle cx={88} cy={47} {...HOLE} />
      <Path d="M88 14l15 6-15 6z" fill={ballTrace} />
      <Path d="M88 47V14" {...TRACE} stroke={onOverlay} strokeWidth={1.5} />
      {[18, 35, 52, 69].map(x => (
        <SvgBall key={x} x={x} y={47} radius={BALL_RADIUS} />
      ))}
    </>
  ),
};

function DrillIllustration({ drillType, style }) {
  return (
    <View aria-hidden style={style}>
      <TurfStripes stripeCount={6} />
      <Svg width="100%" height="100%" viewBox="0 0 114 72" style={StyleSheet.absoluteFill}>
        {DRAWINGS[drillType]}
      </Svg>
    </View>
  );
}

DrillIllustration.propTypes = {
  drillType: drillTypePropType.isRequired,
  style: stylePropType.isRequired,
};

export default DrillIllustration;

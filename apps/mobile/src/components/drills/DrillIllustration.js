/** A drill drawn from above on striped turf. It fills `style` and keeps its proportions. */

import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import TurfStripes from '../../design-system/components/TurfStripes';
import { stylePropType } from '../../design-system/propTypes';
import { fixedColors } from '../../design-system/themes';
import { drillTypePropType } from './propTypes';

const { ballTrace, onOverlay, onOverlayMuted, turf900 } = fixedColors;

const TRACE = { fill: 'none', stroke: ballTrace, strokeWidth: 2.5, strokeLinecap: 'round' };
const AIM_LINE = { ...TRACE, stroke: onOverlay, strokeWidth: 1.5, strokeDasharray: [1, 5] };
const HOLE = { r: 7, fill: '#07281C', stroke: onOverlay, strokeWidth: 1.5 };

function Ball({ x, y }) {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle cx={1} cy={1.5} r={4.8} fill={turf900} />
      <Circle r={4.8} fill={onOverlayMuted} />
      <Circle cx={-0.35} cy={-0.4} r={4.25} fill={onOverlay} />
    </G>
  );
}

Ball.propTypes = {
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
};

const DRAWINGS = {
  gate: (
    <>
      <Path d="M25.5 36H88" {...AIM_LINE} />
      <Path d="M50 18v9M50 45v9" {...TRACE} strokeWidth={5} />
      <Circle cx={97} cy={36} {...HOLE} />
      <Ball x={17} y={36} />
    </>
  ),
  ladder: (
    <>
      <Path d="M14 20H50M14 36H74M14 52H98" {...TRACE} />
      <Ball x={50} y={20} />
      <Ball x={74} y={36} />
      <Ball x={98} y={52} />
    </>
  ),
  streak: (
    <>
      <Path d="M18 47H82" {...TRACE} />
      <Circle cx={88} cy={47} {...HOLE} />
      <Path d="M88 14l15 6-15 6z" fill={ballTrace} />
      <Path d="M88 47V14" {...TRACE} stroke={onOverlay} strokeWidth={1.5} />
      {[18, 35, 52, 69].map(x => (
        <Ball key={x} x={x} y={47} />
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

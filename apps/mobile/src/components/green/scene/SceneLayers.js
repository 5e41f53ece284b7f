/**
 * Everything that the camera projects, as one path per layer. Only `d` is animated:
 * react-native-svg passes it to the native view unchanged, whereas it converts `points`,
 * `transform` and colours during a React render, which an animated prop bypasses.
 */

import { memo, useId } from 'react';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { fixedColors } from '../../../design-system/themes';
import { GRID_FADE_FRACTION } from '../../../domain/green/scene/drawGround';
import { sharedValuePropType, viewportPropType } from '../propTypes';
import useScenePalette from './useScenePalette';

// Phones rasterize the whole canvas for each frame, so it covers only the sky that the flag needs.
const SKY_OVERLAP = 48;
const TREE_SHADOW_FRACTION = 0.05;
// iOS paints a gradient through the path as a clip, and an empty path would clip nothing.
const HIDDEN_PATH_DATA = 'M-20 -20h1';

const { onOverlay: WHITE, ballTrace: ORANGE, turf900: SHADOW } = fixedColors;

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };

const getGroundLayers = (palette, fadingWhite) => ({
  stripes: { fill: WHITE, fillOpacity: 0.06 },
  grid: { fill: 'none', stroke: fadingWhite, strokeOpacity: 0.3, strokeWidth: 0.8 },
  arrows: { ...LINE, stroke: fadingWhite, strokeOpacity: 0.85, strokeWidth: 1.4 },
  fringe: { fill: palette.fringe, fillRule: 'evenodd' },
  rough: { fill: palette.rough, fillRule: 'evenodd' },
  pond: { fill: palette.water, stroke: SHADOW, strokeOpacity: 0.25, strokeWidth: 1.5 },
  bunkers: { fill: palette.sand, stroke: SHADOW, strokeOpacity: 0.18, strokeWidth: 1.5 },
});

const MARKER_LAYERS = {
  flagstickShadow: { fill: SHADOW, fillOpacity: 0.2 },
  ripples: { fill: WHITE, fillOpacity: 0.16, stroke: WHITE, strokeOpacity: 0.4 },
  earlierTraces: { ...LINE, stroke: WHITE, strokeOpacity: 0.45, strokeWidth: 2 },
  earlierBalls: { fill: WHITE, fillOpacity: 0.85 },
  idealLine: { fill: '#FFC94D', fillOpacity: 0.62 },
  aim: { fill: WHITE, stroke: SHADOW, strokeOpacity: 0.25, strokeWidth: 0.6 },
  traceGlow: { fill: WHITE, fillOpacity: 0.28 },
  trace: { fill: ORANGE },
  startMark: { fill: ORANGE, stroke: WHITE, strokeWidth: 1.5 },
  cupWall: { fill: '#5A4630', stroke: WHITE, strokeWidth: 1.4 },
  cupDepth: { fill: '#0A1222' },
  flagstick: { fill: WHITE },
  flag: { fill: ORANGE },
  flagFold: { fill: '#F0701F' },
  ballShadow: { fill: SHADOW, fillOpacity: 0.4 },
  ballShade: { fill: '#BFCAD3' },
  ballMidtone: { fill: '#E9EEF1' },
  ballHighlight: { fill: WHITE },
};

const AnimatedPath = Animated.createAnimatedComponent(Path);

const styles = StyleSheet.create({
  canvas: { position: 'absolute', left: 0, bottom: 0 },
});

function Layer({ frame, name, ...pathProps }) {
  const animatedProps = useAnimatedProps(() => ({ d: frame.get()[name] || HIDDEN_PATH_DATA }));
  return <AnimatedPath animatedProps={animatedProps} {...pathProps} />;
}

Layer.propTypes = {
  frame: sharedValuePropType.isRequired,
  name: PropTypes.string.isRequired,
};

function SceneLayers({ viewport, frame }) {
  const palette = useScenePalette();
  const id = useId();
  const { width, height, horizonY } = viewport;
  const top = Math.max(0, horizonY - SKY_OVERLAP);
  const groundHeight = height - horizonY;

  const renderLayers = layers =>
    Object.entries(layers).map(([name, pathProps]) => (
      <Layer key={name} frame={frame} name={name} {...pathProps} />
    ));

  return (
    <Svg
      width={width}
      height={height - top}
      viewBox={`0 ${top} ${width} ${height - top}`}
      style={styles.canvas}
    >
      <Defs>
        <ClipPath id={`${id}ground`}>
          <Rect y={horizonY} width={width} height={groundHeight} />
        </ClipPath>
        <LinearGradient
          id={`${id}fade`}
          gradientUnits="userSpaceOnUse"
          x1="0"
          y1={horizonY}
          x2="0"
          y2={height}
        >
          <Stop offset={GRID_FADE_FRACTION} stopColor={WHITE} stopOpacity={0} />
          <Stop offset={0.55} stopColor={WHITE} stopOpacity={1} />
          <Stop offset={1} stopColor={WHITE} stopOpacity={0.5} />
        </LinearGradient>
        <LinearGradient id={`${id}treeShadow`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={palette.skyline.nearTrees} stopOpacity={0.8} />
          <Stop offset={1} stopColor={palette.skyline.nearTrees} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <G clipPath={`url(#${id}ground)`}>
        {renderLayers(getGroundLayers(palette, `url(#${id}fade)`))}
      </G>
      <Rect
        y={horizonY}
        width={width}
        height={TREE_SHADOW_FRACTION * groundHeight}
        fill={`url(#${id}treeShadow)`}
      />
      {renderLayers(MARKER_LAYERS)}
    </Svg>
  );
}

SceneLayers.propTypes = {
  viewport: viewportPropType.isRequired,
  frame: sharedValuePropType.isRequired,
};

export default memo(SceneLayers);

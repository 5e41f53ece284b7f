/** The sky and the turf's gradient. Both are drawn once, because the horizon never moves. */

import { memo, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { drawClouds } from '../../../domain/green/scene/drawSkyline';
import { viewportPropType } from '../propTypes';
import useScenePalette from './useScenePalette';

function SceneBackdrop({ viewport }) {
  const palette = useScenePalette();
  const id = useId();
  const { width, height, horizonY } = viewport;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        {['sky', 'turf'].map(name => (
          <LinearGradient key={name} id={`${id}${name}`} x1="0" y1="0" x2="0" y2="1">
            {palette[name].map(([offset, color]) => (
              <Stop key={offset} offset={offset} stopColor={color} />
            ))}
          </LinearGradient>
        ))}
      </Defs>
      <Rect width={width} height={horizonY + 1} fill={`url(#${id}sky)`} />
      <Path d={drawClouds(viewport)} {...palette.clouds} />
      <Rect y={horizonY} width={width} height={height - horizonY} fill={`url(#${id}turf)`} />
    </Svg>
  );
}

SceneBackdrop.propTypes = {
  viewport: viewportPropType.isRequired,
};

export default memo(SceneBackdrop);

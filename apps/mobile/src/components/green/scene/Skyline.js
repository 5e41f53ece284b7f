/** Hills and trees. They are drawn once, and slide sideways as the camera turns. */

import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { drawSkyline, SKYLINE_SIZE } from '../../../domain/green/scene/drawSkyline';
import { sharedValuePropType, viewportPropType } from '../propTypes';
import useScenePalette from './useScenePalette';

const TILE_WIDTH = SKYLINE_SIZE.width;
const TILES_PER_TURN = 6;
const SKYLINE_LAYERS = Object.entries(drawSkyline());

const styles = StyleSheet.create({
  skyline: { position: 'absolute', left: 0 },
});

function Skyline({ viewport, headingRad }) {
  const palette = useScenePalette();
  const { width, horizonY } = viewport;
  const scale = Math.min(1, horizonY / SKYLINE_SIZE.height);
  const height = scale * SKYLINE_SIZE.height;
  const tileWidth = scale * TILE_WIDTH;
  const tileCount = Math.ceil(width / tileWidth) + 1;
  const tileOffsets = Array.from({ length: tileCount }, (_, index) => index * TILE_WIDTH);

  const slideStyle = useAnimatedStyle(() => {
    const tiles = (TILES_PER_TURN * headingRad.get()) / (2 * Math.PI) - width / 2 / tileWidth;
    return { transform: [{ translateX: -tileWidth * (tiles - Math.floor(tiles)) }] };
  });

  return (
    <Animated.View style={[styles.skyline, { top: horizonY - height + 1 }, slideStyle]}>
      <Svg
        width={tileCount * tileWidth}
        height={height}
        viewBox={`0 0 ${tileCount * TILE_WIDTH} ${SKYLINE_SIZE.height}`}
      >
        {SKYLINE_LAYERS.map(([name, pathData]) =>
          tileOffsets.map(offset => (
            <Path
              key={`${name}${offset}`}
              d={pathData}
              fill={palette.skyline[name]}
              transform={`translate(${offset} 0)`}
            />
          )),
        )}
      </Svg>
    </Animated.View>
  );
}

Skyline.propTypes = {
  viewport: viewportPropType.isRequired,
  headingRad: sharedValuePropType.isRequired,
};

export default memo(Skyline);

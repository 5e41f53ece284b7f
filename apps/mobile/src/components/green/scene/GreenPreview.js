/** A still picture of the ideal putt on a green with the given settings. */

import { memo, useMemo } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { getStimpFt, SLOPES_PCT } from '../../../domain/green/createRound';
import { drawScene } from '../../../domain/green/scene/drawScene';
import { createLie, getStartPosition, planIdealPutt } from '../../../domain/green/strokes';
import SceneCanvas from './SceneCanvas';

const DISTANCE_M = 3;
const CAMERA = { headingRad: -0.42, x: -0.6, y: -5.5, heightM: 0.5, crossGradient: 0 };
const NO_GUIDES = { aim: null, idealPath: [], earlierRollOuts: [] };

function drawPreview({ speedLevel, slope, firmness }, viewport) {
  const round = { settings: { stimpFt: getStimpFt(speedLevel), firmness } };
  const hole = { slopePct: SLOPES_PCT[slope], slopeSide: 'right' };
  const lie = createLie(round, hole, getStartPosition(DISTANCE_M), 1);
  const tracePath = planIdealPutt(lie).rollOut.path;
  const content = { gradient: 0, guides: NO_GUIDES, ball: lie.position, tracePath, holedForS: 0 };
  const camera = { ...CAMERA, crossGradient: lie.surface.gradient };
  // From this low camera the grid is noise, and the trace needs the width of its glow.
  const { grid, startMark, traceGlow, ...layers } = drawScene(content, camera, viewport);
  return { ...layers, trace: traceGlow };
}

function GreenPreview({ width, height, speedLevel, slope, firmness }) {
  const { t } = useTranslation('green');
  const viewport = useMemo(
    () => ({
      width,
      height,
      horizonY: Math.round(0.45 * height),
      focalLength: 2.4 * height,
      markerScale: 4,
    }),
    [width, height],
  );
  const layers = useMemo(
    () => drawPreview({ speedLevel, slope, firmness }, viewport),
    [firmness, slope, speedLevel, viewport],
  );
  const frame = useDerivedValue(() => layers);
  const headingRad = useSharedValue(0);
  return (
    <SceneCanvas
      viewport={viewport}
      frame={frame}
      headingRad={headingRad}
      label={t('startingLine.preview')}
    />
  );
}

GreenPreview.propTypes = {
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
  speedLevel: PropTypes.number.isRequired,
  slope: PropTypes.string.isRequired,
  firmness: PropTypes.string.isRequired,
};

export default memo(GreenPreview);

/** The green as the player sees it: the ball and its aim on `lie`, or the roll of `stroke`. */

import { memo, useMemo } from 'react';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { projectPoint } from '../../../domain/green/scene/projection';
import { toRadians } from '../../../domain/puttMetrics';
import useSceneFrame from '../../../hooks/green/useSceneFrame';
import useFormatter from '../../../hooks/useFormatter';
import { formatLieDescription } from '../../../i18n/greenText';
import { liePropType, pointPropType, strokePropType, viewportPropType } from '../propTypes';
import MissLabel from './MissLabel';
import SceneCanvas from './SceneCanvas';

const MAX_EARLIER_TRACE_COUNT = 5;

/** The arrow shortens as it turns, which keeps its head on the screen. */
function createAimArrow(lie, offsetDeg) {
  return {
    start: lie.position,
    headingRad: lie.headingRad + toRadians(offsetDeg),
    lengthM: (0.72 * lie.distanceM) / (1 + Math.abs(offsetDeg) / 16),
  };
}

function GreenScene({
  viewport,
  lie,
  idealPath,
  aimOffsetDeg,
  isIdealLineShown,
  strokes,
  stroke = undefined,
  isRolling,
}) {
  const { t } = useTranslation('green');
  const formatter = useFormatter();
  const rollOut = stroke?.rollOut ?? null;

  const guides = useMemo(
    () => ({
      aim: stroke ? null : createAimArrow(lie, aimOffsetDeg),
      idealPath: isIdealLineShown ? idealPath : [],
      earlierRollOuts: strokes
        .filter(other => other !== stroke && other.lie.key === lie.key)
        .slice(-MAX_EARLIER_TRACE_COUNT)
        .map(other => other.rollOut),
    }),
    [aimOffsetDeg, idealPath, isIdealLineShown, lie, stroke, strokes],
  );
  const scene = { viewport, lie, idealPath, guides, rollOut, isRolling };
  const { frame, headingRad, endCamera } = useSceneFrame(scene);

  return (
    <>
      <SceneCanvas
        viewport={viewport}
        frame={frame}
        headingRad={headingRad}
        label={t('play.scene', { lie: formatLieDescription(t, formatter, lie) })}
      />
      {rollOut && !rollOut.isHoled && !isRolling && (
        <MissLabel
          stroke={stroke}
          ballPoint={projectPoint(rollOut.end, endCamera, viewport)}
          viewport={viewport}
        />
      )}
    </>
  );
}

GreenScene.propTypes = {
  viewport: viewportPropType.isRequired,
  lie: liePropType.isRequired,
  idealPath: PropTypes.arrayOf(pointPropType).isRequired,
  aimOffsetDeg: PropTypes.number.isRequired,
  isIdealLineShown: PropTypes.bool.isRequired,
  strokes: PropTypes.arrayOf(strokePropType).isRequired,
  stroke: strokePropType,
  isRolling: PropTypes.bool.isRequired,
};

export default memo(GreenScene);

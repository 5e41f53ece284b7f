import { useMemo, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { createCustomAim, getAimOffsetDeg } from '../../domain/green/strokes';
import useSettings from '../useSettings';
import useStableCallback from '../useStableCallback';

const STEP_DEG = 0.5;
const DRAG_POINTS_PER_STEP = 6;

const countDragSteps = event => Math.round(event.translationX / DRAG_POINTS_PER_STEP);

/** The aim from `lie`, which the player rotates in steps or with a sideways drag. */
export default function useAim({ lie, idealPutt, isEnabled }) {
  const customAim = useSettings(settings => settings.greenAim);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const [dragStepCount, setDragStepCount] = useState(0);

  const storedOffsetDeg = getAimOffsetDeg(lie, idealPutt, customAim);
  const getRotatedAim = stepCount => createCustomAim(lie, storedOffsetDeg + stepCount * STEP_DEG);
  const rotateAim = useStableCallback(stepCount =>
    updateSettings({ greenAim: getRotatedAim(stepCount) }),
  );

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('green-aim-drag')
        .runOnJS(true)
        .enabled(isEnabled)
        .onUpdate(event => setDragStepCount(countDragSteps(event)))
        .onEnd((event, isComplete) => {
          if (isComplete) {
            rotateAim(countDragSteps(event));
          }
          setDragStepCount(0);
        }),
    [isEnabled, rotateAim],
  );

  const { offsetDeg } = getRotatedAim(dragStepCount);
  return {
    offsetDeg,
    isCustom: offsetDeg !== idealPutt.aimOffsetDeg,
    dragGesture,
    rotateAim,
    resetAim: () => updateSettings({ greenAim: null }),
  };
}

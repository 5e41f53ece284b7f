import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clampToBuffer, getAimStep } from '../../domain/capture/aimState';
import { mapBufferToView, mapViewToBuffer } from '../../domain/viewMapping';

const GRAB_RADIUS_PT = 32;
const MIN_DRAG_PT = 6;
// Users press slowly so as not to move the phone.
const MAX_TAP_MS = 5000;

/**
 * Returns the gesture that marks the ball and the target in a view of `viewSize`. A drag moves a
 * point by the finger's travel, so the finger need not cover it.
 */
export default function useAimGesture(store, viewSize) {
  const dragRef = useRef(null);

  return useMemo(() => {
    const { dispatchEvent, focusCamera } = store.getState();

    function getViewPoint(pointName) {
      const { aim, geometry } = store.getState();
      const point = aim[`${pointName}Point`];
      return point && mapBufferToView(point, geometry, viewSize);
    }

    function findPointNameAt({ x, y }) {
      return ['target', 'ball'].find(pointName => {
        const viewPoint = getViewPoint(pointName);
        return viewPoint && Math.hypot(viewPoint[0] - x, viewPoint[1] - y) <= GRAB_RADIUS_PT;
      });
    }

    function dispatchPoint(type, viewPoint) {
      const { geometry } = store.getState();
      const point = clampToBuffer(mapViewToBuffer(viewPoint, geometry, viewSize), geometry);
      dispatchEvent({ type, point });
      if (type === 'ballPlaced') {
        focusCamera(viewPoint);
      }
    }

    function handleTap({ x, y }) {
      const { aim } = store.getState();
      const step = getAimStep(aim);
      const tappedName = findPointNameAt({ x, y });
      if (step !== 'complete') {
        dispatchPoint(step === 'target' && !tappedName ? 'targetPlaced' : 'ballPlaced', [x, y]);
      } else if (tappedName === 'target' && aim.selectedPoint === 'ball') {
        dispatchEvent({ type: 'pointSelected', pointName: 'target' });
      } else {
        dispatchPoint(`${tappedName ?? aim.selectedPoint}Placed`, [x, y]);
      }
    }

    function beginDrag(touch) {
      const pointName = findPointNameAt(touch) ?? store.getState().aim.selectedPoint;
      dragRef.current = { pointName, origin: getViewPoint(pointName) };
    }

    const moveDraggedPoint = ballEventType => drag => {
      const { pointName, origin } = dragRef.current;
      if (origin) {
        const type = pointName === 'ball' ? ballEventType : 'targetPlaced';
        dispatchPoint(type, [origin[0] + drag.translationX, origin[1] + drag.translationY]);
      }
    };

    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(MIN_DRAG_PT)
        .onBegin(beginDrag)
        .onUpdate(moveDraggedPoint('ballDragged'))
        .onEnd(moveDraggedPoint('ballPlaced'))
        .withTestId('aim-drag'),
      Gesture.Tap().runOnJS(true).maxDuration(MAX_TAP_MS).onStart(handleTap).withTestId('aim-tap'),
    );
  }, [store, viewSize]);
}

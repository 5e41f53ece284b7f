import { useEffect, useMemo, useRef } from 'react';
import {
  Easing,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { drawRollOut, drawScene, getPlaybackDurationS } from '../../domain/green/scene/drawScene';
import { frameFinish, framePath, interpolateCamera } from '../../domain/green/scene/framing';

const CAMERA_TIMING = { duration: 1000, easing: Easing.inOut(Easing.cubic) };

/** Returns a derived value that moves to `camera` whenever it changes. */
function useMovingCamera(camera) {
  const previousCameraRef = useRef(camera);
  const endpoints = useSharedValue({ from: camera, to: camera });
  const progress = useSharedValue(1);
  useEffect(() => {
    if (previousCameraRef.current !== camera) {
      endpoints.set({ from: previousCameraRef.current, to: camera });
      progress.set(0);
      progress.set(withTiming(1, CAMERA_TIMING));
      previousCameraRef.current = camera;
    }
  }, [camera, endpoints, progress]);
  return useDerivedValue(() =>
    interpolateCamera(endpoints.get().from, endpoints.get().to, progress.get()),
  );
}

/** Returns a shared value with the seconds of `rollOut` that have been shown. */
function useRollOutClock(rollOut, isRolling) {
  const elapsedS = useSharedValue(0);
  useEffect(() => {
    const durationS = rollOut ? getPlaybackDurationS(rollOut) : 0;
    if (isRolling) {
      elapsedS.set(0);
      elapsedS.set(withTiming(durationS, { duration: 1000 * durationS, easing: Easing.linear }));
    } else {
      elapsedS.set(durationS);
    }
  }, [elapsedS, isRolling, rollOut]);
  return elapsedS;
}

/**
 * Draws the scene on the UI thread, and only while something moves. `frame` holds the path data
 * of each layer. Without `rollOut` the ball rests on `lie`.
 */
export default function useSceneFrame({ viewport, lie, idealPath, guides, rollOut, isRolling }) {
  const isMotionReduced = useReducedMotion();
  const startCamera = useMemo(
    () => framePath(lie, idealPath, viewport),
    [lie, idealPath, viewport],
  );
  const endCamera = useMemo(() => {
    if (!rollOut) {
      return startCamera;
    }
    return isMotionReduced
      ? framePath(lie, rollOut.path, viewport)
      : frameFinish(lie, rollOut, viewport);
  }, [isMotionReduced, lie, rollOut, startCamera, viewport]);

  const camera = useMovingCamera(endCamera);
  const elapsedS = useRollOutClock(rollOut, isRolling);
  const { gradient } = lie.surface;
  const ball = lie.position;

  const frame = useDerivedValue(() => {
    if (rollOut) {
      const shot = { gradient, guides, rollOut, startCamera, endCamera };
      return drawRollOut(shot, elapsedS.get(), viewport);
    }
    const content = { gradient, guides, ball, tracePath: [], holedForS: 0 };
    return drawScene(content, camera.get(), viewport);
  });
  const headingRad = useDerivedValue(() => camera.get().headingRad);

  return { frame, headingRad, endCamera };
}

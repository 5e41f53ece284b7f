import { toByteArray } from 'base64-js';
import { encodeRecording } from '../dev/fakes/camera/sceneRecording';
import createScene from '../dev/scene/createScene';
import { getPositions } from '../dev/scene/motions';
import { addVectors, createPinholeCamera } from '../dev/scene/pinholeCamera';
import { BALL_RADIUS_M } from '../dev/scene/shapes';

const PATH_POINT_COUNT = 30;
const PATH_INTERVAL_MS = 20;

/**
 * Strikes `putt` on the synthetic green without analysing it.
 * @returns {{clipBytes: Uint8Array, replay: object}} A clip for the fake video service, and the
 *   `replay` field computed from the scene's exact geometry.
 */
export default function recordScenePutt(putt, sceneOptions) {
  const scene = createScene({ fps: putt.captureFps, ...sceneOptions });
  const camera = createPinholeCamera(scene.getSettings());
  const toClipPoint = ([x, y]) => ({ x: x / camera.width, y: y / camera.height });
  const { impactMs, durationMs } = scene.strikeBall(putt);
  while (scene.getTimeMs() < durationMs) {
    scene.skipFrame();
  }

  const ballPath = Array.from({ length: PATH_POINT_COUNT }, (_, index) => {
    const timeMs = impactMs + index * PATH_INTERVAL_MS;
    const centre = addVectors(getPositions(scene.getTracks(), timeMs).ball, [0, 0, BALL_RADIUS_M]);
    const radiusPx = (camera.focalLengthPx * BALL_RADIUS_M) / camera.toCameraPoint(centre)[2];
    return { ...toClipPoint(camera.projectPoint(centre)), radius: radiusPx / camera.width, timeMs };
  });
  const topMs = impactMs - putt.forwardMs;
  const startMs = topMs - putt.backstrokeMs;

  return {
    clipBytes: toByteArray(encodeRecording(scene, 0).path.split(',')[1]),
    replay: {
      aspectRatio: camera.width / camera.height,
      ballPath,
      targetLine: [scene.getBallPoint(), scene.getTargetPoint()].map(toClipPoint),
      windowStartMs: startMs - 200,
      windowEndMs: impactMs + PATH_POINT_COUNT * PATH_INTERVAL_MS,
      startMs,
      topMs,
      impactMs,
    },
  };
}

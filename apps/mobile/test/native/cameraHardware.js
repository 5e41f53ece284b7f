/** What each platform's camera and gravity sensor report when the phone looks at the scene. */

import createScene from '../../dev/scene/createScene';
import { createPinholeCamera } from '../../dev/scene/pinholeCamera';

const ROW_STRIDE = 1344;
const IOS_HEADER_SIZE = 64;
const UPTIME_MS = 86400000;

const SENSORS = {
  ios: {
    back: { orientation: 'landscape-right', rotationDeg: 90, isMirrored: false },
    front: { orientation: 'landscape-right', rotationDeg: 90, isMirrored: true },
  },
  android: {
    back: { orientation: 'landscape-right', rotationDeg: 90, isMirrored: false },
    front: { orientation: 'landscape-left', rotationDeg: 270, isMirrored: false },
  },
};

// The scene spans 72° horizontally, which on a 4:3 sensor is 84.49° diagonally.
const FIELD_OF_VIEW_DEG = { ios: 72, android: 84.49 };

export function buildDevice(platform, position) {
  const formats = [
    { videoWidth: 1920, videoHeight: 1080, maxFps: 240, photoWidth: 1920, photoHeight: 1080 },
    { videoWidth: 1280, videoHeight: 720, maxFps: 30, photoWidth: 4032, photoHeight: 3024 },
    { videoWidth: 1280, videoHeight: 720, maxFps: 120, photoWidth: 1280, photoHeight: 720 },
    { videoWidth: 640, videoHeight: 480, maxFps: 240, photoWidth: 640, photoHeight: 480 },
  ];
  const fieldOfView = FIELD_OF_VIEW_DEG[platform];
  return { id: position, position, formats: formats.map(format => ({ ...format, fieldOfView })) };
}

function readGravitySensor(pose, position) {
  const { gravity } = createPinholeCamera({ pose, rotationDeg: 0, isMirrored: false });
  const [right, down, forward] = gravity.map(value => 9.81 * value);
  return position === 'back'
    ? { x: right, y: -down, z: -forward }
    : { x: -right, y: -down, z: forward };
}

export function createCameraHardware({ platform, position, ...sceneOptions }) {
  const { orientation, rotationDeg, isMirrored } = SENSORS[platform][position];
  const scene = createScene({ ...sceneOptions, rotationDeg, isMirrored });
  const isIos = platform === 'ios';
  const lumaOffset = isIos ? IOS_HEADER_SIZE : 0;
  const bytesPerRow = isIos ? 1.5 * ROW_STRIDE + 4 : ROW_STRIDE;
  const bytes = new Uint8Array(bytesPerRow * 720).fill(128);
  if (isIos) {
    const header = new DataView(bytes.buffer);
    header.setUint32(0, lumaOffset);
    header.setUint32(4, ROW_STRIDE);
  }

  function captureFrame() {
    const { pixels, width, height, timestampMs } = scene.renderFrame();
    return {
      width,
      height,
      bytesPerRow,
      orientation,
      isMirrored,
      timestamp: (UPTIME_MS + timestampMs) * (isIos ? 1 : 1e6),
      toArrayBuffer() {
        for (let row = 0; row < height; row += 1) {
          bytes.set(pixels.subarray(row * width, (row + 1) * width), lumaOffset + row * ROW_STRIDE);
        }
        return bytes.buffer;
      },
    };
  }

  return {
    scene,
    captureFrame,
    devices: ['back', 'front'].map(devicePosition => buildDevice(platform, devicePosition)),
    readGravity: () => readGravitySensor(scene.getSettings().pose, position),
  };
}

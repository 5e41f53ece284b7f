import { Platform } from 'react-native';
import { computeFieldOfViewDeg, selectFormat } from '../../../src/device/camera/cameraFormat';
import { buildDevice } from '../../../test/native/cameraHardware';

jest.mock('react-native-vision-camera', () =>
  jest.requireActual('../../../test/native/visionCamera'),
);

function setUpDevice(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  return buildDevice(platform, 'back');
}

describe('selectFormat', () => {
  it('takes the fastest 720p format over faster ones of another size', () => {
    expect(selectFormat(setUpDevice('ios'))).toMatchObject({
      format: { videoHeight: 720 },
      fps: 120,
    });
  });

  it('requests at most 60 fps on Android', () => {
    expect(selectFormat(setUpDevice('android')).fps).toBe(60);
  });
});

describe('computeFieldOfViewDeg', () => {
  it('keeps the horizontal angle that iOS reports', () => {
    const frameSize = { width: 1280, height: 720 };

    expect(computeFieldOfViewDeg(setUpDevice('ios'), { fieldOfView: 69 }, frameSize)).toBe(69);
  });

  // A 6.4 by 4.8 mm sensor behind a 4 mm lens spans 90° diagonally.
  it.each([
    [{ width: 1280, height: 720 }, 77.32],
    [{ width: 640, height: 480 }, 77.32],
    [{ width: 720, height: 720 }, 61.93],
  ])("converts Android's sensor diagonal for a frame of %j", (frameSize, expectedDeg) => {
    const device = setUpDevice('android');

    expect(computeFieldOfViewDeg(device, { fieldOfView: 90 }, frameSize)).toBeCloseTo(
      expectedDeg,
      2,
    );
  });
});

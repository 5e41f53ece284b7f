import mockCamera from '../../../test/native/mockCamera';
import camera from '../../../src/device/camera';

describe('camera service', () => {
  it('prompts on Android, where the status is `denied` before the first request', async () => {
    mockCamera({ platform: 'android' });
    expect(camera.hasPermission()).toBe(false);

    expect(await camera.requestPermission()).toBe('granted');
    expect(camera.hasPermission()).toBe(true);
  });

  it('knows which positions have a camera', () => {
    const { nativeState } = mockCamera({ platform: 'ios' });
    nativeState.hardware.devices = [{ position: 'back' }];

    expect([camera.hasCamera('back'), camera.hasCamera('front')]).toEqual([true, false]);
  });
});

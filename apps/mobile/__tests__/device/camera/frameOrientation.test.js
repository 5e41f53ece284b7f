import { getGeometry, mapGravityToBuffer } from '../../../src/device/camera/frameOrientation';

const BACK = { orientation: 'landscape-right', isMirrored: false };
const IOS_FRONT = { orientation: 'landscape-right', isMirrored: true };
const ANDROID_FRONT = { orientation: 'landscape-left', isMirrored: false };

describe('getGeometry', () => {
  it.each([
    ['back', BACK, 90, false],
    ['front', IOS_FRONT, 90, false],
    ['front', ANDROID_FRONT, 270, true],
  ])('orients a %s frame of %j', (position, layout, rotationDeg, isFlipped) => {
    expect(getGeometry(layout, position)).toMatchObject({
      rotationDeg,
      isPreviewMirrored: isFlipped,
      isClipMirrored: isFlipped,
    });
  });
});

describe('mapGravityToBuffer', () => {
  // The screen tilts upward, and its right edge is lower than its left.
  const sensorGravity = [2, -6, -3];

  it.each([
    ['back', BACK, [6, -2, 3]],
    ['back', { orientation: 'portrait', isMirrored: false }, [2, 6, 3]],
    ['front', IOS_FRONT, [6, -2, -3]],
    ['front', ANDROID_FRONT, [-6, -2, -3]],
  ])('maps gravity into a %s frame of %j', (position, layout, direction) => {
    expect(mapGravityToBuffer(sensorGravity, layout, position)).toEqual(
      direction.map(value => expect.closeTo(value / 7, 6)),
    );
  });
});

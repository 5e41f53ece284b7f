import { readLumaFrame } from '../../../src/device/camera/lumaFrame';

function buildFrame({ byteLength, header = [], timestamp = 0 }) {
  const bytes = new Uint8Array(byteLength);
  bytes.set(header);
  return { width: 480, height: 360, timestamp, toArrayBuffer: () => bytes.buffer };
}

const IOS_LAYOUT = { byteLength: 772 * 360, header: [0, 0, 0, 64, 0, 0, 2, 0] };
const ANDROID_LAYOUT = { byteLength: 512 * 360 };

describe('readLumaFrame', () => {
  it('reads the offset and stride from the big-endian plane header on iOS', () => {
    const frame = readLumaFrame(buildFrame(IOS_LAYOUT), 'ios');

    expect([frame.lumaOffset, frame.rowStride]).toEqual([64, 512]);
  });

  it('derives the stride from the buffer size on Android', () => {
    const frame = readLumaFrame(buildFrame(ANDROID_LAYOUT), 'android');

    expect([frame.lumaOffset, frame.rowStride]).toEqual([0, 512]);
  });

  it.each([
    ['ios', { ...IOS_LAYOUT, timestamp: 1234.5 }],
    ['android', { ...ANDROID_LAYOUT, timestamp: 1234500000 }],
  ])('converts an %s timestamp to milliseconds', (platform, layout) => {
    expect(readLumaFrame(buildFrame(layout), platform).timestampMs).toBe(1234.5);
  });

  it.each([
    ['a plane beyond the buffer', [90, 91, 90, 92, 90, 91, 90, 92]],
    ['a stride below the width', [0, 0, 0, 64, 0, 0, 1, 0]],
  ])('rejects an iOS header with %s', (_, header) => {
    expect(() => readLumaFrame(buildFrame({ ...IOS_LAYOUT, header }), 'ios')).toThrow(
      'do not fit a 480x360 frame',
    );
  });
});

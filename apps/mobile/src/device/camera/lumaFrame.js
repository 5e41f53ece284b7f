/** Converts a VisionCamera YUV frame to the luma frame that the analysis reads. */

export function readLumaFrame(frame, platform) {
  'worklet';

  const { width, height, timestamp } = frame;
  const buffer = frame.toArrayBuffer();
  // Android copies the luma plane alone. iOS copies the whole pixel buffer, which starts with a
  // big-endian CVPlanarComponentInfo for the luma plane; its `bytesPerRow` spans both planes.
  const header = platform === 'ios' ? new DataView(buffer) : null;
  const lumaOffset = header ? header.getUint32(0) : 0;
  const rowStride = header ? header.getUint32(4) : buffer.byteLength / height;
  if (rowStride < width || lumaOffset + rowStride * height > buffer.byteLength) {
    throw new Error(
      `lumaOffset ${lumaOffset} and rowStride ${rowStride} do not fit a ${width}x${height} frame of ${buffer.byteLength} bytes.`,
    );
  }
  const timestampMs = platform === 'ios' ? timestamp : timestamp / 1e6;
  return { pixels: new Uint8Array(buffer), lumaOffset, rowStride, width, height, timestampMs };
}

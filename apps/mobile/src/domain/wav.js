/** Builds the parts of an 8-bit mono WAV file. */

const HEADER_BYTES = 44;

export const SILENCE_LEVEL = 128;

export function createWavHeader(sampleRateHz, dataBytes) {
  const header = new Uint8Array(HEADER_BYTES);
  const view = new DataView(header.buffer);
  const writeText = (offset, text) => header.set(new TextEncoder().encode(text), offset);

  writeText(0, 'RIFF');
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  writeText(8, 'WAVEfmt ');
  view.setUint32(16, 16, true); // format chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, sampleRateHz, true);
  view.setUint32(28, sampleRateHz, true); // bytes per second
  view.setUint16(32, 1, true); // bytes per sample
  view.setUint16(34, 8, true); // bits per sample
  writeText(36, 'data');
  view.setUint32(40, dataBytes, true);
  return header;
}

/** Returns a sine tone that decays exponentially, and lasts five times `decayMs`. */
export function createToneSamples({ frequencyHz, amplitude, decayMs }, samplesPerMs) {
  const durationMs = 5 * decayMs;
  return new Uint8Array(Math.round(durationMs * samplesPerMs)).map((_, index) => {
    const elapsedMs = index / samplesPerMs;
    const envelope = amplitude * Math.exp(-elapsedMs / decayMs);
    const wave = Math.sin((2 * Math.PI * frequencyHz * elapsedMs) / 1000);
    return Math.round(SILENCE_LEVEL + (SILENCE_LEVEL - 1) * envelope * wave);
  });
}

const SAMPLE_RATE_OFFSET = 24;
const SILENCE_LEVEL = 128;
const MIN_GAP_MS = 20;

/** Decodes a tempo WAV, and returns the time in ms at which each sound begins after silence. */
export default function findTickOnsets({ header, samples, repeatCount }) {
  const samplesPerMs = Buffer.from(header).readUInt32LE(SAMPLE_RATE_OFFSET) / 1000;
  const allSamples = Buffer.concat(Array(repeatCount).fill(Buffer.from(samples)));
  const onsetsMs = [];
  let lastSoundMs = -Infinity;
  allSamples.forEach((sample, index) => {
    if (sample !== SILENCE_LEVEL) {
      const timeMs = index / samplesPerMs;
      if (timeMs - lastSoundMs > MIN_GAP_MS) {
        onsetsMs.push(timeMs);
      }
      lastSoundMs = timeMs;
    }
  });
  return onsetsMs;
}

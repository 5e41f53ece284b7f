/** Synthesizes a tempo preset's ticks as 8-bit mono WAV, so that the audio clock spaces them. */

import { computeTempoTiming, listTempoTicks } from './tempo';

// The sample rate follows the tempo so that each tick lies exactly on a sample: no error adds up.
const SAMPLES_PER_BEAT = 14_400;

// Android leaves a gap where a file loops, so the file lasts several minutes.
const CYCLE_COUNT = 60;

const HEADER_BYTES = 44;
const SILENCE_LEVEL = 128;

const TICK_SOUNDS = {
  start: { frequencyHz: 880, amplitude: 0.8, decayMs: 18 },
  top: { frequencyHz: 1175, amplitude: 0.8, decayMs: 18 },
  impact: { frequencyHz: 1760, amplitude: 1, decayMs: 24 },
  soft: { frequencyHz: 660, amplitude: 0.25, decayMs: 8 },
};

function createWavHeader(sampleRateHz, dataBytes) {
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

function createTickSamples(kind, samplesPerMs) {
  const { frequencyHz, amplitude, decayMs } = TICK_SOUNDS[kind];
  const durationMs = 5 * decayMs;
  return new Uint8Array(Math.round(durationMs * samplesPerMs)).map((_, index) => {
    const elapsedMs = index / samplesPerMs;
    const envelope = amplitude * Math.exp(-elapsedMs / decayMs);
    const wave = Math.sin((2 * Math.PI * frequencyHz * elapsedMs) / 1000);
    return Math.round(SILENCE_LEVEL + (SILENCE_LEVEL - 1) * envelope * wave);
  });
}

/** Returns a WAV file as its header, one cycle's samples, and the number of cycles. */
export default function createTempoWav(preset) {
  const { impactMs: beatMs, cycleMs } = computeTempoTiming(preset);
  const samplesPerMs = SAMPLES_PER_BEAT / beatMs;
  const samples = new Uint8Array(Math.round(cycleMs * samplesPerMs)).fill(SILENCE_LEVEL);
  listTempoTicks(preset).forEach(({ kind, timeMs }) => {
    samples.set(createTickSamples(kind, samplesPerMs), Math.round(timeMs * samplesPerMs));
  });
  return {
    header: createWavHeader(Math.round(1000 * samplesPerMs), samples.length * CYCLE_COUNT),
    samples,
    repeatCount: CYCLE_COUNT,
  };
}

/** Synthesizes a tempo preset's ticks as 8-bit mono WAV, so that the audio clock spaces them. */

import { computeTempoTiming, listTempoTicks } from './tempo';
import { createToneSamples, createWavHeader, SILENCE_LEVEL } from './wav';

// The sample rate follows the tempo so that each tick lies exactly on a sample: no error adds up.
const SAMPLES_PER_BEAT = 14_400;

// Android leaves a gap where a file loops, so the file lasts several minutes.
const CYCLE_COUNT = 60;

const TICK_SOUNDS = {
  start: { frequencyHz: 880, amplitude: 0.8, decayMs: 18 },
  top: { frequencyHz: 1175, amplitude: 0.8, decayMs: 18 },
  impact: { frequencyHz: 1760, amplitude: 1, decayMs: 24 },
  soft: { frequencyHz: 660, amplitude: 0.25, decayMs: 8 },
};

/** Returns a WAV file as its header, one cycle's samples, and the number of cycles. */
export default function createTempoWav(preset) {
  const { impactMs: beatMs, cycleMs } = computeTempoTiming(preset);
  const samplesPerMs = SAMPLES_PER_BEAT / beatMs;
  const samples = new Uint8Array(Math.round(cycleMs * samplesPerMs)).fill(SILENCE_LEVEL);
  listTempoTicks(preset).forEach(({ kind, timeMs }) => {
    samples.set(
      createToneSamples(TICK_SOUNDS[kind], samplesPerMs),
      Math.round(timeMs * samplesPerMs),
    );
  });
  return {
    header: createWavHeader(Math.round(1000 * samplesPerMs), samples.length * CYCLE_COUNT),
    samples,
    repeatCount: CYCLE_COUNT,
  };
}

/** Synthesizes the two rising notes that signal an armed capture. */

import { createToneSamples, createWavHeader } from '../wav';

const SAMPLES_PER_MS = 24;

const NOTES = [
  { frequencyHz: 988, amplitude: 0.8, decayMs: 30 },
  { frequencyHz: 1319, amplitude: 0.9, decayMs: 80 },
];

export default function createReadyChimeWav() {
  const samples = Uint8Array.from(
    NOTES.flatMap(note => [...createToneSamples(note, SAMPLES_PER_MS)]),
  );
  const header = createWavHeader(1000 * SAMPLES_PER_MS, samples.length);
  return { header, samples, repeatCount: 1 };
}

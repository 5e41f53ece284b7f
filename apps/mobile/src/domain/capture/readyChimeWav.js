/** Synthesizes the two rising notes that signal an armed capture, followed by silence. */

import { createToneSamples, createWavHeader, SILENCE_LEVEL } from '../wav';

const SAMPLES_PER_MS = 12;
const DURATION_MS = 4000;

const NOTES = [
  { frequencyHz: 988, amplitude: 0.8, decayMs: 30 },
  { frequencyHz: 1319, amplitude: 0.9, decayMs: 80 },
];

export default function createReadyChimeWav() {
  const samples = new Uint8Array(DURATION_MS * SAMPLES_PER_MS).fill(SILENCE_LEVEL);
  samples.set(NOTES.flatMap(note => [...createToneSamples(note, SAMPLES_PER_MS)]));
  const header = createWavHeader(1000 * SAMPLES_PER_MS, samples.length);
  return { header, samples, repeatCount: 1 };
}

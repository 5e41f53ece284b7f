import createFakeAudio from '../../dev/fakes/createFakeAudio';
import loadTempoPlayback from '../../src/services/tempoPlayback';

const PRESET = { bpm: 75, ratio: '2:1' };
const TEN_MINUTES_MS = 600_000;

beforeEach(() => jest.useFakeTimers({ now: 0 }));

async function startPlayback(audio) {
  const ticks = [];
  const playback = await loadTempoPlayback(audio, PRESET);
  playback.startPlayback(({ kind }) => ticks.push({ kind, timeMs: Date.now() }));
  return { playback, ticks };
}

describe('loadTempoPlayback', () => {
  it('follows an audio clock that runs 0.1% fast for ten minutes', async () => {
    const sound = { playLoop() {}, getPositionMs: async () => (1.001 * Date.now()) % 240_000 };
    const { ticks } = await startPlayback({ loadSound: async () => sound });

    await jest.advanceTimersByTimeAsync(TEN_MINUTES_MS);

    const starts = ticks.filter(tick => tick.kind === 'start');
    expect(starts).toHaveLength(151);
    expect(Math.abs(starts.at(-1).timeMs - TEN_MINUTES_MS / 1.001)).toBeLessThan(2);
  });

  it('reports no tick after it is stopped', async () => {
    const { playback, ticks } = await startPlayback(createFakeAudio());
    await jest.advanceTimersByTimeAsync(600);

    playback.stopPlayback();
    await jest.advanceTimersByTimeAsync(5000);

    expect(ticks.map(tick => tick.kind)).toEqual(['start', 'top']);
  });
});

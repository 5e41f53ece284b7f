const WAV_BYTE_RATE_OFFSET = 28;

/**
 * Audio whose position follows the clock.
 * @param {(wav: object) => object | null} [createPlayer] Makes the sound audible.
 */
export default function createFakeAudio(createPlayer = () => null) {
  let playback = null;
  let isFailing = false;

  async function loadSound(wav) {
    if (isFailing) {
      throw new Error('The sound failed to load');
    }
    const byteRate = new DataView(wav.header.buffer).getUint32(WAV_BYTE_RATE_OFFSET, true);
    const durationMs = (1000 * wav.samples.length * wav.repeatCount) / byteRate;
    const player = createPlayer(wav);
    const state = { wav, volume: 1, startTimeMs: null };

    return {
      playLoop() {
        state.startTimeMs = performance.now();
        playback = state;
        player?.playLoop();
      },
      setVolume(volume) {
        state.volume = volume;
        player?.setVolume(volume);
      },
      getPositionMs: async () => (performance.now() - state.startTimeMs) % durationMs,
      async releaseSound() {
        playback = playback === state ? null : playback;
        player?.releaseSound();
      },
    };
  }

  return {
    loadSound,
    controls: {
      getPlayback: () => playback,
      setFailing(isNowFailing) {
        isFailing = isNowFailing;
      },
    },
  };
}

import { computeTempoTiming, listTempoTicks } from '../domain/tempo';
import createTempoWav from '../domain/tempoWav';

/**
 * Loads a preset's ticks. Once started, `onTick` is timed from the audio's position before every
 * tick, so that timer delays never accumulate.
 * @param {object} audio The audio service.
 * @param {import('../domain/tempo').TempoPreset} preset
 */
export default async function loadTempoPlayback(audio, preset) {
  const { cycleMs } = computeTempoTiming(preset);
  const ticks = listTempoTicks(preset);
  const sound = await audio.loadSound(createTempoWav(preset));
  let isStopped = false;
  let timer;

  async function scheduleTick(tickIndex, onTick) {
    const positionMs = await sound.getPositionMs();
    if (isStopped) {
      return;
    }
    const tick = ticks[tickIndex];
    const nearestCycleIndex = Math.round((positionMs - tick.timeMs) / cycleMs);
    const delayMs = nearestCycleIndex * cycleMs + tick.timeMs - positionMs;
    const cycleStartTime = Date.now() + delayMs - tick.timeMs;
    timer = setTimeout(
      () => {
        onTick({ kind: tick.kind, cycleStartTime });
        scheduleTick((tickIndex + 1) % ticks.length, onTick);
      },
      Math.max(delayMs, 0),
    );
  }

  return {
    setMuted: isMuted => sound.setVolume(isMuted ? 0 : 1),

    /** @param {(tick: {kind: string, cycleStartTime: number}) => void} onTick */
    startPlayback(onTick) {
      sound.playLoop();
      scheduleTick(0, onTick);
    },

    stopPlayback() {
      isStopped = true;
      clearTimeout(timer);
      sound.releaseSound();
    },
  };
}

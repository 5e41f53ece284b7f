/**
 * Runs one seek at a time, and keeps only the latest position that was requested meanwhile. A new
 * seek cancels the player's current one, so a drag would otherwise show no frame until it ends.
 */

// The player does not report every seek; iOS ignores one to the current position.
const SEEK_TIMEOUT_MS = 250;

/** @param {(positionMs: number) => void} seekPlayer */
export default function createSeeker(seekPlayer) {
  let nextPositionMs = null;
  let timerId = null;
  const isSeeking = () => timerId !== null;

  function startNextSeek() {
    clearTimeout(timerId);
    timerId = null;
    if (nextPositionMs !== null) {
      seekPlayer(nextPositionMs);
      nextPositionMs = null;
      timerId = setTimeout(startNextSeek, SEEK_TIMEOUT_MS);
    }
  }

  return {
    isSeeking,
    finishSeek: startNextSeek,
    seekTo(positionMs) {
      nextPositionMs = positionMs;
      if (!isSeeking()) {
        startNextSeek();
      }
    },
  };
}

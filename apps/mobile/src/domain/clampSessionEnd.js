/** The server refuses an `endedAt` before `startedAt`, which a clock set back would produce. */
export default function clampSessionEnd({ startedAt }, endedAt) {
  return endedAt < startedAt ? startedAt : endedAt;
}

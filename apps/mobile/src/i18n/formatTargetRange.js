/** Formats a session's target distances as "3.0 m", or as "2.0–5.0 m" when they varied. */
export default function formatTargetRange({ min, max }, { formatTargetDistance }) {
  const shortest = formatTargetDistance(min);
  const longest = formatTargetDistance(max);
  return shortest.value === longest.value ? longest.text : `${shortest.value}–${longest.text}`;
}

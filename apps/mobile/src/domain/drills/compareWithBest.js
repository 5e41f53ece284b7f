/**
 * @param {number | null} bestScore The highest score of the drill's other sessions: 0 when there is
 *   none, and null when it is unknown.
 * @returns {'record' | 'tie' | null} A score of 0 is neither.
 */
export default function compareWithBest(score, bestScore) {
  if (bestScore === null || score === 0 || score < bestScore) {
    return null;
  }
  return score > bestScore ? 'record' : 'tie';
}

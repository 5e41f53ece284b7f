/** The Gate drill: each putt must start within a tolerance that tightens. */

export const GATE_TOLERANCES_DEG = [3, 3, 2.5, 2.5, 2, 2, 1.5, 1.5, 1, 1];

function judgePutt(putt, index) {
  const toleranceDeg = GATE_TOLERANCES_DEG[index];
  // Rounded as it is displayed, so that a putt shown as 1.0° passes a tolerance of 1°.
  const angleDeg = Number(putt.startAngleDeg.toFixed(1));
  const side = angleDeg < 0 ? 'left' : 'right';
  const outcome = Math.abs(angleDeg) <= toleranceDeg ? 'hit' : side;
  return { puttId: putt.id, outcome, angleDeg };
}

export function evaluateGate(putts) {
  const attempts = putts.slice(0, GATE_TOLERANCES_DEG.length).map(judgePutt);
  return {
    attempts,
    score: attempts.filter(({ outcome }) => outcome === 'hit').length,
    remainingCount: GATE_TOLERANCES_DEG.length - attempts.length,
  };
}

import { solveSymmetricSystem } from '../../../src/analysis/math/linearSystem';

describe('solveSymmetricSystem', () => {
  it('solves a positive definite system', () => {
    expect(solveSymmetricSystem([4, 1, 2, 5, 3, 6], [8, 0, 14])).toEqual([1, -2, 3]);
  });

  it('returns null for a singular system', () => {
    expect(solveSymmetricSystem([1, 1, 1, 1, 1, 1], [1, 2, 3])).toBeNull();
  });
});

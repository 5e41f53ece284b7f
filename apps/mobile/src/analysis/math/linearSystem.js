/**
 * Solves a symmetric 3×3 system by Cramer's rule.
 *
 * @param {number[]} matrix The upper triangle by rows: m00, m01, m02, m11, m12, m22.
 * @param {number[]} vector The right-hand side.
 * @returns {number[] | null} Null unless the determinant is positive.
 */
export function solveSymmetricSystem(matrix, vector) {
  'worklet';

  const cofactor00 = matrix[3] * matrix[5] - matrix[4] * matrix[4];
  const cofactor01 = matrix[2] * matrix[4] - matrix[1] * matrix[5];
  const cofactor02 = matrix[1] * matrix[4] - matrix[2] * matrix[3];
  const cofactor11 = matrix[0] * matrix[5] - matrix[2] * matrix[2];
  const cofactor12 = matrix[1] * matrix[2] - matrix[0] * matrix[4];
  const cofactor22 = matrix[0] * matrix[3] - matrix[1] * matrix[1];
  const determinant = matrix[0] * cofactor00 + matrix[1] * cofactor01 + matrix[2] * cofactor02;
  if (!(determinant > 0)) {
    return null;
  }
  return [
    (cofactor00 * vector[0] + cofactor01 * vector[1] + cofactor02 * vector[2]) / determinant,
    (cofactor01 * vector[0] + cofactor11 * vector[1] + cofactor12 * vector[2]) / determinant,
    (cofactor02 * vector[0] + cofactor12 * vector[1] + cofactor22 * vector[2]) / determinant,
  ];
}

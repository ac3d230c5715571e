import { getRangeDotProduct } from './signal.js';

/** With about as many examples as dimensions, estimated correlations are noisy. */
const CORRELATION_SHRINKAGE = 0.5;
/** The square of a signature's rounding error. Without it, identical examples divide by zero. */
const MIN_VARIANCE = 0.5 ** 2;
/** Whitened values are integers, because integer arithmetic is faster in an interpreter. */
const UNITS_PER_DEVIATION = 32;

export function getMeanVector(vectors) {
  return vectors[0].map((_, dimension) => (
    vectors.reduce((sum, vector) => sum + vector[dimension], 0) / vectors.length
  ));
}

/** Returns the lower triangle of the shrunk covariance within vectorGroups, row by row. */
function getPooledCovariance(vectorGroups) {
  const residuals = vectorGroups.flatMap((vectors) => {
    const mean = getMeanVector(vectors);
    return vectors.map((vector) => vector.map((value, dimension) => value - mean[dimension]));
  });
  const columns = residuals[0].map((_, dimension) => residuals.map((vector) => vector[dimension]));
  return columns.map((rowValues, row) => columns.slice(0, row + 1).map((columnValues, column) => {
    const covariance = getRangeDotProduct(rowValues, columnValues, 0, residuals.length)
      / residuals.length;
    return row === column ? covariance + MIN_VARIANCE : covariance * (1 - CORRELATION_SHRINKAGE);
  }));
}

/** Solves lowerRows * solution = values by forward substitution, for as many values as rows. */
function solveLowerTriangular(lowerRows, values) {
  const solution = [];
  lowerRows.forEach((row, index) => {
    solution.push((values[index] - getRangeDotProduct(row, solution, 0, index)) / row[index]);
  });
  return solution;
}

function getCholeskyFactor(covariance) {
  const lowerRows = [];
  covariance.forEach((covarianceRow, index) => {
    const row = solveLowerTriangular(lowerRows, covarianceRow);
    row.push(Math.sqrt(covarianceRow[index] - getRangeDotProduct(row, row, 0, index)));
    lowerRows.push(row);
  });
  return lowerRows;
}

/**
 * Returns a function that maps a vector to a space in which the variation within vectorGroups is
 * equal in every direction, so that distance there reflects what separates the groups.
 */
export function createWhitener(vectorGroups) {
  const choleskyFactor = getCholeskyFactor(getPooledCovariance(vectorGroups));
  return (vector) => solveLowerTriangular(choleskyFactor, vector)
    .map((value) => Math.floor(value * UNITS_PER_DEVIATION));
}

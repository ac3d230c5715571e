import { mean, variance } from 'simple-statistics';
import { getRoundedMean } from '../../statistics.js';
import { countRallies } from './rallyGroups.js';

/** The smallest groups for which a win rate and a mean are reported. */
export const MIN_RALLY_COUNT = 8;
export const MIN_SWING_COUNT = 15;

/** Keeps zScore finite when every value in both samples is the same. */
const MIN_STANDARD_ERROR = 0.1;

/**
 * Compares the win rates of two groups of rallies with a two-proportion z-test.
 * Returns `{ first, second, zScore }` with each group's counts, or null for too small a group.
 */
export function compareWinRates(firstRallies, secondRallies) {
  if (Math.min(firstRallies.length, secondRallies.length) < MIN_RALLY_COUNT) return null;
  const first = countRallies(firstRallies);
  const second = countRallies(secondRallies);
  const pooledRate = (first.wonCount + second.wonCount) / (first.rallyCount + second.rallyCount);
  const standardError = Math.sqrt(
    pooledRate * (1 - pooledRate) * (1 / first.rallyCount + 1 / second.rallyCount),
  );
  const difference = first.wonCount / first.rallyCount - second.wonCount / second.rallyCount;
  return { first, second, zScore: difference === 0 ? 0 : difference / standardError };
}

/**
 * Compares the means of swings[].field in two groups of swings with a two-sample z-test.
 * Returns `{ first, second, zScore }` with each group's count and mean, rounded to decimalCount
 * decimals, or null for too small a group.
 */
export function compareSwingMeans(firstSwings, secondSwings, field, decimalCount = 0) {
  if (Math.min(firstSwings.length, secondSwings.length) < MIN_SWING_COUNT) return null;
  const firstValues = firstSwings.map((swing) => swing[field]);
  const secondValues = secondSwings.map((swing) => swing[field]);
  const standardError = Math.sqrt(
    variance(firstValues) / firstValues.length + variance(secondValues) / secondValues.length,
  );
  const describeGroup = (swings) => ({
    swingCount: swings.length, mean: getRoundedMean(swings, field, decimalCount),
  });
  return {
    first: describeGroup(firstSwings),
    second: describeGroup(secondSwings),
    zScore: (mean(firstValues) - mean(secondValues)) / Math.max(standardError, MIN_STANDARD_ERROR),
  };
}

import { median, sampleCorrelation } from 'simple-statistics';

/* Each function returns null when its result is undefined, as for an empty list. */

export function getRatio(numerator, denominator) {
  return denominator === 0 ? null : numerator / denominator;
}

export function getShare(items, isCounted) {
  return getRatio(items.filter(isCounted).length, items.length);
}

export function getMedian(values) {
  return values.length === 0 ? null : median(values);
}

export function getMaximum(values) {
  return values.length === 0 ? null : Math.max(...values);
}

/** Equal values share their mean rank, unlike in the sampleRankCorrelation of simple-statistics. */
function listRanks(values) {
  const sortedValues = values.toSorted((first, second) => first - second);
  return values.map((value) => (sortedValues.indexOf(value) + sortedValues.lastIndexOf(value)) / 2);
}

export function getSpearmanCorrelation(firstValues, secondValues) {
  if (firstValues.length < 2) return null;
  const correlation = sampleCorrelation(listRanks(firstValues), listRanks(secondValues));
  return Number.isNaN(correlation) ? null : correlation;
}

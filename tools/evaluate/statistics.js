import { median } from 'simple-statistics';

/** Each returns null where there is nothing to measure. */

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

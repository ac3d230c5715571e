/** Returns at most maxCount evenly spaced items, the first and last among them. */
export function sampleEvenly(items, maxCount) {
  if (items.length <= maxCount) return items;
  const step = (items.length - 1) / (maxCount - 1);
  return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * step)]);
}

/** Splits items, in order, into at most maxCount groups whose sizes differ by at most 1. */
export function splitEvenly(items, maxCount) {
  const groupCount = Math.min(items.length, maxCount);
  const getStartIndex = (groupIndex) => Math.floor((groupIndex * items.length) / groupCount);
  return Array.from({ length: groupCount }, (_, groupIndex) => (
    items.slice(getStartIndex(groupIndex), getStartIndex(groupIndex + 1))
  ));
}

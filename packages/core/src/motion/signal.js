export const DEGREES_PER_RADIAN = 180 / Math.PI;

export function clamp(value, minimum, maximum) {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

/** Maps value linearly from zeroAt to 0 and from oneAt to 1, clamped to that range. */
export function getRamp(value, zeroAt, oneAt) {
  return clamp((value - zeroAt) / (oneAt - zeroAt), 0, 1);
}

/** Returns the sum of values from startIndex up to, but excluding, endIndex. */
export function getRangeSum(values, startIndex, endIndex) {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index += 1) sum += values[index];
  return sum;
}

export function getRangeMean(values, startIndex, endIndex) {
  return getRangeSum(values, startIndex, endIndex) / (endIndex - startIndex);
}

export function getRangeDotProduct(firstValues, secondValues, startIndex, endIndex) {
  let sum = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    sum += firstValues[index] * secondValues[index];
  }
  return sum;
}

export function getRangeMaximum(values, startIndex, endIndex) {
  let maximum = -Infinity;
  for (let index = startIndex; index < endIndex; index += 1) {
    if (values[index] > maximum) maximum = values[index];
  }
  return maximum;
}

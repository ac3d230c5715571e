/** Math functions may differ between engines in their last bits. */
const TOLERANCE = 1e-6;

function isObject(value) {
  return typeof value === 'object' && value !== null;
}

/** Describes each value that differs between two JSON values. A missing field equals null. */
export function findDifferences(actual, expected, keyPath = '$') {
  if (isObject(actual) && isObject(expected)) {
    const keys = new Set([...Object.keys(actual), ...Object.keys(expected)]);
    return [...keys].flatMap((key) => (
      findDifferences(actual[key] ?? null, expected[key] ?? null, `${keyPath}.${key}`)
    ));
  }
  const areNumbers = typeof actual === 'number' && typeof expected === 'number';
  const isEqual = areNumbers ? Math.abs(actual - expected) <= TOLERANCE : actual === expected;
  return isEqual ? [] : [`${keyPath}: expected ${JSON.stringify(expected)}, received ${JSON.stringify(actual)}`];
}

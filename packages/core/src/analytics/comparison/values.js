import { convertSpeed } from '../../display/units.js';

/** Returns a stored value of metric as the integer that is shown. A null value stays null. */
function getDisplayValue(metric, value, speedUnit) {
  if (value === null) return null;
  return Math.round(metric === 'avgSpeed' ? convertSpeed(value, speedUnit) : value);
}

/**
 * Returns the display values of storedValues, [earlier, later], and their difference. Subtracting
 * after conversion and rounding makes delta agree with the two figures shown.
 */
export function compareValues(metric, storedValues, speedUnit) {
  const [earlierValue, laterValue] = storedValues.map(
    (value) => getDisplayValue(metric, value, speedUnit),
  );
  const delta = earlierValue === null || laterValue === null ? null : laterValue - earlierValue;
  return {
    metric, earlierValue, laterValue, delta,
  };
}

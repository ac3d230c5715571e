import { mean } from 'simple-statistics';

export function roundTo(value, decimalCount) {
  const scale = 10 ** decimalCount;
  return Math.round(value * scale) / scale;
}

/** Returns the mean of rows[].field rounded to decimalCount decimals, or null for no rows. */
export function getRoundedMean(rows, field, decimalCount = 0) {
  return rows.length === 0 ? null : roundTo(mean(rows.map((row) => row[field])), decimalCount);
}

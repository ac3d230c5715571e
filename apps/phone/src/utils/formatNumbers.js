import { getDurationMinutes } from '@tinless/core';

export const MISSING_VALUE = '–';

const integerFormat = new Intl.NumberFormat('en-GB');

/** Returns value as a grouped integer ("1,186"), or a dash when value is null. */
export function formatNumber(value) {
  return Number.isFinite(value) ? integerFormat.format(Math.round(value)) : MISSING_VALUE;
}

/** Returns durationMs as hours and minutes: "2:14". */
export function formatHoursAndMinutes(durationMs) {
  const minuteCount = getDurationMinutes(durationMs);
  return `${Math.floor(minuteCount / 60)}:${String(minuteCount % 60).padStart(2, '0')}`;
}

export const DAYS_PER_WEEK = 7;

const MS_PER_MINUTE = 60000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** Day 0 of week 0: a Monday that precedes epoch 0 in every UTC offset. Stored rows rely on it. */
export const FIRST_MONDAY_MS = Date.UTC(1969, 11, 29);

/** Returns the number of calendar days from FIRST_MONDAY_MS to epochMs in utcOffsetMinutes. */
export function getDayIndex(epochMs, utcOffsetMinutes) {
  return Math.floor((epochMs + utcOffsetMinutes * MS_PER_MINUTE - FIRST_MONDAY_MS) / MS_PER_DAY);
}

/** Returns the Monday-based week of epochMs. Unlike an ISO week number, it never restarts. */
export function getWeekIndex(epochMs, utcOffsetMinutes) {
  return Math.floor(getDayIndex(epochMs, utcOffsetMinutes) / DAYS_PER_WEEK);
}

import { DAYS_PER_WEEK } from './calendar.js';

/** Ranges are whole weeks, so that no week straddles a range and the period before it. */
const WEEK_COUNT_BY_RANGE = { fourWeeks: 4, threeMonths: 13, year: 52 };

export const TREND_RANGE_NAMES = Object.keys(WEEK_COUNT_BY_RANGE);

/**
 * Returns the inclusive bounds of the range that ends with the week of dayIndex. previousPeriod
 * has the same length and ends the week before the range starts.
 */
export function getTrendRange({ rangeName, dayIndex }) {
  const lastWeekIndex = Math.floor(dayIndex / DAYS_PER_WEEK);
  const weekCount = WEEK_COUNT_BY_RANGE[rangeName];
  const firstWeekIndex = lastWeekIndex - weekCount + 1;
  return {
    firstWeekIndex,
    lastWeekIndex,
    previousPeriod: {
      firstWeekIndex: firstWeekIndex - weekCount,
      lastWeekIndex: firstWeekIndex - 1,
    },
  };
}

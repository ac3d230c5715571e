import { DAYS_PER_WEEK } from './calendar.js';

/** Ranges are whole weeks, so that no bucket straddles a range and the period before it. */
const RANGE_SIZES = {
  fourWeeks: { weekCount: 4, bucketUnit: 'day' },
  threeMonths: { weekCount: 13, bucketUnit: 'week' },
  year: { weekCount: 52, bucketUnit: 'week' },
};

export const TREND_RANGE_NAMES = ['fourWeeks', 'threeMonths', 'year'];

/**
 * Returns the inclusive bounds of the range that ends with currentWeekIndex. previousPeriod has
 * the same length and ends the week before the range starts.
 */
export function getTrendRange(rangeName, currentWeekIndex) {
  const { weekCount, bucketUnit } = RANGE_SIZES[rangeName];
  const firstWeekIndex = currentWeekIndex - weekCount + 1;
  return {
    name: rangeName,
    bucketUnit,
    firstWeekIndex,
    lastWeekIndex: currentWeekIndex,
    firstDayIndex: firstWeekIndex * DAYS_PER_WEEK,
    lastDayIndex: (currentWeekIndex + 1) * DAYS_PER_WEEK - 1,
    previousPeriod: {
      firstWeekIndex: firstWeekIndex - weekCount,
      lastWeekIndex: firstWeekIndex - 1,
    },
  };
}

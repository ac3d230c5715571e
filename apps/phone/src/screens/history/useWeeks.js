import { loadStreak, loadWeekSummary } from '../../database/weeks.js';
import { useCurrentWeekIndex } from '../../hooks/useCalendar.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';

/** data is `{ currentWeekCount, bestWeekCount, hasPlayedThisWeek, recentWeeks }`. */
export function useStreak(profileId) {
  const options = { profileId, weekIndex: useCurrentWeekIndex() };
  return useDatabaseQuery(['streak', options], (database) => loadStreak(database, options));
}

/** data is this week's `{ sessionCount, durationMs, swingCount, playedDays }`. */
export function useWeekSummary(profileId) {
  const options = { profileId, weekIndex: useCurrentWeekIndex() };
  return useDatabaseQuery(['weekSummary', options], (database) => loadWeekSummary(database, options));
}

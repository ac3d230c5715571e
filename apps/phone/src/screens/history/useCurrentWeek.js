import { loadStreak, loadWeekSummary } from '../../database/weeks.js';
import { useCurrentWeekIndex } from '../../hooks/useCalendar.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';

/** Returns the result of loadWeekSummary with streakWeekCount. Only one profile has a streak. */
async function loadWeek(database, options) {
  const streak = options.profileId && await loadStreak(database, options);
  const summary = await loadWeekSummary(database, options);
  return { ...summary, streakWeekCount: streak?.currentWeekCount ?? 0 };
}

/** data is the result of loadWeek. A null profileId selects every profile. */
export function useCurrentWeek(profileId) {
  const options = { profileId, weekIndex: useCurrentWeekIndex() };
  return useDatabaseQuery(['week', options], (database) => loadWeek(database, options));
}

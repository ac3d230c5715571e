import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { useCurrentDayIndex } from '../../hooks/useCalendar.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';

/**
 * Returns the query of loadData(database, filter) for the selected player and today. data.filter
 * is the filter that data answers: it stays while other choices load, but not another player.
 */
export function useTrendQuery(name, loadData, choices) {
  const { profileId } = useProfileFilter();
  const filter = { ...choices, profileId, dayIndex: useCurrentDayIndex() };
  const readData = async (database) => ({ ...await loadData(database, filter), filter });
  return useDatabaseQuery([name, filter], readData, {
    placeholderData: (data) => (data?.filter.profileId === profileId ? data : undefined),
    gcTime: 0,
  });
}

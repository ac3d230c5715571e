import { useProfileFilter } from '../../context/ProfileFilterContext.js';
import { useCurrentDayIndex } from '../../hooks/useCalendar.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';

/**
 * Returns the query of loadData(database, filter), where filter is choices with the selected
 * profileId and today's dayIndex. While a new filter loads, the previous data, with its own
 * data.filter, is the placeholder unless profileId changed.
 */
export function useTrendQuery(name, loadData, choices, queryOptions) {
  const { profileId } = useProfileFilter();
  const filter = { ...choices, profileId, dayIndex: useCurrentDayIndex() };
  const readData = async (database) => ({ ...await loadData(database, filter), filter });
  return useDatabaseQuery([name, filter], readData, {
    placeholderData: (data) => (data?.filter.profileId === profileId ? data : undefined),
    gcTime: 0,
    ...queryOptions,
  });
}

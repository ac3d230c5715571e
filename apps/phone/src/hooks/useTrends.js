import { keepPreviousData } from '@tanstack/react-query';
import { useSettings } from '../context/SettingsContext.js';
import { loadTrendHistory, loadTrends } from '../database/trends.js';
import { useCurrentWeekIndex } from './useCalendar.js';
import { useDatabaseQuery } from './useDatabaseQuery.js';

/** The shown range stays until the next one loads. Ranges that are not shown are not cached. */
const RANGE_QUERY_OPTIONS = { placeholderData: keepPreviousData, gcTime: 0 };

function useRangeQuery(name, loadData, filter) {
  const { speedUnit } = useSettings();
  const options = { ...filter, speedUnit, weekIndex: useCurrentWeekIndex() };
  const readData = (database) => loadData(database, options);
  return useDatabaseQuery([name, options], readData, RANGE_QUERY_OPTIONS);
}

/** filter is `{ profileId, rangeName }`. data is the result of loadTrends. */
export function useTrends(filter) {
  return useRangeQuery('trends', loadTrends, filter);
}

/** filter is `{ profileId, rangeName, metric, shotType }`. data is from loadTrendHistory. */
export function useTrendHistory(filter) {
  return useRangeQuery('trendHistory', loadTrendHistory, filter);
}

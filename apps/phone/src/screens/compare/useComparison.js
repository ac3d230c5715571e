import { keepPreviousData } from '@tanstack/react-query';
import { useSettings } from '../../context/SettingsContext.js';
import { loadComparison } from '../../database/comparison.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';

/** data is the result of loadComparison. */
export function useComparison({ sessionId, otherSessionId }) {
  const options = { sessionId, otherSessionId, speedUnit: useSettings().speedUnit };
  return useDatabaseQuery(
    ['comparison', options],
    (database) => loadComparison(database, options),
    { placeholderData: keepPreviousData },
  );
}

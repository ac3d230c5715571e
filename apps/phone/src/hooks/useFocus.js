import { listActiveFocuses } from '../database/focus.js';
import { loadFocusOverview } from '../database/focusAssessments.js';
import { useDatabaseQuery } from './useDatabaseQuery.js';

/** Returns the profile's active focus, or undefined when it has none or while it loads. */
export function useActiveFocus(profileId) {
  const { data: focuses } = useDatabaseQuery(['activeFocuses'], listActiveFocuses);
  return focuses?.find((focus) => focus.profileId === profileId);
}

/** data is the result of loadFocusOverview. */
export function useFocusOverview(profileId) {
  return useDatabaseQuery(['focusOverview', profileId], (database) => loadFocusOverview(database, profileId));
}

import { listOpponentRecords, loadHeadToHead } from '../database/opponentRecords.js';
import { useDatabaseQuery } from './useDatabaseQuery.js';

export function useOpponentRecords(profileId) {
  return useDatabaseQuery(
    ['opponentRecords', profileId],
    (database) => listOpponentRecords(database, profileId),
  );
}

/** filter is `{ profileId, opponentName }`. data is the result of loadHeadToHead. */
export function useHeadToHead(filter) {
  return useDatabaseQuery(['headToHead', filter], (database) => loadHeadToHead(database, filter));
}

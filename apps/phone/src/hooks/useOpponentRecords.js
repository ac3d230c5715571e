import { getOpponentRecord, listOpponentRecords } from '../database/opponentRecords.js';
import { useDatabaseQuery } from './useDatabaseQuery.js';

export function useOpponentRecords(profileId) {
  return useDatabaseQuery(
    ['opponentRecords', profileId],
    (database) => listOpponentRecords(database, profileId),
  );
}

/** filter is `{ profileId, opponentName }`. data is the result of getOpponentRecord. */
export function useOpponentRecord(filter) {
  return useDatabaseQuery(['opponentRecord', filter], (database) => getOpponentRecord(database, filter));
}

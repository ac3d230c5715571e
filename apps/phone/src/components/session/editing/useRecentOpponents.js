import { listOpponentRecords } from '../../../database/opponentRecords.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';

const RECENT_OPPONENT_COUNT = 6;

/** data is the names of the profile's latest opponents, most recent first. */
export function useRecentOpponents(profileId) {
  return useDatabaseQuery(['recentOpponents', profileId], async (database) => {
    const records = await listOpponentRecords(database, profileId, RECENT_OPPONENT_COUNT);
    return records.map((record) => record.opponentName);
  });
}

import { listOpponentRecords } from '../database/opponentRecords.js';
import { getPreviousQuality, getPreviousShotQuality } from '../database/previousQuality.js';
import { useDatabaseQuery } from './useDatabaseQuery.js';

const RECENT_OPPONENT_COUNT = 6;

/** data is the player's average quality before session, or null. A null shotType means all. */
export function usePreviousQuality({ profileId, startedAt, skillLevel }, shotType) {
  const getQuality = shotType ? getPreviousShotQuality : getPreviousQuality;
  const filter = {
    profileId, startedAt, skillLevel, shotType,
  };
  return useDatabaseQuery(['previousQuality', filter], (database) => getQuality(database, filter));
}

/** data is the names of the profile's latest opponents, most recent first. */
export function useRecentOpponents(profileId) {
  return useDatabaseQuery(['recentOpponents', profileId], async (database) => {
    const records = await listOpponentRecords(database, profileId, RECENT_OPPONENT_COUNT);
    return records.map((record) => record.opponentName);
  });
}

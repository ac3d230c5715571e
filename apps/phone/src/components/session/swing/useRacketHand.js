import { getRacketHand } from '@tinless/core';
import { getPlayerStyle } from '../../../database/styleSnapshots.js';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery.js';

/** data is 'left' or 'right'. */
export function useRacketHand(profileId) {
  return useDatabaseQuery(
    ['racketHand', profileId],
    async (database) => getRacketHand(await getPlayerStyle(database, profileId)),
  );
}

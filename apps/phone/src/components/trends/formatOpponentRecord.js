import { getPlayerOptions } from '../../utils/formatChanges.js';
import { joinWithDots } from '../../utils/formatSessions.js';

function getStanding({ winCount, lossCount }) {
  if (winCount === lossCount) return 'level';
  return winCount > lossCount ? 'ahead' : 'behind';
}

/** Returns "You lead · 5 matches", or "Amira leads · 5 matches" with a playerName. */
export function formatOpponentRecord(record, playerName, t) {
  return joinWithDots([
    t(`trends:opponents.standing.${getStanding(record)}`, getPlayerOptions(playerName)),
    t('trends:opponents.matchCount', { count: record.matchCount }),
  ]);
}

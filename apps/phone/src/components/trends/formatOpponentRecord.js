import { joinWithDots } from '../../utils/formatSessions.js';

function getStanding({ winCount, lossCount }) {
  if (winCount === lossCount) return 'level';
  return winCount > lossCount ? 'ahead' : 'behind';
}

/** Returns "You lead · 5 matches". */
export function formatOpponentRecord(record, t) {
  return joinWithDots([
    t(`trends:opponents.standing.${getStanding(record)}`),
    t('trends:opponents.matchCount', { count: record.matchCount }),
  ]);
}

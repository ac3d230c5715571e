import { max, sum } from 'simple-statistics';
import { groupBy } from '../../groupBy.js';

const COUNT_FIELDS = ['matchCount', 'winCount', 'lossCount', 'myGameCount', 'oppGameCount'];

function mergeSpellings(spellings) {
  const [{ opponentKey, opponentName }] = [...spellings].sort((first, second) => (
    second.matchCount - first.matchCount || second.lastPlayedAt - first.lastPlayedAt
  ));
  const listValues = (field) => spellings.map((spelling) => spelling[field]);
  return {
    opponentKey,
    opponentName,
    lastPlayedAt: max(listValues('lastPlayedAt')),
    ...Object.fromEntries(COUNT_FIELDS.map((field) => [field, sum(listValues(field))])),
  };
}

/**
 * Merges spellings, the totals for each distinct opponentName, into one record per opponentKey,
 * ordered by lastPlayedAt descending. opponentName is the most used spelling, the latest on a tie.
 */
export function summarizeOpponents(spellings) {
  return [...groupBy(spellings, (spelling) => spelling.opponentKey).values()]
    .map(mergeSpellings)
    .sort((first, second) => second.lastPlayedAt - first.lastPlayedAt);
}

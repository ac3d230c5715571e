import { createMatchFromRows, listScoredRallies } from '../../scoring/index.js';
import { countRallies } from './rallyGroups.js';
import { assignSwingsToRallies } from './rallySwings.js';

/** Returns the set-score entries of a match record that are not undone, with the score they set. */
export function listScoreEntries(record) {
  return createMatchFromRows(record).points
    .filter((point) => point.kind === 'setScore' && !point.undone)
    .map((point) => ({ ...point, ...point.change }));
}

/** Returns `{ rallyCount, wonCount }` of a session record. Points that were set are not rallies. */
export function countMatchRallies(record) {
  const isMatch = record.session.matchFormat !== null;
  return countRallies(isMatch ? listScoredRallies(createMatchFromRows(record)) : []);
}

/** Returns listScoredRallies of a match record, each with the player's own swings in it. */
export function listRallies(record) {
  const rallies = listScoredRallies(createMatchFromRows(record));
  const swingsByRally = assignSwingsToRallies(rallies, record.swings, listScoreEntries(record));
  return rallies.map((rally, index) => ({ ...rally, swings: swingsByRally[index] }));
}

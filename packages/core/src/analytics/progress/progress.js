import { getTargetZone } from '../../motion/targetZones.js';
import { assessChanges, rateChange } from './change.js';
import { filterBySubject } from './subjects.js';

const MIN_PERIOD_SESSION_COUNT = 3;
export const MIN_PROGRESS_SESSION_COUNT = 2 * MIN_PERIOD_SESSION_COUNT;

const RATING_ORDER = ['better', 'worse', 'neutral', null];

const isTested = (change) => change.status !== 'insufficientData';

/** Returns the first half of each subject's rows as earlierRows, and the rest as laterRows. */
function splitInHalves(rows, subjects) {
  const rowsBySubject = subjects.map((subject) => filterBySubject(rows, subject));
  return {
    earlierRows: rowsBySubject.flatMap((list) => list.slice(0, Math.floor(list.length / 2))),
    laterRows: rowsBySubject.flatMap((list) => list.slice(Math.floor(list.length / 2))),
  };
}

/** Rates change at skillLevel. change.earlier is the baseline of a speed zone. */
export function rateChangeAtLevel(change, skillLevel) {
  const baseline = { n: change.earlier.swingCount, meanSpeed: change.earlier.mean };
  return rateChange(change, getTargetZone({ ...change, skillLevel, baseline }));
}

/**
 * Tests subjects between two periods of rows, each oldest first. When a period has too few
 * sessions, as for a new player, it compares the two halves of all the sessions instead.
 * - basis: 'periods', 'halves', or null when missingSessionCount more sessions are needed.
 * - changes: the results of assessChanges with their rating and rows, changed subjects first.
 */
export function assessProgress({
  earlierRows, laterRows, subjects, skillLevel,
}) {
  const rows = [...earlierRows, ...laterRows];
  const assessSplit = (basis, split) => ({
    basis,
    changes: assessChanges({ ...split, subjects, minSessionCount: MIN_PERIOD_SESSION_COUNT }),
  });
  const byPeriod = assessSplit('periods', { earlierRows, laterRows });
  const preferred = byPeriod.changes.some(isTested)
    ? byPeriod
    : assessSplit('halves', splitInHalves(rows, subjects));
  const isAssessed = preferred.changes.some(isTested);
  const changes = (isAssessed ? preferred : byPeriod).changes.map((change) => ({
    ...change, rating: rateChangeAtLevel(change, skillLevel), rows: filterBySubject(rows, change),
  }));
  const sessionCount = Math.max(0, ...changes.map((change) => change.rows.length));
  return {
    basis: isAssessed ? preferred.basis : null,
    missingSessionCount: isAssessed ? 0 : Math.max(1, MIN_PROGRESS_SESSION_COUNT - sessionCount),
    changes: RATING_ORDER.flatMap((rating) => changes.filter((change) => change.rating === rating)),
  };
}

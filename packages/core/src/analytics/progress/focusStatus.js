import { getZoneDistance } from '../../motion/targetZones.js';
import { hasChanged } from './change.js';
import { MIN_CHANGE_SWING_COUNT } from './subjects.js';

/** Minimum later.sessionCount for a rating, and for the statuses steady, reached and onTarget. */
const MIN_TESTED_SESSION_COUNT = 2;
export const MIN_SETTLED_SESSION_COUNT = 3;

/** Returns 'better', 'worse' or 'overshot' for a change against zone, or null for no change. */
function rateFocusChange(change, zone) {
  if (!hasChanged(change) || change.later.sessionCount < MIN_TESTED_SESSION_COUNT) return null;
  const min = zone.min ?? -Infinity;
  const max = zone.max ?? Infinity;
  const shouldIncrease = change.earlier.mean - min < max - change.earlier.mean;
  if (shouldIncrease !== (change.status === 'increased')) return 'worse';
  const isPastZone = shouldIncrease ? change.later.mean > max : change.later.mean < min;
  return isPastZone ? 'overshot' : 'better';
}

function isSettled({ later }) {
  return later.sessionCount >= MIN_SETTLED_SESSION_COUNT
    && later.swingCount >= MIN_CHANGE_SWING_COUNT;
}

/**
 * Returns one of:
 * - tooEarly, steady, or noReference when too few earlier sessions support steady.
 * - better, worse or overshot, with the suffix InPractice or InMatches.
 * - reached (better) or onTarget (no change found), once the mean of matches is in meanZone.
 */
export function getFocusStatus([practiceChange, matchChange], { zone, meanZone, hasReference }) {
  const matchRating = rateFocusChange(matchChange, zone);
  const practiceRating = rateFocusChange(practiceChange, zone);

  if (isSettled(matchChange) && getZoneDistance(matchChange.later.mean, meanZone) === 0) {
    return matchRating === 'better' ? 'reached' : 'onTarget';
  }
  if (matchRating) return `${matchRating}InMatches`;
  if (practiceRating) return `${practiceRating}InPractice`;
  const settledChanges = [practiceChange, matchChange].filter(isSettled);
  if (settledChanges.length === 0) return 'tooEarly';
  const isTested = settledChanges.some(({ status }) => status === 'steady');
  return hasReference && isTested ? 'steady' : 'noReference';
}

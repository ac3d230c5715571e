import { MIN_CHANGE_SWING_COUNT } from '../progress/subjects.js';

/** Returns the most played shot whose referenceSpeed differs between the sessions, or null. */
function findMovedReferenceSpeed(earlierSession, laterSession) {
  const [movedShot = null] = laterSession.shotSummaries
    .filter((summary) => summary.swingCount >= MIN_CHANGE_SWING_COUNT)
    .map(({ shotType, swingCount, referenceSpeed: laterSpeed }) => ({
      shotType,
      swingCount,
      laterSpeed,
      earlierSpeed: earlierSession.shotSummaries
        .find((summary) => summary.shotType === shotType)?.referenceSpeed,
    }))
    .filter(({ earlierSpeed, laterSpeed }) => (
      earlierSpeed && laterSpeed && Math.round(earlierSpeed) !== Math.round(laterSpeed)
    ))
    .sort((first, second) => second.swingCount - first.swingCount);
  return movedShot;
}

/**
 * Returns each reason, `{ kind }`, why the same swing would score differently in two sessions:
 * 'grading', 'level', 'player', or 'speed' with its shotType, earlierSpeed and laterSpeed in km/h.
 */
export function listReferenceChanges(earlierSession, laterSession) {
  const differsIn = (field) => earlierSession[field] !== laterSession[field];
  if (differsIn('profileId')) return [{ kind: 'player' }];
  const changes = [
    differsIn('gradingVersion') && { kind: 'grading' },
    differsIn('skillLevel') && { kind: 'level' },
  ].filter(Boolean);
  if (changes.length > 0) return changes;
  const movedShot = findMovedReferenceSpeed(earlierSession, laterSession);
  return movedShot ? [{ kind: 'speed', ...movedShot }] : [];
}

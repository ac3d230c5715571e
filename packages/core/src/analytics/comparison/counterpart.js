import { MIN_CHANGE_SWING_COUNT } from '../progress/subjects.js';

/** What makes candidate comparable with session, most important first. */
const CRITERIA = [
  (candidate, session) => candidate.profileId === session.profileId,
  (candidate, session) => candidate.swingCount > 0 || session.swingCount === 0,
  (candidate, session) => (
    candidate.swingCount >= Math.min(MIN_CHANGE_SWING_COUNT, session.swingCount)
  ),
  (candidate, session) => candidate.drillType === session.drillType,
  (candidate, session) => candidate.drill?.strokeSide === session.drill?.strokeSide,
  (candidate, session) => candidate.kind === session.kind,
  (candidate, session) => candidate.gradingVersion === session.gradingVersion,
  (candidate, session) => candidate.skillLevel === session.skillLevel,
  (candidate, session) => candidate.startedAt < session.startedAt,
];

/** Returns the most comparable of candidates, the nearest in time among equals, or null. */
export function selectCounterpart(session, candidates) {
  const getDistanceMs = (candidate) => Math.abs(candidate.startedAt - session.startedAt);
  const [counterpart = null] = CRITERIA
    .reduce((remaining, meetsCriterion) => {
      const matches = remaining.filter((candidate) => meetsCriterion(candidate, session));
      return matches.length > 0 ? matches : remaining;
    }, candidates.filter((candidate) => candidate.id !== session.id))
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
  return counterpart;
}

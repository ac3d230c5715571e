import { canUndoPoint, getOppositeBox, SESSION_LIMITS } from '@tinless/core';

const REST_WARNING_MS = 15000;
const POINT_HAPTIC_BY_WINNER = { me: 'pointMe', opp: 'pointOpp' };

/** Returns one haptic for a point, because a second would interrupt the first. */
function selectPointHaptic(matchState) {
  if (matchState.winner) return 'matchOver';
  if (matchState.restEndsAt !== null) return 'gameOver';
  return matchState.alert?.kind ?? POINT_HAPTIC_BY_WINNER[matchState.lastPoint.winner];
}

/** Turns score taps into checkpointed entries, with their haptics and those of the rest timer. */
export function createScorer(log, effects) {
  const { data } = log;
  let lastRestCheckMs = log.getTimeMs();

  function awardPoint(winner) {
    if (data.match.points.length >= SESSION_LIMITS.pointCount) return;
    log.commitEntry('point', { winner });
    effects.playHaptic(selectPointHaptic(data.matchState));
  }

  function canUndo() {
    return canUndoPoint(data.matchState, log.getTimeMs());
  }

  /** Returns the time left to rest, or 0 outside a rest. */
  function getRestRemainingMs() {
    return Math.max(0, (data.matchState?.restEndsAt ?? 0) - log.getTimeMs());
  }

  /** Plays the haptic whose deadline has just passed. Returns whether a rest was in progress. */
  function checkRestDeadlines() {
    const previousRemainingMs = (data.matchState?.restEndsAt ?? 0) - lastRestCheckMs;
    const remainingMs = getRestRemainingMs();
    lastRestCheckMs = log.getTimeMs();
    if (previousRemainingMs <= 0) return false;
    if (remainingMs === 0) {
      effects.playHaptic('restOver');
    } else if (remainingMs <= REST_WARNING_MS && previousRemainingMs > REST_WARNING_MS) {
      effects.playHaptic('restWarning');
    }
    return true;
  }

  return {
    awardPoint,
    canUndo,
    undoPoint: () => log.commitEntry('undo'),
    switchBox: () => log.commitEntry('box', { box: getOppositeBox(data.matchState.box) }),
    getRestRemainingMs,
    checkRestDeadlines,
  };
}

import { canUndoPoint, getOppositeBox, SESSION_LIMITS } from '@tinless/core';

const REST_WARNING_MS = 15000;
const POINT_HAPTIC_BY_WINNER = { me: 'pointMe', opp: 'pointOpp' };

/** Returns one haptic for lastPoint, because a second haptic would interrupt the first. */
function selectPointHaptic({
  winner, alert, lastPoint, gameEndingPoint,
}) {
  if (winner) return 'matchOver';
  if (lastPoint === gameEndingPoint) return 'gameOver';
  return alert?.kind ?? POINT_HAPTIC_BY_WINNER[lastPoint.winner] ?? null;
}

/** Commits score changes to log, and plays their haptics and those of the rest timer. */
export function createScorer(log, effects) {
  const { data } = log;
  let lastRestCheckMs = log.getTimeMs();

  /** Commits a journal entry that appends to the point log. */
  function commitPoint(type, fields) {
    if (data.match.points.length >= SESSION_LIMITS.pointCount) return;
    log.commitEntry(type, fields);
    const haptic = selectPointHaptic(data.matchState);
    if (haptic) effects.playHaptic(haptic);
  }

  function undoPoint() {
    log.commitEntry('undo');
    effects.playHaptic('undo');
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
    awardPoint: (winner) => commitPoint('point', { winner }),
    setScore: (score) => commitPoint('setScore', score),
    setFormat: (format) => commitPoint('format', { format }),
    canUndo,
    undoPoint,
    switchBox: () => log.commitEntry('box', { box: getOppositeBox(data.matchState.box) }),
    getRestRemainingMs,
    checkRestDeadlines,
  };
}

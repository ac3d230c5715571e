import { MIN_GREEN_SCORE } from '../../grades.js';
import { getDurationMinutes } from './duration.js';
import { getStreakLengths } from './streaks.js';

/** About five minutes of play. A shorter session does not count toward bestQualityScore. */
export const MIN_BEST_QUALITY_SWING_COUNT = 50;

/** An achievement unlocks when the profile's metric reaches target. Stored rows refer to code. */
export const ACHIEVEMENTS = [
  { code: 'firstSession', metric: 'sessionCount', target: 1 },
  { code: 'tenSessions', metric: 'sessionCount', target: 10 },
  { code: 'hundredSessions', metric: 'sessionCount', target: 100 },
  { code: 'hundredGreens', metric: 'greenCount', target: 100 },
  { code: 'thousandGreens', metric: 'greenCount', target: 1000 },
  { code: 'greenSession', metric: 'bestQualityScore', target: MIN_GREEN_SCORE },
  { code: 'threeWeekStreak', metric: 'bestWeekCount', target: 3 },
  { code: 'tenWeekStreak', metric: 'bestWeekCount', target: 10 },
  { code: 'halfYearStreak', metric: 'bestWeekCount', target: 26 },
  { code: 'firstWin', metric: 'winCount', target: 1 },
  { code: 'tenWins', metric: 'winCount', target: 10 },
  { code: 'straightGamesWin', metric: 'straightGamesWinCount', target: 1 },
  { code: 'decidingGameWin', metric: 'decidingGameWinCount', target: 1 },
  { code: 'fiveDrills', metric: 'drillCount', target: 5 },
  { code: 'tenThousandSwings', metric: 'swingCount', target: 10000 },
  { code: 'thousandMinutes', metric: 'minuteCount', target: 1000 },
];

const ZERO_METRICS = {
  playedMs: 0, ...Object.fromEntries(ACHIEVEMENTS.map(({ metric }) => [metric, 0])),
};

/** Excludes a single game, and a match that ended in a retirement. */
function isFullMatchWin({ matchResult, myGameCount, retiredPlayer }) {
  return matchResult === 'won' && myGameCount > 1 && !retiredPlayer;
}

/** Returns metrics plus group, a row of listLockedAchievements. weekCount is a streak's length. */
function addGroup(metrics, group, weekCount) {
  const { sessionCount, myGameCount, oppGameCount } = group;
  const countIf = (condition) => (condition ? sessionCount : 0);
  const playedMs = metrics.playedMs + group.playedMs;
  const isStraightGamesWin = isFullMatchWin(group) && oppGameCount === 0;
  const isDecidingGameWin = isFullMatchWin(group) && oppGameCount === myGameCount - 1;
  return {
    playedMs,
    minuteCount: getDurationMinutes(playedMs),
    sessionCount: metrics.sessionCount + sessionCount,
    swingCount: metrics.swingCount + group.swingCount,
    greenCount: metrics.greenCount + group.greenCount,
    drillCount: metrics.drillCount + countIf(group.drillType !== null),
    winCount: metrics.winCount + countIf(group.matchResult === 'won'),
    straightGamesWinCount: metrics.straightGamesWinCount + countIf(isStraightGamesWin),
    decidingGameWinCount: metrics.decidingGameWinCount + countIf(isDecidingGameWin),
    bestQualityScore: Math.max(metrics.bestQualityScore, group.bestQualityScore),
    bestWeekCount: Math.max(metrics.bestWeekCount, weekCount),
  };
}

/**
 * Returns the achievements below their target, ordered by progress / target, descending. Each of
 * groups has the totals of sessions with the same drillType, result and game counts.
 */
export function listLockedAchievements(groups, bestWeekCount) {
  const metrics = groups.reduce((sum, group) => addGroup(sum, group, bestWeekCount), ZERO_METRICS);
  return ACHIEVEMENTS
    .map((item) => ({ ...item, unlockedAt: null, progress: metrics[item.metric] }))
    .filter(({ progress, target }) => progress < target)
    .sort((first, second) => second.progress / second.target - first.progress / first.target);
}

/**
 * Returns the achievements that sessions reach, newest first, each with the unlockedAt and
 * utcOffsetMinutes of the session that reached it. sessions are groups of one, in startedAt order.
 */
export function listUnlockedAchievements(sessions) {
  const streakLengths = getStreakLengths(sessions.map((session) => session.weekIndex));
  let metrics = ZERO_METRICS;
  const runningMetrics = sessions.map((session) => {
    metrics = addGroup(metrics, session, streakLengths.get(session.weekIndex));
    return metrics;
  });
  return ACHIEVEMENTS
    .flatMap((item) => {
      const session = sessions[runningMetrics.findIndex((sum) => sum[item.metric] >= item.target)];
      if (!session) return [];
      return { ...item, unlockedAt: session.startedAt, utcOffsetMinutes: session.utcOffsetMinutes };
    })
    .sort((first, second) => second.unlockedAt - first.unlockedAt);
}

/** Returns count achievements: the latest unlocked in date order, then at least one locked. */
export function selectFeaturedAchievements({ unlocked, locked }, count) {
  const unlockedCount = locked.length === 0 ? count : count - 1;
  return [...unlocked.slice(0, unlockedCount).reverse(), ...locked].slice(0, count);
}

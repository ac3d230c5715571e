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

/** Excludes a single game, and a match that ended in a retirement. */
function isFullMatchWin({ matchResult, myGameCount, retiredPlayer }) {
  return matchResult === 'won' && myGameCount > 1 && !retiredPlayer;
}

/** Returns metrics after session. streakLength is the streak, in weeks, as of its week. */
function addSession(metrics, session, streakLength) {
  const { swingCount, myGameCount, oppGameCount } = session;
  const playedMs = metrics.playedMs + session.playedMs;
  const qualityScore = swingCount >= MIN_BEST_QUALITY_SWING_COUNT ? session.qualityScore : 0;
  const isStraightGamesWin = isFullMatchWin(session) && oppGameCount === 0;
  const isDecidingGameWin = isFullMatchWin(session) && oppGameCount === myGameCount - 1;
  return {
    playedMs,
    minuteCount: getDurationMinutes(playedMs),
    sessionCount: metrics.sessionCount + 1,
    swingCount: metrics.swingCount + swingCount,
    greenCount: metrics.greenCount + session.greenCount,
    drillCount: metrics.drillCount + Number(session.drillType !== null),
    winCount: metrics.winCount + Number(session.matchResult === 'won'),
    straightGamesWinCount: metrics.straightGamesWinCount + Number(isStraightGamesWin),
    decidingGameWinCount: metrics.decidingGameWinCount + Number(isDecidingGameWin),
    bestQualityScore: Math.max(metrics.bestQualityScore, qualityScore),
    bestWeekCount: Math.max(metrics.bestWeekCount, streakLength),
  };
}

/**
 * Derives `{ unlocked, locked }` from all sessions of one profile, ordered by startedAt. unlocked
 * is newest first, with the unlockedAt and utcOffsetMinutes of the session that reached target.
 * locked is ordered by progress / target, descending.
 */
export function summarizeAchievements(sessions) {
  const streakLengths = getStreakLengths(sessions.map((session) => session.weekIndex));
  let metrics = { playedMs: 0 };
  for (const { metric } of ACHIEVEMENTS) metrics[metric] = 0;
  const isReached = ({ metric, target }) => metrics[metric] >= target;

  const unlocked = [];
  let locked = ACHIEVEMENTS;
  for (const session of sessions) {
    metrics = addSession(metrics, session, streakLengths.get(session.weekIndex));
    if (locked.some(isReached)) {
      unlocked.unshift(...locked.filter(isReached).map((achievement) => ({
        ...achievement, unlockedAt: session.startedAt, utcOffsetMinutes: session.utcOffsetMinutes,
      })));
      locked = locked.filter((achievement) => !isReached(achievement));
    }
  }

  return {
    unlocked,
    locked: locked
      .map((achievement) => ({
        ...achievement, unlockedAt: null, progress: metrics[achievement.metric],
      }))
      .sort((first, second) => second.progress / second.target - first.progress / first.target),
  };
}

/** Returns count achievements: the latest unlocked in date order, then at least one locked. */
export function selectFeaturedAchievements({ unlocked, locked }, count) {
  const unlockedCount = locked.length === 0 ? count : count - 1;
  return [...unlocked.slice(0, unlockedCount).reverse(), ...locked].slice(0, count);
}

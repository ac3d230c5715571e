import { MIN_GREEN_SCORE } from '../../grades.js';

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

/**
 * Returns { unlocked, locked }: unlocked newest first, each with the fields of its row in
 * unlockRows; locked nearest to its target first, each with its progress from valueByMetric.
 * A row keeps its achievement unlocked whatever valueByMetric holds now.
 */
export function summarizeAchievements(unlockRows, valueByMetric) {
  const rowByCode = new Map(unlockRows.map((row) => [row.code, row]));
  const unlocked = ACHIEVEMENTS
    .filter(({ code }) => rowByCode.has(code))
    .map((achievement) => ({ ...achievement, ...rowByCode.get(achievement.code) }))
    .sort((first, second) => second.unlockedAt - first.unlockedAt);
  const locked = ACHIEVEMENTS
    .filter(({ code }) => !rowByCode.has(code))
    .map((achievement) => ({
      ...achievement,
      unlockedAt: null,
      progress: Math.min(valueByMetric[achievement.metric] ?? 0, achievement.target),
    }))
    .sort((first, second) => second.progress / second.target - first.progress / first.target);
  return { unlocked, locked };
}

/** Returns the first of sessions at which the running total of amount reaches target, or null. */
export function findSessionReachingTotal(sessions, target) {
  let total = 0;
  for (const session of sessions) {
    total += session.amount;
    if (total >= target) return session;
  }
  return null;
}

/** Returns count achievements: the latest unlocked in date order, then at least one to aim for. */
export function selectFeaturedAchievements({ unlocked, locked }, count) {
  const unlockedCount = locked.length === 0 ? count : count - 1;
  return [...unlocked.slice(0, unlockedCount).reverse(), ...locked].slice(0, count);
}

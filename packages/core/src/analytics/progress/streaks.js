export const RECENT_WEEK_COUNT = 8;

function findRun(weekRuns, weekIndex) {
  return weekRuns.find((run) => run.firstWeekIndex <= weekIndex && weekIndex <= run.lastWeekIndex);
}

/**
 * Returns the streak as of currentWeekIndex, which does not break it while it has no session.
 * weekRuns lists maximal runs of consecutive played weeks as { firstWeekIndex, lastWeekIndex }.
 * recentWeeks ends with the current week.
 */
export function summarizeStreak(weekRuns, currentWeekIndex) {
  const hasPlayedThisWeek = findRun(weekRuns, currentWeekIndex) !== undefined;
  const lastWeekIndex = hasPlayedThisWeek ? currentWeekIndex : currentWeekIndex - 1;
  const currentRun = findRun(weekRuns, lastWeekIndex);
  return {
    currentWeekCount: currentRun ? lastWeekIndex - currentRun.firstWeekIndex + 1 : 0,
    hasPlayedThisWeek,
    recentWeeks: Array.from({ length: RECENT_WEEK_COUNT }, (_, offset) => {
      const weekIndex = currentWeekIndex - RECENT_WEEK_COUNT + 1 + offset;
      return { weekIndex, isPlayed: findRun(weekRuns, weekIndex) !== undefined };
    }),
  };
}

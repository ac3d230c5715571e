const RECENT_WEEK_COUNT = 8;

/** Maps each of weekIndexes to the number of consecutive played weeks that end with it. */
export function getStreakLengths(weekIndexes) {
  const lengthByWeekIndex = new Map();
  for (const weekIndex of [...weekIndexes].sort((first, second) => first - second)) {
    lengthByWeekIndex.set(weekIndex, (lengthByWeekIndex.get(weekIndex - 1) ?? 0) + 1);
  }
  return lengthByWeekIndex;
}

/**
 * Returns the streak of the played weekIndexes as of currentWeekIndex. A current week without a
 * session does not end the streak. The last item of recentWeeks is the current week.
 */
export function summarizeStreak(weekIndexes, currentWeekIndex) {
  const lengths = getStreakLengths(weekIndexes);
  return {
    currentWeekCount: lengths.get(currentWeekIndex) ?? lengths.get(currentWeekIndex - 1) ?? 0,
    bestWeekCount: Math.max(0, ...lengths.values()),
    hasPlayedThisWeek: lengths.has(currentWeekIndex),
    recentWeeks: Array.from({ length: RECENT_WEEK_COUNT }, (_, offset) => {
      const weekIndex = currentWeekIndex - RECENT_WEEK_COUNT + 1 + offset;
      return { weekIndex, isPlayed: lengths.has(weekIndex) };
    }),
  };
}

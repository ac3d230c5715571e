import { RECENT_WEEK_COUNT, summarizeStreak, summarizeWeek } from '@tinless/core';

/** Returns the length of the profile's longest streak, in weeks. */
export async function getBestWeekCount(database, profileId) {
  const [run] = await database.executeSql(
    `SELECT lastWeekIndex - firstWeekIndex + 1 AS weekCount FROM weekRuns
      WHERE profileId = ? ORDER BY lastWeekIndex - firstWeekIndex DESC LIMIT 1`,
    [profileId],
  );
  return run?.weekCount ?? 0;
}

/** Returns the result of summarizeStreak as of weekIndex, plus bestWeekCount. */
export async function loadStreak(database, { profileId, weekIndex }) {
  const recentRuns = await database.executeSql(
    'SELECT firstWeekIndex, lastWeekIndex FROM weekRuns WHERE profileId = ? AND lastWeekIndex > ?',
    [profileId, weekIndex - RECENT_WEEK_COUNT],
  );
  const bestWeekCount = await getBestWeekCount(database, profileId);
  return { ...summarizeStreak(recentRuns, weekIndex), bestWeekCount };
}

/** Returns the result of summarizeWeek for the profile's sessions in weekIndex. */
export async function loadWeekSummary(database, { profileId, weekIndex }) {
  const sessions = await database.executeSql(
    `SELECT startedAt, endedAt, utcOffsetMinutes, swingCount FROM sessions
      WHERE profileId = ? AND weekIndex = ?`,
    [profileId, weekIndex],
  );
  return summarizeWeek(sessions);
}

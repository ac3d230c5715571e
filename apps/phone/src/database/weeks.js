import { summarizeStreak, summarizeWeek } from '@tinless/core';

/** Returns the result of summarizeStreak as of weekIndex. */
export async function loadStreak(database, { profileId, weekIndex }) {
  const rows = await database.executeSql('SELECT DISTINCT weekIndex FROM sessions WHERE profileId = ?', [profileId]);
  return summarizeStreak(rows.map((row) => row.weekIndex), weekIndex);
}

/** Returns the result of summarizeWeek for weekIndex. A null profileId selects every profile. */
export async function loadWeekSummary(database, { profileId, weekIndex }) {
  // Listing every profile lets SQLite use the index on (profileId, weekIndex).
  const sessions = await database.executeSql(
    `SELECT startedAt, utcOffsetMinutes, playedMs, swingCount FROM sessions
      WHERE weekIndex = ? AND profileId IN (${profileId ? '?' : 'SELECT id FROM profiles'})`,
    profileId ? [weekIndex, profileId] : [weekIndex],
  );
  return summarizeWeek(sessions);
}

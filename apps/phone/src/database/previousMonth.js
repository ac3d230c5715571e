const MONTH_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Returns the summarizeMeasurements rows of shotType from the player's sessions in the 30 days
 * before startedAt: their drills when isDrill, otherwise their matches and practices.
 */
export function listPreviousMonthRows(database, {
  profileId, startedAt, isDrill, shotType,
}) {
  return database.executeSql(
    `SELECT measurementSummaries.*, gradingVersion
      FROM sessions CROSS JOIN measurementSummaries ON sessionId = sessions.id
      WHERE profileId = ? AND startedAt >= ? AND startedAt < ? AND shotType = ?
        AND drillType ${isDrill ? 'IS NOT NULL' : 'IS NULL'}`,
    [profileId, startedAt - MONTH_MS, startedAt, shotType],
  );
}

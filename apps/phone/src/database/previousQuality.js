/** Bounds the rows read, so that an average costs the same after years of play. */
const AVERAGE_SESSION_COUNT = 20;
const MIN_AVERAGE_SESSION_COUNT = 2;

// Each level has its own grading targets, so only scores of one level are comparable.
const SELECT_PREVIOUS_SESSIONS = `SELECT id, qualityScore FROM (
    SELECT id, qualityScore, skillLevel FROM sessions
    WHERE profileId = ? AND startedAt < ? ORDER BY startedAt DESC LIMIT ${AVERAGE_SESSION_COUNT}
  ) WHERE skillLevel = ?`;

async function getAverageQuality(database, qualitySql, parameters) {
  const [{ average, sessionCount }] = await database.executeSql(
    `SELECT AVG(qualityScore) AS average, COUNT(qualityScore) AS sessionCount FROM (${qualitySql})`,
    parameters,
  );
  return sessionCount < MIN_AVERAGE_SESSION_COUNT ? null : Math.round(average);
}

/**
 * Returns the mean qualityScore of those among the profile's 20 sessions before startedAt that
 * were played at skillLevel; null below 2.
 */
export function getPreviousQuality(database, { profileId, startedAt, skillLevel }) {
  return getAverageQuality(database, SELECT_PREVIOUS_SESSIONS, [profileId, startedAt, skillLevel]);
}

/** Returns the mean qualityScore of shotType in the same sessions as getPreviousQuality. */
export function getPreviousShotQuality(database, {
  profileId, startedAt, skillLevel, shotType,
}) {
  return getAverageQuality(
    database,
    `SELECT qualityScore FROM shotSummaries
      WHERE sessionId IN (SELECT id FROM (${SELECT_PREVIOUS_SESSIONS})) AND shotType = ?`,
    [profileId, startedAt, skillLevel, shotType],
  );
}

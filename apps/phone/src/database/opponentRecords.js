import { getNameKey, summarizeOpponents } from '@tinless/core';

/** Returns up to maxCount records against named opponents, most recently played first. */
export async function listOpponentRecords(database, profileId, maxCount = Infinity) {
  const spellings = await database.executeSql(
    `SELECT opponentKey, opponentName, MAX(startedAt) AS lastPlayedAt, COUNT(*) AS matchCount,
        SUM(matchResult IS 'won') AS winCount, SUM(matchResult IS 'lost') AS lossCount,
        SUM(myGameCount) AS myGameCount, SUM(oppGameCount) AS oppGameCount
      FROM sessions WHERE profileId = ? AND opponentKey IS NOT NULL
      GROUP BY opponentKey, opponentName`,
    [profileId],
  );
  return summarizeOpponents(spellings).slice(0, maxCount);
}

/** Returns the record against opponentName, or null when the profile has no such match. */
export async function getOpponentRecord(database, { profileId, opponentName }) {
  const records = await listOpponentRecords(database, profileId);
  const opponentKey = getNameKey(opponentName);
  return records.find((record) => record.opponentKey === opponentKey) ?? null;
}

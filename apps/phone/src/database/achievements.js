import { summarizeAchievements } from '@tinless/core';

export async function listSeenAchievementCodes(database, profileId) {
  const rows = await database.executeSql('SELECT code FROM seenAchievements WHERE profileId = ?', [profileId]);
  return rows.map((row) => row.code);
}

async function deriveAchievements(database, profileId) {
  return summarizeAchievements(await database.executeSql(
    `SELECT startedAt, utcOffsetMinutes, weekIndex, playedMs, swingCount, greenCount, qualityScore,
        drillType, matchResult, retiredPlayer, myGameCount, oppGameCount
      FROM sessions WHERE profileId = ? ORDER BY startedAt, id`,
    [profileId],
  ));
}

/** Returns the result of summarizeAchievements, with isNew on each unlocked achievement. */
export async function loadAchievements(database, profileId) {
  const { unlocked, locked } = await deriveAchievements(database, profileId);
  const seenCodes = await listSeenAchievementCodes(database, profileId);
  return {
    unlocked: unlocked.map((item) => ({ ...item, isNew: !seenCodes.includes(item.code) })),
    locked,
  };
}

export function createMarkSeenStatements(profileId, codes) {
  return codes.map((code) => (
    ['INSERT OR IGNORE INTO seenAchievements (profileId, code) VALUES (?, ?)', [profileId, code]]
  ));
}

export async function markAchievementsSeen(database, { profileId, codes }) {
  await database.sqlBatch(createMarkSeenStatements(profileId, codes));
}

/** Deletes the seen rows of locked achievements, so that isNew is true when one unlocks again. */
export async function pruneSeenAchievements(database, profileId) {
  const { locked } = await deriveAchievements(database, profileId);
  await database.executeSql(
    `DELETE FROM seenAchievements WHERE profileId = ? AND code IN (${locked.map(() => '?').join(', ')})`,
    [profileId, ...locked.map(({ code }) => code)],
  );
}

export async function pruneAllSeenAchievements(database) {
  const rows = await database.executeSql('SELECT DISTINCT profileId FROM seenAchievements');
  for (const { profileId } of rows) await pruneSeenAchievements(database, profileId);
}

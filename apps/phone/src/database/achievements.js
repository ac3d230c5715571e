import {
  ACHIEVEMENTS, listLockedAchievements, listUnlockedAchievements, MIN_BEST_QUALITY_SWING_COUNT,
} from '@tinless/core';
import { loadStreak } from './weeks.js';

const GROUP_COLUMNS = 'drillType, matchResult, retiredPlayer, myGameCount, oppGameCount';
const RATED_QUALITY = `CASE WHEN swingCount >= ${MIN_BEST_QUALITY_SWING_COUNT} THEN qualityScore END`;
const FIRST_PAGE_SIZE = 100;

export async function listSeenAchievementCodes(database, profileId) {
  const rows = await database.executeSql('SELECT code FROM seenAchievements WHERE profileId = ?', [profileId]);
  return rows.map((row) => row.code);
}

async function loadLockedAchievements(database, profileId) {
  const groups = await database.executeSql(
    `SELECT ${GROUP_COLUMNS}, COUNT(*) AS sessionCount, SUM(playedMs) AS playedMs,
        SUM(swingCount) AS swingCount, SUM(greenCount) AS greenCount,
        IFNULL(MAX(${RATED_QUALITY}), 0) AS bestQualityScore
      FROM sessions WHERE profileId = ? GROUP BY ${GROUP_COLUMNS}`,
    [profileId],
  );
  const { bestWeekCount } = await loadStreak(database, { profileId, weekIndex: 0 });
  return listLockedAchievements(groups, bestWeekCount);
}

/** Reads the oldest sessions, in pages of doubling size, until they unlock unlockedCount. */
async function loadUnlockedAchievements(database, profileId, unlockedCount) {
  let sessions = [];
  let unlocked = [];
  while (unlocked.length < unlockedCount) {
    const page = await database.executeSql(
      `SELECT ${GROUP_COLUMNS}, 1 AS sessionCount, playedMs, swingCount, greenCount,
          IFNULL(${RATED_QUALITY}, 0) AS bestQualityScore, startedAt, utcOffsetMinutes, weekIndex
        FROM sessions WHERE profileId = ? ORDER BY startedAt, id
        LIMIT CAST(? AS INTEGER) OFFSET CAST(? AS INTEGER)`,
      [profileId, Math.max(FIRST_PAGE_SIZE, sessions.length), sessions.length],
    );
    // A session was deleted or moved after unlockedCount was computed.
    if (page.length === 0) break;
    sessions = sessions.concat(page);
    unlocked = listUnlockedAchievements(sessions);
  }
  return unlocked;
}

/** Returns `{ unlocked, locked }`, with isNew on each unlocked achievement. */
export async function loadAchievements(database, profileId) {
  const locked = await loadLockedAchievements(database, profileId);
  const unlockedCount = ACHIEVEMENTS.length - locked.length;
  const unlocked = await loadUnlockedAchievements(database, profileId, unlockedCount);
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
  const locked = await loadLockedAchievements(database, profileId);
  await database.executeSql(
    `DELETE FROM seenAchievements WHERE profileId = ? AND code IN (${locked.map(() => '?').join(', ')})`,
    [profileId, ...locked.map(({ code }) => code)],
  );
}

export async function pruneAllSeenAchievements(database) {
  const rows = await database.executeSql('SELECT DISTINCT profileId FROM seenAchievements');
  for (const { profileId } of rows) await pruneSeenAchievements(database, profileId);
}

import {
  findSessionReachingTotal, MIN_BEST_QUALITY_SWING_COUNT, summarizeAchievements,
} from '@tinless/core';
import { getBestWeekCount } from './weeks.js';

const IS_RATED_SESSION = `swingCount >= ${MIN_BEST_QUALITY_SWING_COUNT}`;

function listUnlockRows(database, profileId) {
  return database.executeSql(
    `SELECT code, unlockedAt, utcOffsetMinutes, isNew, isDateStale FROM achievements
      WHERE profileId = ?`,
    [profileId],
  );
}

/** Returns the value of each achievement metric. A metric that no session feeds is absent. */
async function getMetricValues(database, profileId) {
  const [totals] = await database.executeSql('SELECT * FROM profileTotals WHERE profileId = ?', [profileId]);
  const [bestSession] = await database.executeSql(
    `SELECT qualityScore AS bestQualityScore FROM sessions
      WHERE profileId = ? AND ${IS_RATED_SESSION} ORDER BY qualityScore DESC LIMIT 1`,
    [profileId],
  );
  return { ...totals, ...bestSession, bestWeekCount: await getBestWeekCount(database, profileId) };
}

async function findStreakSession(database, profileId, { target }) {
  const [session] = await database.executeSql(
    `SELECT startedAt, utcOffsetMinutes FROM sessions WHERE profileId = ?1 AND weekIndex = (
        SELECT MIN(firstWeekIndex) + CAST(?2 AS INTEGER) FROM weekRuns
        WHERE profileId = ?1 AND lastWeekIndex - firstWeekIndex >= CAST(?2 AS INTEGER)
      ) ORDER BY startedAt LIMIT 1`,
    [profileId, target - 1],
  );
  return session;
}

async function findQualitySession(database, profileId, { target }) {
  const [session] = await database.executeSql(
    `SELECT startedAt, utcOffsetMinutes FROM sessions
      WHERE profileId = ? AND qualityScore >= ? AND ${IS_RATED_SESSION} ORDER BY startedAt LIMIT 1`,
    [profileId, target],
  );
  return session;
}

async function findTotalSession(database, profileId, { metric, target, unlockedAt }) {
  const sessions = await database.executeSql(
    `SELECT startedAt, utcOffsetMinutes, ${metric} AS amount FROM sessionAmounts
      WHERE profileId = ? AND startedAt < ? AND ${metric} > 0 ORDER BY startedAt LIMIT ${target}`,
    [profileId, unlockedAt ?? Number.MAX_SAFE_INTEGER],
  );
  return findSessionReachingTotal(sessions, target);
}

/** Returns the earliest stored session by which achievement was earned, if there is one. */
function findEarningSession(database, profileId, achievement) {
  const findSession = {
    bestWeekCount: findStreakSession, bestQualityScore: findQualitySession,
  }[achievement.metric] ?? findTotalSession;
  return findSession(database, profileId, achievement);
}

/** Returns the statements that unlock code at unlockedAt, or move its date back to unlockedAt. */
export function createUnlockStatements(profileId, {
  code, unlockedAt, utcOffsetMinutes, isNew,
}) {
  const parameters = [profileId, code, unlockedAt, utcOffsetMinutes];
  return [
    [
      `INSERT OR IGNORE INTO achievements (id, profileId, code, unlockedAt, utcOffsetMinutes, isNew)
        SELECT id || '-' || ?2, id, ?2, ?3, ?4, ?5 FROM profiles WHERE id = ?1`,
      [...parameters, Number(isNew)],
    ],
    [
      `UPDATE achievements SET unlockedAt = ?3, utcOffsetMinutes = ?4
        WHERE profileId = ?1 AND code = ?2 AND unlockedAt > ?3`,
      parameters,
    ],
  ];
}

/** Returns the result of summarizeAchievements for the profile. */
export async function loadAchievements(database, profileId) {
  const unlockRows = await listUnlockRows(database, profileId);
  return summarizeAchievements(unlockRows, await getMetricValues(database, profileId));
}

/**
 * Stores each achievement that the profile has earned, dated by the session that earned it.
 * Idempotent, and independent of the order of import. It never revokes or postpones one, and it
 * searches sessions only for an achievement that has just been reached or has isDateStale set.
 */
export async function unlockAchievements(database, profileId) {
  const { unlocked, locked } = await loadAchievements(database, profileId);
  const undatedAchievements = [
    ...locked.filter(({ progress, target }) => progress === target),
    ...unlocked.filter(({ isDateStale }) => isDateStale),
  ];
  if (undatedAchievements.length === 0) return;

  const statements = [['UPDATE achievements SET isDateStale = 0 WHERE profileId = ?', [profileId]]];
  for (const achievement of undatedAchievements) {
    const session = await findEarningSession(database, profileId, achievement);
    if (session) {
      const { startedAt: unlockedAt, utcOffsetMinutes } = session;
      statements.push(...createUnlockStatements(profileId, {
        code: achievement.code, unlockedAt, utcOffsetMinutes, isNew: true,
      }));
    }
  }
  await database.sqlBatch(statements);
}

/** Clears isNew on the achievements in codes, so that each is celebrated once. */
export async function markAchievementsSeen(database, { profileId, codes }) {
  await database.sqlBatch(codes.map((code) => (
    ['UPDATE achievements SET isNew = 0 WHERE profileId = ? AND code = ?', [profileId, code]]
  )));
}

import {
  compareValues, getTrendRange, SHOT_TYPES, summarizeTrend, TREND_METRICS,
} from '@tinless/core';
import { loadAchievements } from './achievements.js';
import { listOpponentRecords } from './opponentRecords.js';
import { loadStreak } from './weeks.js';

const RECENT_OPPONENT_COUNT = 4;

const IS_IN_PERIOD = 'profileId = ? AND weekIndex BETWEEN ? AND ?';
const CALENDAR_ORDER = 'ORDER BY weekIndex, startedAt';
// CROSS JOIN fixes the join order, so that the period's index bounds the query.
const SESSIONS_WITH_SHOTS = 'sessions CROSS JOIN shotSummaries ON sessionId = sessions.id';

function getPeriodParameters(profileId, period) {
  return [profileId, period.firstWeekIndex, period.lastWeekIndex];
}

/** Returns the mean of each of TREND_METRICS over the sessions of period, or null for none. */
async function getSessionMeans(database, profileId, period) {
  const columns = TREND_METRICS.map((metric) => `AVG(${metric}) AS ${metric}`);
  const [means] = await database.executeSql(
    `SELECT ${columns.join(', ')} FROM sessions WHERE ${IS_IN_PERIOD}`,
    getPeriodParameters(profileId, period),
  );
  return means;
}

/** Returns the mean of metric for each shot type that was played in period. */
async function getShotMeans(database, profileId, period, metric) {
  const rows = await database.executeSql(
    `SELECT shotType, AVG(shotSummaries.${metric}) AS mean FROM ${SESSIONS_WITH_SHOTS}
      WHERE ${IS_IN_PERIOD} GROUP BY shotType HAVING mean IS NOT NULL`,
    getPeriodParameters(profileId, period),
  );
  return Object.fromEntries(rows.map(({ shotType, mean }) => [shotType, mean]));
}

/** Returns whether the sessions of range and the period before were graded at several levels. */
async function hasLevelChange(database, profileId, range) {
  const [{ levelCount }] = await database.executeSql(
    `SELECT COUNT(DISTINCT skillLevel) AS levelCount FROM sessions
      WHERE ${IS_IN_PERIOD} AND qualityScore IS NOT NULL`,
    [profileId, range.previousPeriod.firstWeekIndex, range.lastWeekIndex],
  );
  return levelCount > 1;
}

/** Returns the data of the Trends screen for the range that ends with weekIndex. */
export async function loadTrends(database, {
  profileId, rangeName, weekIndex, speedUnit,
}) {
  const range = getTrendRange(rangeName, weekIndex);
  const sessions = await database.executeSql(
    `SELECT startedAt, utcOffsetMinutes, ${TREND_METRICS.join(', ')} FROM sessions
      WHERE ${IS_IN_PERIOD} ${CALENDAR_ORDER}`,
    getPeriodParameters(profileId, range),
  );
  const previousMeans = await getSessionMeans(database, profileId, range.previousPeriod);
  const { bucketUnit } = range;
  const opponentRecords = await listOpponentRecords(database, profileId, RECENT_OPPONENT_COUNT + 1);
  return {
    profileId,
    range,
    hasLevelChange: await hasLevelChange(database, profileId, range),
    trends: TREND_METRICS.map((metric) => summarizeTrend({
      sessions, metric, speedUnit, previousMean: previousMeans[metric], bucketUnit,
    })),
    streak: await loadStreak(database, { profileId, weekIndex }),
    achievements: await loadAchievements(database, profileId),
    opponentRecords: opponentRecords.slice(0, RECENT_OPPONENT_COUNT),
    hasMoreOpponents: opponentRecords.length > RECENT_OPPONENT_COUNT,
  };
}

/**
 * Returns the data of one metric's history screen: its trend for shotType (null for all shots),
 * and for each shot type played in the range a comparison with the period before.
 */
export async function loadTrendHistory(database, {
  profileId, rangeName, weekIndex, speedUnit, metric, shotType,
}) {
  if (!TREND_METRICS.includes(metric)) {
    throw new RangeError(`metric must be one of ${TREND_METRICS.join(', ')}, received ${metric}`);
  }
  const range = getTrendRange(rangeName, weekIndex);
  const source = shotType
    ? `shotSummaries.${metric} AS ${metric} FROM ${SESSIONS_WITH_SHOTS} AND shotType = ?`
    : `${metric} FROM sessions`;
  const sessions = await database.executeSql(
    `SELECT id, kind, drillType, opponentName, startedAt, utcOffsetMinutes, ${source}
      WHERE ${IS_IN_PERIOD} ${CALENDAR_ORDER}`,
    [...(shotType ? [shotType] : []), ...getPeriodParameters(profileId, range)],
  );
  const shotMeans = await getShotMeans(database, profileId, range, metric);
  const previousShotMeans = await getShotMeans(database, profileId, range.previousPeriod, metric);
  const previousMean = shotType
    ? previousShotMeans[shotType] ?? null
    : (await getSessionMeans(database, profileId, range.previousPeriod))[metric];
  return {
    range,
    hasLevelChange: await hasLevelChange(database, profileId, range),
    trend: summarizeTrend({
      sessions, metric, speedUnit, previousMean, bucketUnit: range.bucketUnit,
    }),
    shotComparisons: SHOT_TYPES.filter((type) => type in shotMeans).map((type) => ({
      shotType: type,
      ...compareValues(metric, [previousShotMeans[type] ?? null, shotMeans[type]], speedUnit),
    })),
  };
}

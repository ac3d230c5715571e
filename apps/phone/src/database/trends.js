import {
  getConsistency, getTrendRange, listScoreBreaks, SHOT_TYPES, summarizeRows, summarizeTrend,
} from '@tinless/core';
import { decodeSessionRow } from './sessions.js';

/** Columns of the sessions table, which also cover swings below the confidence threshold. */
const SESSION_COLUMN_BY_METRIC = { score: 'meanScore', peakSpeed: 'avgSpeed', consistency: 'consistency' };

const CONDITION_BY_SESSION_FILTER = {
  all: '1',
  matches: "kind = 'match'",
  practices: "kind = 'practice' AND drillType IS NULL",
  drills: 'drillType IS NOT NULL',
  play: 'drillType IS NULL',
};

export const SESSION_FILTERS = Object.keys(CONDITION_BY_SESSION_FILTER);

const CHART_COLUMNS = 'startedAt, utcOffsetMinutes, skillLevel, gradingVersion';
const POINT_COLUMNS = `id, kind, drillType, opponentName, ${CHART_COLUMNS}`;
const CALENDAR_ORDER = 'weekIndex, startedAt';

/** Returns the `[sql, parameters]` condition for the sessions of filter in period. */
export function createSessionCondition({ profileId, sessionFilter }, period) {
  return [
    `profileId = ? AND weekIndex BETWEEN ? AND ? AND ${CONDITION_BY_SESSION_FILTER[sessionFilter]}`,
    [profileId, period.firstWeekIndex, period.lastWeekIndex],
  ];
}

function listSessions(database, filter, period, columns) {
  const [condition, parameters] = createSessionCondition(filter, period);
  return database.executeSql(
    `SELECT ${columns} FROM sessions WHERE ${condition} ORDER BY ${CALENDAR_ORDER}`,
    parameters,
  );
}

/**
 * Returns mean and swingCount of filter.metric over the swings of filter.shotType and
 * filter.strokeSide (null for any), with columns, for each group of the SQL terms groupBy.
 */
async function listPooledRows(database, filter, period, { columns, groupBy }) {
  const { metric, shotType, strokeSide } = filter;
  const isConsistency = metric === 'consistency';
  const [condition, parameters] = createSessionCondition(filter, period);
  const rowFilters = Object
    .entries({ measurement: isConsistency ? 'peakSpeed' : metric, shotType, strokeSide })
    .filter(([, value]) => value);
  // CROSS JOIN fixes the join order, so that the index on weekIndex bounds the query.
  const rows = await database.executeSql(
    `SELECT ${columns}, SUM(summary.swingCount) AS swingCount,
        SUM(summary.swingCount * mean) / SUM(summary.swingCount) AS mean,
        SUM((summary.swingCount - 1) * standardDeviation * standardDeviation
          + summary.swingCount * mean * mean) / SUM(summary.swingCount) AS meanSquare
      FROM sessions CROSS JOIN measurementSummaries AS summary ON sessionId = id
      WHERE ${condition} ${rowFilters.map(([column]) => `AND ${column} = ?`).join(' ')}
      GROUP BY ${groupBy} ORDER BY ${groupBy}`,
    [...parameters, ...rowFilters.map(([, value]) => value)],
  );
  if (!isConsistency) return rows;
  return rows.filter((row) => row.swingCount > 1).map((row) => {
    const speedDeviation = Math.sqrt(Math.max(0, row.meanSquare - row.mean ** 2));
    return { ...row, mean: getConsistency(row.mean, speedDeviation) };
  });
}

const hasMean = (row) => row.mean !== null;

async function listMetricRows(database, filter, period, columns) {
  const sessionColumn = SESSION_COLUMN_BY_METRIC[filter.metric];
  const rows = sessionColumn && !filter.shotType && !filter.strokeSide
    ? await listSessions(database, filter, period, `${columns}, swingCount, ${sessionColumn} AS mean`)
    : await listPooledRows(database, filter, period, { columns, groupBy: `${CALENDAR_ORDER}, id` });
  return rows.filter(hasMean);
}

/**
 * Returns the result of summarizeTrend, with its metric, for quality, speed and consistency.
 * filter is `{ profileId, rangeName, sessionFilter, dayIndex }`, where dayIndex is today.
 */
export async function loadTrends(database, filter) {
  const columns = `${CHART_COLUMNS}, swingCount, ${Object.values(SESSION_COLUMN_BY_METRIC).join(', ')}`;
  const sessions = await listSessions(database, filter, getTrendRange(filter), columns);
  return Object.entries(SESSION_COLUMN_BY_METRIC).map(([metric, column]) => {
    const rows = sessions.map((session) => ({ mean: session[column], ...session })).filter(hasMean);
    return { metric, ...summarizeTrend(rows, filter.dayIndex) };
  });
}

/**
 * Returns the trend of filter.metric, the mean of each shot type, and that of the period before
 * unless its scores are not comparable. filter adds metric, shotType and strokeSide to loadTrends'.
 */
export async function loadTrendHistory(database, filter) {
  const range = getTrendRange(filter);
  const rows = await listMetricRows(database, filter, range, POINT_COLUMNS);
  const previousRows = await listMetricRows(database, filter, range.previousPeriod, CHART_COLUMNS);
  const isComparable = filter.metric !== 'score'
    || listScoreBreaks([...previousRows, ...rows]).length === 0;
  // Consistency is defined within a session, so it cannot be pooled across sessions in SQL.
  const shotRows = await listPooledRows(database, { ...filter, shotType: null }, range, {
    columns: 'shotType', groupBy: filter.metric === 'consistency' ? 'id, shotType' : 'shotType',
  });
  return {
    trend: { metric: filter.metric, ...summarizeTrend(rows, filter.dayIndex) },
    previous: summarizeRows(isComparable ? previousRows : []),
    shotMeans: SHOT_TYPES.map((shotType) => ({
      shotType, ...summarizeRows(shotRows.filter((row) => row.shotType === shotType)),
    })).filter(hasMean),
  };
}

/** Returns the sessions of `{ profileId, sessionFilter, weekIndex }`, oldest first. */
export async function listWeekSessions(database, filter) {
  const week = { firstWeekIndex: filter.weekIndex, lastWeekIndex: filter.weekIndex };
  return (await listSessions(database, filter, week, '*')).map(decodeSessionRow);
}

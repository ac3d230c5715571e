import { assessProgress, getTrendRange, selectSubjects } from '@tinless/core';
import { createSessionCondition } from './trends.js';

/** Limits on the latest sessions of a period, which bound the cost of a long range. */
const MAX_COUNTED_SESSION_COUNT = 20;
const MAX_TESTED_SESSION_COUNT = 40;

const NEWEST_FIRST = 'ORDER BY weekIndex DESC, startedAt DESC';

function countSwingsByShot(database, filter, period) {
  const [condition, parameters] = createSessionCondition(filter, period);
  return database.executeSql(
    `SELECT shotType, strokeSide, measurement, SUM(swingCount) AS swingCount
      FROM measurementSummaries WHERE measurement = 'peakSpeed' AND sessionId IN (
        SELECT id FROM sessions WHERE ${condition} AND sessions.swingCount > 0
        ${NEWEST_FIRST} LIMIT ${MAX_COUNTED_SESSION_COUNT}
      ) GROUP BY shotType, strokeSide`,
    parameters,
  );
}

async function listSubjectRows(database, filter, period, subject) {
  const [condition, parameters] = createSessionCondition(filter, period);
  // CROSS JOIN fixes the join order, so that the index on weekIndex bounds the query.
  const rows = await database.executeSql(
    `SELECT gradingVersion, summary.swingCount AS swingCount, mean, standardDeviation
      FROM sessions CROSS JOIN measurementSummaries AS summary ON sessionId = id
      WHERE ${condition} AND shotType = ? AND strokeSide = ? AND measurement = ?
      ${NEWEST_FIRST} LIMIT ${MAX_TESTED_SESSION_COUNT}`,
    [...parameters, subject.shotType, subject.strokeSide, subject.measurement],
  );
  return rows.reverse().map((row) => Object.assign(row, subject));
}

async function assessSessions(database, filter) {
  const range = getTrendRange(filter);
  const periods = [range.previousPeriod, range];
  const subjects = selectSubjects(...await Promise.all(
    periods.map((period) => countSwingsByShot(database, filter, period)),
  ));
  const [earlierRows, laterRows] = await Promise.all(periods.map(async (period) => {
    const queries = subjects.map((subject) => listSubjectRows(database, filter, period, subject));
    return (await Promise.all(queries)).flat();
  }));
  const { sessionFilter, skillLevel } = filter;
  return {
    sessionFilter,
    ...assessProgress({
      earlierRows, laterRows, subjects, skillLevel,
    }),
  };
}

/**
 * Returns the result of assessProgress for `{ profileId, skillLevel, rangeName, dayIndex }`, with
 * the sessionFilter that it covers. Swings differ between drills and other play, so the two are
 * never mixed: drills are assessed only when they lack fewer sessions.
 */
export async function loadProgress(database, filter) {
  const play = await assessSessions(database, { ...filter, sessionFilter: 'play' });
  if (play.basis) return play;
  const drills = await assessSessions(database, { ...filter, sessionFilter: 'drills' });
  return drills.missingSessionCount < play.missingSessionCount ? drills : play;
}

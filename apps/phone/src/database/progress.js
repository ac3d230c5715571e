import { assessProgress, getTrendRange, selectSubjects } from '@tinless/core';
import { createValuesClauses } from './statements.js';
import { createSessionCondition } from './trends.js';

/** Limits on the latest sessions of a period, which bound the cost of a long range. */
const COUNTED_SESSION_COUNT = 20;
const TESTED_SESSION_COUNT = 40;

const SUBJECT_COLUMNS = ['subjectIndex', 'shotType', 'strokeSide', 'measurement'];

/** Returns the `[sql, parameters]` subquery of the latest maxCount sessions that have swings. */
function createLatestSessionsQuery(filter, period, maxCount) {
  const [condition, parameters] = createSessionCondition(filter, period);
  return [
    `(SELECT id AS sessionId, startedAt, gradingVersion FROM sessions
      WHERE ${condition} AND swingCount > 0
      ORDER BY weekIndex DESC, startedAt DESC LIMIT ${maxCount})`,
    parameters,
  ];
}

function countSwingsByShot(database, filter, period) {
  const [sessions, parameters] = createLatestSessionsQuery(filter, period, COUNTED_SESSION_COUNT);
  return database.executeSql(
    `SELECT shotType, strokeSide, measurement, SUM(swingCount) AS swingCount
      FROM ${sessions} CROSS JOIN measurementSummaries USING (sessionId)
      WHERE measurement = 'peakSpeed' GROUP BY shotType, strokeSide`,
    parameters,
  );
}

/** Returns the rows of subjects in period, oldest first. */
async function listSubjectRows(database, filter, period, subjects) {
  if (subjects.length === 0) return [];
  const [sessions, parameters] = createLatestSessionsQuery(filter, period, TESTED_SESSION_COUNT);
  const [[values, valueParameters]] = createValuesClauses(
    SUBJECT_COLUMNS,
    subjects.map((subject, subjectIndex) => ({ subjectIndex, ...subject })),
  );
  // CROSS JOIN fixes the join order, so that each summary is found by its primary key.
  const rows = await database.executeSql(
    `SELECT subjectIndex, gradingVersion, swingCount, mean, standardDeviation FROM ${sessions}
      CROSS JOIN (WITH subjects (${SUBJECT_COLUMNS.join(', ')}) AS (${values}) SELECT * FROM subjects)
      CROSS JOIN measurementSummaries USING (sessionId, measurement, shotType, strokeSide)
      ORDER BY startedAt`,
    [...parameters, ...valueParameters],
  );
  return rows.map((row) => Object.assign(row, subjects[row.subjectIndex]));
}

async function assessSessions(database, filter) {
  const range = getTrendRange(filter);
  const periods = [range.previousPeriod, range];
  const subjects = selectSubjects(...await Promise.all(
    periods.map((period) => countSwingsByShot(database, filter, period)),
  ));
  const [earlierRows, laterRows] = await Promise.all(
    periods.map((period) => listSubjectRows(database, filter, period, subjects)),
  );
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

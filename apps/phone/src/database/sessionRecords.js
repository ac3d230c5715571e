import {
  findTopShot, getPlayedMs, getWeekIndex, isConfidentSwing, summarizeMeasurements, summarizeShots,
  summarizeSwings,
} from '@tinless/core';
import {
  createMatchColumns, createMatchStatements, listGames, listPoints,
} from './matchRows.js';
import { createOpponentColumns, EDIT_TIME_COLUMNS } from './sessionEdits.js';
import { getSession } from './sessions.js';
import { createChildStatements, createInsertStatements, listChildRows } from './statements.js';
import { createSessionStyleStatements } from './styles.js';
import { createSwingStatements, listSwings } from './swings.js';

const SUMMARY_COLUMNS = [
  'swingCount', 'greenCount', 'yellowCount', 'redCount', 'meanScore', 'qualityScore', 'avgSpeed',
  'consistency', 'smoothnessScore', 'speedScore', 'followThroughScore',
];
const TIME_COLUMNS = ['importedAt', 'editedAt', ...EDIT_TIME_COLUMNS];
const SESSION_COLUMNS = [
  'id', 'profileId', 'originalProfileId', 'kind', 'startedAt', 'endedAt', 'playIntervals',
  'playedMs', 'utcOffsetMinutes', 'weekIndex', 'skillLevel', 'gradingVersion', 'avgHeartRate',
  'calories', 'healthWorkoutId', 'healthState', 'matchFormat', 'matchResult', 'retiredPlayer',
  'myGameCount', 'oppGameCount', 'gameScores', 'drillType', 'drill', 'opponentName', 'opponentKey',
  'notes', 'syncState', 'maxSpeed', 'topShotType', ...TIME_COLUMNS, ...SUMMARY_COLUMNS,
];
const SHOT_COLUMNS = ['sessionId', 'shotType', 'referenceSpeed', ...SUMMARY_COLUMNS];
const MEASUREMENT_COLUMNS = [
  'sessionId', 'shotType', 'strokeSide', 'measurement', 'swingCount', 'mean', 'standardDeviation',
];
const TIPS_TABLE = { tableName: 'tips', columns: ['id', 'shotType', 'level', 'text', 'code', 'parameters'] };

function findMaxSpeed(swings) {
  if (swings.length === 0) return null;
  return swings.reduce((maxSpeed, swing) => Math.max(maxSpeed, swing.peakSpeed), 0);
}

function getMeanReferenceSpeed(swings, shotType) {
  const speeds = swings
    .filter((swing) => swing.type === shotType && isConfidentSwing(swing))
    .map((swing) => swing.referenceSpeed)
    .filter(Number.isFinite);
  return speeds.length === 0 ? null : speeds.reduce((sum, speed) => sum + speed) / speeds.length;
}

function createSessionRow(record, shotSummaries) {
  const { session, swings, editTimes } = record;
  // qualityScore, avgSpeed and consistency come from session, as the watch computed them.
  const {
    qualityScore, avgSpeed, consistency, ...swingSummary
  } = summarizeSwings(swings);
  return {
    ...Object.fromEntries(TIME_COLUMNS.map((column) => [column, 0])),
    ...session,
    ...swingSummary,
    ...editTimes,
    ...createMatchColumns(record),
    ...createOpponentColumns(session.opponentName),
    playIntervals: JSON.stringify(session.playIntervals),
    drill: JSON.stringify(session.drill),
    playedMs: getPlayedMs(session),
    weekIndex: getWeekIndex(session.startedAt, session.utcOffsetMinutes),
    maxSpeed: findMaxSpeed(swings),
    topShotType: findTopShot(shotSummaries)?.shotType,
  };
}

/** Returns the statements that insert a session, its children, summaries and style. */
export function createRecordStatements(record) {
  const { session, swings, tips } = record;
  const sessionId = session.id;
  const shotRows = summarizeShots(swings).map((summary) => ({
    ...summary, sessionId, referenceSpeed: getMeanReferenceSpeed(swings, summary.shotType),
  }));
  const measurementRows = summarizeMeasurements(swings).map((row) => ({ ...row, sessionId }));
  const heartRateRow = { sessionId, samples: JSON.stringify(session.heartRateSamples) };
  const tipRows = tips.map((tip) => ({ ...tip, parameters: JSON.stringify(tip.parameters) }));
  return [
    ...createInsertStatements('sessions', SESSION_COLUMNS, [createSessionRow(record, shotRows)]),
    ...createInsertStatements('heartRates', ['sessionId', 'samples'], [heartRateRow]),
    ...createInsertStatements('shotSummaries', SHOT_COLUMNS, shotRows),
    ...createInsertStatements('measurementSummaries', MEASUREMENT_COLUMNS, measurementRows),
    ...createSwingStatements(sessionId, swings),
    ...createMatchStatements(record),
    ...createChildStatements(TIPS_TABLE, sessionId, tipRows),
    ...createSessionStyleStatements(record),
  ];
}

async function listTips(database, sessionId) {
  const rows = await listChildRows(database, TIPS_TABLE, sessionId);
  return rows.map((row) => ({ ...row, sessionId, parameters: JSON.parse(row.parameters) }));
}

/** Returns the result of getSession with heartRateSamples, or null when sessionId is unknown. */
export async function getSessionWithHeartRate(database, sessionId) {
  const session = await getSession(database, sessionId);
  const [heartRate] = await database.executeSql('SELECT samples FROM heartRates WHERE sessionId = ?', [sessionId]);
  if (!session || !heartRate) return null;
  return { ...session, heartRateSamples: JSON.parse(heartRate.samples) };
}

/** Returns `{ session, swings, games, points, tips }`, or null when sessionId is unknown. */
export async function getSessionRecord(database, sessionId) {
  const children = {
    swings: await listSwings(database, sessionId),
    games: await listGames(database, sessionId),
    points: await listPoints(database, sessionId),
    tips: await listTips(database, sessionId),
  };
  // Read last, so that a concurrent delete gives null rather than a session without children.
  const session = await getSessionWithHeartRate(database, sessionId);
  return session && { session, ...children };
}

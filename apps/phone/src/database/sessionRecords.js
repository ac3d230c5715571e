import {
  countGamesWon, findTopShot, getWeekIndex, summarizeShots, summarizeSwings,
} from '@tinless/core';
import { getNameKey } from '../utils/getNameKey.js';
import { createInsertStatements } from './insertStatements.js';
import { decodeSessionRow } from './sessions.js';

const SUMMARY_COLUMNS = [
  'swingCount', 'greenCount', 'yellowCount', 'redCount', 'qualityScore', 'avgSpeed', 'consistency',
  'smoothnessScore', 'speedScore', 'followThroughScore',
];
const SESSION_COLUMNS = [
  'id', 'profileId', 'kind', 'startedAt', 'endedAt', 'utcOffsetMinutes', 'weekIndex', 'skillLevel',
  'avgHeartRate', 'calories', 'healthWorkoutId', 'healthState', 'matchFormat', 'matchResult',
  'drillType', 'opponentName', 'opponentKey', 'notes', 'syncState', 'maxSpeed', 'topShotType',
  'myGameCount', 'oppGameCount', 'importedAt', 'originalProfileId', ...SUMMARY_COLUMNS,
];
const CHILD_COLUMNS = {
  swings: [
    'id', 't', 'type', 'strokeSide', 'confidence', 'grade', 'score', 'smoothnessScore', 'speedScore',
    'followThroughScore', 'peakSpeed', 'wristPath',
  ],
  games: ['id', 'gameIndex', 'myPoints', 'oppPoints', 'winner'],
  points: ['id', 'gameId', 'seq', 'winner', 'server', 'box', 'undone', 'scoredAt'],
  tips: ['id', 'shotType', 'level', 'text', 'code', 'parameters'],
};

/**
 * Android runs a query again for each 2 MB cursor window that its result fills.
 * A swing takes about 400 bytes there, so a page of this size stays inside one window.
 */
const CHILD_PAGE_ROW_COUNT = 2500;

function createChildStatements(tableName, sessionId, rows) {
  return createInsertStatements(
    tableName,
    ['sessionId', 'position', ...CHILD_COLUMNS[tableName]],
    rows.map((row, position) => ({ ...row, sessionId, position })),
  );
}

function findMaxSpeed(swings) {
  if (swings.length === 0) return null;
  return swings.reduce((maxSpeed, swing) => Math.max(maxSpeed, swing.peakSpeed), 0);
}

/** Returns the statements that insert a session, its children and the summaries of its swings. */
export function createRecordStatements({
  session, swings, games, points, tips,
}) {
  const sessionId = session.id;
  const shotSummaries = summarizeShots(swings).map((summary) => ({ ...summary, sessionId }));
  const sessionRow = {
    ...summarizeSwings(swings),
    // History is never regraded: the watch's qualityScore, avgSpeed and consistency stand.
    ...session,
    originalProfileId: session.originalProfileId ?? null,
    importedAt: Date.now(),
    weekIndex: getWeekIndex(session.startedAt, session.utcOffsetMinutes),
    matchFormat: JSON.stringify(session.matchFormat),
    opponentKey: session.opponentName && getNameKey(session.opponentName),
    maxSpeed: findMaxSpeed(swings),
    topShotType: findTopShot(shotSummaries)?.shotType ?? null,
    myGameCount: countGamesWon(games, 'me'),
    oppGameCount: countGamesWon(games, 'opp'),
  };
  const heartRateRow = { sessionId, samples: JSON.stringify(session.heartRateSamples) };
  const gameRows = games.map((game) => ({ ...game, gameIndex: game.index }));
  const pointRows = points.map((point) => ({ ...point, undone: Number(point.undone) }));
  const tipRows = tips.map((tip) => ({ ...tip, parameters: JSON.stringify(tip.parameters) }));
  return [
    ...createInsertStatements('sessions', SESSION_COLUMNS, [sessionRow]),
    ...createInsertStatements('heartRates', ['sessionId', 'samples'], [heartRateRow]),
    ...createInsertStatements('shotSummaries', ['sessionId', 'shotType', ...SUMMARY_COLUMNS], shotSummaries),
    ...createChildStatements('swings', sessionId, swings),
    ...createChildStatements('games', sessionId, gameRows),
    ...createChildStatements('points', sessionId, pointRows),
    ...createChildStatements('tips', sessionId, tipRows),
  ];
}

async function listChildRows(database, tableName, sessionId) {
  const rows = [];
  let page;
  do {
    page = await database.executeSql(
      `SELECT sessionId, ${CHILD_COLUMNS[tableName].join(', ')} FROM ${tableName}
        WHERE sessionId = ? AND position >= ? ORDER BY position LIMIT ${CHILD_PAGE_ROW_COUNT}`,
      [sessionId, rows.length],
    );
    rows.push(...page);
  } while (page.length === CHILD_PAGE_ROW_COUNT);
  return rows;
}

/** Returns the session with its heartRateSamples, or null when sessionId is unknown. */
export async function getSessionWithHeartRate(database, sessionId) {
  const [row] = await database.executeSql(
    `SELECT sessions.*, heartRates.samples AS heartRateSamples
      FROM sessions JOIN heartRates ON heartRates.sessionId = sessions.id WHERE sessions.id = ?`,
    [sessionId],
  );
  if (!row) return null;
  return { ...decodeSessionRow(row), heartRateSamples: JSON.parse(row.heartRateSamples) };
}

/** Returns `{ session, swings, games, points, tips }`, or null when sessionId is unknown. */
export async function getSessionRecord(database, sessionId) {
  const swings = await listChildRows(database, 'swings', sessionId);
  const games = await listChildRows(database, 'games', sessionId);
  const points = await listChildRows(database, 'points', sessionId);
  const tips = await listChildRows(database, 'tips', sessionId);
  // Read last, so that a concurrent delete gives null rather than a session without children.
  const session = await getSessionWithHeartRate(database, sessionId);
  if (!session) return null;
  return {
    session,
    swings,
    games: games.map(({ gameIndex, ...game }) => ({ ...game, index: gameIndex })),
    points: points.map(({ sessionId: _, ...point }) => ({ ...point, undone: point.undone === 1 })),
    tips: tips.map((tip) => ({ ...tip, parameters: JSON.parse(tip.parameters) })),
  };
}

import { SWING_MEASUREMENTS } from '@tinless/core';
import { createValuesClauses, listChildRows } from './statements.js';

/** Every field of a swing except id and sessionId, which addSwingIds derives. */
export const SWING_COLUMNS = [
  't', 'type', 'strokeSide', 'confidence', 'grade', 'score', 'smoothnessScore', 'speedScore',
  'followThroughScore', 'peakSpeed', ...SWING_MEASUREMENTS, 'wristPath',
];

const SESSION_KEY = '(SELECT sessionKey FROM sessions WHERE id = ?)';
const SWINGS_TABLE = { tableName: 'swings', columns: SWING_COLUMNS, filterSql: `sessionKey = ${SESSION_KEY}` };

/** Returns swings with sessionId, and with the ids that the watch assigns. */
export function addSwingIds(swings, sessionId) {
  return swings.map((swing, index) => ({ id: `${sessionId}-s${index + 1}`, sessionId, ...swing }));
}

/** Returns the statements that assign a new session its sessionKey and insert its swings. */
export function createSwingStatements(sessionId, swings) {
  const columns = ['position', ...SWING_COLUMNS];
  const rows = swings.map((swing, position) => ({ position, ...swing }));
  return [
    [
      'UPDATE sessions SET sessionKey = IFNULL((SELECT MAX(sessionKey) FROM sessions), 0) + 1 WHERE id = ?',
      [sessionId],
    ],
    ...createValuesClauses(columns, rows).map(([valuesSql, parameters]) => [
      `INSERT INTO swings (sessionKey, ${columns.join(', ')}) SELECT ${SESSION_KEY}, * FROM (${valuesSql})`,
      [sessionId, ...parameters],
    ]),
  ];
}

export async function listSwings(database, sessionId) {
  return addSwingIds(await listChildRows(database, SWINGS_TABLE, sessionId), sessionId);
}

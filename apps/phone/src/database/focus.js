import { isOverheadSwing } from '@tinless/core';
import { getPlayerStyle } from './styleSnapshots.js';
import { listSwings } from './swings.js';

const COLUMNS = [
  'profileId', 'shotType', 'strokeSide', 'measurement', 'startedAt', 'endedAt', 'sourceSessionId',
  'isOverhead', 'baseline',
];
const REPLACE_FOCUS = `INSERT OR REPLACE INTO focuses (${COLUMNS.join(', ')})
  SELECT ${COLUMNS.map(() => '?').join(', ')}`;

export const DELETE_FOCUSES_STATEMENT = ['DELETE FROM focuses', []];

function encodeFocus(profileId, focus) {
  const row = {
    ...focus,
    profileId,
    isOverhead: focus.isOverhead ? 1 : 0,
    baseline: JSON.stringify(focus.baseline),
  };
  return COLUMNS.map((column) => row[column]);
}

export function decodeFocusRow(row) {
  return { ...row, isOverhead: row.isOverhead === 1, baseline: JSON.parse(row.baseline) };
}

/** Returns the profile's latest focus, ended or not, or null. */
export async function getLatestFocus(database, profileId) {
  const [row] = await database.executeSql('SELECT * FROM focuses WHERE profileId = ?', [profileId]);
  return row ? decodeFocusRow(row) : null;
}

/** Returns each focus that has not ended, with its profileId. */
export async function listActiveFocuses(database) {
  return (await database.executeSql('SELECT * FROM focuses WHERE endedAt IS NULL')).map(decodeFocusRow);
}

/** Returns whether most swings of shot are overhead, in the latest session that has the shot. */
async function isPlayedOverhead(database, profileId, { shotType, strokeSide }) {
  const [session] = await database.executeSql(
    `SELECT id FROM sessions CROSS JOIN measurementSummaries ON sessionId = id
      WHERE profileId = ? AND measurement = 'peakSpeed' AND shotType = ? AND strokeSide = ?
      ORDER BY startedAt DESC LIMIT 1`,
    [profileId, shotType, strokeSide],
  );
  if (!session) return false;
  const swings = (await listSwings(database, session.id))
    .filter((swing) => swing.type === shotType && swing.strokeSide === strokeSide);
  return swings.filter(isOverheadSwing).length > swings.length / 2;
}

/** Replaces the profile's focus with subject: `{ shotType, strokeSide, measurement }`. */
export async function startFocus(database, {
  profileId, subject, sourceSessionId = null, nowMs,
}) {
  const { baselines } = await getPlayerStyle(database, profileId);
  const baseline = baselines.find(({ shotType }) => shotType === subject.shotType);
  await database.executeSql(REPLACE_FOCUS, encodeFocus(profileId, {
    ...subject,
    startedAt: nowMs,
    endedAt: null,
    sourceSessionId,
    isOverhead: await isPlayedOverhead(database, profileId, subject),
    baseline: baseline ? { n: baseline.n, meanSpeed: baseline.meanSpeed } : null,
  }));
}

export async function endFocus(database, { profileId, nowMs }) {
  await database.executeSql(
    'UPDATE focuses SET endedAt = MAX(?, startedAt + 1) WHERE profileId = ?',
    [nowMs, profileId],
  );
}

/** Returns the statements that merge a backup's focus, or null. The later start or end wins. */
export function createFocusMergeStatements(profileId, focus) {
  if (!focus) return [];
  return [[
    `${REPLACE_FOCUS} WHERE NOT EXISTS
      (SELECT 1 FROM focuses WHERE profileId = ? AND COALESCE(endedAt, startedAt) >= ?)`,
    [...encodeFocus(profileId, focus), profileId, focus.endedAt ?? focus.startedAt],
  ]];
}

import { getPlayerStyle } from './styles.js';

const COLUMNS = 'profileId, shotType, strokeSide, measurement, startedAt, endedAt, sourceSessionId, baseline';
const REPLACE_FOCUS = `INSERT OR REPLACE INTO focuses (${COLUMNS}) SELECT ?, ?, ?, ?, ?, ?, ?, ?`;

export const DELETE_FOCUSES_STATEMENT = ['DELETE FROM focuses', []];

function encodeFocus(profileId, {
  shotType, strokeSide, measurement, startedAt, endedAt, sourceSessionId, baseline,
}) {
  return [
    profileId, shotType, strokeSide, measurement, startedAt, endedAt, sourceSessionId,
    JSON.stringify(baseline),
  ];
}

export function decodeFocusRow(row) {
  return { ...row, baseline: JSON.parse(row.baseline) };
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

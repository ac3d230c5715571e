import {
  createPlayerStyle, derivePlayerStyle, getChecksum, getSessionKey, selectProfileParts,
} from '@tinless/core';

/** Returns the argument of selectProfileParts. Its parts have an id in place of a contribution. */
export async function loadStyleIndex(database) {
  const sessionRows = await database.executeSql(
    `SELECT id, profileId, gradingVersion, learnedAt FROM sessions
      JOIN sessionStyles ON sessionId = id ORDER BY startedAt, id`,
  );
  const inheritedRows = await database.executeSql(
    `SELECT id, profileId, learnedAt, includesVersion1Sessions, sessionKeys FROM inheritedStyles
      ORDER BY profileId, id`,
  );
  const tombstoneRows = await database.executeSql('SELECT sessionId FROM tombstones');
  return {
    sessionParts: sessionRows.map((row) => ({ ...row, sessionKeys: [getSessionKey(row.id)] })),
    inheritedParts: inheritedRows
      .map((row) => ({ ...row, sessionKeys: JSON.parse(row.sessionKeys) })),
    deletedKeys: tombstoneRows.map((row) => getSessionKey(row.sessionId)),
  };
}

export function getStyleChecksum(profile, parts) {
  return getChecksum([profile.styleResetAt, parts.map((part) => part.id)]);
}

/** Returns parts with their contributions, omitting any that was deleted or moved meanwhile. */
async function loadContributions(database, profileId, parts) {
  if (parts.length === 0) return [];
  const rows = await database.executeSql(
    `SELECT id, contribution FROM sessions JOIN sessionStyles ON sessionId = id
        WHERE profileId = ? AND learnedAt >= ?
      UNION ALL SELECT id, contribution FROM inheritedStyles WHERE profileId = ?`,
    [profileId, Math.min(...parts.map((part) => part.learnedAt)), profileId],
  );
  const textById = new Map(rows.map((row) => [row.id, row.contribution]));
  return parts
    .filter((part) => textById.has(part.id))
    .map((part) => ({ ...part, contribution: JSON.parse(textById.get(part.id)) }));
}

/** Returns the leading parts that the cached style of profile covers, with that style. */
async function readCachedStyle(database, profile, parts) {
  const [row] = await database.executeSql(
    'SELECT checksum, partCount, playerStyle FROM styleSnapshots WHERE profileId = ?',
    [profile.id],
  );
  const cachedParts = parts.slice(0, row?.partCount ?? 0);
  return row?.checksum === getStyleChecksum(profile, cachedParts)
    ? { parts: cachedParts, playerStyle: JSON.parse(row.playerStyle) }
    : { parts: [], playerStyle: createPlayerStyle() };
}

/** Merges parts, reading only those after the cached ones. Returns `{ parts, playerStyle }`. */
export async function deriveStyle(database, profile, parts) {
  const cached = await readCachedStyle(database, profile, parts);
  const newParts = await loadContributions(database, profile.id, parts.slice(cached.parts.length));
  return {
    parts: [...cached.parts, ...newParts],
    playerStyle: derivePlayerStyle(newParts.map((part) => part.contribution), cached.playerStyle),
  };
}

/** Returns the style that follows from a profile's sessions. It is empty for an unknown profile. */
export async function getPlayerStyle(database, profileId) {
  const [snapshot] = await database.executeSql(
    `SELECT playerStyle FROM styleSnapshots, styleRevision
      WHERE profileId = ? AND checkedRevision = revision`,
    [profileId],
  );
  if (snapshot) return JSON.parse(snapshot.playerStyle);
  const [profile] = await database.executeSql(
    'SELECT id, styleResetAt FROM profiles WHERE id = ?',
    [profileId],
  );
  if (!profile) return createPlayerStyle();
  const parts = selectProfileParts(await loadStyleIndex(database), profile, Date.now());
  return (await deriveStyle(database, profile, parts)).playerStyle;
}

/** Stores the result of deriveStyle as the profile's snapshot, not yet sent. */
export async function saveStyleSnapshot(database, profile, { parts, playerStyle }) {
  await database.executeSql(
    `INSERT OR REPLACE INTO styleSnapshots (profileId, checksum, partCount, playerStyle)
      SELECT id, ?, ?, ? FROM profiles WHERE id = ?`,
    [getStyleChecksum(profile, parts), parts.length, JSON.stringify(playerStyle), profile.id],
  );
}

export async function markStyleSent(database, profileId) {
  await database.executeSql('UPDATE styleSnapshots SET isSent = 1 WHERE profileId = ?', [profileId]);
}

export function createStyleResendStatement(profileId) {
  return ['UPDATE styleSnapshots SET isSent = 0 WHERE profileId = ?', [profileId]];
}

/** Records that every stored snapshot was valid at revision. */
export async function markStylesChecked(database, revision) {
  await database.executeSql('UPDATE styleRevision SET checkedRevision = ?', [revision]);
}

/**
 * Returns `{ id, styleResetAt, revision, checksum, isSent, isChecked }` of each profile that a
 * watch can use. The last three describe its snapshot, and are null or 0 when it has none.
 */
export function listSnapshotStates(database) {
  return database.executeSql(
    `SELECT id, styleResetAt, revision, checksum, isSent,
        checksum IS NOT NULL AND checkedRevision = revision AS isChecked
      FROM styleRevision, profiles LEFT JOIN styleSnapshots ON profileId = id
      WHERE kind <> 'unassigned' ORDER BY id`,
  );
}

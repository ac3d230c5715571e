import { OWNER_PROFILE_ID } from '@tinless/core';
import { createMarkSeenStatements } from './achievements.js';
import { createFocusMergeStatements } from './focus.js';
import { importSessionRecord } from './importer.js';
import { createProfileMergeStatements, findDistinctName, listProfiles } from './profiles.js';
import { createMergeStatements, EDIT_TIME_COLUMNS } from './sessionEdits.js';
import { getSession } from './sessions.js';
import { createInheritedStyleStatements } from './styles.js';

const EDITABLE_FIELDS = ['notes', 'opponentName', 'profileId', 'matchResult', 'retiredPlayer', 'gameScores'];

/** Returns `{ id, profileUpdatedAt }` for each session of profileId. */
export function listAssignedSessions(database, profileId) {
  return database.executeSql('SELECT id, profileUpdatedAt FROM sessions WHERE profileId = ?', [profileId]);
}

/**
 * Returns whether the database has no user data, or its owner shares a session with the owner of a
 * backup whose session outlines are backupSessions. A session that was assigned at different times
 * on the two phones is ignored, because two players can exchange it as a session file.
 */
export async function isOwnBackup(database, backupSessions) {
  const profiles = await listProfiles(database);
  const isUnused = (profile) => profile.sessionCount === 0 && profile.nameUpdatedAt === 0;
  if (profiles.every(isUnused)) return true;

  // Edit times 0 and 1 are equivalent here: version 1 did not record an assignment's time.
  const getAssignmentKey = ({ id, profileUpdatedAt }) => `${id} ${Math.max(1, profileUpdatedAt)}`;
  const storedSessions = await listAssignedSessions(database, OWNER_PROFILE_ID);
  const storedKeys = new Set(storedSessions.map(getAssignmentKey));
  return backupSessions.some((session) => (
    session.profileId === OWNER_PROFILE_ID && storedKeys.has(getAssignmentKey(session))
  ));
}

/**
 * Merges a profile record of a backup into the database; the later edit of each field wins.
 * Sessions that arrived for this profile move to it from the unassigned profile.
 */
export async function restoreProfile(database, {
  profile, seenAchievementCodes, focus, inheritedStyles,
}) {
  // The importer stores that profile's sessions under this database's own unassigned profile.
  if (profile.kind === 'unassigned') return;

  const { id } = profile;
  const name = await findDistinctName(database, { profileId: id, name: profile.name });
  const nameParameters = [id, profile.kind, name, profile.nameUpdatedAt];
  await database.sqlBatch([
    [
      `INSERT OR IGNORE INTO profiles (id, kind, name, nameUpdatedAt, skillLevel, createdAt)
        VALUES (?, ?, ?, ?, ?, ?)`,
      [...nameParameters, profile.skillLevel, profile.createdAt],
    ],
    [
      'UPDATE profiles SET kind = ?2, name = ?3, nameUpdatedAt = ?4 WHERE id = ?1 AND nameUpdatedAt < ?4',
      nameParameters,
    ],
    ...createProfileMergeStatements(id, profile),
    ...createMarkSeenStatements(id, seenAchievementCodes),
    ...createFocusMergeStatements(id, focus),
    ...createInheritedStyleStatements(id, inheritedStyles),
    [
      `UPDATE sessions SET profileId = ?1, originalProfileId = NULL WHERE originalProfileId = ?1
        AND profileId IN (SELECT id FROM profiles WHERE kind = 'unassigned')`,
      [id],
    ],
    ["DELETE FROM profiles WHERE kind = 'unassigned' AND sessionCount = 0", []],
  ]);
}

/** Returns the edit time columns that are later in record, except a move to a missing profile. */
async function listLaterEdits(database, storedSession, record) {
  const { profileId } = record.session;
  const [profile] = await database.executeSql('SELECT id FROM profiles WHERE id = ?', [profileId]);
  return EDIT_TIME_COLUMNS
    .filter((column) => record.editTimes[column] > storedSession[column])
    .filter((column) => column !== 'profileUpdatedAt' || profile !== undefined);
}

/**
 * Imports a session record from a file, or merges its later edits into the stored session. source
 * is 'ownBackup' or 'playerFile'. Returns `{ kind: 'imported' | 'updated' | 'duplicate' }`.
 */
export async function restoreSession(database, record, source) {
  const { id } = record.session;
  const storedSession = await getSession(database, id);
  if (!storedSession) return importSessionRecord(database, record, source);

  const laterEdits = await listLaterEdits(database, storedSession, record);
  await database.sqlBatch(laterEdits.flatMap((column) => createMergeStatements(column, record)));
  const mergedSession = await getSession(database, id);
  const isUpdated = JSON.stringify(mergedSession, EDITABLE_FIELDS)
    !== JSON.stringify(storedSession, EDITABLE_FIELDS);

  // countChangedSessions reads importedAt and editedAt.
  const hasEveryEdit = EDIT_TIME_COLUMNS
    .every((column) => record.editTimes[column] >= storedSession[column]);
  if (source === 'ownBackup' && hasEveryEdit) {
    await database.executeSql('UPDATE sessions SET importedAt = 0, editedAt = 0 WHERE id = ?', [id]);
  } else if (isUpdated) {
    await database.executeSql('UPDATE sessions SET editedAt = ? WHERE id = ?', [Date.now(), id]);
  }
  return { kind: isUpdated ? 'updated' : 'duplicate' };
}

import { OWNER_PROFILE_ID } from '@tinless/core';
import { createProfileMergeStatements, findDistinctName } from './profiles.js';
import { createRecordStatements } from './sessionRecords.js';

const UNASSIGNED_PROFILE_NAME = 'Unassigned';

async function getStoredState(database, session) {
  const [state] = await database.executeSql(
    `SELECT EXISTS (SELECT 1 FROM sessions WHERE id = ?) AS isStored,
      EXISTS (SELECT 1 FROM tombstones WHERE sessionId = ?) AS isDeleted,
      EXISTS (SELECT 1 FROM profiles WHERE id = ?) AS hasProfile,
      (SELECT id FROM profiles WHERE kind = 'unassigned') AS unassignedProfileId`,
    [session.id, session.id, session.profileId],
  );
  return state;
}

async function createUnassignedProfileStatement(database, profileId, session) {
  const name = await findDistinctName(database, { profileId, name: UNASSIGNED_PROFILE_NAME });
  return [
    `INSERT OR IGNORE INTO profiles (id, kind, name, skillLevel, createdAt)
      VALUES (?, 'unassigned', ?, ?, ?)`,
    [profileId, name, session.skillLevel, session.endedAt],
  ];
}

/** healthState stays 'pending' only for an owner's session whose source is 'watch'. */
function getHealthState({ healthState, profileId }, source) {
  const canWriteWorkout = source === 'watch' && profileId === OWNER_PROFILE_ID;
  return healthState === 'pending' && !canWriteWorkout ? 'skipped' : healthState;
}

/**
 * Stores a validated session record in one transaction, unless its id is already stored. source is
 * 'watch', 'ownBackup' or 'playerFile', and a tombstone rejects only 'watch'. Returns
 * `{ kind: 'imported', profileId }` or `{ kind: 'duplicate' | 'deleted' }`.
 */
export async function importSessionRecord(database, record, source) {
  const { session, profileState } = record;
  const {
    isStored, isDeleted, hasProfile, unassignedProfileId,
  } = await getStoredState(database, session);
  if (isStored) return { kind: 'duplicate' };
  if (isDeleted && source === 'watch') return { kind: 'deleted' };

  // A new unassigned profile takes the unique id of its first session.
  const profileId = hasProfile ? session.profileId : unassignedProfileId ?? session.id;
  const statements = createRecordStatements({
    ...record,
    session: {
      ...session,
      profileId,
      originalProfileId: hasProfile ? null : session.profileId,
      // 0 excludes the session from the count of changes since the last backup.
      importedAt: source === 'ownBackup' ? 0 : Date.now(),
      healthState: getHealthState(session, source),
      syncState: 'synced',
    },
  });
  if (!hasProfile) {
    statements.unshift(await createUnassignedProfileStatement(database, profileId, session));
  } else if (profileState) {
    statements.push(...createProfileMergeStatements(profileId, profileState));
  }
  await database.sqlBatch(statements);
  return { kind: 'imported', profileId };
}

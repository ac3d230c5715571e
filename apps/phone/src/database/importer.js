import { OWNER_PROFILE_ID, parseDocument, sessionPayloadFormat } from '@tinless/core';
import { unlockAchievements } from './achievements.js';
import { createProfileMergeStatements, UNASSIGNED_PROFILE_NAME } from './profiles.js';
import { createRecordStatements } from './sessionRecords.js';

async function getStoredState(database, session) {
  const [state] = await database.executeSql(
    `SELECT (SELECT profileId FROM sessions WHERE id = ?) AS storedProfileId,
      EXISTS (SELECT 1 FROM tombstones WHERE sessionId = ?) AS isDeleted,
      EXISTS (SELECT 1 FROM profiles WHERE id = ?) AS hasProfile,
      (SELECT id FROM profiles WHERE name = ?) AS unassignedProfileId`,
    [session.id, session.id, session.profileId, UNASSIGNED_PROFILE_NAME],
  );
  return state;
}

function createUnassignedProfileStatement(profileId, session) {
  return [
    'INSERT OR IGNORE INTO profiles (id, name, skillLevel, createdAt) VALUES (?, ?, ?, ?)',
    [profileId, UNASSIGNED_PROFILE_NAME, session.skillLevel, session.endedAt],
  ];
}

/** A workout stays pending only for the owner's own play, straight from the watch. */
function getHealthState({ healthState, profileId }, source) {
  const canWriteWorkout = source === 'watch' && profileId === OWNER_PROFILE_ID;
  return healthState === 'pending' && !canWriteWorkout ? 'skipped' : healthState;
}

/**
 * Stores a validated session record in one transaction. source is 'watch' or 'file', and only a
 * file overrides a tombstone. A stored session is never changed. Returns
 * `{ kind: 'imported', profileId }` or `{ kind: 'duplicate' | 'deleted' }`.
 */
export async function importSessionRecord(database, record, source) {
  const { session, profileState } = record;
  const {
    storedProfileId, isDeleted, hasProfile, unassignedProfileId,
  } = await getStoredState(database, session);
  if (storedProfileId) {
    // The app may have stopped between the first import's commit and its unlockAchievements.
    await unlockAchievements(database, storedProfileId);
    return { kind: 'duplicate' };
  }
  if (isDeleted && source === 'watch') return { kind: 'deleted' };

  // A new Unassigned profile takes the unique id of its first session.
  const profileId = hasProfile ? session.profileId : unassignedProfileId ?? session.id;
  const statements = createRecordStatements({
    ...record,
    session: {
      ...session,
      profileId,
      originalProfileId: source === 'file' && hasProfile ? null : session.profileId,
      healthState: getHealthState(session, source),
      syncState: 'synced',
    },
  });
  if (!hasProfile) {
    statements.unshift(createUnassignedProfileStatement(profileId, session));
  } else if (profileState) {
    const state = { ...profileState, baselinesUpdatedAt: session.endedAt };
    statements.push(...createProfileMergeStatements(profileId, state));
  }
  await database.sqlBatch(statements);
  await unlockAchievements(database, profileId);
  return { kind: 'imported', profileId };
}

/**
 * Validates and stores one session sent by the watch. Returns the result of importSessionRecord,
 * or the 'invalid' or 'newerVersion' result of parseDocument.
 */
export async function importWatchPayload(database, payloadText) {
  const document = parseDocument(payloadText, sessionPayloadFormat);
  if (document.kind !== 'valid') return document;
  return importSessionRecord(database, document.value, 'watch');
}

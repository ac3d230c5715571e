import { createDistinctName, OWNER_PROFILE_ID } from '@tinless/core';
import { createMarkSeenStatements, loadAchievements } from './achievements.js';
import { createProfileMergeStatements, listProfiles, UNASSIGNED_PROFILE_NAME } from './profiles.js';
import { moveSession, updateSessionNotes, updateSessionOpponent } from './sessions.js';

const DEFAULT_OWNER_NAME = 'Me';

export async function listProfilesWithAchievements(database) {
  const profiles = await listProfiles(database);
  return Promise.all(profiles.map(async (profile) => ({
    ...profile,
    achievements: (await loadAchievements(database, profile.id)).unlocked,
  })));
}

/** Moves the sessions that arrived for profileId out of Unassigned, which goes once empty. */
async function moveUnassignedSessions(database, profileId) {
  const sessions = await database.executeSql(
    `SELECT id, profileId FROM sessions
      WHERE profileId IN (SELECT id FROM profiles WHERE name = ? AND id <> ?)
        AND originalProfileId = ?`,
    [UNASSIGNED_PROFILE_NAME, OWNER_PROFILE_ID, profileId],
  );
  for (const session of sessions) {
    await moveSession(database, { sessionId: session.id, profileId });
    await database.executeSql('DELETE FROM profiles WHERE id = ? AND sessionCount = 0', [session.profileId]);
  }
}

/**
 * Merges a backup's profile, with its achievements, into the database. A profile that exists keeps
 * its name, except an owner who has not chosen one.
 */
export async function restoreProfile(database, profile) {
  const {
    id, skillLevel, createdAt, achievements,
  } = profile;
  const otherProfiles = await database.executeSql('SELECT name FROM profiles WHERE id <> ?', [id]);
  const otherNames = otherProfiles.map((otherProfile) => otherProfile.name);
  // Without its profile, a session goes to the Unassigned profile that this phone already has.
  if (profile.name === UNASSIGNED_PROFILE_NAME && otherNames.includes(profile.name)) return;

  const name = createDistinctName(profile.name, otherNames);
  await database.sqlBatch([
    [
      'INSERT OR IGNORE INTO profiles (id, name, skillLevel, createdAt) VALUES (?, ?, ?, ?)',
      [id, name, skillLevel, createdAt],
    ],
    [
      'UPDATE profiles SET name = ? WHERE id = ? AND id = ? AND name = ?',
      [name, id, OWNER_PROFILE_ID, DEFAULT_OWNER_NAME],
    ],
    ...createProfileMergeStatements(id, profile),
    ...createMarkSeenStatements(id, achievements.map(({ code }) => code)),
  ]);
  await moveUnassignedSessions(database, id);
}

/**
 * Copies the notes, opponent and profile of a backup's session to the stored session with the same
 * id, where that has none of its own. The watch can resend a session, unedited, after a reinstall.
 */
export async function restoreSessionEdits(database, {
  id: sessionId, notes, opponentName, profileId,
}) {
  const [storedSession] = await database.executeSql(
    `SELECT notes, opponentName, profileId, originalProfileId,
      EXISTS (SELECT 1 FROM profiles WHERE id = ?) AS hasBackupProfile FROM sessions WHERE id = ?`,
    [profileId, sessionId],
  );
  if (!storedSession) return;
  if (notes && !storedSession.notes) await updateSessionNotes(database, { sessionId, notes });
  if (opponentName && !storedSession.opponentName) {
    await updateSessionOpponent(database, { sessionId, opponentName });
  }
  const canMove = storedSession.originalProfileId !== null && storedSession.hasBackupProfile;
  if (canMove && profileId !== storedSession.profileId) {
    await moveSession(database, { sessionId, profileId });
  }
}

/**
 * Returns the database to its state at first launch, except for the tombstones and the owner's
 * level, which the watch goes on using.
 */
export async function deleteAllData(database) {
  await database.sqlBatch([
    ['DELETE FROM sessions', []],
    ['DELETE FROM seenAchievements', []],
    ['DELETE FROM profiles WHERE id <> ?', [OWNER_PROFILE_ID]],
    ["UPDATE profiles SET name = ?, baselines = '[]', baselinesUpdatedAt = 0", [DEFAULT_OWNER_NAME]],
  ]);
  // Without VACUUM the deleted rows stay in the file's free pages.
  await database.executeSql('VACUUM');
}

export async function countChangedSessions(database, sinceMs) {
  const [{ sessionCount }] = await database.executeSql(
    'SELECT COUNT(*) AS sessionCount FROM sessions WHERE importedAt > ? OR editedAt > ?',
    [sinceMs, sinceMs],
  );
  return sessionCount;
}

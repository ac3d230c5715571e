import { DEFAULT_SKILL_LEVEL, OWNER_PROFILE_ID } from '@tinless/core';
import { createProfileMergeStatements, listProfiles } from './profiles.js';

const DEFAULT_OWNER_NAME = 'Me';

export async function listProfilesWithAchievements(database) {
  const profiles = await listProfiles(database);
  return Promise.all(profiles.map(async (profile) => ({
    ...profile,
    achievements: await database.executeSql(
      'SELECT code, unlockedAt, utcOffsetMinutes FROM achievements WHERE profileId = ?',
      [profile.id],
    ),
  })));
}

/**
 * Merges a backup's profile, with its achievements, into the database. A profile that exists keeps
 * its name, except an owner who has not chosen one.
 */
export async function restoreProfile(database, profile) {
  const {
    id, name, skillLevel, createdAt, achievements,
  } = profile;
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
    ...achievements.map(({ code, unlockedAt, utcOffsetMinutes }) => [
      `INSERT OR IGNORE INTO achievements (id, profileId, code, unlockedAt, utcOffsetMinutes)
        VALUES (?, ?, ?, ?, ?)`,
      [`${id}-${code}`, id, code, unlockedAt, utcOffsetMinutes],
    ]),
  ]);
}

/** Returns the database to its state at first launch, except that every tombstone is kept. */
export async function deleteAllData(database) {
  await database.sqlBatch([
    ['DELETE FROM sessions', []],
    ['DELETE FROM profiles', []],
    [
      'INSERT INTO profiles (id, name, skillLevel, createdAt) VALUES (?, ?, ?, 0)',
      [OWNER_PROFILE_ID, DEFAULT_OWNER_NAME, DEFAULT_SKILL_LEVEL],
    ],
  ]);
  // Without VACUUM the deleted rows stay in the file's free pages.
  await database.executeSql('VACUUM');
}

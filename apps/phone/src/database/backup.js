import { MAX_NAME_LENGTH, OWNER_PROFILE_ID } from '@tinless/core';
import { findNameProblem } from '../utils/findNameProblem.js';
import { createProfileMergeStatements, listProfiles, UNASSIGNED_PROFILE_NAME } from './profiles.js';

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

/** Returns name, followed by a number when otherNames already has it. */
function createDistinctName(name, otherNames) {
  let distinctName = name;
  for (let number = 2; findNameProblem(distinctName, otherNames) === 'duplicate'; number += 1) {
    const suffix = ` ${number}`;
    distinctName = name.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return distinctName;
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
    ...achievements.map(({ code, unlockedAt, utcOffsetMinutes }) => [
      `INSERT OR IGNORE INTO achievements (id, profileId, code, unlockedAt, utcOffsetMinutes)
        VALUES (?, ?, ?, ?, ?)`,
      [`${id}-${code}`, id, code, unlockedAt, utcOffsetMinutes],
    ]),
  ]);
}

/**
 * Returns the database to its state at first launch, except for the tombstones and the owner's
 * level, which the watch goes on using.
 */
export async function deleteAllData(database) {
  await database.sqlBatch([
    ['DELETE FROM sessions', []],
    ['DELETE FROM achievements', []],
    ['DELETE FROM profiles WHERE id <> ?', [OWNER_PROFILE_ID]],
    ["UPDATE profiles SET name = ?, baselines = '[]', baselinesUpdatedAt = 0", [DEFAULT_OWNER_NAME]],
  ]);
  // Without VACUUM the deleted rows stay in the file's free pages.
  await database.executeSql('VACUUM');
}

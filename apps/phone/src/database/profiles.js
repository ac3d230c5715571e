import {
  cleanName, createDistinctName, DEFAULT_SKILL_LEVEL, nameSchema, OWNER_PROFILE_ID,
} from '@tinless/core';
import * as v from 'valibot';
import { createStyleResetStatements } from './styles.js';

/** Returns every profile with its sessionCount: the owner, then the others by name. */
export async function listProfiles(database) {
  // baselines and baselinesUpdatedAt are unused. SQLite before 3.35 cannot drop a column.
  const [owner, ...others] = await database.executeSql(
    `SELECT id, kind, name, nameUpdatedAt, skillLevel, skillLevelUpdatedAt, styleResetAt, createdAt,
      sessionCount FROM profiles ORDER BY id = ? DESC, id`,
    [OWNER_PROFILE_ID],
  );
  // SQLite would sort "Émile" after "Zara".
  return [owner, ...others.sort((first, second) => first.name.localeCompare(second.name))];
}

/** Returns name, with a numeric suffix if a profile other than profileId has it. */
export async function findDistinctName(database, { profileId, name }) {
  const otherProfiles = await database.executeSql('SELECT name FROM profiles WHERE id <> ?', [profileId]);
  return createDistinctName(name, otherProfiles.map((profile) => profile.name));
}

/** Returns the id of the new profile. */
export async function createProfile(database, {
  id, name, skillLevel = DEFAULT_SKILL_LEVEL, nowMs,
}) {
  await database.executeSql(
    `INSERT INTO profiles (id, name, skillLevel, nameUpdatedAt, skillLevelUpdatedAt, createdAt)
      VALUES (?1, ?2, ?3, ?4, ?4, ?4)`,
    [id, v.parse(nameSchema, cleanName(name)), skillLevel, nowMs],
  );
  return id;
}

/** An unassigned profile becomes a student. An unchanged name is not an edit. */
export async function renameProfile(database, { profileId, name }) {
  await database.executeSql(
    `UPDATE profiles SET name = ?1, nameUpdatedAt = MAX(?2, nameUpdatedAt + 1),
      kind = CASE kind WHEN 'unassigned' THEN 'student' ELSE kind END
      WHERE id = ?3 AND name <> ?1`,
    [v.parse(nameSchema, cleanName(name)), Date.now(), profileId],
  );
}

/** The edit time always increases, so that the watch accepts it even after a clock change. */
export async function updateSkillLevel(database, { profileId, skillLevel, nowMs }) {
  await database.executeSql(
    `UPDATE profiles SET skillLevel = ?, skillLevelUpdatedAt = MAX(?, skillLevelUpdatedAt + 1)
      WHERE id = ?`,
    [skillLevel, nowMs, profileId],
  );
}

export async function resetProfileStyle(database, { profileId, nowMs }) {
  await database.sqlBatch(createStyleResetStatements(profileId, nowMs));
}

/** Deletes a profile with its sessions, focus and style. */
export async function deleteProfile(database, profileId) {
  if (profileId === OWNER_PROFILE_ID) {
    throw new RangeError(`profileId "${profileId}" is the owner's and cannot be deleted`);
  }
  await database.sqlBatch([
    ['DELETE FROM sessions WHERE profileId = ?', [profileId]],
    ['DELETE FROM profiles WHERE id = ?', [profileId]],
  ]);
}

/** Returns the statements that merge a watch's or a backup's state; the later times win. */
export function createProfileMergeStatements(profileId, {
  skillLevel, skillLevelUpdatedAt, styleResetAt,
}) {
  return [
    [
      `UPDATE profiles SET skillLevel = ?2, skillLevelUpdatedAt = ?3
        WHERE id = ?1 AND skillLevelUpdatedAt < ?3`,
      [profileId, skillLevel, skillLevelUpdatedAt],
    ],
    ['UPDATE profiles SET styleResetAt = MAX(styleResetAt, ?) WHERE id = ?', [styleResetAt, profileId]],
  ];
}

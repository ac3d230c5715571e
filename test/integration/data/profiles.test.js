import { OWNER_PROFILE_ID } from '@tinless/core';
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import {
  createProfile, deleteProfile, listProfiles, renameProfile, resetProfileStyle, updateSkillLevel,
} from '../../../apps/phone/src/database/profiles.js';
import { moveSession } from '../../../apps/phone/src/database/sessions.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';

const profileId = OWNER_PROFILE_ID;

let database;
beforeEach(async () => { database = await createTestDatabase(); });

async function getOwner() {
  return (await listProfiles(database))[0];
}

describe('profiles', () => {
  it('lists the owner first, then others by name', async () => {
    await createProfile(database, { id: 'a', name: 'Zara', nowMs: 1 });
    await createProfile(database, { id: 'b', name: 'asha', nowMs: 2 });
    await createProfile(database, { id: 'c', name: 'Émile', nowMs: 3 });

    const profiles = await listProfiles(database);

    expect(profiles.map((profile) => profile.name)).toEqual(['Me', 'asha', 'Émile', 'Zara']);
  });

  it('stores a name that looks like SQL as text', async () => {
    const name = "O'Neil'); DROP TABLE profiles; --";

    await renameProfile(database, { profileId, name });

    expect(await getOwner()).toMatchObject({ name });
  });

  it('counts a moved session for its new profile', async () => {
    await createProfile(database, { id: 'student', name: 'Asha', nowMs: 1 });
    await importTestSession(database);

    await moveSession(database, { sessionId: 'session-1', profileId: 'student' });

    expect((await listProfiles(database)).map((profile) => profile.sessionCount)).toEqual([0, 1]);
  });

  it('stores a name without invisible marks', async () => {
    await createProfile(database, { id: 'student', name: '\u202AAsha  K\u202C', nowMs: 1 });

    expect((await listProfiles(database))[1]).toMatchObject({ name: 'Asha K' });
  });

  it('does not set nameUpdatedAt when the name is unchanged', async () => {
    await renameProfile(database, { profileId, name: 'Me' });

    expect(await getOwner()).toMatchObject({ nameUpdatedAt: 0 });
  });

  it('keeps the kind of the owner after a rename', async () => {
    await renameProfile(database, { profileId, name: 'Unassigned' });

    expect(await getOwner()).toMatchObject({ kind: 'owner' });
  });

  it('refuses to delete the owner', async () => {
    await expect(deleteProfile(database, profileId)).rejects.toThrow('cannot be deleted');
  });
});

describe('skill level', () => {
  it.each([
    { watchEditMs: 2000, expected: 'beginner' },
    { watchEditMs: 500, expected: 'advanced' },
  ])('is $expected after a phone edit at 1000 and a watch edit at $watchEditMs', async ({ watchEditMs, expected }) => {
    await updateSkillLevel(database, { profileId, skillLevel: 'advanced', nowMs: 1000 });

    await importTestSession(database, { profileState: { skillLevel: 'beginner', skillLevelUpdatedAt: watchEditMs } });

    expect(await getOwner()).toMatchObject({ skillLevel: expected });
  });

  it('dates an edit after the previous one when the clock has gone back', async () => {
    await updateSkillLevel(database, { profileId, skillLevel: 'advanced', nowMs: 1000 });

    await updateSkillLevel(database, { profileId, skillLevel: 'beginner', nowMs: 500 });

    expect((await getOwner()).skillLevelUpdatedAt).toBeGreaterThan(1000);
  });
});

describe('styleResetAt', () => {
  it('is not lowered by a session that the watch saved before the reset', async () => {
    await resetProfileStyle(database, { profileId, nowMs: 5000 });

    await importTestSession(database, { profileState: { styleResetAt: 0 } });

    expect(await getOwner()).toMatchObject({ styleResetAt: 5000 });
  });
});

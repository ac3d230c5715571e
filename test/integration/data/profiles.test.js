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

function createBaselines(n) {
  return [{
    shotType: 'drive', meanSpeed: 80, meanScore: 70, n,
  }];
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

describe('baseline copy', () => {
  it('comes from the latest session, whatever the order of arrival', async () => {
    await importTestSession(database, { id: 'later', startedAt: 2000, profileState: { baselines: createBaselines(40) } });

    await importTestSession(database, { id: 'earlier', startedAt: 1000, profileState: { baselines: createBaselines(20) } });

    expect(await getOwner()).toMatchObject({ baselines: createBaselines(40) });
  });

  it('is dropped by a style reset', async () => {
    await importTestSession(database, { profileState: { baselines: createBaselines(40) } });

    await resetProfileStyle(database, { profileId, nowMs: 5000 });

    expect(await getOwner()).toMatchObject({ baselines: [], styleResetAt: 5000 });
  });

  it('ignores what the watch learned before it heard of a style reset', async () => {
    await resetProfileStyle(database, { profileId, nowMs: 5000 });

    await importTestSession(database, { profileState: { baselines: createBaselines(40) } });

    expect(await getOwner()).toMatchObject({ baselines: [] });
  });

  it('accepts what the watch learned after a style reset', async () => {
    const baselines = createBaselines(3);
    await resetProfileStyle(database, { profileId, nowMs: 5000 });

    await importTestSession(database, { profileState: { styleResetAt: 5000, baselines } });

    expect(await getOwner()).toMatchObject({ baselines });
  });
});

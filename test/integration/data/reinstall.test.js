// A reinstalled app syncs at launch, so the watch's sessions arrive before any backup is restored.
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { loadAchievements } from '../../../apps/phone/src/database/achievements.js';
import { listProfiles, renameProfile } from '../../../apps/phone/src/database/profiles.js';
import { getSession, moveSession, updateSessionOpponent } from '../../../apps/phone/src/database/sessions.js';
import { COACH_MATCH_OPTIONS, createCoachDatabase } from '../../factories/coachDatabase.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';
import { createBackupBytes, openFileBytes } from '../../factories/dataFiles.js';

let oldDatabase;
let database;

beforeEach(async () => {
  oldDatabase = await createCoachDatabase();
  database = await createTestDatabase();
});

async function restoreOldDatabase() {
  await openFileBytes(database, await createBackupBytes(oldDatabase));
}

describe('a student’s session that arrived under Unassigned', () => {
  beforeEach(() => importTestSession(database, {
    id: 'waiting', profileId: 'student', gameScores: COACH_MATCH_OPTIONS.gameScores,
  }));

  it('moves to the restored student', async () => {
    await restoreOldDatabase();

    expect(await getSession(database, 'waiting')).toMatchObject({ profileName: 'Asha' });
  });

  it('counts toward the restored student’s achievements', async () => {
    await restoreOldDatabase();

    const { unlocked } = await loadAchievements(database, 'student');
    expect(unlocked.map(({ code }) => code)).toContain('firstWin');
  });

  it('leaves no empty Unassigned profile', async () => {
    await restoreOldDatabase();

    expect((await listProfiles(database)).map(({ name }) => name)).toEqual(['Zoë', 'Asha']);
  });

  it('leaves another profile’s session under Unassigned', async () => {
    await importTestSession(database, { id: 'other', profileId: 'deleted' });

    await restoreOldDatabase();

    expect(await getSession(database, 'other')).toMatchObject({ profileName: 'Unassigned' });
  });

  it('stays where the coach has moved it', async () => {
    await moveSession(database, { sessionId: 'waiting', profileId: 'owner' });

    await restoreOldDatabase();

    expect(await getSession(database, 'waiting')).toMatchObject({ profileId: 'owner' });
  });

  it('stays when the coach has renamed Unassigned', async () => {
    const { profileId } = await getSession(database, 'waiting');
    await renameProfile(database, { profileId, name: 'Ben' });

    await restoreOldDatabase();

    expect(await getSession(database, 'waiting')).toMatchObject({ profileName: 'Ben' });
  });
});

describe('a session that the watch resent after a lost acknowledgement', () => {
  beforeEach(() => importTestSession(database, COACH_MATCH_OPTIONS));

  it('gets the opponent that was named before the backup', async () => {
    await updateSessionOpponent(oldDatabase, { sessionId: 'match', opponentName: 'Sam' });

    await restoreOldDatabase();

    expect(await getSession(database, 'match')).toMatchObject({ opponentName: 'Sam' });
  });

  it('moves to its profile in the backup', async () => {
    await moveSession(oldDatabase, { sessionId: 'match', profileId: 'student' });

    await restoreOldDatabase();

    expect(await getSession(database, 'match')).toMatchObject({ profileName: 'Asha' });
  });

  it('is not moved back by an older backup', async () => {
    const olderBackupBytes = await createBackupBytes(oldDatabase);
    await moveSession(oldDatabase, { sessionId: 'match', profileId: 'student' });
    await restoreOldDatabase();

    await openFileBytes(database, olderBackupBytes);

    expect(await getSession(database, 'match')).toMatchObject({ profileName: 'Asha' });
  });
});

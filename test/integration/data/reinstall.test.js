// A reinstalled app syncs at launch, so the watch's sessions arrive before any backup is restored.
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { loadAchievements } from '../../../apps/phone/src/database/achievements.js';
import { listProfiles, renameProfile } from '../../../apps/phone/src/database/profiles.js';
import {
  deleteSession, getSession, moveSession, updateSessionOpponent,
} from '../../../apps/phone/src/database/sessions.js';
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

  it('earns the restored student its achievements', async () => {
    await restoreOldDatabase();

    const { unlocked } = await loadAchievements(database, 'student');
    expect(unlocked.map(({ code }) => code)).toContain('firstWin');
  });

  it('leaves no empty Unassigned profile', async () => {
    await restoreOldDatabase();

    expect((await listProfiles(database)).map(({ name }) => name)).toEqual(['Zoë', 'Asha']);
  });

  it('does not take another player’s session with it', async () => {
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

describe('a session that the watch sent again, having missed its acknowledgement', () => {
  beforeEach(() => importTestSession(database, { ...COACH_MATCH_OPTIONS, notes: '', opponentName: null }));

  it('gets its notes and opponent from the backup', async () => {
    await restoreOldDatabase();

    const { notes, opponentName } = COACH_MATCH_OPTIONS;
    expect(await getSession(database, 'match')).toMatchObject({ notes, opponentName });
  });

  it('keeps an opponent named on this phone', async () => {
    await updateSessionOpponent(database, { sessionId: 'match', opponentName: 'Sam' });

    await restoreOldDatabase();

    expect(await getSession(database, 'match')).toMatchObject({ opponentName: 'Sam' });
  });

  it('moves to the player whom the backup has it under', async () => {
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

describe('an achievement that a waiting session unlocked again', () => {
  it('takes the backup’s earlier date, even when the session of that date was deleted', async () => {
    await importTestSession(database, { id: 'waiting', startedAt: Date.parse('2027-02-01T18:00:00Z') });
    await deleteSession(oldDatabase, 'match');

    await restoreOldDatabase();

    const { unlocked } = await loadAchievements(database, 'owner');
    expect(unlocked.find(({ code }) => code === 'firstSession').unlockedAt)
      .toBe(COACH_MATCH_OPTIONS.startedAt);
  });
});

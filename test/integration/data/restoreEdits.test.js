import {
  afterEach, beforeEach, describe, expect, it, vi,
} from 'vitest';
import { listSeenAchievementCodes } from '../../../apps/phone/src/database/achievements.js';
import { connectDatabase } from '../../../apps/phone/src/database/connection.js';
import { renameProfile } from '../../../apps/phone/src/database/profiles.js';
import { getSessionRecord } from '../../../apps/phone/src/database/sessionRecords.js';
import {
  getSession, moveSession, updateSessionMatch, updateSessionNotes, updateSessionOpponent,
} from '../../../apps/phone/src/database/sessions.js';
import { COACH_MATCH_OPTIONS, createCoachDatabase } from '../../factories/coachDatabase.js';
import { createTestDatabase, importTestSession, openTestDatabase } from '../../factories/database.js';
import { createBackupBytes, openFileBytes } from '../../factories/dataFiles.js';
import { createSessionRecord } from '../../factories/session.js';
import { readFixture } from '../../fixtures/readFixture.js';

const sessionId = 'unfinished';

function replaceMatch(database, options) {
  const { session, games, points } = createSessionRecord({ id: sessionId, ...options });
  return updateSessionMatch(database, {
    ...session, sessionId, games, points,
  });
}

async function createPhoneDatabase() {
  const database = await createCoachDatabase();
  await importTestSession(database, { id: sessionId, gameScores: [[11, 4]] });
  return database;
}

function advanceClock() {
  vi.setSystemTime(Date.now() + 1000);
}

beforeEach(() => { vi.useFakeTimers({ toFake: ['Date'] }); });
afterEach(() => { vi.useRealTimers(); });

describe.each([
  {
    field: 'notes',
    editFirst: (database) => updateSessionNotes(database, { sessionId, notes: 'Cold court' }),
    editLater: (database) => updateSessionNotes(database, { sessionId, notes: '' }),
    expected: { notes: '' },
  },
  {
    field: 'opponentName',
    editFirst: (database) => updateSessionOpponent(database, { sessionId, opponentName: 'Sam' }),
    editLater: (database) => updateSessionOpponent(database, { sessionId, opponentName: null }),
    expected: { opponentName: null, opponentKey: null },
  },
  {
    field: 'profileId',
    editFirst: (database) => moveSession(database, { sessionId, profileId: 'student' }),
    editLater: (database) => moveSession(database, { sessionId, profileId: 'owner' }),
    expected: { profileId: 'owner' },
  },
  {
    field: 'the match result',
    editFirst: (database) => replaceMatch(database, { gameScores: [[11, 4]], retiredPlayer: 'me' }),
    editLater: (database) => replaceMatch(
      database,
      { gameScores: [[11, 4]], format: { bestOf: 1 } },
    ),
    expected: { matchResult: 'won', retiredPlayer: null, matchFormat: { bestOf: 1 } },
  },
  {
    field: 'a profile’s name',
    editFirst: (database) => renameProfile(database, { profileId: 'owner', name: 'Zoe' }),
    editLater: (database) => renameProfile(database, { profileId: 'owner', name: 'Me' }),
    expected: { profileName: 'Me' },
  },
])('restoring a backup when both phones edited $field', ({ editFirst, editLater, expected }) => {
  let firstDatabase;
  let laterDatabase;

  beforeEach(async () => {
    firstDatabase = await createPhoneDatabase();
    laterDatabase = await createPhoneDatabase();
    advanceClock();
    await editFirst(firstDatabase);
    advanceClock();
    await editLater(laterDatabase);
  });

  it('applies the backup’s later edit', async () => {
    await openFileBytes(firstDatabase, await createBackupBytes(laterDatabase));

    expect(await getSession(firstDatabase, sessionId)).toMatchObject(expected);
  });

  it('keeps the phone’s later edit', async () => {
    await openFileBytes(laterDatabase, await createBackupBytes(firstDatabase));

    expect(await getSession(laterDatabase, sessionId)).toMatchObject(expected);
  });

  it('keeps a restored edit when an older backup follows', async () => {
    const olderBytes = await createBackupBytes(firstDatabase);
    const database = await createTestDatabase();
    await importTestSession(database, { id: sessionId, gameScores: [[11, 4]] });
    await openFileBytes(database, await createBackupBytes(laterDatabase));

    await openFileBytes(database, olderBytes);

    expect(await getSession(database, sessionId)).toMatchObject(expected);
  });
});

describe('restoring a backup', () => {
  it('replaces the games and points of a match completed on the other phone', async () => {
    const [database, otherDatabase] = [await createPhoneDatabase(), await createPhoneDatabase()];
    await replaceMatch(otherDatabase, { gameScores: [[11, 4], [11, 5], [11, 6]] });

    await openFileBytes(database, await createBackupBytes(otherDatabase));

    const { games, points } = await getSessionRecord(otherDatabase, sessionId);
    expect(await getSessionRecord(database, sessionId)).toMatchObject({ games, points });
  });

  it('counts updated sessions apart from unchanged ones', async () => {
    const [database, otherDatabase] = [await createPhoneDatabase(), await createPhoneDatabase()];
    await updateSessionNotes(otherDatabase, { sessionId, notes: 'New' });

    expect(await openFileBytes(database, await createBackupBytes(otherDatabase)))
      .toMatchObject({ importedCount: 0, updatedCount: 1, duplicateCount: 2 });
  });

  it('marks the achievements of a version 1 backup as seen', async () => {
    const database = await createTestDatabase();

    await openFileBytes(database, readFixture('backup-v1.jsonl'));

    expect(await listSeenAchievementCodes(database, 'student')).toEqual(['firstSession']);
  });

  it('keeps an edit made after the clock went back', async () => {
    const database = await createPhoneDatabase();
    await updateSessionNotes(database, { sessionId, notes: 'First' });
    const backupBytes = await createBackupBytes(database);
    vi.setSystemTime(Date.now() - 3600000);
    await updateSessionNotes(database, { sessionId, notes: 'Second' });

    await openFileBytes(database, backupBytes);

    expect(await getSession(database, sessionId)).toMatchObject({ notes: 'Second' });
  });
});

describe('restoring a version 1 backup to a version 2 database', () => {
  it.each([
    ['fills empty notes', "UPDATE sessions SET notes = ''", { notes: COACH_MATCH_OPTIONS.notes }],
    ['keeps other notes', "UPDATE sessions SET notes = 'Mine'", { notes: 'Mine' }],
    ['fills an empty opponent', 'UPDATE sessions SET opponentName = NULL, opponentKey = NULL', { opponentName: 'Søren' }],
    ['keeps another opponent', "UPDATE sessions SET opponentName = 'Sam'", { opponentName: 'Sam' }],
    ['moves a session that was never moved', "UPDATE sessions SET profileId = 'student'", { profileId: 'owner' }],
    ['keeps a moved session', "UPDATE sessions SET profileId = 'student', originalProfileId = NULL", { profileId: 'student' }],
    ['names an unnamed owner', "UPDATE profiles SET name = 'Me' WHERE id = 'owner'", { profileName: 'Zoë' }],
    ['keeps the owner’s name', "UPDATE profiles SET name = 'Ben' WHERE id = 'owner'", { profileName: 'Ben' }],
  ])('%s', async (_, editSql, expected) => {
    const database = await openTestDatabase(readFixture('database-v2.sqlite'));
    await database.executeSql(editSql);
    await connectDatabase(async () => database);

    await openFileBytes(database, readFixture('backup-v1.jsonl'));

    expect(await getSession(database, 'match')).toMatchObject(expected);
  });
});

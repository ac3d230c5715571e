import { OWNER_PROFILE_ID, SESSION_LIMITS } from '@tinless/core';
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { deleteAllData } from '../../../apps/phone/src/database/backup.js';
import { createProfile, deleteProfile, renameProfile } from '../../../apps/phone/src/database/profiles.js';
import { getSessionRecord } from '../../../apps/phone/src/database/sessionRecords.js';
import { deleteSession, getSession, updateSessionNotes } from '../../../apps/phone/src/database/sessions.js';
import { createTestDatabase, importPayloadText, importTestSession } from '../../factories/database.js';
import { createSessionPayload, createSessionRecord, createSwings } from '../../factories/session.js';

const TIP = {
  shotType: 'drop', level: 'beginner', text: 'Push through', code: 'followThrough', parameters: { count: 4 },
};

let database;
beforeEach(async () => { database = await createTestDatabase(); });

describe('importSessionRecord', () => {
  it('stores a session with all of its children', async () => {
    const options = { gameScores: [[11, 7], [3, 2]], tips: [TIP] };

    await importTestSession(database, options);

    expect(await getSessionRecord(database, 'session-1'))
      .toMatchObject(createSessionRecord({ ...options, syncState: 'synced' }));
  });

  it('stores a session of the largest allowed size in order', async () => {
    const options = { swings: createSwings(SESSION_LIMITS.swingCount) };

    await importTestSession(database, options);

    const { swings } = await getSessionRecord(database, 'session-1');
    expect(swings).toEqual(createSessionRecord(options).swings);
  });

  it('summarises the session', async () => {
    await importTestSession(database, {
      gameScores: [[11, 7], [9, 11], [11, 2]],
      swings: [...createSwings(5, { score: 90, type: 'lob' }), ...createSwings(2, { score: 40, peakSpeed: 120 })],
    });

    expect(await getSession(database, 'session-1')).toMatchObject({
      swingCount: 7, greenCount: 5, redCount: 2, maxSpeed: 120, topShotType: 'lob', myGameCount: 2, oppGameCount: 1,
    });
  });

  it('omits a game without points from gameScores', async () => {
    const payload = createSessionPayload({ gameScores: [[11, 7], [1, 0]] });
    payload.games[1].myPoints = 0;
    payload.points.at(-1).undone = true;

    await importPayloadText(database, JSON.stringify(payload));

    expect(await getSession(database, 'session-1')).toMatchObject({ gameScores: [[11, 7]] });
  });

  it('stores an unrounded meanScore', async () => {
    const swings = [...createSwings(3, { score: 68 }), ...createSwings(1, { score: 69 })];

    await importTestSession(database, { swings });

    expect(await getSession(database, 'session-1')).toMatchObject({ meanScore: 68.25, qualityScore: 68 });
  });

  it('stores the mean of the known reference speeds of each shot type', async () => {
    const swings = [70, 75, null].flatMap((referenceSpeed) => createSwings(1, { referenceSpeed }));

    await importTestSession(database, { swings });

    expect(await database.executeSql('SELECT referenceSpeed FROM shotSummaries')).toEqual([{ referenceSpeed: 72.5 }]);
  });

  it('leaves unclear swings out of the shot summaries', async () => {
    await importTestSession(database, {
      swings: [...createSwings(2), ...createSwings(3, { confidence: 0.4 })],
    });

    expect(await database.executeSql('SELECT shotType, swingCount FROM shotSummaries'))
      .toEqual([{ shotType: 'drive', swingCount: 2 }]);
  });

  it('keeps an edit when the session arrives again', async () => {
    await importTestSession(database);
    await updateSessionNotes(database, { sessionId: 'session-1', notes: 'Cold court' });

    const result = await importTestSession(database);

    expect(result).toEqual({ kind: 'duplicate' });
    expect(await getSession(database, 'session-1')).toMatchObject({ notes: 'Cold court' });
  });

  it('stores nothing of a session when one of its statements fails', async () => {
    await database.executeSql("CREATE TRIGGER fail BEFORE INSERT ON tips BEGIN SELECT RAISE(ABORT, 'disk full'); END");

    await expect(importTestSession(database, { tips: [TIP] })).rejects.toThrow('disk full');

    expect(await getSession(database, 'session-1')).toBeNull();
  });

  it('gives a late session of a deleted profile to Unassigned', async () => {
    await importTestSession(database, { profileId: 'deleted-student' });

    expect(await getSession(database, 'session-1')).toMatchObject({ profileName: 'Unassigned' });
  });

  it('does not use a student named Unassigned as the unassigned profile', async () => {
    await createProfile(database, { id: 'student', name: 'Unassigned', nowMs: 1 });

    await importTestSession(database, { profileId: 'deleted-student' });

    expect(await getSession(database, 'session-1'))
      .toMatchObject({ profileKind: 'unassigned', profileName: 'Unassigned 2' });
  });

  it('starts a new Unassigned profile once the old one has been renamed', async () => {
    await importTestSession(database, { id: 'first', profileId: 'deleted-student' });
    const { profileId } = await getSession(database, 'first');
    await renameProfile(database, { profileId, name: 'Asha' });

    await importTestSession(database, { id: 'second', profileId: 'another-deleted-student' });

    expect(await getSession(database, 'second')).toMatchObject({ profileName: 'Unassigned' });
  });

  it('names the invalid field of a payload', async () => {
    const payload = createSessionPayload({ swings: createSwings(1, { confidence: 2 }) });

    await expect(importPayloadText(database, JSON.stringify(payload))).rejects.toThrow('swings.0.confidence');
  });
});

describe('tombstones', () => {
  it.each([
    ['the session', () => deleteSession(database, 'session-1')],
    ['its profile', () => deleteProfile(database, 'student')],
    ['all data', () => deleteAllData(database)],
  ])('stop a session from returning after deleting %s', async (_, deleteData) => {
    await createProfile(database, { id: 'student', name: 'Asha', nowMs: 1 });
    await importTestSession(database, { profileId: 'student' });
    await deleteData();

    const result = await importTestSession(database, { profileId: OWNER_PROFILE_ID });

    expect(result).toEqual({ kind: 'deleted' });
    expect(await getSession(database, 'session-1')).toBeNull();
  });
});

import { MAX_NOTES_LENGTH, SESSION_LIMITS } from '@tinless/core';
import {
  beforeEach, describe, expect, it,
} from 'vitest';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import {
  deleteSession, getSession, listSessionPage, moveSession, updateSessionMatch, updateSessionNotes,
  updateSessionOpponent, visitSessions,
} from '../../../apps/phone/src/database/sessions.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';
import { createSessionRecord } from '../../factories/session.js';

const sessionId = 'session-1';

let database;
beforeEach(async () => { database = await createTestDatabase(); });

describe('session pages', () => {
  it('list the newest session first', async () => {
    await importTestSession(database, { id: 'older', startedAt: 1000 });
    await importTestSession(database, { id: 'newer', startedAt: 2000 });

    const { sessions } = await listSessionPage(database);

    expect(sessions.map((session) => session.id)).toEqual(['newer', 'older']);
  });

  it('filter by profile', async () => {
    await createProfile(database, { id: 'student', name: 'Asha', nowMs: 1 });
    await importTestSession(database, { id: 'mine' });
    await importTestSession(database, { id: 'hers', profileId: 'student' });

    const { sessions } = await listSessionPage(database, { profileId: 'student' });

    expect(sessions.map((session) => session.id)).toEqual(['hers']);
  });

  it('filter by any spelling of an opponent', async () => {
    await importTestSession(database, { id: 'sam', opponentName: 'Sam' });
    await importTestSession(database, { id: 'priya', opponentName: 'Priya' });

    const { sessions } = await listSessionPage(database, { profileId: 'owner', opponentName: 'SAM' });

    expect(sessions.map((session) => session.id)).toEqual(['sam']);
  });

  it('give each session once when start times are equal across a page boundary', async () => {
    const ids = Array.from({ length: 65 }, (_, index) => `session-${100 + index}`);
    for (const id of ids) await importTestSession(database, { id });
    const visitedIds = [];

    await visitSessions(database, (session) => { visitedIds.unshift(session.id); });

    expect(visitedIds).toEqual(ids);
  });
});

describe('session edits', () => {
  it('refuse notes over the limit', async () => {
    const notes = 'a'.repeat(MAX_NOTES_LENGTH + 1);

    await expect(updateSessionNotes(database, { sessionId, notes })).rejects.toThrow('<=500');
  });

  it('refuse a point log that a backup could not hold', async () => {
    const { session, games, points: [point] } = createSessionRecord({ gameScores: [[1, 0]] });
    const points = Array(SESSION_LIMITS.pointCount + 1).fill(point);

    await expect(updateSessionMatch(database, {
      ...session, sessionId, games, points,
    })).rejects.toThrow('<=5000');
  });

  it('clear the notes when the driver binds an empty string as NULL', async () => {
    await importTestSession(database, { notes: 'Cold court' });

    await database.executeSql('UPDATE sessions SET notes = NULL');

    expect(await getSession(database, sessionId)).toMatchObject({ notes: '' });
  });

  it('remove the opponent when the name is blank', async () => {
    await importTestSession(database, { opponentName: 'Sam' });

    await updateSessionOpponent(database, { sessionId, opponentName: '  ' });

    expect(await getSession(database, sessionId)).toMatchObject({ opponentName: null });
  });
});

describe('moveSession', () => {
  it.each([
    ['skipped', 'owner', 'pending'],
    ['written', 'owner', 'written'],
    ['skipped', 'student', 'skipped'],
  ])('with healthState %s, to %s, gives healthState %s', async (healthState, profileId, expectedState) => {
    await createProfile(database, { id: 'student', name: 'Asha', nowMs: 1 });
    await importTestSession(database, { profileId: 'deleted', healthState });

    await moveSession(database, { sessionId, profileId });

    expect(await getSession(database, sessionId)).toMatchObject({ healthState: expectedState });
  });
});

describe('deleteSession', () => {
  it.each(['swings', 'games', 'points', 'tips', 'shotSummaries', 'measurementSummaries', 'heartRates'])('removes its %s', async (tableName) => {
    const tip = {
      shotType: 'drop', level: 'beginner', text: '', code: 'followThrough', parameters: {},
    };
    await importTestSession(database, { gameScores: [[11, 7]], tips: [tip] });

    await deleteSession(database, sessionId);

    expect(await database.executeSql(`SELECT * FROM ${tableName}`)).toEqual([]);
  });
});

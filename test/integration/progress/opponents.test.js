import { describe, expect, it } from 'vitest';
import { OWNER_PROFILE_ID } from '@tinless/core';
import { getOpponentRecord, listOpponentRecords } from '../../../apps/phone/src/database/opponentRecords.js';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { moveSession, updateSessionOpponent } from '../../../apps/phone/src/database/sessions.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';

const profileId = OWNER_PROFILE_ID;

/** Returns a database with one single game for each of entries: match-0 first, then match-1. */
async function createMatches(entries) {
  const database = await createTestDatabase();
  for (const [index, entry] of entries.entries()) {
    await importTestSession(database, {
      id: `match-${index}`,
      startedAt: index,
      format: { bestOf: 1 },
      gameScores: [[11, 0]],
      ...(typeof entry === 'string' ? { opponentName: entry } : entry),
    });
  }
  return database;
}

async function listNames(database) {
  return (await listOpponentRecords(database, profileId)).map((record) => record.opponentName);
}

describe('an opponent record', () => {
  it('adds up the matches of every spelling of the name', async () => {
    const database = await createMatches([
      "Émile O'Neil",
      { opponentName: 'émile  o’neil\u200B', gameScores: [[3, 11]] },
      { opponentName: "ÉMILE O'NEIL", gameScores: [[3, 2]] },
    ]);

    expect(await getOpponentRecord(database, { profileId, opponentName: "émile O'Neil" })).toMatchObject({
      matchCount: 3, winCount: 1, lossCount: 1, myGameCount: 1, oppGameCount: 1, lastPlayedAt: 2,
    });
  });

  it('has the most used spelling', async () => {
    expect(await listNames(await createMatches(['Jonas', 'Jonas', 'jONAS']))).toEqual(['Jonas']);
  });

  it('has the latest of two equally used spellings', async () => {
    expect(await listNames(await createMatches(['JONAS', 'Jonas']))).toEqual(['Jonas']);
  });

  it('does not keep a spelling that was cleared', async () => {
    const database = await createMatches(['Jonas', 'jONAS']);

    await updateSessionOpponent(database, { sessionId: 'match-1', opponentName: null });

    expect(await listNames(database)).toEqual(['Jonas']);
  });

  it('is not created for a name of invisible characters', async () => {
    expect(await listNames(await createMatches(['\u200B']))).toEqual([]);
  });

  it('is removed when its only match moves to another profile', async () => {
    const database = await createMatches(['Jonas']);
    await createProfile(database, { id: 'student', name: 'Amira', nowMs: 1 });

    await moveSession(database, { sessionId: 'match-0', profileId: 'student' });

    expect(await getOpponentRecord(database, { profileId, opponentName: 'Jonas' })).toBeNull();
  });
});

describe('listOpponentRecords', () => {
  it('lists the most recently played opponent first', async () => {
    expect(await listNames(await createMatches(['Ann', 'Zed', 'Ann', 'Max']))).toEqual(['Max', 'Ann', 'Zed']);
  });
});

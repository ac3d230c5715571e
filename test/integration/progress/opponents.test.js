import { describe, expect, it } from 'vitest';
import { OWNER_PROFILE_ID } from '@tinless/core';
import { loadHeadToHead } from '../../../apps/phone/src/database/opponentRecords.js';
import { updateSessionOpponent } from '../../../apps/phone/src/database/sessions.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';

/** Returns the match count against Émile, after one match with him and one with opponentName. */
async function countMatches(opponentName) {
  const database = await createTestDatabase();
  await importTestSession(database, { id: 'imported', gameScores: [[11, 0]], opponentName: 'Émile' });
  await importTestSession(database, { id: 'typed', gameScores: [[11, 0]] });
  await updateSessionOpponent(database, { sessionId: 'typed', opponentName });
  const { record } = await loadHeadToHead(database, { profileId: OWNER_PROFILE_ID, opponentName: 'Émile' });
  return record.matchCount;
}

describe('the record against an opponent', () => {
  it('ignores the case of a letter outside ASCII', async () => {
    expect(await countMatches('émile')).toBe(2);
  });

  it('ignores how an accent is encoded', async () => {
    expect(await countMatches('E\u0301mile')).toBe(2);
  });

  it('keeps a name with other letters apart', async () => {
    expect(await countMatches('Emile')).toBe(1);
  });
});

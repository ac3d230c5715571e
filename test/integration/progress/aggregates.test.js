import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { OWNER_PROFILE_ID } from '@tinless/core';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import {
  deleteSession, moveSession, updateSessionOpponent,
} from '../../../apps/phone/src/database/sessions.js';
import { createTestDatabase, importTestSession } from '../../factories/database.js';

const MS_PER_WEEK = 7 * 24 * 3600000;

const EDIT_BY_NAME = {
  import: (database, { sessionId, ...fields }) => (
    importTestSession(database, { id: sessionId, ...fields })
  ),
  delete: (database, { sessionId }) => deleteSession(database, sessionId),
  move: moveSession,
  nameOpponent: updateSessionOpponent,
};

const editsArbitrary = fc.array(fc.record({
  name: fc.constantFrom('import', 'import', 'import', 'delete', 'move', 'nameOpponent'),
  sessionId: fc.nat(15).map((index) => `session-${index}`),
  profileId: fc.constantFrom(OWNER_PROFILE_ID, 'student'),
  startedAt: fc.nat(7).map((weekCount) => weekCount * MS_PER_WEEK),
  opponentName: fc.constantFrom(null, 'Sam', 'sam', 'Priya'),
  gameScores: fc.constantFrom(Array(3).fill([11, 0]), Array(3).fill([0, 11]), [[11, 0]]),
}), { minLength: 30, maxLength: 50 });

/** Checks that storedSql and recomputedSql return the same rows after any sequence of edits. */
function assertRowsAgree(storedSql, recomputedSql) {
  return fc.assert(fc.asyncProperty(editsArbitrary, async (edits) => {
    const database = await createTestDatabase();
    await createProfile(database, { id: 'student', name: 'Amira', nowMs: 0 });
    for (const { name, ...fields } of edits) await EDIT_BY_NAME[name](database, fields);

    expect(await database.executeSql(storedSql)).toEqual(await database.executeSql(recomputedSql));
  }), { seed: 1, numRuns: 30 });
}

describe('after imports, deletes, moves and opponent edits', () => {
  it('weekRuns holds the maximal runs of played weeks', () => assertRowsAgree(
    'SELECT * FROM weekRuns ORDER BY 1, 2',
    `SELECT profileId, MIN(weekIndex) AS firstWeekIndex, MAX(weekIndex) AS lastWeekIndex
      FROM sessions GROUP BY profileId, weekIndex - (
        SELECT COUNT(DISTINCT weekIndex) FROM sessions AS earlier
        WHERE earlier.profileId = sessions.profileId AND earlier.weekIndex < sessions.weekIndex
      ) ORDER BY 1, 2`,
  ));

  it('profileTotals holds the sums over sessions', () => assertRowsAgree(
    'SELECT profileId, sessionCount, swingCount, winCount FROM profileTotals ORDER BY 1',
    `SELECT profileId, COUNT(*) AS sessionCount, SUM(swingCount) AS swingCount,
      SUM(matchResult = 'won') AS winCount FROM sessions GROUP BY 1 ORDER BY 1`,
  ));

  it('opponentRecords holds the record against each name, ignoring case', () => assertRowsAgree(
    `SELECT profileId, LOWER(opponentName) AS name, matchCount, winCount, lossCount, lastPlayedAt
      FROM opponentRecords ORDER BY 1, 2`,
    `SELECT profileId, LOWER(opponentName) AS name, COUNT(*) AS matchCount,
      SUM(matchResult = 'won') AS winCount, SUM(matchResult = 'lost') AS lossCount,
      MAX(startedAt) AS lastPlayedAt
      FROM sessions WHERE opponentName IS NOT NULL GROUP BY 1, 2 ORDER BY 1, 2`,
  ));
});

import { OWNER_PROFILE_ID } from '@tinless/core';
import { createTestDatabase, importTestSession } from '../../../../test/factories/database.js';
import { createSwings } from '../../../../test/factories/session.js';
import { getPreviousQuality, getPreviousShotQuality } from '../../src/database/previousQuality.js';

const AFTER_ALL_SESSIONS = { profileId: OWNER_PROFILE_ID, startedAt: 1000, skillLevel: 'intermediate' };

/** Imports one session for each list of swings, started at 1, 2, 3 and so on. */
async function createDatabase(swingLists) {
  const database = await createTestDatabase();
  for (const [index, swings] of swingLists.entries()) {
    await importTestSession(database, { id: `session-${index}`, startedAt: index + 1, swings });
  }
  return database;
}

const createScoredSwings = (scores) => scores.map((score) => createSwings(1, { score }));

describe('getPreviousQuality', () => {
  it('averages only the sessions before startedAt', async () => {
    const database = await createDatabase(createScoredSwings([60, 70, 90, 95]));

    expect(await getPreviousQuality(database, { ...AFTER_ALL_SESSIONS, startedAt: 3 })).toBe(65);
  });

  it('reads no further back than 20 sessions', async () => {
    const database = await createDatabase(createScoredSwings([0, ...Array(20).fill(80)]));

    expect(await getPreviousQuality(database, AFTER_ALL_SESSIONS)).toBe(80);
  });

  it('is null until two sessions have a quality', async () => {
    const database = await createDatabase([createSwings(1), []]);

    expect(await getPreviousQuality(database, AFTER_ALL_SESSIONS)).toBeNull();
  });

  it('ignores sessions graded at another level', async () => {
    const database = await createDatabase(createScoredSwings([60, 70]));
    await importTestSession(database, { id: 'early', startedAt: 5, skillLevel: 'beginner' });

    expect(await getPreviousQuality(database, AFTER_ALL_SESSIONS)).toBe(65);
  });

  it('ignores the sessions of other profiles', async () => {
    const database = await createDatabase(createScoredSwings([60, 70]));

    expect(await getPreviousQuality(database, { ...AFTER_ALL_SESSIONS, profileId: 'student' })).toBeNull();
  });
});

describe('getPreviousShotQuality', () => {
  it('averages one shot type', async () => {
    const database = await createDatabase([50, 60].map((score) => [
      ...createSwings(1, { type: 'drop', score }), ...createSwings(1, { score: 99 }),
    ]));

    expect(await getPreviousShotQuality(database, { ...AFTER_ALL_SESSIONS, shotType: 'drop' })).toBe(55);
  });
});

import { describe, expect, it } from 'vitest';
import { OWNER_PROFILE_ID } from '@tinless/core';
import { loadAchievements } from '../../../apps/phone/src/database/achievements.js';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { deleteSession, moveSession } from '../../../apps/phone/src/database/sessions.js';
import { importTestSession, markAllAchievementsSeen } from '../../factories/database.js';
import { createSwings } from '../../factories/session.js';
import { createHistory } from './support.js';

const [WEEK_1, WEEK_2, WEEK_3] = ['2026-12-23T19:00Z', '2026-12-30T19:00Z', '2027-01-06T19:00Z'];
const WON = [11, 5];
const LOST = [5, 11];

async function findUnlocked(database, code) {
  const { unlocked } = await loadAchievements(database, OWNER_PROFILE_ID);
  return unlocked.find((achievement) => achievement.code === code);
}

describe('loadAchievements', () => {
  it.each([
    ['hundredGreens', { swings: createSwings(99, { score: 80 }) }, { swings: createSwings(1, { score: 80 }) }],
    ['greenSession', { swings: createSwings(49, { score: 95 }) }, { swings: createSwings(50, { score: 80 }) }],
    ['firstWin', { gameScores: [WON, WON] }, { gameScores: [WON, LOST, WON, WON] }],
    ['straightGamesWin', { gameScores: [WON, LOST, WON, WON] }, { gameScores: [WON, WON, WON] }],
    ['decidingGameWin', { gameScores: [WON, LOST, WON, WON] }, { gameScores: [LOST, LOST, WON, WON, WON] }],
    ['thousandMinutes', { endedAt: Date.parse(WEEK_1) + 960 * 60000 }, {}],
  ])('dates %s by the first session that meets its rule', async (code, shortSession, earningSession) => {
    const database = await createHistory([
      { localTime: WEEK_1, ...shortSession },
      { localTime: WEEK_2, ...earningSession },
      { localTime: WEEK_3, ...earningSession },
    ]);

    expect(await findUnlocked(database, code)).toMatchObject({ unlockedAt: Date.parse(WEEK_2) });
  });

  it('dates a streak by the first session of its last week, whichever arrives last', async () => {
    const database = await createHistory([WEEK_1, '2027-01-08T19:00Z', WEEK_3, WEEK_2]);

    expect(await findUnlocked(database, 'threeWeekStreak')).toMatchObject({ unlockedAt: Date.parse(WEEK_3) });
  });

  it('dates an achievement that a session after the first page of 100 earned', async () => {
    const database = await createHistory([
      ...Array(100).fill(WEEK_1), { localTime: WEEK_2, gameScores: [WON, WON, WON] },
    ]);

    expect(await findUnlocked(database, 'firstWin')).toMatchObject({ unlockedAt: Date.parse(WEEK_2) });
  });

  it('moves the date back when an older session arrives', async () => {
    const database = await createHistory([WEEK_3, WEEK_1]);

    expect(await findUnlocked(database, 'firstSession')).toMatchObject({ unlockedAt: Date.parse(WEEK_1) });
  });

  it('withdraws the achievements of a deleted session', async () => {
    const database = await createHistory([WEEK_1]);

    await deleteSession(database, 'session-0');

    expect(await findUnlocked(database, 'firstSession')).toBeUndefined();
  });

  it('keeps a seen achievement that a remaining session also earns, with that session’s date', async () => {
    const database = await createHistory([WEEK_1, WEEK_2]);
    await markAllAchievementsSeen(database);

    await deleteSession(database, 'session-0');

    expect(await findUnlocked(database, 'firstSession'))
      .toMatchObject({ unlockedAt: Date.parse(WEEK_2), isNew: false });
  });

  it('withdraws a streak when the only session of one of its weeks is deleted', async () => {
    const database = await createHistory([WEEK_1, WEEK_2, WEEK_3]);

    await deleteSession(database, 'session-1');

    expect(await findUnlocked(database, 'threeWeekStreak')).toBeUndefined();
  });
});

describe('after a won match moves from the owner to a student', () => {
  async function createDatabaseWithMovedWin() {
    const database = await createHistory([
      WEEK_1, { localTime: WEEK_2, gameScores: [WON, WON, WON] },
    ]);
    await createProfile(database, { id: 'student', name: 'Amira', nowMs: 1 });
    await markAllAchievementsSeen(database);
    await moveSession(database, { sessionId: 'session-1', profileId: 'student' });
    return database;
  }

  it.each([
    [OWNER_PROFILE_ID, ['firstSession']],
    ['student', ['firstSession', 'firstWin', 'straightGamesWin']],
  ])('%s has only the achievements of their own sessions', async (profileId, expectedCodes) => {
    const { unlocked } = await loadAchievements(await createDatabaseWithMovedWin(), profileId);

    expect(unlocked.map(({ code }) => code)).toEqual(expectedCodes);
  });

  it('the owner’s next win unlocks firstWin as new', async () => {
    const database = await createDatabaseWithMovedWin();

    await importTestSession(database, { id: 'own-win', gameScores: [WON, WON, WON] });

    expect(await findUnlocked(database, 'firstWin')).toMatchObject({ isNew: true });
  });
});

import { describe, expect, it } from 'vitest';
import { OWNER_PROFILE_ID } from '@tinless/core';
import {
  loadAchievements, markAchievementsSeen, unlockAchievements,
} from '../../../apps/phone/src/database/achievements.js';
import { createProfile } from '../../../apps/phone/src/database/profiles.js';
import { deleteSession } from '../../../apps/phone/src/database/sessions.js';
import { createSwings } from '../../factories/session.js';
import { createHistory } from './support.js';

const [WEEK_1, WEEK_2, WEEK_3] = ['2026-12-23T19:00Z', '2026-12-30T19:00Z', '2027-01-06T19:00Z'];
const WON = [11, 5];
const LOST = [5, 11];

async function findUnlocked(database, code) {
  const { unlocked } = await loadAchievements(database, OWNER_PROFILE_ID);
  return unlocked.find((achievement) => achievement.code === code);
}

describe('unlockAchievements', () => {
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

  it('moves the date back when an older session arrives', async () => {
    const database = await createHistory([WEEK_3, WEEK_1]);

    expect(await findUnlocked(database, 'firstSession')).toMatchObject({ unlockedAt: Date.parse(WEEK_1) });
  });

  it('keeps an achievement and its date after its session is deleted', async () => {
    const database = await createHistory([WEEK_1]);

    await deleteSession(database, 'session-0');
    await unlockAchievements(database, OWNER_PROFILE_ID);

    expect(await findUnlocked(database, 'firstSession')).toMatchObject({ unlockedAt: Date.parse(WEEK_1) });
  });

  it('does not make a seen achievement new again', async () => {
    const database = await createHistory([WEEK_1]);

    await markAchievementsSeen(database, { profileId: OWNER_PROFILE_ID, codes: ['firstSession'] });
    await unlockAchievements(database, OWNER_PROFILE_ID);

    expect(await findUnlocked(database, 'firstSession')).toMatchObject({ isNew: 0 });
  });

  it('gives a student nothing for the sessions of the owner', async () => {
    const database = await createHistory([WEEK_1]);
    await createProfile(database, { id: 'student', name: 'Amira', nowMs: 0 });

    await unlockAchievements(database, 'student');

    expect((await loadAchievements(database, 'student')).unlocked).toEqual([]);
  });
});

describe('loadAchievements', () => {
  it('reports the progress of a locked achievement', async () => {
    const database = await createHistory([{ localTime: WEEK_1, drillType: 'drop' }, WEEK_2]);

    const { locked } = await loadAchievements(database, OWNER_PROFILE_ID);

    expect(locked).toContainEqual(expect.objectContaining({ code: 'fiveDrills', progress: 1 }));
  });
});

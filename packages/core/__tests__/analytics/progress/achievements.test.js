import { describe, expect, it } from 'vitest';
import { listLockedAchievements, listUnlockedAchievements, selectFeaturedAchievements } from '@tinless/core';

function createSession(overrides) {
  return {
    startedAt: 1,
    utcOffsetMinutes: 0,
    weekIndex: 0,
    playedMs: 0,
    swingCount: 0,
    greenCount: 0,
    sessionCount: 1,
    bestQualityScore: 0,
    drillType: null,
    matchResult: null,
    retiredPlayer: null,
    myGameCount: 0,
    oppGameCount: 0,
    ...overrides,
  };
}

function listUnlockedCodes(sessionOverrides) {
  const unlocked = listUnlockedAchievements(sessionOverrides.map(createSession));
  return unlocked.map(({ code }) => code);
}

describe('deriving achievements', () => {
  it('lists unlocked achievements newest first', () => {
    expect(listUnlockedCodes([{ startedAt: 1 }, { startedAt: 2, greenCount: 100 }]))
      .toEqual(['hundredGreens', 'firstSession']);
  });

  it('lists the locked achievement nearest to its target first', () => {
    const locked = listLockedAchievements([createSession({ drillType: 'drop', sessionCount: 4 })], 1);

    expect(locked[0]).toMatchObject({ code: 'fiveDrills', progress: 4, target: 5 });
  });

  it.each([
    ['a single game', { myGameCount: 1 }],
    ['a retirement at 2–0', { myGameCount: 2, retiredPlayer: 'opp' }],
    ['a retirement at 2–1', { myGameCount: 2, oppGameCount: 1, retiredPlayer: 'opp' }],
  ])('counts %s as a win but not as a straight-games or deciding-game win', (_, overrides) => {
    expect(listUnlockedCodes([{ matchResult: 'won', ...overrides }])).toEqual(['firstSession', 'firstWin']);
  });

  it('rounds minuteCount after adding playedMs', () => {
    const locked = listLockedAchievements(Array(4).fill(createSession({ playedMs: 90000 })), 1);

    expect(locked.find(({ code }) => code === 'thousandMinutes').progress).toBe(6);
  });
});

describe('selectFeaturedAchievements', () => {
  it('keeps the last slot for a locked achievement', () => {
    expect(selectFeaturedAchievements({ unlocked: ['c', 'b', 'a'], locked: ['x', 'y'] }, 3))
      .toEqual(['b', 'c', 'x']);
  });

  it('fills every slot when none is locked', () => {
    expect(selectFeaturedAchievements({ unlocked: ['c', 'b', 'a'], locked: [] }, 3))
      .toEqual(['a', 'b', 'c']);
  });
});

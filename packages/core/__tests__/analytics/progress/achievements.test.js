import { describe, expect, it } from 'vitest';
import { findSessionReachingTotal, selectFeaturedAchievements, summarizeAchievements } from '@tinless/core';

describe('summarizeAchievements', () => {
  it('lists unlocked achievements newest first', () => {
    const rows = [{ code: 'firstSession', unlockedAt: 1 }, { code: 'firstWin', unlockedAt: 2 }];

    const { unlocked } = summarizeAchievements(rows, {});

    expect(unlocked.map(({ code }) => code)).toEqual(['firstWin', 'firstSession']);
  });

  it('lists the locked achievement nearest to its target first', () => {
    const { locked } = summarizeAchievements([], { greenCount: 40, drillCount: 4 });

    expect(locked[0]).toMatchObject({ code: 'fiveDrills', progress: 4, target: 5 });
  });
});

describe('findSessionReachingTotal', () => {
  const sessions = [{ amount: 60 }, { amount: 40 }, { amount: 5 }];

  it('returns the session that brings the total to the target', () => {
    expect(findSessionReachingTotal(sessions, 100)).toBe(sessions[1]);
  });

  it('returns null while the total is below the target', () => {
    expect(findSessionReachingTotal(sessions, 106)).toBeNull();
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

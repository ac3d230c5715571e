import { describe, expect, it } from 'vitest';
import { summarizeStreak } from '@tinless/core';

const WEEK_RUNS = [
  { firstWeekIndex: 90, lastWeekIndex: 95 },
  { firstWeekIndex: 98, lastWeekIndex: 100 },
];

describe('summarizeStreak', () => {
  it('counts the run that includes the current week', () => {
    expect(summarizeStreak(WEEK_RUNS, 100))
      .toMatchObject({ currentWeekCount: 3, hasPlayedThisWeek: true });
  });

  it('keeps the streak while the current week has no session yet', () => {
    expect(summarizeStreak(WEEK_RUNS, 101))
      .toMatchObject({ currentWeekCount: 3, hasPlayedThisWeek: false });
  });

  it('ends the streak after a whole week without a session', () => {
    expect(summarizeStreak(WEEK_RUNS, 102).currentWeekCount).toBe(0);
  });

  it('does not count weeks after the current one', () => {
    expect(summarizeStreak(WEEK_RUNS, 99).currentWeekCount).toBe(2);
  });

  it('marks which of the last eight weeks were played', () => {
    const { recentWeeks } = summarizeStreak(WEEK_RUNS, 101);

    expect(recentWeeks.map((week) => week.isPlayed))
      .toEqual([true, true, false, false, true, true, true, false]);
  });
});

import { describe, expect, it } from 'vitest';
import { summarizeStreak } from '@tinless/core';

const PLAYED_WEEKS = [90, 91, 92, 93, 94, 95, 100, 99, 98, 99];

describe('summarizeStreak', () => {
  it('counts the run that includes the current week', () => {
    expect(summarizeStreak(PLAYED_WEEKS, 100))
      .toMatchObject({ currentWeekCount: 3, hasPlayedThisWeek: true });
  });

  it('keeps the streak while the current week has no session yet', () => {
    expect(summarizeStreak(PLAYED_WEEKS, 101))
      .toMatchObject({ currentWeekCount: 3, hasPlayedThisWeek: false });
  });

  it('ends the streak after a whole week without a session', () => {
    expect(summarizeStreak(PLAYED_WEEKS, 102).currentWeekCount).toBe(0);
  });

  it('does not count weeks after the current one', () => {
    expect(summarizeStreak(PLAYED_WEEKS, 99).currentWeekCount).toBe(2);
  });

  it('returns the longest run as bestWeekCount', () => {
    expect(summarizeStreak(PLAYED_WEEKS, 100).bestWeekCount).toBe(6);
  });

  it('marks which of the last eight weeks were played', () => {
    const { recentWeeks } = summarizeStreak(PLAYED_WEEKS, 101);

    expect(recentWeeks.map((week) => week.isPlayed))
      .toEqual([true, true, false, false, true, true, true, false]);
  });
});

import { describe, expect, it } from 'vitest';
import { summarizeWeek } from '@tinless/core';
import { parseLocalTime } from '../../../../../test/factories/time.js';

function createSession(localTime) {
  return { ...parseLocalTime(localTime), playedMs: 1000, swingCount: 300 };
}

describe('summarizeWeek', () => {
  it('adds up sessions, time and swings', () => {
    const sessions = ['2027-01-04T19:00Z', '2027-01-06T19:00Z'].map(createSession);

    expect(summarizeWeek(sessions))
      .toMatchObject({ sessionCount: 2, durationMs: 2000, swingCount: 600 });
  });

  it('marks the local weekday of each session', () => {
    const sessions = ['2027-01-04T07:00+13:00', '2027-01-10T21:00-08:00'].map(createSession);

    expect(summarizeWeek(sessions).playedDays)
      .toEqual([true, false, false, false, false, false, true]);
  });

  it('returns zeros for a week without sessions', () => {
    expect(summarizeWeek([])).toMatchObject({ sessionCount: 0, durationMs: 0, swingCount: 0 });
  });
});

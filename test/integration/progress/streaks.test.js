import { describe, expect, it } from 'vitest';
import { OWNER_PROFILE_ID } from '@tinless/core';
import { deleteSession } from '../../../apps/phone/src/database/sessions.js';
import { loadStreak, loadWeekSummary } from '../../../apps/phone/src/database/weeks.js';
import { parseWeekIndex } from '../../factories/time.js';
import { createHistory } from './support.js';

const THREE_WEEKS = ['2026-12-23T19:00Z', '2026-12-30T19:00Z', '2027-01-06T19:00Z'];

function selectWeek(localTime) {
  return { profileId: OWNER_PROFILE_ID, weekIndex: parseWeekIndex(localTime) };
}

describe('loadStreak', () => {
  it.each([
    ['New Year', ['2025-12-24T19:00Z', '2026-01-02T19:00Z', '2026-01-05T19:00Z'], 3],
    ['week 53', THREE_WEEKS, 3],
    ['a missed week 53', ['2026-12-23T19:00Z', '2027-01-06T19:00Z'], 1],
    ['the clocks going forward', ['2026-03-29T00:30+00:00', '2026-03-30T00:30+01:00'], 2],
    ['the clocks going back', ['2026-10-19T00:10+01:00', '2026-10-25T23:50+00:00'], 1],
    ['travel east', ['2027-01-06T19:00Z', '2027-01-11T08:00+13:00'], 2],
    ['travel west', ['2026-12-30T19:00Z', '2027-01-10T20:00-08:00'], 2],
  ])('counts calendar weeks across %s', async (_, localTimes, expectedWeekCount) => {
    const database = await createHistory(localTimes);

    const streak = await loadStreak(database, selectWeek(localTimes.at(-1)));

    expect(streak.currentWeekCount).toBe(expectedWeekCount);
  });

  it('keeps the best streak long after it ends', async () => {
    const database = await createHistory(THREE_WEEKS);

    expect(await loadStreak(database, selectWeek('2029-06-01T12:00Z')))
      .toMatchObject({ currentWeekCount: 0, bestWeekCount: 3 });
  });

  it('splits the streak when the only session of a week is deleted', async () => {
    const database = await createHistory(THREE_WEEKS);

    await deleteSession(database, 'session-1');

    expect(await loadStreak(database, selectWeek(THREE_WEEKS[2])))
      .toMatchObject({ currentWeekCount: 1, bestWeekCount: 1 });
  });
});

describe('loadWeekSummary', () => {
  it.each([[OWNER_PROFILE_ID, 1], [null, 2]])('with profileId %s counts %i of two players’ sessions', async (profileId, sessionCount) => {
    const [localTime] = THREE_WEEKS;
    const database = await createHistory([localTime, { localTime, profileId: 'student' }]);

    expect(await loadWeekSummary(database, { ...selectWeek(localTime), profileId }))
      .toMatchObject({ sessionCount });
  });

  it('counts only the sessions of the given week', async () => {
    const database = await createHistory(['2027-01-03T23:00Z', '2027-01-04T07:00Z', '2027-01-06T19:00Z']);

    const summary = await loadWeekSummary(database, selectWeek('2027-01-08T12:00Z'));

    expect(summary.sessionCount).toBe(2);
  });
});

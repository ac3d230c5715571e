import { describe, expect, it } from 'vitest';
import { OWNER_PROFILE_ID } from '@tinless/core';
import { loadTrendHistory, loadTrends } from '../../../apps/phone/src/database/trends.js';
import { createSwings } from '../../factories/session.js';
import { parseWeekIndex } from '../../factories/time.js';
import { createHistory } from './support.js';

/** The range runs from Monday 14 December, and the period before from Monday 16 November. */
const OPTIONS = {
  profileId: OWNER_PROFILE_ID,
  rangeName: 'fourWeeks',
  weekIndex: parseWeekIndex('2027-01-08T12:00Z'),
  speedUnit: 'kmh',
};

function createEntry(localTime, scoreByType) {
  const swings = Object.entries(scoreByType)
    .flatMap(([type, score]) => createSwings(2, { type, score }));
  return { localTime, swings };
}

describe('loadTrends', () => {
  it('divides the range from the period before by the local time of each session', async () => {
    const database = await createHistory([
      createEntry('2026-12-14T07:00+13:00', { drive: 80 }),
      createEntry('2026-12-13T20:00-08:00', { drive: 70 }),
    ]);

    const { trends: [quality] } = await loadTrends(database, OPTIONS);

    expect(quality).toMatchObject({ earlierValue: 70, laterValue: 80, delta: 10 });
  });

  it.each([
    [true, '2026-11-16T19:00Z'],
    [false, '2026-11-15T19:00Z'],
  ])('sets hasLevelChange to %s when another level was last played at %s', async (expected, localTime) => {
    const database = await createHistory([{ localTime, skillLevel: 'beginner' }, '2027-01-06T19:00Z']);

    expect(await loadTrends(database, OPTIONS)).toMatchObject({ hasLevelChange: expected });
  });

  it('ignores sessions older than the period before', async () => {
    const database = await createHistory(['2026-11-15T23:00Z', '2027-01-06T19:00Z']);

    const { trends: [quality] } = await loadTrends(database, OPTIONS);

    expect(quality.delta).toBeNull();
  });
});

describe('loadTrendHistory', () => {
  const entries = [
    createEntry('2026-12-01T19:00Z', { drive: 70, drop: 50 }),
    createEntry('2027-01-04T19:00Z', { drive: 80, drop: 62, lob: 55 }),
    createEntry('2027-01-06T19:00Z', { drive: 90 }),
  ];

  it('follows one shot type through the sessions that have it', async () => {
    const database = await createHistory(entries);

    const { trend } = await loadTrendHistory(database, { ...OPTIONS, metric: 'qualityScore', shotType: 'drop' });

    expect(trend).toMatchObject({ delta: 12, points: [{ value: 62, session: { id: 'session-1' } }] });
  });

  it('compares each shot type of the range with the period before', async () => {
    const database = await createHistory(entries);

    const history = await loadTrendHistory(database, { ...OPTIONS, metric: 'qualityScore', shotType: null });

    expect(history.shotComparisons.map(({ shotType, delta }) => [shotType, delta]))
      .toEqual([['drive', 15], ['drop', 12], ['lob', null]]);
  });

  it('rejects an unknown metric', async () => {
    const database = await createHistory([]);

    await expect(loadTrendHistory(database, { ...OPTIONS, metric: 'notes' })).rejects.toThrow('received notes');
  });
});

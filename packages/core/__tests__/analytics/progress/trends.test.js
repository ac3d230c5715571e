import { describe, expect, it } from 'vitest';
import {
  condenseRows, dropSparseRows, findHighestPoint, getDayDate, getDayIndex, listScoreBreaks,
  splitAtEmptyWeeks, summarizeTrend,
} from '@tinless/core';
import { FIXED_NOW_MS, parseLocalTime } from '../../../../../test/factories/time.js';

const formatDay = (dayIndex) => getDayDate(dayIndex).format('YYYY-MM-DD');

function createRow(date, mean = 70, swingCount = 100) {
  return { ...parseLocalTime(`${date}T19:00Z`), mean, swingCount };
}

function createTrend(rows) {
  return summarizeTrend(rows, getDayIndex(FIXED_NOW_MS, 0));
}

const ROWS_WITH_OUTLIER = [
  createRow('2027-01-02', 62), createRow('2027-01-04', 62), createRow('2027-01-06', 62),
  createRow('2027-01-07', 96, 2),
];

describe('summarizeTrend', () => {
  it('weights the mean by swings', () => {
    expect(createTrend(ROWS_WITH_OUTLIER).mean).toBeCloseTo(62.2, 1);
  });

  it('weights a bucket by swings', () => {
    const { buckets } = createTrend([createRow('2027-01-06', 60, 30), createRow('2027-01-06', 80, 10)]);

    expect(buckets).toMatchObject([{ mean: 65, swingCount: 40 }]);
  });

  it('returns a null mean and no buckets for no rows', () => {
    expect(createTrend([])).toMatchObject({ mean: null, buckets: [] });
  });

  it.each([
    ['2026-12-05', 'day', ['2026-12-05', '2027-01-08']],
    ['2026-12-04', 'week', ['2026-11-30', '2027-01-10']],
  ])('charts play since %s by %s over %j', (date, bucketUnit, expectedDates) => {
    const trend = createTrend([createRow(date)]);

    expect(trend.bucketUnit).toBe(bucketUnit);
    expect([trend.firstDayIndex, trend.lastDayIndex].map(formatDay)).toEqual(expectedDates);
  });

  it('orders buckets by local date when utcOffsetMinutes decreases', () => {
    const rows = ['2027-01-06T07:00+13:00', '2027-01-05T20:00-08:00']
      .map((localTime) => ({ ...createRow('2027-01-06'), ...parseLocalTime(localTime) }));

    const dates = createTrend(rows).buckets.map((bucket) => formatDay(bucket.dayIndex));

    expect(dates).toEqual(['2027-01-05', '2027-01-06']);
  });
});

describe('findHighestPoint', () => {
  it('ignores a session of two swings beside full ones', () => {
    expect(findHighestPoint(ROWS_WITH_OUTLIER).mean).toBe(62);
  });
});

describe('dropSparseRows', () => {
  it.each([
    [[300, 10, 9], [300, 10]],
    [[8, 2, 1], [8, 2]],
  ])('of swing counts %j keeps %j', (swingCounts, expectedCounts) => {
    const rows = dropSparseRows(swingCounts.map((swingCount) => ({ swingCount })));

    expect(rows.map((row) => row.swingCount)).toEqual(expectedCounts);
  });
});

describe('condenseRows', () => {
  it('averages consecutive rows, with the incomplete group first', () => {
    const rows = [10, 20, 30, 40, 50].map((mean) => ({ mean, swingCount: 20 }));

    expect(condenseRows(rows, 3)).toEqual([10, 25, 45]);
  });

  it('returns no values for no rows', () => {
    expect(condenseRows([], 3)).toEqual([]);
  });
});

describe('splitAtEmptyWeeks', () => {
  it('starts a segment after each week without a bucket', () => {
    const { buckets } = createTrend(['2026-12-07', '2026-12-20', '2026-12-28'].map((date) => createRow(date)));

    expect(splitAtEmptyWeeks(buckets).map((segment) => segment.length)).toEqual([2, 1]);
  });
});

describe('listScoreBreaks', () => {
  const POINT = { dayIndex: 1, gradingVersion: 1, skillLevel: 'beginner' };

  it.each([
    [{}, []],
    [{ gradingVersion: 2 }, [{ kind: 'grading', dayIndex: 2 }]],
    [{ skillLevel: 'advanced' }, [{ kind: 'level', dayIndex: 2, skillLevel: 'advanced' }]],
  ])('for a later point with %j returns %j', (changes, expectedBreaks) => {
    const points = [POINT, { ...POINT, dayIndex: 2, ...changes }];

    expect(listScoreBreaks(points)).toMatchObject(expectedBreaks);
  });
});

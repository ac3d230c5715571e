import { describe, expect, it } from 'vitest';
import { getDayDate, splitAtEmptyWeeks, summarizeTrend } from '@tinless/core';
import { parseLocalTime } from '../../../../../test/factories/time.js';

function createTrend(valueByTime, { metric = 'qualityScore', ...options } = {}) {
  const sessions = Object.entries(valueByTime)
    .map(([localTime, value]) => ({ ...parseLocalTime(localTime), [metric]: value }));
  return summarizeTrend({
    sessions, metric, previousMean: null, bucketUnit: 'week', speedUnit: 'kmh', ...options,
  });
}

function listBuckets({ buckets }) {
  return buckets.map(({ dayIndex, value }) => [getDayDate(dayIndex).format('D MMM'), value]);
}

describe('summarizeTrend', () => {
  it('averages the sessions of the week that contains New Year in one bucket', () => {
    const trend = createTrend({ '2026-12-30T19:00Z': 70, '2027-01-02T19:00Z': 80 });

    expect(listBuckets(trend)).toEqual([['28 Dec', 75]]);
  });

  it('buckets by local day', () => {
    const trend = createTrend({ '2027-01-04T23:00-08:00': 70, '2027-01-05T09:00-08:00': 80 }, { bucketUnit: 'day' });

    expect(listBuckets(trend)).toEqual([['4 Jan', 70], ['5 Jan', 80]]);
  });

  it('orders buckets by calendar when travel puts a later session in an earlier week', () => {
    const trend = createTrend({ '2027-01-04T07:00+13:00': 70, '2027-01-03T20:00-10:00': 80 });

    expect(listBuckets(trend)).toEqual([['28 Dec', 80], ['4 Jan', 70]]);
  });

  it('skips a session whose metric is null', () => {
    const trend = createTrend({ '2027-01-04T19:00Z': 70, '2027-01-05T19:00Z': null });

    expect(trend.laterValue).toBe(70);
  });

  it('compares the mean with the period before in the chosen unit', () => {
    const trend = createTrend({ '2027-01-04T19:00Z': 96.6 }, { metric: 'avgSpeed', speedUnit: 'mph', previousMean: 80.5 });

    expect(trend).toMatchObject({ earlierValue: 50, laterValue: 60, delta: 10 });
  });

  it('has no value and no delta without sessions', () => {
    expect(createTrend({}, { previousMean: 70 })).toMatchObject({ laterValue: null, delta: null });
  });
});

describe('splitAtEmptyWeeks', () => {
  it('breaks the line at a week without play', () => {
    const { buckets } = createTrend({ '2026-12-14T19:00Z': 70, '2026-12-21T19:00Z': 72, '2027-01-04T19:00Z': 74 });

    expect(splitAtEmptyWeeks(buckets).map((segment) => segment.length)).toEqual([2, 1]);
  });

  it('joins days of consecutive weeks however far apart', () => {
    const { buckets } = createTrend({ '2026-12-28T19:00Z': 70, '2027-01-10T19:00Z': 72 }, { bucketUnit: 'day' });

    expect(splitAtEmptyWeeks(buckets)).toHaveLength(1);
  });
});

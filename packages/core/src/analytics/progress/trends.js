import { mean } from 'simple-statistics';
import { compareValues, getDisplayValue } from '../comparison/values.js';
import { DAYS_PER_WEEK, getDayIndex } from './calendar.js';

export const TREND_METRICS = ['qualityScore', 'avgSpeed', 'consistency'];

function getMean(points, metric) {
  return points.length === 0 ? null : mean(points.map((point) => point.session[metric]));
}

/** Returns [first dayIndex of the bucket, its points] pairs in calendar order. */
function groupByBucket(points, bucketUnit) {
  const bucketDayCount = bucketUnit === 'week' ? DAYS_PER_WEEK : 1;
  const pointsByDayIndex = new Map();
  for (const point of points) {
    const dayIndex = point.dayIndex - (point.dayIndex % bucketDayCount);
    pointsByDayIndex.set(dayIndex, [...pointsByDayIndex.get(dayIndex) ?? [], point]);
  }
  return [...pointsByDayIndex].sort(([first], [second]) => first - second);
}

/**
 * Returns the trend of metric over sessions, in display values. Every session weighs the same,
 * and one whose metric is null is skipped.
 * - points: { session, dayIndex, value } for each session.
 * - buckets: { dayIndex, value, points } for each bucketUnit ('day' or 'week') that has a point.
 * - earlierValue, laterValue, delta: previousMean against the mean of sessions.
 */
export function summarizeTrend({
  sessions, previousMean, metric, bucketUnit, speedUnit,
}) {
  const points = sessions
    .filter((session) => session[metric] !== null)
    .map((session) => ({
      session,
      dayIndex: getDayIndex(session.startedAt, session.utcOffsetMinutes),
      value: getDisplayValue(metric, session[metric], speedUnit),
    }));
  const buckets = groupByBucket(points, bucketUnit).map(([dayIndex, bucketPoints]) => ({
    dayIndex,
    value: getDisplayValue(metric, getMean(bucketPoints, metric), speedUnit),
    points: bucketPoints,
  }));
  return {
    ...compareValues(metric, [previousMean, getMean(points, metric)], speedUnit), points, buckets,
  };
}

/** Splits buckets into the segments of a line, which breaks at each week without a bucket. */
export function splitAtEmptyWeeks(buckets) {
  const segments = [];
  let previousWeekIndex = -Infinity;
  for (const bucket of buckets) {
    const weekIndex = Math.floor(bucket.dayIndex / DAYS_PER_WEEK);
    if (weekIndex > previousWeekIndex + 1) segments.push([]);
    segments[segments.length - 1].push(bucket);
    previousWeekIndex = weekIndex;
  }
  return segments;
}

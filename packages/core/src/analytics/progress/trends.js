import { chunk, sum } from 'simple-statistics';
import { groupBy } from '../../groupBy.js';
import { DAYS_PER_WEEK, getDayIndex } from './calendar.js';
import { countSwings, MIN_CHANGE_SWING_COUNT } from './subjects.js';

/** Play that spans at most this many days is charted by day, and longer play by week. */
const MAX_DAILY_SPAN_DAYS = 5 * DAYS_PER_WEEK;

/** Returns the mean of rows[].mean weighted by swingCount, null for no rows, and swingCount. */
export function summarizeRows(rows) {
  const swingCount = countSwings(rows);
  const total = sum(rows.map((row) => row.mean * row.swingCount));
  return { mean: rows.length === 0 ? null : total / swingCount, swingCount };
}

/**
 * Drops rows with under MIN_CHANGE_SWING_COUNT swings and under a quarter of the largest count.
 * The relative limit keeps the rows of a shot that is rare in every session.
 */
export function dropSparseRows(rows) {
  const largestCount = Math.max(...rows.map((row) => row.swingCount));
  const minSwingCount = Math.min(MIN_CHANGE_SWING_COUNT, largestCount / 4);
  return rows.filter((row) => row.swingCount >= minSwingCount);
}

/** Returns at most maxCount means, each of consecutive rows, for a sparkline. */
export function condenseRows(rows, maxCount) {
  const denseRows = dropSparseRows(rows);
  // Chunking from the end leaves the incomplete chunk at the start, away from the latest value.
  return chunk(denseRows.reverse(), Math.max(1, Math.ceil(denseRows.length / maxCount)))
    .map((chunkRows) => summarizeRows(chunkRows).mean)
    .reverse();
}

function groupByBucket(points, bucketDayCount) {
  return [...groupBy(points, ({ dayIndex }) => dayIndex - (dayIndex % bucketDayCount))]
    .sort(([first], [second]) => first - second)
    .map(([dayIndex, bucketPoints]) => (
      { dayIndex, ...summarizeRows(bucketPoints), points: bucketPoints }
    ));
}

/**
 * Returns the trend of rows: { mean, swingCount, startedAt, utcOffsetMinutes } for each session,
 * oldest first. Means are weighted by swings and unrounded.
 * - points: each row with its dayIndex.
 * - buckets: { dayIndex, mean, swingCount, points } for each bucketUnit ('day' or 'week') played.
 * - firstDayIndex, lastDayIndex: the days to chart, from the first bucket to the current one.
 */
export function summarizeTrend(rows, currentDayIndex) {
  const points = rows.map((row) => (
    { dayIndex: getDayIndex(row.startedAt, row.utcOffsetMinutes), ...row }
  ));
  const dayIndexes = [currentDayIndex, ...points.map((point) => point.dayIndex)];
  const firstDayIndex = Math.min(...dayIndexes);
  const lastDayIndex = Math.max(...dayIndexes);
  const isDaily = lastDayIndex - firstDayIndex < MAX_DAILY_SPAN_DAYS;
  const bucketDayCount = isDaily ? 1 : DAYS_PER_WEEK;
  return {
    ...summarizeRows(rows),
    points,
    buckets: groupByBucket(points, bucketDayCount),
    bucketUnit: isDaily ? 'day' : 'week',
    firstDayIndex: firstDayIndex - (firstDayIndex % bucketDayCount),
    lastDayIndex: lastDayIndex - (lastDayIndex % bucketDayCount) + bucketDayCount - 1,
  };
}

/** Returns the point with the highest mean, the latest on a tie, ignoring sparse points. */
export function findHighestPoint(points) {
  return dropSparseRows(points)
    .reduce((highest, point) => (point.mean >= highest.mean ? point : highest));
}

/** Splits buckets into runs with no week between two neighbours. */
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

/**
 * Returns { kind, dayIndex, skillLevel } for each of points whose scores are not comparable with
 * those of the point before. kind is 'grading' or 'level'.
 */
export function listScoreBreaks(points) {
  return points.slice(1).flatMap(({ dayIndex, gradingVersion, skillLevel }, index) => {
    const kinds = [
      gradingVersion !== points[index].gradingVersion && 'grading',
      skillLevel !== points[index].skillLevel && 'level',
    ];
    return kinds.filter(Boolean).map((kind) => ({ kind, dayIndex, skillLevel }));
  });
}

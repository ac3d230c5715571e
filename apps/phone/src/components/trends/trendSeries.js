import {
  getDayDate, getDayIndex, getRoundedMean, splitAtEmptyWeeks,
} from '@tinless/core';
import { formatDate, formatSessionDate } from '../../utils/formatDates.js';

const THURSDAY_OFFSET = 3;
/** A sparkline has room for about this many distinct turns. */
const SPARKLINE_RESOLUTION = 13;
/** Keeps the line off the edges of the plot. */
const Y_MARGIN = 2;

export const MAX_SCORE = 100;

/** Returns the dayIndex at which bucket is drawn: its own day, or the middle of its week. */
export function getBucketX(bucket, range) {
  return bucket.dayIndex + (range.bucketUnit === 'week' ? THURSDAY_OFFSET : 0);
}

/** Returns the points of the line through buckets, with a null y wherever it breaks. */
export function createLineData(buckets, range) {
  return splitAtEmptyWeeks(buckets).flatMap((segment, index) => {
    const points = segment.map((bucket) => ({ x: getBucketX(bucket, range), y: bucket.value }));
    return index === 0 ? points : [{ x: points[0].x - 1, y: null }, ...points];
  });
}

function averageWithNeighbours(buckets, radius) {
  return buckets.map((bucket, index) => {
    const neighbours = buckets.slice(Math.max(0, index - radius), index + radius + 1);
    return { ...bucket, value: getRoundedMean(neighbours, 'value', 2) };
  });
}

/** Returns line data smoothed by a triangular moving average, which widens with buckets.length. */
export function createSparklineData(buckets, range) {
  const radius = Math.round(buckets.length / SPARKLINE_RESOLUTION);
  const firstPass = averageWithNeighbours(buckets, radius);
  return createLineData(averageWithNeighbours(firstPass, radius), range);
}

/** Returns the lowest and highest values that the y axis must cover for points of metric. */
export function getYExtent(points, metric) {
  const values = points.map((point) => point.y);
  const top = Math.max(...values) + Y_MARGIN;
  return [
    Math.max(0, Math.min(...values) - Y_MARGIN),
    metric === 'avgSpeed' ? top : Math.min(top, MAX_SCORE),
  ];
}

/** Returns a tick for each Monday of a range of days, or each first of the month otherwise. */
export function createDateTicks({ bucketUnit, firstDayIndex, lastDayIndex }) {
  const [tickUnit, dateStyle] = bucketUnit === 'day' ? ['isoWeek', 'dayMonth'] : ['month', 'month'];
  const getNextTickDay = (dayIndex) => (
    getDayIndex(getDayDate(dayIndex).endOf(tickUnit).valueOf(), 0) + 1
  );
  const ticks = [];
  let tickDay = getNextTickDay(firstDayIndex - 1);
  while (tickDay <= lastDayIndex) {
    ticks.push({ value: tickDay, label: formatDate(getDayDate(tickDay).valueOf(), dateStyle, 0) });
    tickDay = getNextTickDay(tickDay);
  }
  return ticks;
}

/** Returns "Wed 6 Jan" or "Week of 4 Jan". */
export function formatBucketDate(bucket, { bucketUnit }, t) {
  const start = { startedAt: getDayDate(bucket.dayIndex).valueOf(), utcOffsetMinutes: 0 };
  const date = formatSessionDate(start, bucketUnit === 'day' ? 'weekdayDayMonth' : 'dayMonth');
  return t(`trends:bucket.${bucketUnit}`, { date });
}

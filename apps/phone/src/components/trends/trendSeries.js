import { getDayDate, getDayIndex, splitAtEmptyWeeks } from '@tinless/core';
import { formatDate, formatSessionDate } from '../../utils/formatDates.js';

const THURSDAY_OFFSET = 3;
/** Added below and above the values, in display units. */
const Y_MARGIN = 2;
const SCORE_METRICS = ['score', 'consistency'];

/** The first entry whose maxSpanDays covers the x axis sets its ticks. */
const TICK_INTERVALS = [
  { maxSpanDays: 15, unit: 'day', dateStyle: 'dayMonth' },
  { maxSpanDays: 63, unit: 'isoWeek', dateStyle: 'dayMonth' },
  { maxSpanDays: Infinity, unit: 'month', dateStyle: 'month' },
];

export const MAX_SCORE = 100;

/** Returns the x at which the bucket of dayIndex is drawn: that day, or its week's Thursday. */
export function getBucketX({ dayIndex }, { bucketUnit }) {
  return dayIndex + (bucketUnit === 'week' ? THURSDAY_OFFSET : 0);
}

/** Returns bucketPoints, which have dayIndex, x and y, with a null y at each week without play. */
export function insertGaps(bucketPoints) {
  return splitAtEmptyWeeks(bucketPoints).flatMap((segment, index) => (
    index === 0 ? segment : [{ x: segment[0].x - 1, y: null }, ...segment]
  ));
}

/** Returns the lowest and highest values that the y axis must cover for points of metric. */
export function getYExtent(points, metric) {
  const values = points.map((point) => point.y);
  const top = Math.max(...values) + Y_MARGIN;
  return [
    Math.max(0, Math.min(...values) - Y_MARGIN),
    SCORE_METRICS.includes(metric) ? Math.min(top, MAX_SCORE) : top,
  ];
}

/** Returns a tick for each day, Monday or first of the month from firstDayIndex to lastDayIndex. */
export function createDateTicks({ firstDayIndex, lastDayIndex }) {
  const { unit, dateStyle } = TICK_INTERVALS
    .find(({ maxSpanDays }) => lastDayIndex - firstDayIndex <= maxSpanDays);
  const getNextTickDay = (dayIndex) => (
    getDayIndex(getDayDate(dayIndex).endOf(unit).valueOf(), 0) + 1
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
export function formatBucketDate({ dayIndex }, { bucketUnit }, t) {
  const start = { startedAt: getDayDate(dayIndex).valueOf(), utcOffsetMinutes: 0 };
  const date = formatSessionDate(start, bucketUnit === 'day' ? 'weekdayDayMonth' : 'dayMonth');
  return t(`trends:bucket.${bucketUnit}`, { date });
}

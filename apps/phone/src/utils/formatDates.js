import { getDayIndex } from '@tinless/core';
import moment from 'moment';
import { getLocale } from './locale.js';

/** moment patterns for a region that puts the day first and uses a 24-hour clock. */
const PATTERN_BY_STYLE = {
  isoDate: 'YYYY-MM-DD',
  isoTime: 'HH:mm',
  time: 'HH:mm',
  weekday: 'dddd',
  month: 'MMM',
  dayMonth: 'D MMM',
  dayMonthYear: 'D MMM YYYY',
  weekdayDayMonth: 'ddd D MMM',
  weekdayDayMonthYear: 'ddd D MMM YYYY',
  longDate: 'D MMMM YYYY',
  longWeekdayDayMonth: 'dddd D MMMM',
  longWeekdayDayMonthYear: 'dddd D MMMM YYYY',
};

const MONTH_FIRST_PATTERN_BY_STYLE = {
  dayMonth: 'MMM D',
  dayMonthYear: 'MMM D, YYYY',
  weekdayDayMonth: 'ddd, MMM D',
  weekdayDayMonthYear: 'ddd, MMM D, YYYY',
  longDate: 'MMMM D, YYYY',
  longWeekdayDayMonth: 'dddd, MMMM D',
  longWeekdayDayMonthYear: 'dddd, MMMM D, YYYY',
};

const TWELVE_HOUR_PATTERN = 'h:mm\u00A0A';

function getPattern(style) {
  const { is24Hour, isMonthFirst } = getLocale();
  if (style === 'time' && !is24Hour) return TWELVE_HOUR_PATTERN;
  return (isMonthFirst && MONTH_FIRST_PATTERN_BY_STYLE[style]) || PATTERN_BY_STYLE[style];
}

/** moment#utcOffset reads values from -15 to 15 as hours, so the offset is added instead. */
function getLocalMoment(epochMs, utcOffsetMinutes = moment(epochMs).utcOffset()) {
  return moment.utc(epochMs).add(utcOffsetMinutes, 'minutes');
}

/** Formats epochMs in a style of PATTERN_BY_STYLE, at utcOffsetMinutes (default: the phone's). */
export function formatDate(epochMs, style, utcOffsetMinutes) {
  return getLocalMoment(epochMs, utcOffsetMinutes).format(getPattern(style));
}

/**
 * Formats session.startedAt at the session's own UTC offset. Outside the current year, it uses
 * the variant of style that ends in `Year`, if there is one.
 */
export function formatSessionDate({ startedAt, utcOffsetMinutes }, style) {
  const isCurrentYear = getLocalMoment(startedAt, utcOffsetMinutes).year() === moment().year();
  const yearStyle = `${style}Year`;
  const shouldShowYear = !isCurrentYear && yearStyle in PATTERN_BY_STYLE;
  return formatDate(startedAt, shouldShowYear ? yearStyle : style, utcOffsetMinutes);
}

/** Returns "Today", "Yesterday" or "Wednesday 6 January" for the session's own calendar day. */
export function formatSessionDay(session, currentDayIndex, t) {
  const dayIndex = getDayIndex(session.startedAt, session.utcOffsetMinutes);
  if (dayIndex === currentDayIndex) return t('common:date.today');
  if (dayIndex === currentDayIndex - 1) return t('common:date.yesterday');
  return formatSessionDate(session, 'longWeekdayDayMonth');
}

/** Returns "just now", "2 min ago" or "3 h ago". */
export function formatElapsedTime(elapsedMs, t) {
  const duration = moment.duration(elapsedMs);
  if (duration.asMinutes() < 1) return t('common:date.justNow');
  if (duration.asHours() < 1) return t('common:date.minutesAgo', { count: duration.minutes() });
  return t('common:date.hoursAgo', { count: Math.floor(duration.asHours()) });
}

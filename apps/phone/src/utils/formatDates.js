import { getDayIndex } from '@tinless/core';
import moment from 'moment';

const PATTERN_BY_STYLE = {
  isoDate: 'YYYY-MM-DD',
  time: 'HH:mm',
  month: 'MMM',
  dayMonth: 'D MMM',
  dayMonthYear: 'D MMM YYYY',
  weekdayDayMonth: 'ddd D MMM',
  weekdayDayMonthYear: 'ddd D MMM YYYY',
  longDate: 'D MMMM YYYY',
  longWeekdayDayMonth: 'dddd D MMMM',
  longWeekdayDayMonthYear: 'dddd D MMMM YYYY',
};

/** moment#utcOffset reads values from -15 to 15 as hours, so the offset is added instead. */
function getLocalMoment(epochMs, utcOffsetMinutes = moment(epochMs).utcOffset()) {
  return moment.utc(epochMs).add(utcOffsetMinutes, 'minutes');
}

/** Formats epochMs in a style of PATTERN_BY_STYLE, at utcOffsetMinutes (default: the phone's). */
export function formatDate(epochMs, style, utcOffsetMinutes) {
  return getLocalMoment(epochMs, utcOffsetMinutes).format(PATTERN_BY_STYLE[style]);
}

/**
 * Formats session.startedAt at the session's own UTC offset. Outside the current year, a style
 * that has a counterpart ending in `Year` gives way to it.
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

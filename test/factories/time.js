import moment from 'moment';
import { getWeekIndex } from '@tinless/core';

/** Returns the session fields for localTime, an ISO 8601 time with its UTC offset. */
export function parseLocalTime(localTime) {
  const time = moment.parseZone(localTime);
  return { startedAt: time.valueOf(), utcOffsetMinutes: time.utcOffset() };
}

export function parseWeekIndex(localTime) {
  const { startedAt, utcOffsetMinutes } = parseLocalTime(localTime);
  return getWeekIndex(startedAt, utcOffsetMinutes);
}

import moment from 'moment';
import { getWeekIndex } from '@tinless/core';
import { createSwings } from './session.js';

/** A Friday evening. The two weeks before its own are ISO weeks 52 and 53 of 2026. */
export const FIXED_NOW_MS = Date.parse('2027-01-08T21:00Z');

/** Returns the session fields for localTime, an ISO 8601 time with its UTC offset. */
export function parseLocalTime(localTime) {
  const time = moment.parseZone(localTime);
  return { startedAt: time.valueOf(), utcOffsetMinutes: time.utcOffset() };
}

export function parseWeekIndex(localTime) {
  const { startedAt, utcOffsetMinutes } = parseLocalTime(localTime);
  return getWeekIndex(startedAt, utcOffsetMinutes);
}

/** Returns the options of a session at 19:00 UTC on date, with five drives of the given score. */
export function createSessionOn(date, score = 75, overrides = {}) {
  return {
    id: date, ...parseLocalTime(`${date}T19:00Z`), swings: createSwings(5, { score }), ...overrides,
  };
}

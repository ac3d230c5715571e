import { describe, expect, it } from 'vitest';
import { getDayDate, getDayIndex, getWeekIndex } from '@tinless/core';
import { parseLocalTime, parseWeekIndex } from '../../../../../test/factories/time.js';

function countWeeksBetween(firstTime, secondTime) {
  return parseWeekIndex(secondTime) - parseWeekIndex(firstTime);
}

describe('getWeekIndex', () => {
  it('keeps Monday and the following Sunday in one week', () => {
    expect(countWeeksBetween('2027-01-04T00:00Z', '2027-01-10T23:59:59.999Z')).toBe(0);
  });

  it('starts a week at local midnight on Monday', () => {
    expect(countWeeksBetween('2027-01-10T23:59+05:45', '2027-01-11T00:00+05:45')).toBe(1);
  });

  it('does not split the week that contains New Year', () => {
    expect(countWeeksBetween('2025-12-31T19:00Z', '2026-01-02T19:00Z')).toBe(0);
  });

  it('counts ISO week 53 between week 52 and week 1', () => {
    expect(countWeeksBetween('2026-12-23T19:00Z', '2027-01-06T19:00Z')).toBe(2);
  });

  it('keeps the last hour of a 169-hour week in that week', () => {
    expect(countWeeksBetween('2026-10-19T00:00+01:00', '2026-10-25T23:30+00:00')).toBe(0);
  });

  it('ends a 167-hour week at local midnight', () => {
    expect(countWeeksBetween('2026-03-23T00:00+00:00', '2026-03-30T00:00+01:00')).toBe(1);
  });

  it('assigns one instant to different weeks on either side of the date line', () => {
    const epochMs = Date.parse('2027-01-10T20:00Z');

    expect(getWeekIndex(epochMs, 13 * 60) - getWeekIndex(epochMs, -8 * 60)).toBe(1);
  });

  it('is not negative for the earliest valid session', () => {
    expect(getWeekIndex(0, -18 * 60)).toBe(0);
  });
});

describe('getDayDate', () => {
  it('returns the local date that a dayIndex was computed from', () => {
    const { startedAt, utcOffsetMinutes } = parseLocalTime('2028-02-29T23:30-08:00');

    const date = getDayDate(getDayIndex(startedAt, utcOffsetMinutes));

    expect(date.format('YYYY-MM-DD')).toBe('2028-02-29');
  });
});

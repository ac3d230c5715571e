import { describe, expect, it } from 'vitest';
import { getDayIndex, getTrendRange } from '@tinless/core';
import { FIXED_NOW_MS, parseWeekIndex } from '../../../../../test/factories/time.js';

function getRange(rangeName) {
  return getTrendRange({ rangeName, dayIndex: getDayIndex(FIXED_NOW_MS, 0) });
}

function createPeriod(firstDate, lastDate) {
  return {
    firstWeekIndex: parseWeekIndex(`${firstDate}T12:00Z`),
    lastWeekIndex: parseWeekIndex(`${lastDate}T12:00Z`),
  };
}

describe('getTrendRange', () => {
  it.each([
    ['fourWeeks', '2026-12-14'], ['threeMonths', '2026-10-12'], ['year', '2026-01-12'],
  ])('starts %s on %s and ends it with the current week', (rangeName, firstDate) => {
    expect(getRange(rangeName)).toMatchObject(createPeriod(firstDate, '2027-01-10'));
  });

  it('ends previousPeriod, of the same length, the week before the range', () => {
    expect(getRange('fourWeeks').previousPeriod).toEqual(createPeriod('2026-11-16', '2026-12-13'));
  });
});

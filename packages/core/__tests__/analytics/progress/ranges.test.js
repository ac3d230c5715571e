import { describe, expect, it } from 'vitest';
import { getDayDate, getTrendRange } from '@tinless/core';
import { parseWeekIndex } from '../../../../../test/factories/time.js';

function getRangeDates(rangeName, localTime) {
  const { firstDayIndex, lastDayIndex } = getTrendRange(rangeName, parseWeekIndex(localTime));
  return [firstDayIndex, lastDayIndex].map((dayIndex) => getDayDate(dayIndex).format('YYYY-MM-DD'));
}

describe('getTrendRange', () => {
  it.each([
    ['fourWeeks', '2026-12-14'],
    ['threeMonths', '2026-10-12'],
    ['year', '2026-01-12'],
  ])('spans %s of whole weeks across New Year and week 53', (rangeName, expectedFirstDate) => {
    expect(getRangeDates(rangeName, '2027-01-08T12:00Z')).toEqual([expectedFirstDate, '2027-01-10']);
  });

  it('starts on a Monday when the clocks changed within the range', () => {
    expect(getRangeDates('fourWeeks', '2026-03-30T00:10+01:00')).toEqual(['2026-03-09', '2026-04-05']);
  });

  it('ends the period before where the range starts, with the same length', () => {
    expect(getTrendRange('fourWeeks', 100)).toMatchObject({
      firstWeekIndex: 97, previousPeriod: { firstWeekIndex: 93, lastWeekIndex: 96 },
    });
  });
});

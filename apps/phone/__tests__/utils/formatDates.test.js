import { getDayIndex } from '@tinless/core';
import { parseLocalTime } from '../../../../test/factories/time.js';
import { i18n } from '../../src/locales/index.js';
import {
  formatElapsedTime, formatSessionDate, formatSessionDay,
} from '../../src/utils/formatDates.js';

const MINUTE_MS = 60000;

beforeAll(() => jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') }));

describe('formatSessionDate', () => {
  it('formats the time at session.utcOffsetMinutes', () => {
    expect(formatSessionDate(parseLocalTime('2027-01-06T07:15+11:00'), 'time')).toBe('07:15');
  });

  it('adds the year to a date outside the current year', () => {
    expect(formatSessionDate(parseLocalTime('2026-12-30T12:00Z'), 'dayMonth')).toBe('30 Dec 2026');
  });
});

describe('formatSessionDay', () => {
  it.each([
    ['2027-01-08T00:30+11:00', 'Today'],
    ['2027-01-07T23:30-08:00', 'Yesterday'],
    ['2027-01-06T18:30Z', 'Wednesday 6 January'],
    ['2027-01-09T00:30+13:00', 'Saturday 9 January'],
  ])('formats %s as "%s"', (localTime, expectedText) => {
    const currentDayIndex = getDayIndex(Date.now(), 0);

    expect(formatSessionDay(parseLocalTime(localTime), currentDayIndex, i18n.t)).toBe(expectedText);
  });
});

describe('formatElapsedTime', () => {
  it.each([
    [-5, 'just now'], [0.9, 'just now'], [2, '2 min ago'], [59.9, '59 min ago'], [1560, '26 h ago'],
  ])('formats %d minutes as "%s"', (minuteCount, expectedText) => {
    expect(formatElapsedTime(minuteCount * MINUTE_MS, i18n.t)).toBe(expectedText);
  });
});

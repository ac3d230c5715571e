import { i18n } from '../../src/locales/index.js';
import { formatDate } from '../../src/utils/formatDates.js';
import { formatNumber } from '../../src/utils/formatNumbers.js';
import { setLocale } from '../../src/utils/locale.js';

const EPOCH_MS = Date.parse('2027-01-06T18:30:00Z');

describe('setLocale', () => {
  it.each([[true, '18:30'], [false, '6:30\u00A0PM']])('formats a time for is24Hour %s', (is24Hour, expectedText) => {
    setLocale({ languageTag: 'en-US', is24Hour });

    expect(formatDate(EPOCH_MS, 'time')).toBe(expectedText);
  });

  it('leaves isoTime on a 24-hour clock', () => {
    setLocale({ languageTag: 'en-US', is24Hour: false });

    expect(formatDate(EPOCH_MS, 'isoTime')).toBe('18:30');
  });

  it.each([
    ['en-US', 'Jan 6, 2027'], ['en-GB', '6 Jan 2027'], ['de-DE', '6 Jan 2027'], ['ar-EG', '6 Jan 2027'],
  ])('orders a date for %s', (languageTag, expectedText) => {
    setLocale({ languageTag, is24Hour: true });

    expect(formatDate(EPOCH_MS, 'dayMonthYear')).toBe(expectedText);
  });

  it.each([
    ['en-US', '123,456'], ['de-DE', '123.456'], ['en-IN', '1,23,456'], ['ar-EG', '123,456'],
  ])('groups a number for %s', (languageTag, expectedText) => {
    setLocale({ languageTag, is24Hour: true });

    expect(formatNumber(123456)).toBe(expectedText);
  });

  it('groups a number in a translation', () => {
    setLocale({ languageTag: 'de-DE', is24Hour: true });

    expect(i18n.t('swingCount', { count: 1186 })).toBe('1.186\u00A0swings');
  });
});

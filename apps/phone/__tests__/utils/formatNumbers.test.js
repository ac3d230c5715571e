import { formatHoursAndMinutes, formatNumber } from '../../src/utils/formatNumbers.js';

it.each([
  [1186, '1,186'], [73.5, '74'], [0, '0'], [null, '–'], [NaN, '–'],
])('formats the number %s as "%s"', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});

it.each([
  [0, '0:00'], [10, '0:01'], [3590, '1:00'], [8040, '2:14'],
])('formats %d seconds as %s hours', (secondCount, expectedText) => {
  expect(formatHoursAndMinutes(secondCount * 1000)).toBe(expectedText);
});

import { parseLocalTime } from '../../../../test/factories/time.js';
import { groupSessionsByDay } from '../../src/utils/groupSessionsByDay.js';

function groupIntoLists(sessions) {
  return groupSessionsByDay(sessions).map((section) => section.data);
}

it('groups by the local day, not the UTC day', () => {
  const evening = parseLocalTime('2027-01-06T19:00+11:00');
  const morning = parseLocalTime('2027-01-06T07:00+11:00');

  expect(groupIntoLists([evening, morning])).toEqual([[evening, morning]]);
});

it('groups sessions by local date when utcOffsetMinutes decreases', () => {
  const afterFlight = parseLocalTime('2027-01-06T22:00-10:00');
  const beforeFlight = parseLocalTime('2027-01-07T07:00+13:00');
  const dayBefore = parseLocalTime('2027-01-06T18:00+13:00');

  const lists = groupIntoLists([afterFlight, beforeFlight, dayBefore]);

  expect(lists).toEqual([[beforeFlight], [afterFlight, dayBefore]]);
});

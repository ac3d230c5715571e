// Separate from calendar.js, so that the watch's script does not include moment.
import moment from 'moment';
import { FIRST_MONDAY_MS } from './calendar.js';

/** Returns the calendar date of dayIndex as a moment in UTC mode. */
export function getDayDate(dayIndex) {
  return moment.utc(FIRST_MONDAY_MS).add(dayIndex, 'days');
}

import { createSwings } from '../../../../test/factories/session.js';
import { parseLocalTime } from '../../../../test/factories/time.js';

/** Fixes the clock at Friday 8 January 2027 for every test of the calling file. */
export function fixClock() {
  beforeEach(() => { jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-08T21:00Z')); });
  afterEach(() => { Date.now.mockRestore(); });
}

/** Returns the options of a session at 19:00 UTC on date, with five drives of the given score. */
export function createSessionOn(date, score = 75, overrides = {}) {
  return {
    id: date, ...parseLocalTime(`${date}T19:00Z`), swings: createSwings(5, { score }), ...overrides,
  };
}

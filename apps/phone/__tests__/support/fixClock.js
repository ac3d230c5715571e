import { FIXED_NOW_MS } from '../../../../test/factories/time.js';

/** Stops Date.now at FIXED_NOW_MS for every test of the calling file. Timers still run. */
export function fixClock() {
  beforeEach(() => { jest.spyOn(Date, 'now').mockReturnValue(FIXED_NOW_MS); });
  afterEach(() => { Date.now.mockRestore(); });
}

import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../../../test/factories/watch.js';
import { createSessionData } from '../../src/session/sessionData.js';

const createSwingEntry = (timeMs) => ({ type: 'swing', timeMs, swing: { t: timeMs } });

/** Returns the playIntervals of an upgraded version 1 practice, which starts with motion off. */
function getPlayIntervals(entries) {
  const { data, applyEntry } = createSessionData();
  applyEntry({
    type: 'start', timeMs: 0, setup: { matchSetup: null }, isMotionOn: false,
  });
  entries.forEach(applyEntry);
  return data.playIntervals;
}

describe('the entries of a version 1 practice', () => {
  it('exclude idle time that follows a swing', () => {
    const entries = [1, 31, 32].map((minute) => createSwingEntry(minute * MINUTE_MS));

    expect(getPlayIntervals(entries)).toEqual([[0, MINUTE_MS], [31 * MINUTE_MS, 32 * MINUTE_MS]]);
  });

  it('do not extend play to a save entry that is dated by isolated late swings', () => {
    const timeMs = 60 * MINUTE_MS;

    const playIntervals = getPlayIntervals([
      createSwingEntry(MINUTE_MS),
      createSwingEntry(30 * MINUTE_MS),
      createSwingEntry(timeMs),
      { type: 'end', timeMs, endedAt: timeMs },
      { type: 'save', timeMs, endedAt: timeMs },
    ]);

    expect(playIntervals).toEqual([[0, MINUTE_MS]]);
  });
});

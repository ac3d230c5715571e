import { expect, it } from 'vitest';
import { CONTACT_INDEX, FRAME_OFFSETS_MS, getFrameIndex } from '../../src/motion/frames.js';
import { resampleWindow } from '../../src/motion/resample.js';
import { createFilledBuffer } from './support.js';

/** Returns 3 s of samples whose gx equals their time in seconds, without those inside gapMs. */
function createRampBuffer({ intervalMs = 10, gapMs = [0, 0] }) {
  const timesMs = Array.from({ length: 3000 / intervalMs }, (_, index) => index * intervalMs);
  return createFilledBuffer(timesMs
    .filter((timeMs) => timeMs <= gapMs[0] || timeMs >= gapMs[1])
    .flatMap((timeMs) => [timeMs, 0, 0, 0, timeMs / 1000, 0, 0]));
}

it.each([5, 10, 20, 40])('interpolates samples that are %i ms apart', (intervalMs) => {
  const { gx } = resampleWindow(createRampBuffer({ intervalMs }), 2003);

  expect([...gx])
    .toEqual(FRAME_OFFSETS_MS.map((offsetMs) => expect.closeTo((2003 + offsetMs) / 1000, 6)));
});

it('interpolates across a few lost samples', () => {
  const { gx } = resampleWindow(createRampBuffer({ gapMs: [1970, 2030] }), 2000);

  expect(gx[CONTACT_INDEX]).toBeCloseTo(2);
});

it('starts the window after a gap before contact', () => {
  const { startIndex } = resampleWindow(createRampBuffer({ gapMs: [1400, 1700] }), 2005);

  expect(startIndex).toBe(getFrameIndex(-300));
});

it('ends the window at a gap after contact', () => {
  const { endIndex } = resampleWindow(createRampBuffer({ gapMs: [2100, 2250] }), 2005);

  expect(endIndex).toBe(getFrameIndex(100));
});

import { expect, it } from 'vitest';
import { createFrameValues, FRAME_OFFSETS_MS } from '../../src/motion/frames.js';
import { measureSweep } from '../../src/motion/sweep.js';

it.each([200, 500])('excludes a forward swing of %i ms from backswingRate', (forwardSwingMs) => {
  const gy = FRAME_OFFSETS_MS.map((offsetMs) => (offsetMs < -forwardSwingMs ? 3 : -9));

  expect(measureSweep({ gy, gz: createFrameValues() }).backswingRate).toBe(3);
});

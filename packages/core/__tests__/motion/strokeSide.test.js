import { expect, it } from 'vitest';
import { createFrameValues } from '../../src/motion/frames.js';
import { getStrokeSide } from '../../src/motion/strokeSide.js';

it.each([
  [-3, 0, 'backhand'], [-3, 80, 'forehand'], [-9, 80, 'backhand'],
])('names a horizontal sweep of %i rad/s at %i° of elevation a %s', (horizontalSweepRate, peakElevationDegrees, expectedSide) => {
  const motionWindow = { gx: createFrameValues(), gy: createFrameValues() };

  expect(getStrokeSide(motionWindow, { horizontalSweepRate, peakElevationDegrees }))
    .toBe(expectedSide);
});

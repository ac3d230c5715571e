import { expect, it } from 'vitest';
import { CONTACT_INDEX } from '../../src/motion/frames.js';
import { trackOrientation } from '../../src/motion/orientation.js';
import { getDotProduct } from '../../src/motion/vectors.js';
import { createArmWindow } from './support.js';

const trackArm = (getPose) => trackOrientation(createArmWindow(getPose));

it('finds the elevation of a forearm that rises and rolls', () => {
  const { forearmDirections, up } = trackArm((timeMs) => (
    { heading: 0, elevation: 30 + timeMs / 25, roll: timeMs / 5 }
  ));

  expect(getDotProduct(forearmDirections[CONTACT_INDEX], up)).toBeCloseTo(0.5, 1);
});

it.each([
  ['an anticlockwise sweep', (timeMs) => ({ heading: 0.18 * timeMs, elevation: 0, roll: -90 }), Math.PI],
  ['a clockwise sweep', (timeMs) => ({ heading: -0.18 * timeMs, elevation: 0, roll: 0 }), -Math.PI],
  ['a vertical sweep', (timeMs) => ({ heading: 0, elevation: 0.18 * timeMs, roll: -90 }), 0],
])('measures the horizontal rate of %s', (_, getPose, expectedRate) => {
  expect(trackArm(getPose).horizontalSweepRate).toBeCloseTo(expectedRate, 0);
});

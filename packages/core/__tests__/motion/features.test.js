import { expect, it } from 'vitest';
import { STROKE_SIDES } from '../../src/index.js';
import { extractFeatures } from '../../src/motion/features.js';
import { trackOrientation } from '../../src/motion/orientation.js';
import { clamp } from '../../src/motion/signal.js';
import { createArmWindow, createShotWindow, DRIVE } from './support.js';

const getFeatures = (motionWindow) => extractFeatures(motionWindow, trackOrientation(motionWindow));

/** A level sweep from 90° before contact to 90° after it, at 10 rad/s through contact. */
const levelSweep = getFeatures(createArmWindow((timeMs) => ({
  heading: 90 * Math.sin(clamp(timeMs / 157, -Math.PI / 2, Math.PI / 2)), elevation: 0, roll: -90,
})));

it('converts 10 rad/s at a radius of 1.05 m to about 38 km/h', () => {
  expect(levelSweep.peakSpeed).toBeCloseTo(37.8, 0);
});

it.each([
  ['backswingDegrees', 90],
  ['followThroughDegrees', 90],
  ['contactElevationDegrees', 0],
  ['faceRotationDegrees', 0],
])('measures %s of a level sweep as %i', (feature, expectedDegrees) => {
  expect(Math.abs(levelSweep[feature] - expectedDegrees)).toBeLessThan(5);
});

it.each(STROKE_SIDES)('recognises a %s', (strokeSide) => {
  expect(getFeatures(createShotWindow({ ...DRIVE, strokeSide })).strokeSide).toBe(strokeSide);
});

it('recognises a forehand that is played without roll', () => {
  expect(levelSweep.strokeSide).toBe('forehand');
});

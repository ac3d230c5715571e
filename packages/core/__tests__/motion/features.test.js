import { expect, it } from 'vitest';
import { STROKE_SIDES } from '../../src/index.js';
import { extractFeatures } from '../../src/motion/features.js';
import { clamp } from '../../src/motion/signal.js';
import {
  createArmWindow, createMotion, createShotWindow, DRIVE,
} from './support.js';

const getFeatures = (motionWindow) => extractFeatures(createMotion(motionWindow));

/** A level sweep from 90° before contact to 90° after it, at 10 rad/s through contact. */
const levelSweep = getFeatures(createArmWindow((timeMs) => ({
  heading: 90 * Math.sin(clamp(timeMs / 157, -Math.PI / 2, Math.PI / 2)), elevation: 0, roll: -90,
})));

it('converts 10 rad/s at a radius of 1.05 m to about 38 km/h', () => {
  expect(levelSweep.peakSpeed).toBeCloseTo(37.8, 0);
});

it.each([
  ['backswingDegrees', 90],
  ['downswingDegrees', 90],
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

it('measures no faceRotationDegrees when the forearm rolls against the stroke', () => {
  const features = getFeatures(createArmWindow((timeMs) => {
    const progress = Math.sin(clamp(timeMs / 157, -Math.PI / 2, Math.PI / 2));
    return { heading: 90 * progress, elevation: 0, roll: -90 - 30 * progress };
  }));

  expect(features).toMatchObject({ strokeSide: 'forehand', faceRotationDegrees: 0 });
});

it('has a null followThroughDegrees when the samples end 100 ms after contact', () => {
  const truncateSamples = (samples) => samples.slice(0, samples.indexOf(2100));

  expect(getFeatures(createShotWindow(DRIVE, truncateSamples)).followThroughDegrees).toBeNull();
});

it('measures a low contact after a high backswing at its own elevation', () => {
  const motion = createMotion(createShotWindow(DRIVE));
  const orientation = { ...motion.orientation, peakElevationDegrees: 70 };

  expect(extractFeatures({ ...motion, orientation }).contactElevationDegrees).toBeLessThan(0);
});

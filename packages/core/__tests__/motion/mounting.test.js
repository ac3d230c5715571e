import { describe, expect, it } from 'vitest';
import { flipCrown, mirrorWrist, moveInsideWrist } from '../../../../tools/evaluate/transforms.js';
import { createMountingTracker } from '../../src/motion/mounting.js';
import { createArmWindow, createShotWindow, DRIVE } from './support.js';

const KNOWN_RIGHT_HAND_VOTE = 100;

const createForehand = (transformSamples) => createShotWindow(DRIVE, transformSamples);

/** A squash backhand: the little-finger side leads, and the forearm supinates through contact. */
const createBackhand = (transformSamples) => createArmWindow((timeMs) => ({
  heading: -80 * Math.tanh(timeMs / 90),
  elevation: -20,
  roll: 55 * Math.exp(-(((timeMs + 100) / 250) ** 2)) - 60,
}), transformSamples);

/** Adds a swing to tracker. Returns wristEvidence, and whether transformSamples was undone. */
function addSwing(tracker, createWindow, transformSamples) {
  const motion = tracker.alignToElbow(createWindow(transformSamples));
  const { motionWindow, wristEvidence } = tracker.addSwing(motion);
  // JSON treats 0 and -0 as equal.
  const isNormalized = JSON.stringify(motionWindow) === JSON.stringify(createWindow());
  return { isNormalized, wristEvidence };
}

/** Adds swingCount drives on alternate sides, and returns the result of the last. */
function addRally(tracker, swingCount, transformSamples) {
  return Array.from({ length: swingCount }, (_, index) => (
    addSwing(tracker, index % 2 === 0 ? createBackhand : createForehand, transformSamples)
  )).at(-1);
}

describe.each([
  ['a right wrist', (samples) => samples],
  ['a left wrist', mirrorWrist],
  ['a flipped crown', flipCrown],
  ['a left wrist with a flipped crown', (samples) => flipCrown(mirrorWrist(samples))],
])('on %s', (_, transformSamples) => {
  it.each([
    ['forehand', createForehand], ['backhand', createBackhand],
  ])('normalises a first %s', (strokeSide, createWindow) => {
    const result = addSwing(createMountingTracker(0), createWindow, transformSamples);

    expect(result.isNormalized).toBe(true);
  });

  it('normalises a watch on the inside of the wrist within 20 swings', () => {
    const transformInside = (samples) => moveInsideWrist(transformSamples(samples));

    expect(addRally(createMountingTracker(0), 20, transformInside).isNormalized).toBe(true);
  });
});

it('normalises the first swing after the crown is flipped', () => {
  const tracker = createMountingTracker(0);
  addRally(tracker, 10);

  expect(addSwing(tracker, createForehand, flipCrown).isNormalized).toBe(true);
});

describe('with a known right hand', () => {
  it.each([[2, false], [20, true]])('after %i left-handed swings has isNormalized %s', (swingCount, expected) => {
    const tracker = createMountingTracker(KNOWN_RIGHT_HAND_VOTE);

    expect(addRally(tracker, swingCount, mirrorWrist).isNormalized).toBe(expected);
  });

  it('normalises a watch on the inside of the wrist within 3 swings', () => {
    const tracker = createMountingTracker(KNOWN_RIGHT_HAND_VOTE);

    expect(addRally(tracker, 3, moveInsideWrist).isNormalized).toBe(true);
  });

  it('takes wristEvidence from the session alone', () => {
    const tracker = createMountingTracker(KNOWN_RIGHT_HAND_VOTE);

    expect(addSwing(tracker, createForehand, mirrorWrist).wristEvidence).toBe(-1);
  });
});

import { describe, expect, it } from 'vitest';
import { flipCrown, mirrorWrist } from '../../../../tools/evaluate/transforms.js';
import { STROKE_SIDES } from '../../src/index.js';
import { normalizeMounting, UNKNOWN_MOUNTING } from '../../src/motion/mounting.js';
import { createShotWindow, DRIVE } from './support.js';

describe.each([
  ['a right wrist', (samples) => samples],
  ['a left wrist', mirrorWrist],
  ['a flipped crown', flipCrown],
  ['a left wrist with a flipped crown', (samples) => flipCrown(mirrorWrist(samples))],
])('on %s', (_, transformSamples) => {
  it.each(STROKE_SIDES)('normalises a first %s', (strokeSide) => {
    const shot = { ...DRIVE, strokeSide };

    const result = normalizeMounting(createShotWindow(shot, transformSamples), UNKNOWN_MOUNTING);

    // JSON treats 0 and -0 as equal.
    expect(JSON.stringify(result.motionWindow)).toBe(JSON.stringify(createShotWindow(shot)));
  });
});

it('keeps a known wrist against one swing that suggests the other', () => {
  const knownRightWrist = { elbowVote: 1, wristVote: 5 };

  const { mounting } = normalizeMounting(createShotWindow(DRIVE, mirrorWrist), knownRightWrist);

  expect(mounting.wristVote).toBeGreaterThan(0);
});

it('follows a watch that was turned round within one swing', () => {
  const settledMounting = { elbowVote: 100, wristVote: 100 };

  const { mounting } = normalizeMounting(createShotWindow(DRIVE, flipCrown), settledMounting);

  expect(mounting.elbowVote).toBeLessThan(0);
});

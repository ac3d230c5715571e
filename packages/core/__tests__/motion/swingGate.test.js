import { expect, it } from 'vitest';
import { trackOrientation } from '../../src/motion/orientation.js';
import { getSwingKind } from '../../src/motion/swingGate.js';
import {
  createArmWindow, createShotWindow, DRIVE, SOFT_DROP,
} from './support.js';

const getKind = (motionWindow) => getSwingKind(motionWindow, trackOrientation(motionWindow));

it.each([
  ['a drive', 'full', DRIVE],
  ['a drive without a ball', 'full', { ...DRIVE, hasBallContact: false }],
  ['a gentle drop', 'soft', SOFT_DROP],
  ['the same gentle movement without a ball', 'none', { ...SOFT_DROP, hasBallContact: false }],
])('rates %s as %s', (_, expectedKind, shot) => {
  expect(getKind(createShotWindow(shot))).toBe(expectedKind);
});

it('rejects the vertical arm swing of a sprint', () => {
  const getPose = (timeMs) => (
    { heading: 0, elevation: -30 + 60 * Math.sin(timeMs / 80), roll: -90 }
  );

  expect(getKind(createArmWindow(getPose))).toBe('none');
});

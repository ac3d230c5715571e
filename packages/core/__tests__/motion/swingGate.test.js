import { expect, it } from 'vitest';
import { VALUES_PER_SAMPLE } from '../../src/index.js';
import { getSwingKind } from '../../src/motion/swingGate.js';
import {
  BLOCKED_DROP, createArmWindow, createMotion, createShotWindow, DRIVE, SOFT_DROP,
} from './support.js';

function getKind(motionWindow) {
  const motion = createMotion(motionWindow);
  return getSwingKind(motion, motion.sweep);
}

/** Removes the samples from 900 ms to 500 ms before the contact at 2000 ms. */
function addBackswingGap(samples) {
  return samples.filter((_, offset) => {
    const timeMs = samples[offset - (offset % VALUES_PER_SAMPLE)];
    return timeMs < 1100 || timeMs > 1500;
  });
}

const getSine = (timeMs, frequencyHz) => Math.sin((2 * Math.PI * frequencyHz * timeMs) / 1000);

it.each([
  ['a drive', 'full', DRIVE],
  ['a drive without a ball', 'full', { ...DRIVE, hasBallContact: false }],
  ['a slow push', 'soft', SOFT_DROP],
  ['a slower push', 'block', BLOCKED_DROP],
  ['the slower push without a ball', 'none', { ...BLOCKED_DROP, hasBallContact: false }],
])('rates %s as %s', (_, expectedKind, shot) => {
  expect(getKind(createShotWindow(shot))).toBe(expectedKind);
});

it.each([
  ['a drive', 'full', DRIVE],
  ['a slow push', 'none', SOFT_DROP],
  ['a slower push', 'none', BLOCKED_DROP],
])('rates %s within 600 ms of a sensor gap as %s', (_, expectedKind, shot) => {
  expect(getKind(createShotWindow(shot, addBackswingGap))).toBe(expectedKind);
});

it.each([
  ['sprinting', (timeMs) => ({
    heading: 25 * getSine(timeMs, 2), elevation: -15 + 65 * getSine(timeMs, 2), roll: -90,
  })],
  ['jumping jacks', (timeMs) => ({
    heading: 0, elevation: -80 * getSine(timeMs, 1.3), roll: 60 * getSine(timeMs, 1.3),
  })],
  ['waving overhead', (timeMs) => ({
    heading: 0, elevation: 85 + 50 * getSine(timeMs, 2), roll: 0,
  })],
  ['raising the watch from rest', (timeMs) => {
    const progress = (1 + Math.tanh(timeMs / 110)) / 2;
    return { heading: 70 * progress, elevation: 90 * progress - 85, roll: 90 * progress - 90 };
  }],
])('rejects %s', (_, getPose) => {
  expect(getKind(createArmWindow(getPose))).toBe('none');
});

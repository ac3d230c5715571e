import { expect, it } from 'vitest';
import { createFrameValues } from '../../src/motion/frames.js';
import { getScreenEvidence } from '../../src/motion/mountingEvidence.js';

function getEvidenceSign({ horizontalSweepRate, ...channelValues }) {
  const motionWindow = Object.fromEntries(['az', 'gx', 'gy', 'gz'].map((name) => (
    [name, createFrameValues().fill(channelValues[name] ?? 0)]
  )));
  const orientation = { horizontalSweepRate, peakElevationDegrees: 0 };
  return Math.sign(getScreenEvidence({ motionWindow, orientation }));
}

it.each([
  ['a backhand prepared with the screen down', 1, { horizontalSweepRate: -9, az: -8, gz: 1 }],
  ['a backhand followed by elbow flexion', 1, { horizontalSweepRate: -9, az: 3, gz: 9 }],
  ['a backhand with both', -1, { horizontalSweepRate: -9, az: -8, gz: 9 }],
  ['a palm-first forehand with elbow extension', 1, { horizontalSweepRate: 9, gy: -7, gz: -9 }],
  ['an edge-first forehand with elbow extension', -1, { horizontalSweepRate: 9, gz: -9 }],
])('gives %s screen evidence of sign %i', (_, expectedSign, motion) => {
  expect(getEvidenceSign(motion)).toBe(expectedSign);
});

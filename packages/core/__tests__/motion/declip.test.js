import { expect, it } from 'vitest';
import { declipWindow } from '../../src/motion/declip.js';
import { CONTACT_INDEX, FRAME_OFFSETS_MS } from '../../src/motion/frames.js';
import { clamp } from '../../src/motion/signal.js';

const CLIP_LEVEL = 17.45;

function createPulseWindow(peakRate, clipLevel) {
  const rates = Float64Array.from(FRAME_OFFSETS_MS, (offsetMs) => (
    clamp(peakRate * Math.max(0, 1 - Math.abs(offsetMs) / 120), -clipLevel, clipLevel)
  ));
  return { gx: rates, gy: rates, gz: rates };
}

it.each([28, -28])('restores a clipped peak of %i rad/s to within a tenth', (peakRate) => {
  const { gz } = declipWindow(createPulseWindow(peakRate, CLIP_LEVEL));

  expect(Math.abs(gz[CONTACT_INDEX] / peakRate - 1)).toBeLessThan(0.1);
});

it('does not change an unclipped peak', () => {
  const motionWindow = createPulseWindow(28, Infinity);

  expect(declipWindow(motionWindow)).toEqual(motionWindow);
});

it('does not change a constant rate below any sensor range', () => {
  const motionWindow = createPulseWindow(28, 10);

  expect(declipWindow(motionWindow)).toEqual(motionWindow);
});

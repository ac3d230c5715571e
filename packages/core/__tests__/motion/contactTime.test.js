import { expect, it } from 'vitest';
import { estimateContactTime } from '../../src/motion/contactTime.js';
import { createFilledBuffer } from './support.js';

function createPulseBuffer({ halfWidthMs, acceleration }) {
  const timesMs = Array.from({ length: 101 }, (_, index) => index * 10);
  return createFilledBuffer(timesMs.flatMap((timeMs) => (
    [timeMs, acceleration, 0, 0, 0, Math.abs(timeMs - 500) <= halfWidthMs ? 17 : 0, 0]
  )));
}

it('finds the middle of a clipped peak from its first sample', () => {
  const buffer = createPulseBuffer({ halfWidthMs: 40, acceleration: 40 });

  expect(estimateContactTime(buffer, 460)).toBeCloseTo(500);
});

it('rejects rotation without acceleration', () => {
  const buffer = createPulseBuffer({ halfWidthMs: 40, acceleration: 9.81 });

  expect(estimateContactTime(buffer, 460)).toBeNull();
});

it('rejects a spike of one sample', () => {
  const buffer = createPulseBuffer({ halfWidthMs: 0, acceleration: 40 });

  expect(estimateContactTime(buffer, 500)).toBeNull();
});

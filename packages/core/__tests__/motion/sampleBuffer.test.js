import { expect, it, vi } from 'vitest';
import { createSampleBuffer, findSampleOffset } from '../../src/motion/sampleBuffer.js';
import { createFilledBuffer } from './support.js';

const createStillSample = (timeMs) => [timeMs, 0, 0, 9.81, 0, 0, 0];
const getStoredValues = (buffer) => [...buffer.values.subarray(0, buffer.length)];

it.each([
  ['a null rotation', [10, 0, 0, 9.81, 0, null, 0]],
  ['a NaN rotation', [10, 0, 0, 9.81, NaN, 0, 0]],
  ['an infinite timestamp', createStillSample(Infinity)],
  ['a repeated timestamp', createStillSample(0)],
  ['a backward timestamp', createStillSample(-10)],
  ['a rotation beyond any sensor range', [10, 0, 0, 9.81, 0, 0, 500]],
])('drops a sample with %s', (_, sample) => {
  const buffer = createFilledBuffer([...createStillSample(0), ...sample, ...createStillSample(20)]);

  expect(getStoredValues(buffer)).toEqual([0, 20].flatMap(createStillSample));
});

it('stops reading at a clock reset', () => {
  const buffer = createFilledBuffer([]);

  expect(buffer.appendBatch([5000, 5010, 0, 10].flatMap(createStillSample))).toBe(14);
});

it('reports only the samples that rotate fast', () => {
  const onFastSample = vi.fn();

  createSampleBuffer(onFastSample).appendBatch([...createStillSample(0), 10, 0, 0, 0, 0, 6, 8]);

  expect(onFastSample.mock.calls).toEqual([[10, 100]]);
});

it('reports roll at half the weight of sweep', () => {
  const onFastSample = vi.fn();

  createSampleBuffer(onFastSample).appendBatch([10, 0, 0, 0, 10, 0, 0]);

  expect(onFastSample.mock.calls).toEqual([[10, 50]]);
});

it('keeps the newest samples once it is full', () => {
  const buffer = createFilledBuffer([]);

  for (let timeMs = 0; timeMs <= 10000; timeMs += 1) buffer.appendBatch(createStillSample(timeMs));

  expect(getStoredValues(buffer).slice(-14)).toEqual([9999, 10000].flatMap(createStillSample));
});

it.each([[-5, 0], [10, 7], [15, 7], [99, 14]])('finds time %i at offset %i', (timeMs, offset) => {
  const buffer = createFilledBuffer([0, 10, 20].flatMap(createStillSample));

  expect(findSampleOffset(buffer, timeMs)).toBe(offset);
});

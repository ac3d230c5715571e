import { describe, expect, it } from 'vitest';
import {
  addTimingFaults, changeSpeed, clipToLowRange, flipCrown, halveSampleRate, mirrorWrist,
} from '../../evaluate/transforms.js';

const SAMPLE = [10, 1, 2, 3, 4, 5, 6];

const expectCloseValues = (values) => values.map((value) => expect.closeTo(value, 1));

it('mirrors a wrist by negating ax, gy and gz', () => {
  expect(mirrorWrist(SAMPLE)).toEqual([10, -1, 2, 3, 4, -5, -6]);
});

it('flips a crown by negating ax, ay, gx and gy', () => {
  expect(flipCrown(SAMPLE)).toEqual([10, -1, -2, 3, -4, -5, 6]);
});

it('halves the rate by dropping every second sample', () => {
  expect(halveSampleRate([...SAMPLE, ...SAMPLE.with(0, 20), ...SAMPLE.with(0, 30)]))
    .toEqual([...SAMPLE, ...SAMPLE.with(0, 30)]);
});

describe('timing faults', () => {
  const timesMs = addTimingFaults(Array(1000).fill(SAMPLE).flat())
    .filter((_, offset) => offset % SAMPLE.length === 0);

  it('drop about a fifth of the samples', () => {
    expect(timesMs.length).toBeCloseTo(800, -2);
  });

  it('move timestamps by up to 4 ms', () => {
    expect([Math.min(...timesMs), Math.max(...timesMs)]).toEqual(expectCloseValues([6, 14]));
  });
});

it('clips at 4 g and 1000°/s', () => {
  expect(clipToLowRange([5000, 80, -80, 3, 30, -30, 6]))
    .toEqual(expectCloseValues([5000, 39.24, -39.24, 3, 17.45, -17.45, 6]));
});

it('slows motion without scaling gravity', () => {
  const samples = [0, 0, 0, 9.81, 0, 0, 0, 10, 40, 0, 9.81, 0, 0, 8];

  expect(changeSpeed(samples, 0.5).slice(7)).toEqual(expectCloseValues([20, 10, 0, 9.81, 0, 0, 4]));
});

import { expect, it } from 'vitest';
import { createPeakFinder } from '../../src/motion/peakFinder.js';

function findPeaks(samples, nowMs) {
  const peakFinder = createPeakFinder();
  samples.forEach(([timeMs, squaredRate]) => peakFinder.addSample(timeMs, squaredRate));
  const peakTimesMs = [];
  while (peakFinder.hasFinalPeak(nowMs)) peakTimesMs.push(peakFinder.takePeakTimeMs());
  return peakTimesMs;
}

it('finalizes a peak after 400 ms', () => {
  expect(findPeaks([[1000, 100]], 1399)).toEqual([]);
});

it('keeps the highest of nearby samples', () => {
  expect(findPeaks([[1000, 100], [1200, 400], [1300, 200]], 1600)).toEqual([1200]);
});

it('finds a lower peak once the higher one is final', () => {
  expect(findPeaks([[1000, 400], [1400, 100]], 1800)).toEqual([1000, 1400]);
});

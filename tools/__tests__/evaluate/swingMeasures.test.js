import { describe, expect, it } from 'vitest';
import { generateRecording } from '../../../dev/syntheticRecordings/index.js';
import {
  measureDelay, measureDetection, measureFalseSwings, measureInvariance,
} from '../../evaluate/swingMeasures.js';
import { analyzeRecording } from '../../recordings/analyzeRecording.js';

describe('measureDetection', () => {
  const figures = measureDetection([{
    strokes: [
      { timeMs: 1000, strokeSide: 'forehand' },
      { timeMs: 3000, strokeSide: 'backhand' },
      { timeMs: 5000, strokeSide: null },
      { timeMs: 7000, strokeSide: 'forehand' },
    ],
    swings: [1400, 3000, 5000, 7401, 9000].map((timeMs) => ({ timeMs, strokeSide: 'forehand' })),
  }]);

  it('recalls a stroke with a swing within 400 ms', () => {
    expect(figures.recall).toBe(3 / 4);
  });

  it('checks the side of recalled strokes that have one', () => {
    expect(figures.sideAccuracy).toBe(1 / 2);
  });

  it('divides swings by strokes', () => {
    expect(figures.countRatio).toBe(5 / 4);
  });
});

it('counts false swings for each hour of idle intervals', () => {
  const recording = { idleIntervals: [[0, 1800000]], swings: [{ timeMs: 5 }, { timeMs: 2e6 }] };

  expect(measureFalseSwings([recording]).perHour).toBe(2);
});

it('measures delay from the labelled contact', () => {
  const recording = { strokes: [{ timeMs: 1000 }], swings: [{ timeMs: 1100, gradedAtMs: 1600 }] };

  expect(measureDelay([recording]).maxMs).toBe(600);
});

it('counts a swing that a transform loses against invariance', () => {
  const { samples } = generateRecording({ shots: [{ type: 'drive' }, { type: 'drive' }] });
  const keepFirstHalf = () => samples.slice(0, samples.length / 2);
  const recording = { samples, swings: analyzeRecording(samples) };

  const figures = measureInvariance([recording], keepFirstHalf);

  expect(figures.sameSwings).toBe(0.5);
});

import { describe, expect, it } from 'vitest';
import { measureMix, measureRepeatedNames, measureSequences } from '../../evaluate/shotMeasures.js';

const createRecording = (types) => ({ swings: types.map((type) => ({ type })) });

it("gives the share of swings with their recording's most common type as nameStability", () => {
  const recordings = [['drive', 'drive', 'boast'], ['volley']].map(createRecording);

  expect(measureRepeatedNames(recordings).nameStability).toBe(3 / 4);
});

it('counts swings on either side of a zone in maxFaultShare', () => {
  const swings = [10, 170, null, ...Array(7).fill(90)]
    .map((followThroughDegrees) => ({ type: 'drive', peakSpeed: 80, followThroughDegrees }));

  expect(measureMix([{ swings }]).maxFaultShare).toBe(0.2);
});

describe('measureSequences', () => {
  const { boast, lob } = measureSequences([{
    swings: [
      { timeMs: 0, type: 'boast', strokeSide: 'forehand' },
      { timeMs: 2000, type: 'boast', strokeSide: 'backhand' },
      { timeMs: 6000, type: 'boast', strokeSide: 'backhand' },
      { timeMs: 20000, type: 'lob', strokeSide: 'forehand' },
    ],
  }]);

  it('summarizes the swings that the player follows within 5 s', () => {
    expect(boast).toMatchObject({ returnCount: 2, sideChangeShare: 0.5, medianReturnSeconds: 3 });
  });

  it('has null figures for a type that is never returned', () => {
    expect(lob).toMatchObject({ swingCount: 1, sideChangeShare: null });
  });
});

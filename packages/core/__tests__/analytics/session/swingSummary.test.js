import { describe, expect, it } from 'vitest';
import { createSwing, createSwings } from '../../../../../test/factories/session.js';
import {
  findTopShot, summarizeMeasurements, summarizeShots, summarizeSwings,
} from '../../../src/index.js';

const createSwingsAtSpeeds = (speeds) => speeds.map((peakSpeed) => createSwing({ peakSpeed }));

describe('summarizeSwings', () => {
  it('gives the rounded mean score as qualityScore', () => {
    const swings = [79, 80].map((score) => createSwing({ score }));

    expect(summarizeSwings(swings).qualityScore).toBe(80);
  });

  it('does not round avgSpeed', () => {
    expect(summarizeSwings(createSwingsAtSpeeds([68.4, 68.5])).avgSpeed).toBeCloseTo(68.45);
  });

  it('counts each grade, with boundaries at 80 and 55', () => {
    const swings = [80, 79, 55, 54].map((score) => createSwing({ score }));

    expect(summarizeSwings(swings)).toMatchObject({ greenCount: 1, yellowCount: 2, redCount: 1 });
  });

  it('gives 100 minus the percent variation of speed as consistency', () => {
    expect(summarizeSwings(createSwingsAtSpeeds([60, 100])).consistency).toBe(75);
  });

  it('clamps consistency at 0', () => {
    expect(summarizeSwings(createSwingsAtSpeeds([1, 1, 1, 200])).consistency).toBe(0);
  });

  it('has no consistency for one swing', () => {
    expect(summarizeSwings(createSwings(1)).consistency).toBeNull();
  });

  it('has no means for no swings', () => {
    expect(summarizeSwings([])).toMatchObject({ qualityScore: null, avgSpeed: null });
  });
});

describe('summarizeShots', () => {
  it('leaves out swings below 0.5 confidence', () => {
    const swings = [0.5, 0.49].map((confidence) => createSwing({ confidence }));

    expect(summarizeShots(swings)).toMatchObject([{ shotType: 'drive', swingCount: 1 }]);
  });

  it('lists the most played type first', () => {
    const swings = [createSwing({ type: 'drive' }), ...createSwings(2, { type: 'lob' })];

    expect(summarizeShots(swings).map((summary) => summary.shotType)).toEqual(['lob', 'drive']);
  });
});

describe('findTopShot', () => {
  it('picks the best mean score among types with 5 swings', () => {
    const swings = [
      ...createSwings(9, { type: 'drive', score: 70 }),
      ...createSwings(5, { type: 'drop', score: 80 }),
      ...createSwings(4, { type: 'kill', score: 99 }),
    ];

    expect(findTopShot(summarizeShots(swings)).shotType).toBe('drop');
  });

  it('returns null when no type has 5 swings', () => {
    expect(findTopShot(summarizeShots(createSwings(4)))).toBeNull();
  });
});

describe('summarizeMeasurements', () => {
  const listBackswingRows = (swingFields) => summarizeMeasurements(swingFields.map(createSwing))
    .filter((row) => row.measurement === 'backswingDegrees');

  it('gives the mean and sample standard deviation', () => {
    const rows = listBackswingRows([90, 100, 110].map((angle) => ({ backswingDegrees: angle })));

    expect(rows).toMatchObject([{ swingCount: 3, mean: 100, standardDeviation: 10 }]);
  });

  it('has a row for each shot and side', () => {
    const swingFields = [{}, { strokeSide: 'backhand' }, { type: 'lob' }]
      .map((fields) => ({ backswingDegrees: 90, ...fields }));

    expect(listBackswingRows(swingFields)).toHaveLength(3);
  });

  it.each([
    { backswingDegrees: null }, { backswingDegrees: 90, confidence: 0.49 },
  ])('excludes a swing with %j', (fields) => {
    expect(listBackswingRows([fields])).toEqual([]);
  });
});

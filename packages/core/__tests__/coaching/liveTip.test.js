import { describe, expect, it } from 'vitest';
import { selectLiveTip } from '../../src/index.js';
import { BASELINES, createFaultlessSwings, createFaultySwings } from './support.js';

function getLiveTip(...swingLists) {
  return selectLiveTip({ swings: swingLists.flat(), skillLevel: 'intermediate', baselines: BASELINES });
}

describe('selectLiveTip', () => {
  it('returns null before the first swing', () => {
    expect(getLiveTip()).toBeNull();
  });

  it('praises a green swing that follows faulty ones', () => {
    expect(getLiveTip(createFaultySwings(9, 'backswing'), createFaultlessSwings(1)).code).toBe('highQuality');
  });

  it('corrects a red swing that follows green ones', () => {
    const tip = getLiveTip(createFaultlessSwings(9), createFaultySwings(1, 'followThrough', { score: 49 }));

    expect(tip.code).toBe('followThrough');
  });

  it('names the type and a fault of the last swing', () => {
    const tip = getLiveTip(createFaultySwings(9, 'backswing'), createFaultySwings(1, 'smoothness', { type: 'drop' }));

    expect(tip).toEqual({ shotType: 'drop', code: 'smoothness' });
  });

  it('selects the most frequent of the last swing’s faults', () => {
    const tip = getLiveTip(createFaultySwings(3, 'smoothness'), createFaultySwings(1, 'smoothness', { backswingDegrees: 0 }));

    expect(tip.code).toBe('smoothness');
  });

  it('ranks faults by the last swing’s shot only', () => {
    const tip = getLiveTip(
      createFaultySwings(5, 'backswing', { type: 'drop' }),
      createFaultySwings(1, 'smoothness'),
      createFaultySwings(1, 'smoothness', { backswingDegrees: 0 }),
    );

    expect(tip.code).toBe('smoothness');
  });

  it('names no type below 0.5 confidence', () => {
    expect(getLiveTip(createFaultySwings(1, 'backswing', { confidence: 0.3 })).shotType).toBeNull();
  });

  it('returns null for a yellow swing inside every target zone', () => {
    expect(getLiveTip(createFaultlessSwings(1, { score: 75 }))).toBeNull();
  });
});

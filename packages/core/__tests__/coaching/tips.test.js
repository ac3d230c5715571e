import { describe, expect, it } from 'vitest';
import { createSwing, createSwings } from '../../../../test/factories/session.js';
import { createSessionTips, selectLiveTip } from '../../src/index.js';

const createBaseline = (overrides) => ({
  shotType: 'drive', meanSpeed: 80, meanScore: 70, n: 20, ...overrides,
});

function getTips(swings, { skillLevel = 'intermediate', baselines = [] } = {}) {
  return createSessionTips({ swings, skillLevel, baselines });
}

const getLiveTip = (swings) => selectLiveTip({ swings, skillLevel: 'intermediate', baselines: [] });

describe('createSessionTips', () => {
  it.each([
    ['smoothnessScore', 'smoothness'],
    ['followThroughScore', 'followThrough'],
  ])('corrects %s when it is the weakest component', (component, expectedCode) => {
    expect(getTips(createSwings(5, { [component]: 40 }))[0].code).toBe(expectedCode);
  });

  it('asks for more pace when speed is weakest and below the baseline', () => {
    const swings = createSwings(5, { speedScore: 40, peakSpeed: 50 });

    expect(getTips(swings, { baselines: [createBaseline()] })[0].code).toBe('tooSlow');
  });

  it('asks for less pace on drops above their baseline', () => {
    const swings = createSwings(5, { type: 'drop', speedScore: 40, peakSpeed: 60 });
    const baselines = [createBaseline({ shotType: 'drop', meanSpeed: 35 })];

    expect(getTips(swings, { baselines })[0].code).toBe('tooFast');
  });

  it('never calls a drive overhit, even when its reference has changed since grading', () => {
    expect(getTips(createSwings(5, { speedScore: 40, peakSpeed: 90 }))[0].code).toBe('tooSlow');
  });

  it('counts the swings that show the fault', () => {
    const swings = [
      ...createSwings(4, { followThroughScore: 30 }),
      ...createSwings(2, { followThroughScore: 90 }),
    ];

    expect(getTips(swings)[0].parameters).toMatchObject({ faultCount: 4, swingCount: 6 });
  });

  it('names the side that is clearly weaker', () => {
    const swings = [
      ...createSwings(5, { strokeSide: 'forehand', followThroughScore: 70 }),
      ...createSwings(5, { strokeSide: 'backhand', followThroughScore: 40 }),
    ];

    expect(getTips(swings)[0].parameters.strokeSide).toBe('backhand');
  });

  it('names no side when both are equally weak', () => {
    const swings = ['forehand', 'backhand'].flatMap((strokeSide) => createSwings(5, { strokeSide }));

    expect(getTips(swings)[0].parameters.strokeSide).toBeNull();
  });

  it('puts the larger fault first', () => {
    const swings = [
      ...createSwings(10, { type: 'drive', smoothnessScore: 70 }),
      ...createSwings(10, { type: 'lob', smoothnessScore: 30 }),
    ];

    expect(getTips(swings).map((tip) => tip.shotType)).toEqual(['lob', 'drive']);
  });

  it('gives a beginner one correction', () => {
    const swings = ['drive', 'lob', 'drop'].flatMap((type) => createSwings(5, { type }));

    expect(getTips(swings, { skillLevel: 'beginner' })).toHaveLength(1);
  });

  it('gives no tip from two swings', () => {
    expect(getTips(createSwings(2, { score: 20 }))).toEqual([]);
  });

  it('gives no tip from swings below 0.5 confidence', () => {
    expect(getTips(createSwings(9, { score: 20, confidence: 0.3 }))).toEqual([]);
  });

  it('praises a score above the baseline', () => {
    const tips = getTips(createSwings(5, { score: 84 }), { baselines: [createBaseline()] });

    expect(tips).toMatchObject([{ code: 'improved', parameters: { scoreGain: 14 } }]);
  });

  it.each([[4, 'highQuality'], [40, 'improved']])('praises a small gain over %i swings as %s', (swingCount, expectedCode) => {
    const baselines = [createBaseline({ meanScore: 80 })];

    const [tip] = getTips(createSwings(swingCount, { score: 84 }), { baselines });

    expect(tip.code).toBe(expectedCode);
  });

  it('ignores a baseline of fewer than 20 swings', () => {
    const baselines = [createBaseline({ n: 19 })];

    expect(getTips(createSwings(5, { score: 84 }), { baselines })[0].code).toBe('highQuality');
  });
});

describe('selectLiveTip', () => {
  it('returns null before the first swing', () => {
    expect(getLiveTip([])).toBeNull();
  });

  it('is about the type of the last swing', () => {
    expect(getLiveTip([...createSwings(4), createSwing({ type: 'boast' })]).shotType).toBe('boast');
  });

  it('praises a run of green swings', () => {
    expect(getLiveTip(createSwings(3, { score: 85, smoothnessScore: 75 })).code).toBe('highQuality');
  });

  it('corrects a red swing that follows green ones', () => {
    const redSwing = createSwing({ score: 50, followThroughScore: 30 });

    expect(getLiveTip([...createSwings(9, { score: 95 }), redSwing]).code).toBe('followThrough');
  });
});

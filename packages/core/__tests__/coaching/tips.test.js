import { describe, expect, it } from 'vitest';
import { createSessionTips, findMainFault, getTipShotTypes } from '../../src/index.js';
import {
  BASELINES, createFaultlessSwings, createFaultySwings, getZone,
} from './support.js';

const PLAYER = { skillLevel: 'intermediate', baselines: BASELINES };

const getTips = (swings, player) => createSessionTips({ swings, ...PLAYER, ...player });
const listCodes = (swings, player) => getTips(swings, player).map((tip) => tip.code);

describe('a correction', () => {
  it.each([
    'backswing', 'smoothness', 'rotation', 'followThrough', 'longFollowThrough', 'tooSlow',
  ])('names the fault %s of a drive', (code) => {
    expect(listCodes(createFaultySwings(10, code))).toEqual([code]);
  });

  it('names the fault tooFast of a drop', () => {
    expect(listCodes(createFaultySwings(10, 'tooFast', { type: 'drop' }))).toEqual(['tooFast']);
  });

  it('cites the count, the mean and the limit of the faulty swings', () => {
    const { min } = getZone('followThroughDegrees');

    const [tip] = getTips([...createFaultySwings(6, 'followThrough'), ...createFaultlessSwings(4)]);

    expect(tip.parameters).toMatchObject({
      swingCount: 10, faultCount: 6, successCount: 4, faultMean: min - 5, faultLimit: min,
    });
  });

  it('counts no swing whose measurement is null', () => {
    const swings = [
      ...createFaultySwings(10, 'followThrough'),
      ...createFaultlessSwings(3, { followThroughDegrees: null }),
    ];

    expect(getTips(swings)[0].parameters).toMatchObject({ swingCount: 10, faultCount: 10 });
  });

  it('names the side that has the fault', () => {
    const swings = [
      ...createFaultlessSwings(30),
      ...createFaultySwings(10, 'followThrough', { strokeSide: 'backhand' }),
    ];

    expect(getTips(swings)[0].parameters).toMatchObject({ strokeSide: 'backhand', swingCount: 10 });
  });

  it('names no side when both have the fault', () => {
    const swings = ['forehand', 'backhand']
      .flatMap((strokeSide) => createFaultySwings(10, 'followThrough', { strokeSide }));

    expect(getTips(swings)[0].parameters.strokeSide).toBeNull();
  });

  it('cites no limit when the faulty swings have different ones', () => {
    const swings = [0, 80].flatMap((contactElevationDegrees) => (
      createFaultySwings(5, 'backswing', { type: 'volley', contactElevationDegrees })
    ));

    expect(getTips(swings)[0].parameters).toMatchObject({ faultCount: 10, faultLimit: null });
  });

  it('covers every shot with the same fault', () => {
    const swings = [
      ...createFaultySwings(10, 'followThrough', { type: 'drop' }),
      ...createFaultySwings(20, 'followThrough'),
    ];

    expect(getTips(swings).map(getTipShotTypes)).toEqual([['drive', 'drop']]);
  });
});

describe('no correction is given', () => {
  it('for drives at 86 km/h against a baseline of 88', () => {
    expect(listCodes(createFaultlessSwings(10, { peakSpeed: 86 }))).toEqual(['highQuality']);
  });

  it('for green swings outside a target zone', () => {
    expect(listCodes(createFaultySwings(10, 'backswing', { score: 85 }))).toEqual(['highQuality']);
  });

  it('for a fault in 4 of 20 swings', () => {
    const swings = [...createFaultySwings(4, 'backswing'), ...createFaultlessSwings(16)];

    expect(listCodes(swings)).toEqual(['highQuality']);
  });

  it('for a fault in 15 of 100 swings', () => {
    const swings = [...createFaultySwings(15, 'backswing'), ...createFaultlessSwings(85)];

    expect(listCodes(swings)).toEqual(['highQuality']);
  });

  it('for a fault on a side with fewer than 10 swings', () => {
    const swings = [...createFaultySwings(3, 'backswing', { strokeSide: 'backhand' }), ...createFaultlessSwings(30)];

    expect(listCodes(swings)).toEqual(['highQuality']);
  });

  it('for a fault in one swing', () => {
    const swings = [...createFaultySwings(1, 'backswing'), ...createFaultlessSwings(2)];

    expect(listCodes(swings)).toEqual(['highQuality']);
  });

  it('for speed while the baseline has fewer than 20 swings', () => {
    const baselines = [{ ...BASELINES[0], n: 19 }];

    expect(listCodes(createFaultySwings(79, 'tooSlow', { peakSpeed: 20 }), { baselines })).toEqual(['noFault']);
  });

  it('for speed when half of the drives have their usual pace', () => {
    const swings = [...createFaultySwings(10, 'tooSlow'), ...createFaultlessSwings(10)];

    expect(listCodes(swings)).toEqual(['noFault']);
  });
});

describe('praise for high quality', () => {
  it.each([
    ['the mean score is below green', [[6, 80], [4, 60]]],
    ['half of the swings are below green', [[5, 99], [5, 75]]],
  ])('is not given when %s', (_, countsAndScores) => {
    const swings = countsAndScores
      .flatMap(([swingCount, score]) => createFaultlessSwings(swingCount, { score }));

    expect(listCodes(swings)).toEqual(['noFault']);
  });
});

describe('the tips of a session', () => {
  const swingsWithThreeFaults = [
    ...createFaultySwings(10, 'backswing', { type: 'drive', backswingDegrees: 0 }),
    ...createFaultySwings(30, 'smoothness', { type: 'lob', hesitationPercent: 90 }),
    ...createFaultySwings(20, 'followThrough', { type: 'drop', followThroughDegrees: 0 }),
  ];

  it('are ordered by the number of faulty swings', () => {
    expect(listCodes(swingsWithThreeFaults)).toEqual(['smoothness', 'followThrough', 'backswing']);
  });

  it('hold one correction for a beginner', () => {
    expect(getTips(swingsWithThreeFaults, { skillLevel: 'beginner' })).toHaveLength(1);
  });

  it('do not praise a corrected shot with a green mean', () => {
    const swings = [...createFaultySwings(6, 'followThrough'), ...createFaultlessSwings(14)];

    expect(listCodes(swings)).toEqual(['followThrough']);
  });

  it('end with praise for one shot', () => {
    const swings = [
      ...createFaultlessSwings(30, { type: 'serve' }),
      ...createFaultlessSwings(10, { type: 'volley' }),
      ...createFaultySwings(10, 'followThrough'),
    ];

    expect(getTips(swings)).toMatchObject([{ code: 'followThrough' }, { code: 'highQuality', shotType: 'serve' }]);
  });

  it('leave out three kills beside a well-sampled shot', () => {
    const swings = [...createFaultySwings(10, 'followThrough'), ...createFaultlessSwings(3, { type: 'kill' })];

    expect(getTips(swings).map((tip) => tip.shotType)).toEqual(['drive']);
  });

  it('cover the most played shot of a short session', () => {
    const swings = [...createFaultlessSwings(3), ...createFaultlessSwings(4, { type: 'drop' })];

    expect(getTips(swings).map((tip) => tip.shotType)).toEqual(['drop']);
  });

  it('are empty after two swings', () => {
    expect(getTips(createFaultySwings(2, 'followThrough'))).toEqual([]);
  });

  it('are empty when every swing is below 0.5 confidence', () => {
    expect(getTips(createFaultySwings(12, 'followThrough', { confidence: 0.3 }))).toEqual([]);
  });
});

describe('findMainFault', () => {
  it('returns the first correction', () => {
    expect(findMainFault({ swings: createFaultySwings(10, 'backswing'), ...PLAYER }).code).toBe('backswing');
  });

  it('returns null when there is only praise', () => {
    expect(findMainFault({ swings: createFaultlessSwings(10), ...PLAYER })).toBeNull();
  });
});

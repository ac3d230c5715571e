import { describe, expect, it } from 'vitest';
import { createSessionTips, getTipFocus, listShownTips } from '../../src/index.js';
import { BASELINES, createFaultlessSwings, createFaultySwings } from './support.js';

const getTips = (swings) => createSessionTips({ swings, skillLevel: 'intermediate', baselines: BASELINES });
const createVersion1Tip = (code, shotType = 'drive') => ({ code, shotType, parameters: { strokeSide: 'backhand' } });

describe('getTipFocus', () => {
  it('selects the side with more faults when a tip covers both', () => {
    const [tip] = getTips([
      ...createFaultySwings(10, 'backswing'),
      ...createFaultySwings(12, 'backswing', { strokeSide: 'backhand' }),
    ]);

    expect(getTipFocus(tip)).toEqual({ shotType: 'drive', strokeSide: 'backhand', measurement: 'backswingDegrees' });
  });

  it('selects the follow-through of a praised shot', () => {
    const [tip] = getTips(createFaultlessSwings(10, { strokeSide: 'backhand' }));

    expect(getTipFocus(tip)).toEqual({ shotType: 'drive', strokeSide: 'backhand', measurement: 'followThroughDegrees' });
  });

  it('reads a tip of grading version 1', () => {
    expect(getTipFocus(createVersion1Tip('smoothness')))
      .toEqual({ shotType: 'drive', strokeSide: 'backhand', measurement: 'hesitationPercent' });
  });
});

describe('listShownTips', () => {
  it('keeps a speed correction that cites a target zone', () => {
    const tips = getTips(createFaultySwings(10, 'tooSlow'));

    expect(listShownTips(tips)).toMatchObject([{ code: 'tooSlow' }]);
  });

  it('drops a speed correction of grading version 1', () => {
    const praise = createVersion1Tip('highQuality');

    expect(listShownTips([createVersion1Tip('tooSlow'), praise])).toEqual([praise]);
  });

  it('keeps one tip a fault', () => {
    const tips = [createVersion1Tip('followThrough'), createVersion1Tip('followThrough', 'lob')];

    expect(listShownTips(tips)).toEqual([tips[0]]);
  });

  it('keeps one tip a shot', () => {
    const corrections = [createVersion1Tip('followThrough'), createVersion1Tip('smoothness', 'drop')];

    expect(listShownTips([...corrections, createVersion1Tip('highQuality')])).toEqual(corrections);
  });
});

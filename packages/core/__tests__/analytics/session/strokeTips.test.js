import { describe, expect, it } from 'vitest';
import { getTipFocus, groupByStroke, listStrokeTips } from '../../../src/index.js';
import { createFaultlessSwings, createFaultySwings } from '../../coaching/support.js';

function createTip(code, { shotType = 'drive', strokeSide = null } = {}) {
  return { shotType, code, parameters: { strokeSide, faultLimit: 60 } };
}

function listCodes(swings, tips) {
  const record = { session: { skillLevel: 'intermediate' }, tips };
  return listStrokeTips(record, groupByStroke(swings)[0]).map((tip) => tip.code);
}

describe('listStrokeTips for forehand drives', () => {
  it('prefers the fault of those swings to a stored tip', () => {
    const swings = createFaultySwings(10, 'followThrough');

    expect(listCodes(swings, [createTip('tooSlow')])).toEqual(['followThrough']);
  });

  it.each([
    ['highQuality', ['highQuality']], ['tooSlow', ['tooSlow']], ['followThrough', []],
  ])('reduces a stored %s tip to %j when the swings have no fault', (code, codes) => {
    expect(listCodes(createFaultlessSwings(10), [createTip(code)])).toEqual(codes);
  });

  it.each([{ strokeSide: 'backhand' }, { shotType: 'drop' }])('ignores a stored tip for %j', (shot) => {
    expect(listCodes(createFaultlessSwings(3), [createTip('smoothness', shot)])).toEqual([]);
  });

  it('gives a stored tip about both sides the forehand as its focus', () => {
    const storedTip = { ...createTip('highQuality'), parameters: { focusStrokeSide: 'backhand' } };
    const [stroke] = groupByStroke(createFaultlessSwings(3));

    const [tip] = listStrokeTips({ tips: [storedTip] }, stroke);

    expect(getTipFocus(tip).strokeSide).toBe('forehand');
  });

  it.each([[10, ['followThrough']], [9, []]])('reviews %i faulty swings as %j', (swingCount, codes) => {
    expect(listCodes(createFaultySwings(swingCount, 'followThrough'), [])).toEqual(codes);
  });
});

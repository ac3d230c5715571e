import { describe, expect, it } from 'vitest';
import { groupByStroke, listStrokeTips } from '../../../src/index.js';
import { createFaultlessSwings, createFaultySwings } from '../../coaching/support.js';

const createTip = (shotType, strokeSide) => ({ shotType, code: 'smoothness', parameters: { strokeSide } });

function listCodes(swings, tips) {
  const record = { session: { skillLevel: 'intermediate' }, tips };
  return listStrokeTips(record, groupByStroke(swings)[0]).map((tip) => tip.code);
}

describe('listStrokeTips for forehand drives', () => {
  it.each(['forehand', null])('prefers the stored drive tip with strokeSide %s', (strokeSide) => {
    const swings = createFaultySwings(10, 'followThrough');

    expect(listCodes(swings, [createTip('drive', strokeSide)])).toEqual(['smoothness']);
  });

  it.each([['drive', 'backhand'], ['drop', null]])('ignores a tip for %s, %s', (shotType, strokeSide) => {
    expect(listCodes(createFaultlessSwings(10), [createTip(shotType, strokeSide)])).toEqual([]);
  });

  it.each([[10, ['followThrough']], [9, []]])('reviews %i faulty swings as %j', (swingCount, codes) => {
    expect(listCodes(createFaultySwings(swingCount, 'followThrough'), [])).toEqual(codes);
  });
});

import { describe, expect, it } from 'vitest';
import { createSwing, createSwings } from '../../../../../test/factories/session.js';
import { encodeWristPath, listPathPatterns } from '../../../src/index.js';

/** Returns one forehand for each of heights, in metres, along a level line. */
function createSwingsAtHeights(heights) {
  return heights.map((up) => createSwing({
    wristPath: encodeWristPath(Array.from({ length: 16 }, (_, index) => (
      { forward: index / 20, sideways: 0, up }
    ))),
  }));
}

describe('listPathPatterns', () => {
  it('lists only the sides that were played', () => {
    const patterns = listPathPatterns(createSwings(3, { strokeSide: 'backhand' }));

    expect(patterns).toMatchObject([{ strokeSide: 'backhand', swingCount: 3 }]);
  });

  it('averages the paths point by point', () => {
    const [{ meanPath }] = listPathPatterns(createSwingsAtHeights([0.2, 0.4]));

    expect(meanPath[10]).toEqual({
      forward: expect.closeTo(0.5), sideways: 0, up: expect.closeTo(0.3),
    });
  });

  it('calls paths a few centimetres apart tight', () => {
    const [{ pattern }] = listPathPatterns(createSwingsAtHeights([0, 0.02, 0.04, 0.06, 0.08]));

    expect(pattern).toBe('tight');
  });

  it('calls scattered paths varied', () => {
    const [{ pattern }] = listPathPatterns(createSwingsAtHeights([-0.5, -0.3, 0, 0.3, 0.5]));

    expect(pattern).toBe('varied');
  });

  it('stays tight despite one mishit', () => {
    const [{ pattern }] = listPathPatterns(createSwingsAtHeights([...Array(11).fill(0), 0.6]));

    expect(pattern).toBe('tight');
  });

  it('names no pattern below 5 swings', () => {
    expect(listPathPatterns(createSwings(4))[0].pattern).toBeNull();
  });

  it('samples 12 paths whatever the swing count', () => {
    expect(listPathPatterns(createSwings(5000))[0].samplePaths).toHaveLength(12);
  });
});

import { getProjection } from '../../../src/components/session/swing/swingGeometry.js';

describe('getProjection', () => {
  it.each([
    ['right', 'forehand', 1],
    ['right', 'backhand', -1],
    ['left', 'forehand', -1],
    ['left', 'backhand', 1],
  ])('gives a %s-handed %s a scaleX of %i', (racketHand, strokeSide, scaleX) => {
    expect(getProjection({ racketHand, strokeSide, contactHeight: 'low' }))
      .toEqual({ scaleX, scaleY: 1 });
  });

  it('puts an overhead contact above the shoulder', () => {
    expect(getProjection({ racketHand: 'right', strokeSide: 'forehand', contactHeight: 'overhead' }).scaleY).toBe(-1);
  });
});

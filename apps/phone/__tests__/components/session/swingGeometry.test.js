import { getMirroring } from '../../../src/components/session/swing/swingGeometry.js';

describe('getMirroring', () => {
  it.each([
    ['right', 'forehand', 1],
    ['right', 'backhand', -1],
    ['left', 'forehand', -1],
    ['left', 'backhand', 1],
  ])('gives a %s-handed %s a scaleX of %i', (racketHand, strokeSide, scaleX) => {
    expect(getMirroring({ racketHand, strokeSide, isHighContact: false }))
      .toEqual({ scaleX, scaleY: 1 });
  });

  it('puts an overhead contact above the shoulder', () => {
    expect(getMirroring({ racketHand: 'right', strokeSide: 'forehand', isHighContact: true }).scaleY).toBe(-1);
  });
});

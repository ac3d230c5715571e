import { describe, expect, it } from 'vitest';
import { decodeWristPath, encodeWristPath, STROKE_SIDES } from '../../src/index.js';
import { analyzeShots, DRIVE } from './support.js';

const tracePath = (shot) => decodeWristPath(analyzeShots([shot])[0].wristPath);

it('stores each coordinate to the centimetre', () => {
  const wristPath = encodeWristPath(Array(16).fill({ forward: -0.504, sideways: 0.25, up: 1 }));

  expect(decodeWristPath(wristPath))
    .toEqual(Array(16).fill({ forward: -0.5, sideways: 0.25, up: 1 }));
});

describe.each(STROKE_SIDES)('a %s drive', (strokeSide) => {
  const points = tracePath({ ...DRIVE, strokeSide });

  it('has point 8, the contact, at the origin', () => {
    expect(points[8]).toEqual({ forward: 0, sideways: 0, up: 0 });
  });

  it('starts behind, inside and above the contact', () => {
    expect(Object.values(points[0]).map(Math.sign)).toEqual([-1, -1, 1]);
  });

  it('finishes in front of the contact', () => {
    expect(points.at(-1).forward).toBeGreaterThan(0.2);
  });
});

it('finishes a lob above its contact and a kill below', () => {
  const finishHeights = ['lob', 'kill'].map((type) => tracePath({ type }).at(-1).up);

  expect(finishHeights.map(Math.sign)).toEqual([1, -1]);
});

import { sum } from 'simple-statistics';
import { describe, expect, it } from 'vitest';
import { getMostProbableLabel } from '../../src/index.js';
import { getRuleProbabilities } from '../../src/motion/shotRules.js';

const USUAL_STROKE = {
  swingCount: 50,
  peakSpeed: 80,
  backswingDegrees: 115,
  faceRotationDegrees: 160,
  contactElevationDegrees: -30,
};

function getProbabilities(features, rally, usualStroke = USUAL_STROKE) {
  return getRuleProbabilities(
    {
      ...USUAL_STROKE, approachElevationDegrees: 30, liftDegrees: 10, ...features,
    },
    usualStroke,
    {
      isMyServe: null, isFirstOfRally: false, pauseMs: 3000, ...rally,
    },
  );
}

const getType = (features, rally) => getMostProbableLabel(getProbabilities(features, rally));

it.each([
  ['the usual swing', 'drive', {}],
  ['a longer turn', 'crossCourt', { backswingDegrees: 135, faceRotationDegrees: 195 }],
  ['an open face', 'boast', { faceRotationDegrees: 70 }],
  ['an open face with a short backswing', 'drive', { faceRotationDegrees: 70, backswingDegrees: 60 }],
  ['an open face at waist height', 'drive', { faceRotationDegrees: 70, contactElevationDegrees: 0 }],
  ['a swing that rises to a high contact', 'drive', { approachElevationDegrees: -20, contactElevationDegrees: 30 }],
  ['an overhead from behind the back', 'volley', { approachElevationDegrees: -20, contactElevationDegrees: 70 }],
  ['a slow swing', 'drop', { peakSpeed: 30 }],
  ['a slow, lifted swing', 'lob', { peakSpeed: 35, liftDegrees: 50 }],
  ['a high contact', 'volley', { contactElevationDegrees: 30 }],
  ['a hard, downward swing', 'kill', { peakSpeed: 100, liftDegrees: -40 }],
  ['a high, hard, downward swing', 'volley', { contactElevationDegrees: 30, peakSpeed: 100, liftDegrees: -40 }],
  ['a slow swing with an open face', 'drop', { peakSpeed: 30, faceRotationDegrees: 70 }],
])('names %s a %s', (_, expectedType, features) => {
  expect(getType(features)).toBe(expectedType);
});

it('names a high contact a drive when the usual stroke is as high', () => {
  const usualStroke = { ...USUAL_STROKE, contactElevationDegrees: 20 };

  expect(getProbabilities({ contactElevationDegrees: 30 }, {}, usualStroke).drive).toBe(1);
});

describe('where three types overlap', () => {
  const probabilities = Object.values(
    getProbabilities({ contactElevationDegrees: 7, peakSpeed: 42 }),
  );

  it('no type reaches 0.5', () => {
    expect(Math.max(...probabilities)).toBeLessThan(0.5);
  });

  it('the probabilities add up to 1', () => {
    expect(sum(probabilities)).toBeCloseTo(1);
  });
});

describe('after a long pause in a practice', () => {
  it('names a high, full swing a serve', () => {
    expect(getType({ contactElevationDegrees: 30 }, { pauseMs: 9000 })).toBe('serve');
  });

  it('names a low swing a drive', () => {
    expect(getType({}, { pauseMs: 9000 })).toBe('drive');
  });
});

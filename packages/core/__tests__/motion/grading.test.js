import { describe, expect, it } from 'vitest';
import {
  getTargetZone, SHOT_TYPES, SKILL_LEVELS, TOUCH_SHOT_TYPES,
} from '../../src/index.js';
import { gradeSwing } from '../../src/motion/grading.js';
import { getReferenceSpeed, getTargetZones } from '../../src/motion/targetZones.js';
import { analyzeShots, DRIVE } from './support.js';

const CLUB_DRIVE = {
  peakSpeed: 80,
  downswingDegrees: 170,
  faceRotationDegrees: 155,
  followThroughDegrees: 90,
  contactElevationDegrees: -28,
  hesitationPercent: 0,
};
const COMPACT_SWING = {
  peakSpeed: 55, downswingDegrees: 65, faceRotationDegrees: 0, followThroughDegrees: 50,
};
const DRIVE_CONTEXT = { shotType: 'drive', skillLevel: 'intermediate' };

function gradeFeatures(features, context) {
  return gradeSwing({ ...CLUB_DRIVE, ...features }, { ...DRIVE_CONTEXT, ...context });
}

describe.each(SKILL_LEVELS)('at %s level', (skillLevel) => {
  it.each(SHOT_TYPES)('scores a %s on the edge of every zone 80', (shotType) => {
    const zones = Object.entries(getTargetZones({ shotType, skillLevel }));
    const features = Object.fromEntries(zones.map(([name, { min, max }]) => [name, min ?? max]));

    expect(gradeFeatures(features, { shotType, skillLevel }).score).toBe(80);
  });

  it("has a club player's slower drives in the default speed zone", () => {
    expect(getTargetZone({ measurement: 'peakSpeed', shotType: 'drive', skillLevel }).min)
      .toBeLessThanOrEqual(60);
  });
});

it.each([
  ['beginner', 'green'], ['intermediate', 'yellow'], ['advanced', 'red'],
])('grades one short swing at %s level as %s', (skillLevel, expectedGrade) => {
  const features = {
    peakSpeed: 55, downswingDegrees: 120, faceRotationDegrees: 105, followThroughDegrees: 52,
  };

  expect(gradeFeatures(features, { skillLevel }).grade).toBe(expectedGrade);
});

describe('smoothnessScore', () => {
  it.each([
    { hesitationPercent: 8 }, { downswingDegrees: 110 }, { faceRotationDegrees: 90 },
  ])('is below 80 with %j', (features) => {
    expect(gradeFeatures(features).smoothnessScore).toBeLessThan(80);
  });

  it('is above 80 for a drop with a hesitationPercent of 8', () => {
    expect(gradeFeatures({ hesitationPercent: 8 }, { shotType: 'drop' }).smoothnessScore)
      .toBeGreaterThan(80);
  });

  it('is not lowered by the ringing of ball contact', () => {
    const [withBall] = analyzeShots([DRIVE]);
    const [withoutBall] = analyzeShots([{ ...DRIVE, hasBallContact: false }]);

    expect(withBall.smoothnessScore).toBeGreaterThanOrEqual(withoutBall.smoothnessScore - 1);
  });
});

describe('speedScore', () => {
  const baseline = { meanSpeed: 88, n: 20 };
  const getSpeedScore = (peakSpeed, shotType = 'drive') => (
    gradeFeatures({ peakSpeed }, { baseline, shotType }).speedScore
  );

  it('is above 80 for a drive at 86 km/h against a usual 88', () => {
    expect(getSpeedScore(86)).toBeGreaterThan(80);
  });

  it('is below 80 for a drive at two thirds of the usual speed', () => {
    expect(getSpeedScore(59)).toBeLessThan(80);
  });

  it('does not rise above the usual speed', () => {
    expect(getSpeedScore(120)).toBe(getSpeedScore(88));
  });

  it.each(TOUCH_SHOT_TYPES)('is below 80 for an overhit %s', (shotType) => {
    expect(getSpeedScore(132, shotType)).toBeLessThan(80);
  });

  it.each([[19, 80], [20, 88]])('with a baseline of %i swings has a reference of %i km/h', (n, expectedSpeed) => {
    expect(getReferenceSpeed({ ...DRIVE_CONTEXT, baseline: { ...baseline, n } }))
      .toBe(expectedSpeed);
  });

  it('is returned with its referenceSpeed', () => {
    expect(gradeFeatures({}, { baseline }).referenceSpeed).toBe(88);
  });
});

describe('follow-through', () => {
  it.each([40, 150])('of %i degrees keeps a drive from green', (followThroughDegrees) => {
    expect(gradeFeatures({ followThroughDegrees }).grade).not.toBe('green');
  });

  it('has no upper limit for a serve', () => {
    expect(gradeFeatures({ followThroughDegrees: 170 }, { shotType: 'serve' }).followThroughScore)
      .toBe(100);
  });

  it('scores the mean of the other components when it is null', () => {
    const features = { followThroughDegrees: null, hesitationPercent: 5 };

    expect(gradeFeatures(features))
      .toMatchObject({ smoothnessScore: 80, speedScore: 100, followThroughScore: 90 });
  });
});

describe('a compact swing', () => {
  it('is green as a volley', () => {
    const features = { ...COMPACT_SWING, contactElevationDegrees: 35 };

    expect(gradeFeatures(features, { shotType: 'volley' }).grade).toBe('green');
  });

  it('is green as a drop', () => {
    expect(gradeFeatures({ ...COMPACT_SWING, peakSpeed: 25 }, { shotType: 'drop' }).grade)
      .toBe('green');
  });

  it('is red as an overhead', () => {
    const features = { ...COMPACT_SWING, contactElevationDegrees: 75 };

    expect(gradeFeatures(features, { shotType: 'volley' }).grade).toBe('red');
  });
});

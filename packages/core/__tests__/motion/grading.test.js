import { describe, expect, it } from 'vitest';
import { SHOT_TYPES } from '../../src/index.js';
import { getReferenceSpeed, gradeSwing } from '../../src/motion/grading.js';
import {
  analyzeSamples, analyzeShots, DRIVE, generateRows, repeatShot,
} from './support.js';

function gradeFeatures(features, options) {
  return gradeSwing(
    {
      hesitationPercent: 0, peakSpeed: 80, followThroughDegrees: 90, ...features,
    },
    { shotType: 'drive', skillLevel: 'intermediate', ...options },
  );
}

/** Returns a good drive whose rotation is scaled by factor between two times from contact. */
function analyzeScaledDrive({ startMs, endMs, factor }) {
  const { rows, contactTimesMs } = generateRows([{ ...DRIVE, quality: 1 }]);
  const [swing] = analyzeSamples(rows.flatMap(([timeMs, ax, ay, az, ...rates]) => {
    const lagMs = timeMs - contactTimesMs[0];
    const scale = lagMs >= startMs && lagMs <= endMs ? factor : 1;
    return [timeMs, ax, ay, az, ...rates.map((rate) => rate * scale)];
  }));
  return swing;
}

const [goodDrive] = analyzeShots([{ ...DRIVE, quality: 1 }]);

describe('smoothness', () => {
  it.each([
    ['backswing', { startMs: -330, endMs: -280, factor: 0 }],
    ['downswing', { startMs: -60, endMs: -50, factor: 0.2 }],
  ])('falls with a hitch in the %s', (_, hitch) => {
    expect(analyzeScaledDrive(hitch).smoothnessScore).toBeLessThan(goodDrive.smoothnessScore - 20);
  });

  it.each(SHOT_TYPES)('of a %s ignores the stop at the top of the backswing', (type) => {
    const swings = analyzeShots(repeatShot({ type, quality: 1, pauseMs: 0 }, 20));

    expect(Math.min(...swings.map((swing) => swing.smoothnessScore))).toBeGreaterThanOrEqual(95);
  });

  it.each(SHOT_TYPES)('of a %s does not fall with ball contact', (type) => {
    const [shadowSwing] = analyzeShots([{ type, hasBallContact: false }], { drillType: type });
    const [struckSwing] = analyzeShots([{ type }], { drillType: type });

    expect(struckSwing.smoothnessScore).toBeGreaterThanOrEqual(shadowSwing.smoothnessScore - 1);
  });
});

describe('follow-through', () => {
  const shortSwing = analyzeScaledDrive({ startMs: 80, endMs: 400, factor: 0 });

  it('falls when it is cut short', () => {
    expect(shortSwing.followThroughScore).toBeLessThan(goodDrive.followThroughScore - 20);
  });

  it('does not affect smoothness', () => {
    expect(shortSwing.smoothnessScore).toBe(goodDrive.smoothnessScore);
  });

  it('takes the mean of the other components when it was not measured', () => {
    expect(gradeFeatures({ followThroughDegrees: null }))
      .toMatchObject({ smoothnessScore: 100, speedScore: 80, followThroughScore: 90 });
  });
});

describe('speed', () => {
  const getSpeedScore = (shotType, peakSpeed) => (
    gradeFeatures({ peakSpeed }, { shotType }).speedScore
  );

  it('rewards a faster drive', () => {
    expect(getSpeedScore('drive', 95)).toBeGreaterThan(getSpeedScore('drive', 80));
  });

  it('does not reward a faster drop', () => {
    expect(getSpeedScore('drop', 45)).toBeLessThan(getSpeedScore('drop', 32));
  });

  it.each([[19, 80], [20, 55]])('has, with a baseline of %i swings, a reference of %i', (n, expectedSpeed) => {
    const baseline = { meanSpeed: 55, n };

    expect(getReferenceSpeed({ baseline, shotType: 'drive', skillLevel: 'intermediate' }))
      .toBe(expectedSpeed);
  });

  it("scores 80 at the player's baseline", () => {
    const baseline = { meanSpeed: 55, n: 20 };

    expect(gradeFeatures({ peakSpeed: 55 }, { baseline }).speedScore).toBe(80);
  });
});

it.each([
  ['beginner', 'green'],
  ['intermediate', 'yellow'],
  ['advanced', 'red'],
])('grades one modest swing at %s level as %s', (skillLevel, expectedGrade) => {
  const features = { hesitationPercent: 8, peakSpeed: 65, followThroughDegrees: 72 };

  expect(gradeFeatures(features, { skillLevel }).grade).toBe(expectedGrade);
});

import { mean, standardDeviation } from 'simple-statistics';
import { SHOT_TYPES } from '../../constants.js';
import { isConfidentSwing } from '../../grades.js';
import { getRoundedMean } from '../../statistics.js';

const MIN_TOP_SHOT_SWING_COUNT = 5;

/** Returns 100 minus the coefficient of variation of peakSpeed in percent; null below 2 swings. */
function getConsistency(swings) {
  const speeds = swings.map((swing) => swing.peakSpeed);
  if (speeds.length < 2 || mean(speeds) === 0) return null;
  const variationPercent = (standardDeviation(speeds) / mean(speeds)) * 100;
  return Math.round(Math.max(0, 100 - variationPercent));
}

function countGrade(swings, grade) {
  return swings.filter((swing) => swing.grade === grade).length;
}

/** Returns the figures of any set of swings. A figure that cannot be computed is null. */
export function summarizeSwings(swings) {
  return {
    swingCount: swings.length,
    greenCount: countGrade(swings, 'green'),
    yellowCount: countGrade(swings, 'yellow'),
    redCount: countGrade(swings, 'red'),
    qualityScore: getRoundedMean(swings, 'score'),
    avgSpeed: getRoundedMean(swings, 'peakSpeed', 1),
    consistency: getConsistency(swings),
    smoothnessScore: getRoundedMean(swings, 'smoothnessScore'),
    speedScore: getRoundedMean(swings, 'speedScore'),
    followThroughScore: getRoundedMean(swings, 'followThroughScore'),
  };
}

/** Returns one summary per shot type that has a confident swing, most played first. */
export function summarizeShots(swings) {
  const confidentSwings = swings.filter(isConfidentSwing);
  return SHOT_TYPES
    .map((shotType) => ({
      shotType,
      ...summarizeSwings(confidentSwings.filter((swing) => swing.type === shotType)),
    }))
    .filter((summary) => summary.swingCount > 0)
    .sort((first, second) => second.swingCount - first.swingCount);
}

/** Returns the shot summary with the best qualityScore among those with 5 swings, or null. */
export function findTopShot(shotSummaries) {
  const [topShot = null] = shotSummaries
    .filter((summary) => summary.swingCount >= MIN_TOP_SHOT_SWING_COUNT)
    .sort((first, second) => second.qualityScore - first.qualityScore);
  return topShot;
}

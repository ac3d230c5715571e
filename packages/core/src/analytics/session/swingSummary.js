import { mean, sampleStandardDeviation, standardDeviation } from 'simple-statistics';
import { SHOT_TYPES } from '../../constants.js';
import { isConfidentSwing } from '../../grades.js';
import { COACHED_MEASUREMENTS } from '../../motion/measurements.js';
import { groupByStroke } from './strokes.js';

const MIN_TOP_SHOT_SWING_COUNT = 5;
const SUMMARIZED_FIELDS = ['score', 'downswingDegrees', ...COACHED_MEASUREMENTS];

/** Returns 100 minus speedDeviation as a percentage of meanSpeed, or null when meanSpeed is 0. */
export function getConsistency(meanSpeed, speedDeviation) {
  return meanSpeed === 0 ? null : Math.max(0, 100 - (speedDeviation / meanSpeed) * 100);
}

function getSwingConsistency(swings) {
  const speeds = swings.map((swing) => swing.peakSpeed);
  return speeds.length < 2 ? null : getConsistency(mean(speeds), standardDeviation(speeds));
}

function countGrade(swings, grade) {
  return swings.filter((swing) => swing.grade === grade).length;
}

function getFieldMean(swings, field) {
  return swings.length === 0 ? null : mean(swings.map((swing) => swing[field]));
}

/**
 * Returns the figures of swings, each null when it cannot be computed. Only qualityScore, the
 * integer form of meanScore, is rounded.
 */
export function summarizeSwings(swings) {
  const meanScore = getFieldMean(swings, 'score');
  return {
    swingCount: swings.length,
    greenCount: countGrade(swings, 'green'),
    yellowCount: countGrade(swings, 'yellow'),
    redCount: countGrade(swings, 'red'),
    meanScore,
    qualityScore: meanScore === null ? null : Math.round(meanScore),
    avgSpeed: getFieldMean(swings, 'peakSpeed'),
    consistency: getSwingConsistency(swings),
    smoothnessScore: getFieldMean(swings, 'smoothnessScore'),
    speedScore: getFieldMean(swings, 'speedScore'),
    followThroughScore: getFieldMean(swings, 'followThroughScore'),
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

/** Returns the shot summary with the best meanScore among those with 5 swings, or null. */
export function findTopShot(shotSummaries) {
  const [topShot = null] = shotSummaries
    .filter((summary) => summary.swingCount >= MIN_TOP_SHOT_SWING_COUNT)
    .sort((first, second) => second.meanScore - first.meanScore);
  return topShot;
}

function summarizeMeasurement({ shotType, strokeSide, swings }, measurement) {
  const values = swings.map((swing) => swing[measurement]).filter(Number.isFinite);
  if (values.length === 0) return null;
  return {
    shotType,
    strokeSide,
    measurement,
    swingCount: values.length,
    mean: mean(values),
    standardDeviation: values.length > 1 ? sampleStandardDeviation(values) : 0,
  };
}

/**
 * Returns `{ shotType, strokeSide, measurement, swingCount, mean, standardDeviation }` for each of
 * SUMMARIZED_FIELDS that is known in a confident swing. standardDeviation divides by
 * swingCount - 1, and is 0 for one swing.
 */
export function summarizeMeasurements(swings) {
  return groupByStroke(swings).flatMap((stroke) => (
    SUMMARIZED_FIELDS.flatMap((measurement) => summarizeMeasurement(stroke, measurement) ?? [])
  ));
}

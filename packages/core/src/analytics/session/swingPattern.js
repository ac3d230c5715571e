import { mean, modeFast } from 'simple-statistics';
import { decodeWristPath, getTargetZone, isOverheadSwing } from '../../motion/index.js';
import { sampleEvenly } from './sampling.js';

/** The measurements that the swing picture shows. */
export const PATTERN_MEASUREMENTS = ['backswingDegrees', 'peakSpeed', 'followThroughDegrees'];

export const FINISH_KINDS = ['short', 'inside', 'long'];

const MAX_SAMPLE_SWING_COUNT = 16;
const TOP_SWING_SHARE = 0.25;
const MIN_TOP_SWING_COUNT = 2;
const MIN_FREQUENT_MISS_SHARE = 0.25;

/** Grading version 1 has no contactElevationDegrees, and gave every high swing these types. */
const VERSION_1_HEIGHT_BY_TYPE = { serve: 'overhead', volley: 'shoulder' };

function getMeanSwing(swings) {
  const means = PATTERN_MEASUREMENTS
    .map((measurement) => [measurement, mean(swings.map((swing) => swing[measurement]))]);
  return { swingCount: swings.length, ...Object.fromEntries(means) };
}

function getTopSwing(swings) {
  const topCount = Math.floor(swings.length * TOP_SWING_SHARE);
  if (topCount < MIN_TOP_SWING_COUNT) return null;
  const rankedSwings = [...swings].sort((first, second) => second.score - first.score);
  return getMeanSwing(rankedSwings.slice(0, topCount));
}

/** Returns one of FINISH_KINDS, and the distance from the displayed follow-through to the zone. */
function classifyFinish({ followThroughDegrees }, { min, max }) {
  const degrees = Math.round(followThroughDegrees);
  if (degrees < min) return { kind: 'short', degrees: min - degrees };
  if (max !== null && degrees > max) return { kind: 'long', degrees: degrees - max };
  return { kind: 'inside', degrees: 0 };
}

/** Returns the more common of 'short' and 'long', or null below MIN_FREQUENT_MISS_SHARE in all. */
function findFrequentMiss({ short, long }, swingCount) {
  if (short + long < MIN_FREQUENT_MISS_SHARE * swingCount) return null;
  return long > short ? 'long' : 'short';
}

/** Returns 'low', 'shoulder' or 'overhead'. */
function getContactHeight(swing) {
  if (swing.contactElevationDegrees === null) {
    const isAbovePath = mean(decodeWristPath(swing.wristPath).map((point) => point.up)) < 0;
    return (isAbovePath && VERSION_1_HEIGHT_BY_TYPE[swing.type]) || 'low';
  }
  if (isOverheadSwing(swing)) return 'overhead';
  return swing.contactElevationDegrees > 0 ? 'shoulder' : 'low';
}

/**
 * Returns what the swing picture draws for one of groupByStroke, or null when no swing has every
 * one of PATTERN_MEASUREMENTS. Overhead swings have their own arc and zone, so the pattern covers
 * either them or the lower swings, whichever are more.
 */
export function createSwingPattern({ shotType, strokeSide, swings: strokeSwings }, skillLevel) {
  const measuredSwings = strokeSwings
    .filter((swing) => PATTERN_MEASUREMENTS.every((field) => Number.isFinite(swing[field])));
  if (measuredSwings.length === 0) return null;
  const isOverhead = measuredSwings.filter(isOverheadSwing).length > measuredSwings.length / 2;
  const swings = measuredSwings.filter((swing) => isOverheadSwing(swing) === isOverhead);
  const getZone = (measurement) => getTargetZone({
    measurement, shotType, skillLevel, isOverhead,
  });
  const finishZone = getZone('followThroughDegrees');
  const minBackswingDegrees = getZone('backswingDegrees').min;
  const getFinishKind = (swing) => classifyFinish(swing, finishZone).kind;
  const finishCounts = Object.fromEntries(FINISH_KINDS.map((kind) => (
    [kind, swings.filter((swing) => getFinishKind(swing) === kind).length]
  )));
  const usualSwing = getMeanSwing(swings);
  return {
    shotType,
    strokeSide,
    contactHeight: modeFast(swings.map(getContactHeight)),
    finishZone,
    minBackswingDegrees,
    hasShortBackswing: Math.round(usualSwing.backswingDegrees) < (minBackswingDegrees ?? 0),
    usualSwing,
    usualFinish: classifyFinish(usualSwing, finishZone),
    topSwing: getTopSwing(swings),
    finishCounts,
    frequentMiss: findFrequentMiss(finishCounts, swings.length),
    sampleSwings: sampleEvenly(swings, MAX_SAMPLE_SWING_COUNT)
      .map((swing) => ({ ...swing, finishKind: getFinishKind(swing) })),
    omittedSwingCount: strokeSwings.length - swings.length,
  };
}

/**
 * Returns the mean swing of period, 'earlier' or 'later', from the assessChanges result for each of
 * PATTERN_MEASUREMENTS. Returns null when the period lacks one of them.
 */
export function getPeriodSwing(changes, period) {
  if (changes.some((change) => change[period].mean === null)) return null;
  const means = changes.map((change) => [change.measurement, change[period].mean]);
  return { swingCount: changes[0][period].swingCount, ...Object.fromEntries(means) };
}

import {
  COACHED_MEASUREMENTS, DEFAULT_SKILL_LEVEL, getTargetZone, getZoneDistance, GRADES,
  isConfidentSwing, isOverheadSwing, SHOT_TYPES,
} from '@tinless/core';
import { max, sum } from 'simple-statistics';
import {
  getMaximum, getMedian, getRatio, getShare,
} from './statistics.js';

/** A player's next swing within this interval belongs to the same rally. */
const MAX_RETURN_MS = 5000;
const MIN_FAULT_SAMPLE_SWING_COUNT = 10;

function groupByType(swings) {
  return SHOT_TYPES.map((type) => swings.filter((swing) => swing.type === type));
}

function isOutsideZone(swing, measurement) {
  const zone = getTargetZone({
    measurement,
    shotType: swing.type,
    skillLevel: DEFAULT_SKILL_LEVEL,
    isOverhead: isOverheadSwing(swing),
  });
  return swing[measurement] !== null && getZoneDistance(swing[measurement], zone) > 0;
}

/** Returns the highest share of one type's swings that miss one zone. */
function getMaxFaultShare(swings) {
  return getMaximum(groupByType(swings)
    .filter((shotSwings) => shotSwings.length >= MIN_FAULT_SAMPLE_SWING_COUNT)
    .flatMap((shotSwings) => COACHED_MEASUREMENTS.map((measurement) => (
      getShare(shotSwings, (swing) => isOutsideZone(swing, measurement))
    ))));
}

export function measureMix(recordings) {
  const swings = recordings.flatMap((recording) => recording.swings);
  const getShares = (field, values) => Object.fromEntries(
    values.map((value) => [value, getShare(swings, (swing) => swing[field] === value)]),
  );
  const confidentTypes = new Set(swings.filter(isConfidentSwing).map((swing) => swing.type));
  return {
    types: getShares('type', SHOT_TYPES),
    grades: getShares('grade', GRADES),
    unclear: getShare(swings, (swing) => !isConfidentSwing(swing)),
    confidentTypeCount: swings.length > 0 ? confidentTypes.size : null,
    maxFaultShare: getMaxFaultShare(swings),
    medianSpeed: getMedian(swings.map((swing) => swing.peakSpeed)),
  };
}

/** Measures the names given in recordings that each repeat one stroke. */
export function measureRepeatedNames(recordings) {
  const allSwings = recordings.flatMap((recording) => recording.swings);
  const modalTypeCounts = recordings.map(({ swings }) => (
    max(groupByType(swings).map((shotSwings) => shotSwings.length))
  ));
  return {
    nameStability: getRatio(sum(modalTypeCounts), allSwings.length),
    boastShare: getShare(allSwings, (swing) => swing.type === 'boast'),
  };
}

function summarizeSequence(swings) {
  const returnedSwings = swings.filter((swing) => swing.returnMs <= MAX_RETURN_MS);
  return {
    swingCount: swings.length,
    meanConfidence: getRatio(sum(swings.map((swing) => swing.confidence)), swings.length),
    returnCount: returnedSwings.length,
    sideChangeShare: getShare(returnedSwings, (swing) => swing.hasSideChange),
    medianReturnSeconds: getMedian(returnedSwings.map((swing) => swing.returnMs / 1000)),
  };
}

/**
 * Returns, for each type, what followed it in the rally. True boasts and cross-courts would change
 * the player's side more often than drives, and true lobs would be returned later.
 */
export function measureSequences(recordings) {
  const linkedSwings = recordings.flatMap(({ swings }) => swings.map((swing, index) => ({
    ...swing,
    returnMs: (swings[index + 1]?.timeMs ?? Infinity) - swing.timeMs,
    hasSideChange: swings[index + 1]?.strokeSide !== swing.strokeSide,
  })));
  return Object.fromEntries(groupByType(linkedSwings).map((shotSwings, index) => (
    [SHOT_TYPES[index], summarizeSequence(shotSwings)]
  )));
}

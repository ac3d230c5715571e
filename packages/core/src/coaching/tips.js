import { SHOT_TYPES } from '../constants.js';
import { isConfidentSwing, MIN_GREEN_SCORE } from '../grades.js';
import { getReferenceSpeed } from '../motion/grading.js';
import { createCorrectionTip } from './correctionTip.js';
import { createPraiseTip } from './praiseTip.js';

/** Fewer swings of one type than this are too few to draw a session tip from. */
const MIN_TIP_SWING_COUNT = 3;
const MAX_CORRECTION_COUNT_BY_LEVEL = { beginner: 1, intermediate: 3, advanced: 3 };

function filterByShotType(swings, shotType) {
  return swings.filter((swing) => swing.type === shotType && isConfidentSwing(swing));
}

/** Returns the correction and the praise for shotSwings, each a tip or null. */
function reviewShot(shotSwings, skillLevel, baselines) {
  const shotType = shotSwings[0].type;
  const baseline = baselines.find((candidate) => candidate.shotType === shotType);
  const referenceSpeed = getReferenceSpeed({ baseline, shotType, skillLevel });
  const addSubject = (tip) => tip && { shotType, level: skillLevel, ...tip };
  return {
    correction: addSubject(createCorrectionTip(shotSwings, referenceSpeed)),
    praise: addSubject(createPraiseTip(shotSwings, baseline)),
  };
}

/** The square root lets a bad fault in a rare shot outrank a slight one in a common shot. */
function getCorrectionPriority({ parameters }) {
  return (MIN_GREEN_SCORE - parameters.componentScore) * Math.sqrt(parameters.swingCount);
}

function comparePraise({ parameters: first }, { parameters: second }) {
  return second.scoreGain - first.scoreGain || second.qualityScore - first.qualityScore;
}

/** Returns a session's tips: corrections, most valuable first, and then at most one of praise. */
export function createSessionTips({ swings, skillLevel, baselines }) {
  const reviews = SHOT_TYPES
    .map((shotType) => filterByShotType(swings, shotType))
    .filter((shotSwings) => shotSwings.length >= MIN_TIP_SWING_COUNT)
    .map((shotSwings) => reviewShot(shotSwings, skillLevel, baselines));
  const corrections = reviews.map((review) => review.correction).filter(Boolean)
    .sort((first, second) => getCorrectionPriority(second) - getCorrectionPriority(first))
    .slice(0, MAX_CORRECTION_COUNT_BY_LEVEL[skillLevel]);
  const praise = reviews.map((review) => review.praise).filter(Boolean)
    .sort(comparePraise)
    .slice(0, 1);
  return [...corrections, ...praise];
}

/**
 * Returns a tip about the type of the last confident swing in swings, or null. Praise is
 * preferred after a green swing, and a correction after any other.
 */
export function selectLiveTip({ swings, skillLevel, baselines }) {
  const lastSwing = swings.filter(isConfidentSwing).pop();
  if (!lastSwing) return null;
  const shotSwings = filterByShotType(swings, lastSwing.type);
  const { correction, praise } = reviewShot(shotSwings, skillLevel, baselines);
  if (lastSwing.grade === 'green') return praise ?? correction;
  return correction ?? reviewShot([lastSwing], skillLevel, baselines).correction;
}

import { SHOT_TYPES } from '../constants.js';
import { isConfidentSwing } from '../grades.js';
import { createCorrectionTip } from './correctionTip.js';
import { FAULT_CODES } from './faults.js';
import { createPraiseTip } from './praiseTip.js';
import { isCorrection, SHOT_TYPE_SEPARATOR } from './tipFields.js';

const MIN_TIP_SWING_COUNT = 10;
/** A session with no shot of MIN_TIP_SWING_COUNT swings gets one tip, from at least this many. */
const MIN_SHORT_SESSION_SWING_COUNT = 3;
const MAX_CORRECTION_COUNT_BY_LEVEL = { beginner: 1, intermediate: 3, advanced: 3 };

/** Returns the confident swings of each shot type that has enough of them for a tip. */
function listReviewedShots(swings) {
  const confidentSwings = swings.filter(isConfidentSwing);
  return SHOT_TYPES
    .map((shotType) => confidentSwings.filter((swing) => swing.type === shotType))
    .sort((first, second) => second.length - first.length)
    .filter((shotSwings, index) => (
      shotSwings.length >= (index === 0 ? MIN_SHORT_SESSION_SWING_COUNT : MIN_TIP_SWING_COUNT)
    ));
}

function comparePriority(first, second) {
  return second.priority - first.priority;
}

/** Returns one tip a fault: that of the first shot with it, naming the other shots. */
function mergeCorrections(rankedTips) {
  return FAULT_CODES.flatMap((code) => {
    const [mainTip, ...otherTips] = rankedTips.filter((tip) => tip.code === code);
    if (!mainTip) return [];
    const otherShotTypes = otherTips.map((tip) => tip.shotType).join(SHOT_TYPE_SEPARATOR);
    return { ...mainTip, parameters: { ...mainTip.parameters, otherShotTypes } };
  }).sort(comparePriority);
}

/**
 * Returns a session's tips: corrections, most valuable first, and then at most one of praise.
 * No shot type and no fault is in two tips.
 */
export function createSessionTips({ swings, skillLevel, baselines }) {
  const rankedTips = listReviewedShots(swings).map((shotSwings) => ({
    shotType: shotSwings[0].type,
    level: skillLevel,
    ...(createCorrectionTip(shotSwings, { skillLevel, baselines }) ?? createPraiseTip(shotSwings)),
  })).sort(comparePriority);
  return [
    ...mergeCorrections(rankedTips).slice(0, MAX_CORRECTION_COUNT_BY_LEVEL[skillLevel]),
    ...rankedTips.filter((tip) => !isCorrection(tip)).slice(0, 1),
  ].map(({ priority, ...tip }) => tip);
}

/** Returns the most valuable correction of createSessionTips(options), or null. */
export function findMainFault(options) {
  return createSessionTips(options).find(isCorrection) ?? null;
}

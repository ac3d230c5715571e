import { summarizeSwings } from '../analytics/session/index.js';
import { SCORE_COMPONENTS, STROKE_SIDES } from '../constants.js';
import { MIN_GREEN_SCORE } from '../grades.js';
import { TOUCH_SHOT_TYPES } from '../motion/grading.js';
import { getRoundedMean } from '../statistics.js';

/** A tip names one side when that side has this many swings and scores this much lower. */
const MIN_SIDE_SWING_COUNT = 5;
const MIN_SIDE_SCORE_GAP = 6;

const CODE_BY_COMPONENT = { smoothnessScore: 'smoothness', followThroughScore: 'followThrough' };

function findWeakestComponent(summary) {
  return [...SCORE_COMPONENTS].sort((first, second) => summary[first] - summary[second])[0];
}

/** Returns the only side played, the side that is clearly weaker in component, or null. */
function findWeakerSide(swings, component) {
  return STROKE_SIDES.find((strokeSide) => {
    const sideSwings = swings.filter((swing) => swing.strokeSide === strokeSide);
    const otherSwings = swings.filter((swing) => swing.strokeSide !== strokeSide);
    if (otherSwings.length === 0) return true;
    if (sideSwings.length < MIN_SIDE_SWING_COUNT) return false;
    const scoreGap = getRoundedMean(otherSwings, component) - getRoundedMean(sideSwings, component);
    return scoreGap >= MIN_SIDE_SCORE_GAP;
  }) ?? null;
}

/** Returns the code of the fault behind a low component, and the swings that show it. */
function findFault(swings, component, referenceSpeed) {
  const weakSwings = swings.filter((swing) => swing[component] < MIN_GREEN_SCORE);
  if (component !== 'speedScore') return { code: CODE_BY_COMPONENT[component], faultySwings: weakSwings };
  if (!TOUCH_SHOT_TYPES.includes(swings[0].type)) return { code: 'tooSlow', faultySwings: weakSwings };
  const fastSwings = weakSwings.filter((swing) => swing.peakSpeed > referenceSpeed);
  const slowSwings = weakSwings.filter((swing) => swing.peakSpeed <= referenceSpeed);
  return fastSwings.length > slowSwings.length
    ? { code: 'tooFast', faultySwings: fastSwings }
    : { code: 'tooSlow', faultySwings: slowSwings };
}

/**
 * Returns `{ code, parameters }` for the weakest component of shotSwings, which are all of one
 * type, or null when every component averages a green score.
 */
export function createCorrectionTip(shotSwings, referenceSpeed) {
  const shotSummary = summarizeSwings(shotSwings);
  const component = findWeakestComponent(shotSummary);
  if (shotSummary[component] >= MIN_GREEN_SCORE) return null;

  const strokeSide = findWeakerSide(shotSwings, component);
  const swings = shotSwings.filter((swing) => !strokeSide || swing.strokeSide === strokeSide);
  const { code, faultySwings } = findFault(swings, component, referenceSpeed);
  return {
    code,
    parameters: {
      strokeSide,
      swingCount: swings.length,
      faultCount: faultySwings.length,
      successCount: swings.filter((swing) => swing[component] >= MIN_GREEN_SCORE).length,
      componentScore: getRoundedMean(swings, component),
      speed: getRoundedMean(faultySwings, 'peakSpeed'),
      referenceSpeed: Math.round(referenceSpeed),
    },
  };
}

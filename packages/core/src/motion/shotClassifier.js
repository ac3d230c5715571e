import { isConfidentSwing } from '../grades.js';
import { roundTo } from '../statistics.js';
import { createDrillCorrector } from './drillCorrection.js';
import { listTaughtShots } from './playerStyle.js';
import { getMostProbableLabel } from './probabilities.js';
import { getRuleProbabilities, getServeOpportunity } from './shotRules.js';
import { createDefaultStroke, isUsualStrokeSample, mergeStrokes } from './usualStroke.js';

/** Above 0.5, so that every swing of a drill is a confident swing of its type. */
const MIN_DRILL_CONFIDENCE = 0.6;

/** The ball's path defines these types, and the arm only suggests it. */
const INDIRECT_SHOT_TYPES = ['boast', 'crossCourt', 'lob'];
/** Scales the confidence of an indirect type until a drill has taught it. */
const INDIRECT_CONFIDENCE_FACTOR = 0.55;

/**
 * Returns classifyShot(swing, drillType) for one session's swings on strokeSide, which returns type
 * and confidence. With a drillType it adds ruleType, the result of the rules alone, and
 * isNamedUnaided: whether the swing would have been a confident drillType outside a drill.
 */
export function createShotClassifier({ playerStyle, strokeSide, skillLevel }) {
  const isOnSide = (drill) => drill.strokeSide === strokeSide;
  const correctProbabilities = createDrillCorrector(playerStyle.drills.filter(isOnSide));
  const taughtTypes = listTaughtShots(playerStyle).filter(isOnSide).map((shot) => shot.shotType);
  const uncertainTypes = INDIRECT_SHOT_TYPES.filter((type) => !taughtTypes.includes(type));
  const learnedStroke = playerStyle.usualStrokes[strokeSide];
  let usualStroke = mergeStrokes(createDefaultStroke(skillLevel), learnedStroke);

  function applyDrills(ruleProbabilities, ruleType, { getSignature, rally }) {
    // The score and the pause determine a serve, so drill examples do not override one.
    if (!correctProbabilities || ruleType === 'serve') return ruleProbabilities;
    const probabilities = correctProbabilities(ruleProbabilities, getSignature());
    const isImpossibleServe = getMostProbableLabel(probabilities) === 'serve'
      && getServeOpportunity(rally) === 0;
    return isImpossibleServe ? ruleProbabilities : probabilities;
  }

  return (swing, drillType) => {
    const ruleProbabilities = getRuleProbabilities(swing.features, usualStroke, swing.rally);
    const ruleType = getMostProbableLabel(ruleProbabilities);
    const probabilities = applyDrills(ruleProbabilities, ruleType, swing);
    const type = getMostProbableLabel(probabilities);
    const confidenceFactor = uncertainTypes.includes(type) ? INDIRECT_CONFIDENCE_FACTOR : 1;
    const confidence = roundTo(confidenceFactor * probabilities[type], 2);
    const { backswingDegrees } = swing.features;
    if (isUsualStrokeSample({ type: drillType ?? type, backswingDegrees }, drillType)) {
      usualStroke = mergeStrokes(usualStroke, swing.features);
    }
    if (!drillType) return { type, confidence };
    return {
      type: drillType,
      confidence: Math.max(MIN_DRILL_CONFIDENCE, roundTo(probabilities[drillType], 2)),
      ruleType,
      isNamedUnaided: type === drillType && isConfidentSwing({ confidence }),
    };
  };
}

import { createDrillCorrector } from './drillCorrection.js';
import { getDriveReference, includesUsualDrives, updateDriveMean } from './driveReference.js';
import { getMostProbableLabel, moveProbability } from './probabilities.js';
import { getRuleProbabilities, getServeOpportunity } from './shotRules.js';

/** Above one half, so that a drill's swings are always confident swings of its type. */
const DRILL_WEIGHT = 0.6;

/**
 * Returns a function that names one session's swings on the side that sideStyle describes. Beside
 * type and confidence, it returns ruleType: the type that the rules alone would give.
 */
export function createShotClassifier({
  playerStyle, strokeSide, skillLevel, drillType,
}) {
  const drills = playerStyle.drills.filter((drill) => drill.strokeSide === strokeSide);
  const correctProbabilities = drillType ? null : createDrillCorrector(drills);
  let driveMean = playerStyle.usualStrokes[strokeSide];

  function applyDrills(ruleProbabilities, ruleType, { getSignature, rally }) {
    if (drillType) {
      return moveProbability(ruleProbabilities, { [drillType]: 1 }, () => DRILL_WEIGHT);
    }
    // The score and the pause say when a serve is due, and no resemblance to a drill overrules it.
    if (!correctProbabilities || ruleType === 'serve') return ruleProbabilities;
    const probabilities = correctProbabilities(ruleProbabilities, getSignature());
    const isImpossibleServe = getMostProbableLabel(probabilities) === 'serve'
      && getServeOpportunity(rally) === 0;
    return isImpossibleServe ? ruleProbabilities : probabilities;
  }

  return (swing) => {
    const driveReference = getDriveReference(driveMean, skillLevel);
    const ruleProbabilities = getRuleProbabilities(swing.features, driveReference, swing.rally);
    const ruleType = getMostProbableLabel(ruleProbabilities);
    const probabilities = applyDrills(ruleProbabilities, ruleType, swing);
    const type = getMostProbableLabel(probabilities);
    if (includesUsualDrives(drillType)) driveMean = updateDriveMean(driveMean, swing.features);
    return { type, ruleType, confidence: probabilities[type] };
  };
}

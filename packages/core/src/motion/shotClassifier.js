import { sum } from 'simple-statistics';
import { getDriveReference, updateDriveMean } from './driveReference.js';
import { trainPersonalClassifier } from './personalClassifier.js';
import { getRuleProbabilities } from './shotRules.js';

/** The player's own examples outvote the rules, which still lower confidence when they disagree. */
const PERSONAL_WEIGHT = 0.8;
/** Above one half, so that a drill's swings are always confident swings of its type. */
const DRILL_WEIGHT = 0.6;

/** Moves getShare(shotType) of each type's probability to the types of targetProbabilities. */
function moveProbability(probabilities, targetProbabilities, getShare) {
  const entries = Object.entries(probabilities);
  const moved = sum(entries.map(([shotType, probability]) => probability * getShare(shotType)));
  return Object.fromEntries(entries.map(([shotType, probability]) => [
    shotType,
    probability * (1 - getShare(shotType)) + moved * (targetProbabilities[shotType] ?? 0),
  ]));
}

/**
 * The personal classifier decides between the types that were drilled. It takes probability from
 * any other type only for a familiar swing, so drilling one type does not attract other shots.
 */
function blendProbabilities(ruleProbabilities, { probabilities, familiarity }) {
  return moveProbability(ruleProbabilities, probabilities, (shotType) => (
    PERSONAL_WEIGHT * (shotType in probabilities ? 1 : familiarity)
  ));
}

/** Returns the label with the highest probability; of equal ones, the first. */
export function getMostProbableLabel(probabilities) {
  return Object.keys(probabilities)
    .reduce((best, label) => (probabilities[label] > probabilities[best] ? label : best));
}

/** Returns a function that names one session's swings on the side that sideStyle describes. */
export function createShotClassifier({ sideStyle, skillLevel, drillType }) {
  const classifySignature = drillType ? null : trainPersonalClassifier(sideStyle.examples);
  let { driveMean } = sideStyle;

  function getProbabilities({ features, getSignature, rally }) {
    const driveReference = getDriveReference(driveMean, skillLevel);
    const ruleProbabilities = getRuleProbabilities(features, driveReference, rally);
    if (drillType) {
      return moveProbability(ruleProbabilities, { [drillType]: 1 }, () => DRILL_WEIGHT);
    }
    if (!classifySignature) return ruleProbabilities;
    const personal = classifySignature(getSignature());
    // In a match the score says who serves, and no resemblance to a drill overrules it.
    const isServeInQuestion = rally.isMyServe !== null
      && [ruleProbabilities, personal.probabilities].map(getMostProbableLabel).includes('serve');
    return isServeInQuestion ? ruleProbabilities : blendProbabilities(ruleProbabilities, personal);
  }

  return (swing) => {
    const probabilities = getProbabilities(swing);
    const type = getMostProbableLabel(probabilities);
    driveMean = updateDriveMean(driveMean, swing.features);
    return { type, confidence: probabilities[type] };
  };
}

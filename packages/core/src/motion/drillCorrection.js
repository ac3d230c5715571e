import { decodeInt8Base64 } from './int8Base64.js';
import { getSimilarity, trainPersonalClassifier } from './personalClassifier.js';
import { getMostProbableLabel, moveProbability } from './probabilities.js';

/** The share of a rule probability that drill examples can reassign. */
const PERSONAL_WEIGHT = 0.8;

/**
 * Returns a function that corrects the rules' probabilities for a swing's signature with the
 * drills of one side, or null when that side has none.
 */
export function createDrillCorrector(drills) {
  const signaturesByType = Object.fromEntries(
    drills.map(({ shotType, signatures }) => [shotType, signatures.map(decodeInt8Base64)]),
  );
  const ruleTypes = Object.fromEntries(drills.map((drill) => [drill.shotType, drill.ruleType]));
  const classifySignature = trainPersonalClassifier(signaturesByType);
  if (!classifySignature) return null;

  return (ruleProbabilities, signature) => {
    const drillProbabilities = classifySignature(signature);
    const nearestType = getMostProbableLabel(drillProbabilities);
    // Probability moves from every drilled type. Of the undrilled types it moves only from the
    // ruleType of nearestType, so that one drill does not reclassify unrelated shots.
    return moveProbability(ruleProbabilities, drillProbabilities, (shotType) => {
      if (shotType in drillProbabilities) return PERSONAL_WEIGHT;
      if (shotType !== ruleTypes[nearestType]) return 0;
      return PERSONAL_WEIGHT * getSimilarity(signature, signaturesByType[nearestType]);
    });
  };
}

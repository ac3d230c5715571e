import { decodeInt8Base64 } from './int8Base64.js';
import { getFamiliarity, trainPersonalClassifier } from './personalClassifier.js';
import { getMostProbableLabel, moveProbability } from './probabilities.js';

/** The player's own examples outvote the rules, which still lower confidence when they disagree. */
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
    // The drills decide between the drilled types. Of the other types, only the one that the rules
    // mistook a drill for gives way to it, so drilling one shot does not attract the rest.
    return moveProbability(ruleProbabilities, drillProbabilities, (shotType) => {
      if (shotType in drillProbabilities) return PERSONAL_WEIGHT;
      if (shotType !== ruleTypes[nearestType]) return 0;
      return PERSONAL_WEIGHT * getFamiliarity(signature, signaturesByType[nearestType]);
    });
  };
}

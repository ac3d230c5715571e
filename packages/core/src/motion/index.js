export { COACHED_MEASUREMENTS, isOverheadSwing, SWING_MEASUREMENTS } from './measurements.js';
export { selectExamples, trainPersonalClassifier } from './personalClassifier.js';
export {
  createPlayerStyle, derivePlayerStyle, getRacketHand, listTaughtShots,
} from './playerStyle.js';
export { getMostProbableLabel } from './probabilities.js';
export { VALUES_PER_SAMPLE } from './sampleBuffer.js';
export { createSignature, PHASE_EDGES_MS } from './signature.js';
export {
  convertVersion1Baselines, convertVersion1Style, createStyleContribution,
} from './styleContribution.js';
export { learningDataSchema, playerStyleSchema, styleContributionSchema } from './styleSchemas.js';
export { createSwingAnalyzer } from './swingAnalyzer.js';
export { getTargetZone, getZoneDistance, TOUCH_SHOT_TYPES } from './targetZones.js';
export { decodeWristPath, encodeWristPath } from './wristPath.js';

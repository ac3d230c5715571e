export { addExamples, trainPersonalClassifier } from './personalClassifier.js';
export {
  createPlayerStyle, learningDataSchema, playerStyleSchema, updatePlayerStyle,
} from './playerStyle.js';
export { getMostProbableLabel } from './probabilities.js';
export { VALUES_PER_SAMPLE } from './sampleBuffer.js';
export { createSignature, PHASE_EDGES_MS } from './signature.js';
export { createSwingAnalyzer } from './swingAnalyzer.js';
export { decodeWristPath, encodeWristPath, WRIST_PATH_CONTACT_INDEX } from './wristPath.js';

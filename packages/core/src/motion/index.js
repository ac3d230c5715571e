export { addExamples, trainPersonalClassifier } from './personalClassifier.js';
export {
  createPlayerStyle, learningDataSchema, playerStyleSchema, updatePlayerStyle,
} from './playerStyle.js';
export { VALUES_PER_SAMPLE } from './sampleBuffer.js';
export { getMostProbableLabel } from './shotClassifier.js';
export { createSignature } from './signature.js';
export { createSwingAnalyzer } from './swingAnalyzer.js';
export { decodeWristPath, encodeWristPath, WRIST_PATH_CONTACT_INDEX } from './wristPath.js';

import { analyzeRecording } from '../recordings/analyzeRecording.js';
import { measureMatches } from './matchReplay.js';
import { measurePersonalAccuracy } from './personalAccuracy.js';
import {
  measureDelay, measureDetection, measureFalseSwings, measureFirstSwings, measureInvariance,
  measureMix, measureSlowedRecall,
} from './swingMeasures.js';
import {
  addTimingFaults, clipToLowRange, flipCrown, halveSampleRate, mirrorWrist,
} from './transforms.js';

function addSwings(recordings) {
  return recordings.map((recording) => (
    { ...recording, swings: analyzeRecording(recording.samples) }
  ));
}

/** Returns every figure of dataset. Shares run from 0 to 1, and a figure without data is null. */
export function evaluateDataset(dataset) {
  const [squash, tennis, daily] = [dataset.squash, dataset.tennis, dataset.daily].map(addSwings);
  return {
    squash: {
      ...measureDetection(squash),
      threeQuarterSpeedRecall: measureSlowedRecall(squash, 0.75),
      halfSpeedRecall: measureSlowedRecall(squash, 0.5),
    },
    tennis: measureDetection(tennis),
    firstSwing: measureFirstSwings([...squash, ...tennis]),
    falseSwings: measureFalseSwings([...squash, ...tennis, ...daily]),
    invariance: {
      leftWrist: measureInvariance(squash, mirrorWrist),
      crownFlipped: measureInvariance(squash, flipCrown),
      halfRate: measureInvariance(squash, halveSampleRate),
      timingFaults: measureInvariance(squash, addTimingFaults),
      lowRange: measureInvariance(squash, clipToLowRange),
    },
    personalAccuracy: measurePersonalAccuracy(dataset.windows),
    delay: measureDelay([...squash, ...tennis]),
    mix: measureMix(squash),
    matches: measureMatches(dataset.matches),
  };
}

import { analyzeRecording } from '../recordings/analyzeRecording.js';
import { measureCoachAgreement } from './coachAgreement.js';
import { measureMatches } from './matchReplay.js';
import { measurePersonalAccuracy } from './personalAccuracy.js';
import { measureMix, measureRepeatedNames, measureSequences } from './shotMeasures.js';
import {
  countReversedRecordings, measureCoveredShare, measureDelay, measureDetection, measureFalseSwings,
  measureFirstSwings, measureInvariance, measureSlowedRecall,
} from './swingMeasures.js';
import {
  addTimingFaults, changeSpeed, clipToLowRange, flipCrown, halveSampleRate, mirrorWrist,
  moveInsideWrist,
} from './transforms.js';
import { measureWatchCost } from './watchCost.js';

function addSwings(recordings, analyzerOptions) {
  return recordings.map((recording) => (
    { ...recording, swings: analyzeRecording(recording.samples, analyzerOptions) }
  ));
}

function measureDailySwings(recordings, { speedFactor = 1, drillType = null }) {
  const scaledRecordings = recordings.map(({ samples, idleIntervals }) => ({
    samples: speedFactor === 1 ? samples : changeSpeed(samples, speedFactor),
    idleIntervals: idleIntervals.map((interval) => interval.map((timeMs) => timeMs / speedFactor)),
  }));
  return measureFalseSwings(addSwings(scaledRecordings, { drillType })).perHour;
}

/** Returns every figure of dataset. Shares run from 0 to 1, and a figure without data is null. */
export function evaluateDataset(dataset) {
  const [squash, tennis, badminton, tableTennis, daily] = [
    'squash', 'tennis', 'badminton', 'table-tennis', 'daily',
  ].map((subdirectory) => addSwings(dataset[subdirectory]));
  return {
    squash: {
      ...measureDetection(squash),
      threeQuarterSpeedRecall: measureSlowedRecall(squash, 0.75),
      halfSpeedRecall: measureSlowedRecall(squash, 0.5),
    },
    tennis: measureDetection(tennis),
    badminton: {
      ...measureDetection(badminton),
      coveredPlayers: measureCoveredShare(badminton),
      ...measureCoachAgreement(badminton),
    },
    tableTennis: {
      ...measureDetection(tableTennis),
      reversedRecordingCount: countReversedRecordings(tableTennis),
      ...measureRepeatedNames(tableTennis),
    },
    firstSwing: measureFirstSwings([...squash, ...tennis]),
    falseSwings: {
      ...measureFalseSwings([...squash, ...tennis, ...daily]),
      perHourInDrill: measureDailySwings(daily, { drillType: 'drop' }),
      perHourFaster: measureDailySwings(daily, { speedFactor: 1.2 }),
    },
    invariance: {
      leftWrist: measureInvariance(squash, mirrorWrist),
      crownFlipped: measureInvariance(squash, flipCrown),
      insideWrist: measureInvariance(squash, moveInsideWrist),
      insideWristKnownHand: measureInvariance(squash, moveInsideWrist, { isHandKnown: true }),
      halfRate: measureInvariance(squash, halveSampleRate),
      timingFaults: measureInvariance(squash, addTimingFaults),
      lowRange: measureInvariance(squash, clipToLowRange),
    },
    personalAccuracy: measurePersonalAccuracy(dataset.windows),
    delay: measureDelay([...squash, ...tennis]),
    watchCost: squash.length > 0 ? measureWatchCost(squash[0].samples) : null,
    mix: measureMix(squash),
    sequences: measureSequences(squash),
    matches: measureMatches(dataset.matches),
  };
}

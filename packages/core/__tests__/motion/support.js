import { chunk } from 'simple-statistics';
import { generateRecording } from '../../../../dev/syntheticRecordings/index.js';
import { readSensors } from '../../../../dev/syntheticRecordings/sensorModel.js';
import { createSwingAnalyzer, VALUES_PER_SAMPLE } from '../../src/index.js';
import { resampleWindow } from '../../src/motion/resample.js';
import { createSampleBuffer } from '../../src/motion/sampleBuffer.js';

export const DRIVE = { type: 'drive' };

/** A slow push with an open face, too gentle to start a rally. */
export const SOFT_DROP = { type: 'boast', speedFactor: 0.3 };

export function repeatShot(shot, count) {
  return Array(count).fill(shot);
}

export function analyzeSamples(samples, options) {
  const analyzer = createSwingAnalyzer(options);
  return [...analyzer.pushSamples(samples), ...analyzer.flushSamples()];
}

export function analyzeShots(shots, { seed, ...options } = {}) {
  return analyzeSamples(generateRecording({ seed, shots }).samples, options);
}

/** Returns a synthetic recording as one [timeMs, ax, ay, az, gx, gy, gz] for each sample. */
export function generateRows(shots) {
  const { samples, contactTimesMs } = generateRecording({ shots });
  return { rows: chunk(samples, VALUES_PER_SAMPLE), contactTimesMs };
}

export function createFilledBuffer(samples) {
  const buffer = createSampleBuffer(() => {});
  buffer.appendBatch(samples);
  return buffer;
}

export function createShotWindow(shot, transformSamples = (samples) => samples) {
  const { samples, contactTimesMs } = generateRecording({ shots: [shot] });
  return resampleWindow(createFilledBuffer(transformSamples(samples)), contactTimesMs[0]);
}

/** Returns the window of an arm whose pose in degrees is getPose(timeMs), around time 0. */
export function createArmWindow(getPose) {
  const timesMs = Array.from({ length: 200 }, (_, index) => index * 10 - 1500);
  const samples = timesMs.flatMap((timeMs) => [timeMs, ...readSensors(getPose, timeMs)]);
  return resampleWindow(createFilledBuffer(samples), 0);
}

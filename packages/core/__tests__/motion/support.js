import { chunk } from 'simple-statistics';
import { generateRecording } from '../../../../dev/syntheticRecordings/index.js';
import { readSensors } from '../../../../dev/syntheticRecordings/sensorModel.js';
import {
  createStyleContribution, createSwingAnalyzer, derivePlayerStyle, GRADING_VERSION,
  VALUES_PER_SAMPLE,
} from '../../src/index.js';
import { createMountingTracker } from '../../src/motion/mounting.js';
import { resampleWindow } from '../../src/motion/resample.js';
import { createSampleBuffer } from '../../src/motion/sampleBuffer.js';
import { measureSweep } from '../../src/motion/sweep.js';

export const DRIVE = { type: 'drive' };

/** Slow pushes with an open racket face, which the gate rates 'soft' and 'block'. */
export const SOFT_DROP = { type: 'boast', speedFactor: 0.34 };
export const BLOCKED_DROP = { type: 'boast', speedFactor: 0.295 };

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

/** Returns playerStyle after a session of shots. */
export function learnShots(shots, { playerStyle, drillType = null } = {}) {
  const swings = analyzeShots(shots, { seed: 7, playerStyle, drillType });
  const session = { swings, drillType, gradingVersion: GRADING_VERSION };
  return derivePlayerStyle([createStyleContribution(session)], playerStyle);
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

/** Returns 100 Hz samples, from startMs to endMs, of an arm whose pose is getPose(timeMs). */
export function generateArmSamples(getPose, [startMs, endMs]) {
  return Array.from({ length: (endMs - startMs) / 10 }, (_, index) => startMs + index * 10)
    .flatMap((timeMs) => [timeMs, ...readSensors(getPose, timeMs)]);
}

/** Returns the window around time 0 of an arm whose pose in degrees is getPose(timeMs). */
export function createArmWindow(getPose, transformSamples = (samples) => samples) {
  const samples = transformSamples(generateArmSamples(getPose, [-1500, 500]));
  return resampleWindow(createFilledBuffer(samples), 0);
}

/** Returns `{ motionWindow, orientation, sweep }`, as the detector derives them. */
export function createMotion(motionWindow) {
  const motion = createMountingTracker(0).alignToElbow(motionWindow);
  return { ...motion, sweep: measureSweep(motion.motionWindow) };
}

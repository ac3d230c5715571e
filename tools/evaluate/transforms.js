import { VALUES_PER_SAMPLE } from '@tinless/core';
import Chance from 'chance';
import { chunk } from 'simple-statistics';

const GRAVITY = 9.81;

/** The narrowest ranges that Wear OS allows: 4 g and 1000°/s. */
const LOW_RANGE_ACCELERATION = 4 * GRAVITY;
const LOW_RANGE_ROTATION = (1000 * Math.PI) / 180;

const MAX_JITTER_MS = 4;
const DROPPED_SAMPLE_PERCENT = 20;

/** The time constant with which the gravity estimate follows the accelerometer. */
const GRAVITY_TIME_CONSTANT_MS = 500;

/** Scales each sample's [timeMs, ax, ay, az, gx, gy, gz] by factors. */
function scaleColumns(samples, factors) {
  return samples.map((value, offset) => value * factors[offset % VALUES_PER_SAMPLE]);
}

export function mirrorWrist(samples) {
  return scaleColumns(samples, [1, -1, 1, 1, 1, -1, -1]);
}

export function flipCrown(samples) {
  return scaleColumns(samples, [1, -1, -1, 1, -1, -1, 1]);
}

export function moveInsideWrist(samples) {
  return scaleColumns(samples, [1, 1, -1, -1, 1, -1, -1]);
}

export function halveSampleRate(samples) {
  return samples.filter((_, offset) => Math.floor(offset / VALUES_PER_SAMPLE) % 2 === 0);
}

/** Moves each timestamp by up to MAX_JITTER_MS and drops samples at random, with a fixed seed. */
export function addTimingFaults(samples) {
  const chance = new Chance(1);
  return chunk(samples, VALUES_PER_SAMPLE)
    .filter(() => !chance.bool({ likelihood: DROPPED_SAMPLE_PERCENT }))
    .flatMap(([timeMs, ...values]) => (
      [timeMs + chance.floating({ min: -MAX_JITTER_MS, max: MAX_JITTER_MS }), ...values]
    ));
}

export function clipToLowRange(samples) {
  const limits = [
    Infinity, ...Array(3).fill(LOW_RANGE_ACCELERATION), ...Array(3).fill(LOW_RANGE_ROTATION),
  ];
  return samples.map((value, offset) => (
    Math.sign(value) * Math.min(Math.abs(value), limits[offset % VALUES_PER_SAMPLE])
  ));
}

/** One step of a complementary filter, which uses the accelerometer only below 2 g. */
function updateGravity([x, y, z], acceleration, [gx, gy, gz], intervalMs) {
  const seconds = intervalMs / 1000;
  const rotated = [
    x + (y * gz - z * gy) * seconds,
    y + (z * gx - x * gz) * seconds,
    z + (x * gy - y * gx) * seconds,
  ];
  const isQuiet = Math.hypot(...acceleration) < 2 * GRAVITY;
  const weight = isQuiet ? Math.min(1, intervalMs / GRAVITY_TIME_CONSTANT_MS) : 0;
  const blended = rotated.map((value, axis) => value + weight * (acceleration[axis] - value));
  const length = Math.hypot(...blended);
  return length > 0 ? blended.map((value) => (GRAVITY * value) / length) : [x, y, z];
}

/** Plays samples at speedFactor: rotation scales by it, the arm's acceleration by its square. */
export function changeSpeed(samples, speedFactor) {
  let gravity = [0, 0, GRAVITY];
  let previousTimeMs = samples[0] - GRAVITY_TIME_CONSTANT_MS;
  return chunk(samples, VALUES_PER_SAMPLE).flatMap(([timeMs, ax, ay, az, ...rotation]) => {
    const acceleration = [ax, ay, az];
    gravity = updateGravity(gravity, acceleration, rotation, timeMs - previousTimeMs);
    previousTimeMs = timeMs;
    return [
      timeMs / speedFactor,
      ...gravity.map((value, axis) => value + (acceleration[axis] - value) * speedFactor ** 2),
      ...rotation.map((rate) => rate * speedFactor),
    ];
  });
}

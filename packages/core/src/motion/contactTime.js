import { findSampleOffset, VALUES_PER_SAMPLE } from './sampleBuffer.js';

/** Ball contact makes the gyroscope ring for this long. */
export const CONTACT_RADIUS_MS = 100;

/** In (m/s²)² and (rad/s)². Every recorded shot exceeds both; half of all other peaks do not. */
const MIN_SQUARED_ACCELERATION = 18 ** 2;
const MIN_MEAN_SQUARED_RATE = 6 ** 2;

function getSquaredMagnitude(values, offset) {
  const x = values[offset];
  const y = values[offset + 1];
  const z = values[offset + 2];
  return x * x + y * y + z * z;
}

/**
 * Returns the time of contact for a peak in buffer, or null for a peak too gentle to examine.
 * It is the centroid of the squared rotation rate, which ringing and clipping hardly move.
 */
export function estimateContactTime(buffer, peakTimeMs) {
  const { values } = buffer;
  const firstOffset = findSampleOffset(buffer, peakTimeMs - CONTACT_RADIUS_MS) + VALUES_PER_SAMPLE;
  const lastOffset = findSampleOffset(buffer, peakTimeMs + CONTACT_RADIUS_MS);
  let isForceful = false;
  let sampleCount = 0;
  let squaredRateSum = 0;
  let weightedLagSum = 0;
  for (let offset = firstOffset; offset <= lastOffset; offset += VALUES_PER_SAMPLE) {
    const squaredRate = getSquaredMagnitude(values, offset + 4);
    sampleCount += 1;
    squaredRateSum += squaredRate;
    weightedLagSum += squaredRate * (values[offset] - peakTimeMs);
    isForceful ||= getSquaredMagnitude(values, offset + 1) > MIN_SQUARED_ACCELERATION;
  }
  const isSustained = squaredRateSum > MIN_MEAN_SQUARED_RATE * sampleCount;
  return isForceful && isSustained ? peakTimeMs + weightedLagSum / squaredRateSum : null;
}

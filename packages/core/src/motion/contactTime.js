import { findSampleOffset, VALUES_PER_SAMPLE } from './sampleBuffer.js';

/** Ball contact makes the gyroscope ring for this long. */
export const CONTACT_RADIUS_MS = 100;

/** In (m/s²)². The softest recorded shots exceed 2 g; turning the wrist to look at it does not. */
const MIN_SQUARED_ACCELERATION = 18 ** 2;

/** A recorded shot exceeds 5 rad/s for over a third of the samples around it; a spike does not. */
const SUSTAINED_SQUARED_RATE = 5 ** 2;
const MIN_SUSTAINED_SHARE = 1 / 3;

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
  let sustainedCount = 0;
  let squaredRateSum = 0;
  let weightedLagSum = 0;
  for (let offset = firstOffset; offset <= lastOffset; offset += VALUES_PER_SAMPLE) {
    const squaredRate = getSquaredMagnitude(values, offset + 4);
    if (squaredRate > SUSTAINED_SQUARED_RATE) sustainedCount += 1;
    squaredRateSum += squaredRate;
    weightedLagSum += squaredRate * (values[offset] - peakTimeMs);
    isForceful ||= getSquaredMagnitude(values, offset + 1) > MIN_SQUARED_ACCELERATION;
  }
  const sampleCount = (lastOffset - firstOffset) / VALUES_PER_SAMPLE + 1;
  const isSustained = sustainedCount > MIN_SUSTAINED_SHARE * sampleCount;
  return isForceful && isSustained ? peakTimeMs + weightedLagSum / squaredRateSum : null;
}

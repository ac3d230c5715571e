import { findSampleOffset, VALUES_PER_SAMPLE } from './sampleBuffer.js';

/** Ball contact makes the gyroscope ring for this long. */
export const CONTACT_RADIUS_MS = 100;

/** In (m/s²)². The softest recorded shots exceed 2 g; turning the wrist to look at it does not. */
const MIN_SQUARED_ACCELERATION = 18 ** 2;

/** In (rad/s)². A recorded shot sweeps faster than this in over a third of the nearby samples. */
const SUSTAINED_SQUARED_SWEEP_RATE = 3.5 ** 2;
const MIN_SUSTAINED_SHARE = 1 / 3;

function getSquaredAcceleration(values, sampleOffset) {
  const ax = values[sampleOffset + 1];
  const ay = values[sampleOffset + 2];
  const az = values[sampleOffset + 3];
  return ax * ax + ay * ay + az * az;
}

/**
 * Returns the centroid in ms of the squared rotation rate around peakTimeMs, which is insensitive
 * to ringing and clipping. Returns null when the acceleration or the sweep is too low for a swing.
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
    const gx = values[offset + 4];
    const gy = values[offset + 5];
    const gz = values[offset + 6];
    const squaredSweepRate = gy * gy + gz * gz;
    const squaredRate = gx * gx + squaredSweepRate;
    if (squaredSweepRate > SUSTAINED_SQUARED_SWEEP_RATE) sustainedCount += 1;
    squaredRateSum += squaredRate;
    weightedLagSum += squaredRate * (values[offset] - peakTimeMs);
    isForceful ||= getSquaredAcceleration(values, offset) > MIN_SQUARED_ACCELERATION;
  }
  const sampleCount = (lastOffset - firstOffset) / VALUES_PER_SAMPLE + 1;
  const isSustained = sustainedCount > MIN_SUSTAINED_SHARE * sampleCount;
  return isForceful && isSustained ? peakTimeMs + weightedLagSum / squaredRateSum : null;
}

import { VALUES_PER_SAMPLE } from './sampleBuffer.js';

/** In (rad/s)². 8 rad/s is half the peak of the slowest labelled stroke. */
const MIN_SQUARED_PEAK_RATE = 8 ** 2;

/** A peak is final once nothing has exceeded it for this long, which covers the follow-through. */
const PEAK_HOLD_MS = 400;

/** Half the 100 ms for which ball contact makes the gyroscope ring. */
const CENTROID_RADIUS_MS = 50;

function getSquaredRate(values, offset) {
  const gx = values[offset + 4];
  const gy = values[offset + 5];
  const gz = values[offset + 6];
  return gx * gx + gy * gy + gz * gz;
}

/** Ringing and clipping move the highest sample, but hardly move the centroid around it. */
function getCentroidTimeMs({ values, length }, peakTimeMs) {
  let weightSum = 0;
  let weightedLagSum = 0;
  for (let offset = length - VALUES_PER_SAMPLE; offset >= 0; offset -= VALUES_PER_SAMPLE) {
    const lagMs = values[offset] - peakTimeMs;
    if (lagMs < -CENTROID_RADIUS_MS) break;
    if (lagMs <= CENTROID_RADIUS_MS) {
      const weight = getSquaredRate(values, offset);
      weightSum += weight;
      weightedLagSum += weight * lagMs;
    }
  }
  return peakTimeMs + weightedLagSum / weightSum;
}

/** Returns a finder of the times at which the rotation rate in buffer peaks. */
export function createPeakFinder(buffer) {
  const { values } = buffer;
  let peakSquaredRate = MIN_SQUARED_PEAK_RATE;
  let peakDeadlineMs = Infinity;

  /** Returns the time of the peak that is still being held, in a list of zero or one. */
  function flushPeaks() {
    if (peakDeadlineMs === Infinity) return [];
    const peakTimeMs = getCentroidTimeMs(buffer, peakDeadlineMs - PEAK_HOLD_MS);
    peakSquaredRate = MIN_SQUARED_PEAK_RATE;
    peakDeadlineMs = Infinity;
    return [peakTimeMs];
  }

  /** Scans buffer from startOffset to its end, and returns the times of the peaks made final. */
  function findPeaks(startOffset) {
    const peakTimesMs = [];
    const { length } = buffer;
    for (let offset = startOffset; offset < length; offset += VALUES_PER_SAMPLE) {
      const timeMs = values[offset];
      if (timeMs >= peakDeadlineMs) peakTimesMs.push(...flushPeaks());
      const squaredRate = getSquaredRate(values, offset);
      if (squaredRate > peakSquaredRate) {
        peakSquaredRate = squaredRate;
        peakDeadlineMs = timeMs + PEAK_HOLD_MS;
      }
    }
    return peakTimesMs;
  }

  return { findPeaks, flushPeaks };
}

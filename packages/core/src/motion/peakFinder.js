import { CONTACT_RADIUS_MS } from './contactTime.js';
import { TRAIL_MS } from './frames.js';

/** A peak is final after this interval with no higher rate. Its window is then in the buffer. */
const PEAK_HOLD_MS = CONTACT_RADIUS_MS + TRAIL_MS;

/** Returns a finder of the times at which the rotation rate peaks. */
export function createPeakFinder() {
  // Only the last peak can still be exceeded.
  const peakTimesMs = [];
  let lastPeakSquaredRate = 0;

  return {
    addSample(timeMs, squaredRate) {
      const isHeld = peakTimesMs.length > 0
        && timeMs - peakTimesMs[peakTimesMs.length - 1] < PEAK_HOLD_MS;
      if (isHeld && squaredRate <= lastPeakSquaredRate) return;
      if (isHeld) peakTimesMs.pop();
      peakTimesMs.push(timeMs);
      lastPeakSquaredRate = squaredRate;
    },
    hasFinalPeak: (nowMs) => peakTimesMs.length > 0 && nowMs - peakTimesMs[0] >= PEAK_HOLD_MS,
    takePeakTimeMs: () => peakTimesMs.shift(),
  };
}

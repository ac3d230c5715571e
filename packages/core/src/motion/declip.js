import { getFrameIndex } from './frames.js';

/** Just under 1000°/s, the narrowest gyroscope range that Wear OS allows, in rad/s. */
const MIN_CLIP_LEVEL = 16.5;
/** In rad/s. Consecutive rates above MIN_CLIP_LEVEL that differ by less are clipped. */
const CLIP_TOLERANCE = 0.001;

const SEARCH_RANGE = [getFrameIndex(-160), getFrameIndex(120)];

/** The slope into a clipped run is taken over 20 ms, one sample interval at 50 Hz. */
const SLOPE_FRAME_COUNT = 2;
/** Recorded swings rarely exceed twice the narrowest range. */
const MAX_EXCESS_RATIO = 1;
/** Compensates for contact ending a run early. Chosen on recordings clipped at 1000°/s. */
const EXCESS_GAIN = 2;

function countEqualFrames(rates, startIndex) {
  let endIndex = startIndex + 1;
  while (Math.abs(rates[endIndex] - rates[startIndex]) < CLIP_TOLERANCE) endIndex += 1;
  return endIndex - startIndex;
}

/** Returns rates with each clipped run replaced by a parabola that continues its entry slope. */
function restoreClippedRuns(rates) {
  const restoredRates = rates.slice();
  let startIndex = SEARCH_RANGE[0];
  while (startIndex < SEARCH_RANGE[1]) {
    const level = rates[startIndex];
    const isInRange = level > -MIN_CLIP_LEVEL && level < MIN_CLIP_LEVEL;
    const frameCount = isInRange ? 1 : countEqualFrames(rates, startIndex);

    if (frameCount > 1) {
      const slopeRatio = Math.max(0, 1 - rates[startIndex - SLOPE_FRAME_COUNT] / level)
        / SLOPE_FRAME_COUNT;
      for (let step = 1; step <= frameCount; step += 1) {
        const excessRatio = EXCESS_GAIN * slopeRatio * step * (1 - step / (frameCount + 1));
        restoredRates[startIndex + step - 1] *= 1 + Math.min(excessRatio, MAX_EXCESS_RATIO);
      }
    }
    startIndex += frameCount;
  }
  return restoredRates;
}

/** Returns motionWindow with an estimate of the rotation that exceeded the gyroscope's range. */
export function declipWindow(motionWindow) {
  return {
    ...motionWindow,
    gx: restoreClippedRuns(motionWindow.gx),
    gy: restoreClippedRuns(motionWindow.gy),
    gz: restoreClippedRuns(motionWindow.gz),
  };
}

import {
  CONTACT_INDEX, createFrameValues, FRAME_DURATIONS_SECONDS, getFrameIndex, ROTATION_RANGE,
} from './frames.js';
import {
  DEGREES_PER_RADIAN, getRangeDotProduct, getRangeMaximum, getRangeMean, getRangeSum,
} from './signal.js';

/* Sweep is the rotation of the forearm's direction, as opposed to its roll about its own axis. */

/** An 80 ms mean, which suppresses the ringing after ball contact. */
const PEAK_FRAME_COUNT = 8;
const PEAK_START_RANGE = [getFrameIndex(-160), CONTACT_INDEX];

/** Early enough to include the previous half cycle of an arm swung while running or waving. */
const BACKSWING_START_INDEX = getFrameIndex(-800);
/** The forward swing starts this long before contact in long and in typical recorded strokes. */
const BACKSWING_END_RANGE = [getFrameIndex(-560), getFrameIndex(-240)];

/** Includes the loop at the top of the backswing, so a stop there shortens the arc. */
const DOWNSWING_RANGE = [getFrameIndex(-300), CONTACT_INDEX];

function getPeakRate(rates) {
  const [startIndex, endIndex] = PEAK_START_RANGE;
  let sum = getRangeSum(rates, startIndex, startIndex + PEAK_FRAME_COUNT);
  let peakSum = sum;
  for (let index = startIndex; index < endIndex; index += 1) {
    sum += rates[index + PEAK_FRAME_COUNT] - rates[index];
    if (sum > peakSum) peakSum = sum;
  }
  return peakSum / PEAK_FRAME_COUNT;
}

/** Returns the frame in BACKSWING_END_RANGE from which the sweep keeps its direction at contact. */
function findBackswingEndIndex({ gy, gz }, { meanGy, meanGz }) {
  let index = BACKSWING_END_RANGE[1];
  while (index > BACKSWING_END_RANGE[0] && gy[index] * meanGy + gz[index] * meanGz > 0) index -= 1;
  return index;
}

/**
 * Returns downswingDegrees and, in rad/s: rates for each frame, their peakRate near contact, their
 * maximum before the forward swing as backswingRate, and meanGy and meanGz over ROTATION_RANGE.
 */
export function measureSweep(motionWindow) {
  const { gy, gz } = motionWindow;
  const rates = createFrameValues();
  for (let index = BACKSWING_START_INDEX; index < CONTACT_INDEX + PEAK_FRAME_COUNT; index += 1) {
    rates[index] = Math.hypot(gy[index], gz[index]);
  }
  const meanGy = getRangeMean(gy, ...ROTATION_RANGE);
  const meanGz = getRangeMean(gz, ...ROTATION_RANGE);
  const backswingEndIndex = findBackswingEndIndex(motionWindow, { meanGy, meanGz });
  return {
    rates,
    meanGy,
    meanGz,
    peakRate: getPeakRate(rates),
    backswingRate: getRangeMaximum(rates, BACKSWING_START_INDEX, backswingEndIndex),
    downswingDegrees: DEGREES_PER_RADIAN
      * getRangeDotProduct(rates, FRAME_DURATIONS_SECONDS, ...DOWNSWING_RANGE),
  };
}

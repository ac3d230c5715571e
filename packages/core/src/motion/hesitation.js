import { getFrameIndex, SWING_START_INDEX } from './frames.js';

/** In recorded swings the ringing of ball contact starts no earlier than this. */
const END_INDEX = getFrameIndex(-20);

/** In rad/s. The lowest divisor, since noise from footwork does not scale with peakRate. */
const MIN_REFERENCE_RATE = 12;

/** Returns the total by which sweepRates recover after falling, over a range of frames. */
function getRegainedRate(sweepRates, startIndex, endIndex) {
  let highestRate = 0;
  let previousRate = 0;
  let regainedRate = 0;
  for (let index = startIndex + 1; index < endIndex; index += 1) {
    // A mean of two frames gives similar results for 100 Hz and 50 Hz input.
    const rate = (sweepRates[index - 1] + sweepRates[index]) / 2;
    if (rate > previousRate) regainedRate += Math.min(rate, highestRate) - previousRate;
    if (rate > highestRate) highestRate = rate;
    previousRate = rate;
  }
  return regainedRate;
}

function findLocalMinimumIndex(values, startIndex) {
  let index = startIndex;
  while (values[index + 1] < values[index]) index += 1;
  while (values[index - 1] < values[index]) index -= 1;
  return index;
}

/**
 * Returns the sweep rate lost and then regained before contact, as a share of peakRate.
 * Slowing around topIndex, the top of the backswing, is part of every swing and does not count.
 */
export function getHesitation({ rates: sweepRates, peakRate }, topIndex) {
  const slowestIndex = findLocalMinimumIndex(sweepRates, topIndex);
  const regainedRate = getRegainedRate(sweepRates, SWING_START_INDEX, slowestIndex)
    + getRegainedRate(sweepRates, slowestIndex, END_INDEX);
  return regainedRate / Math.max(peakRate, MIN_REFERENCE_RATE);
}

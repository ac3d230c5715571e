import { ROTATION_RANGE } from './frames.js';
import { getOverheadWeight } from './measurements.js';
import { getRangeMean } from './signal.js';

/** Relative to horizontalSweepRate. Beginners roll the forearm little, and in either direction. */
const SIDE_ROLL_WEIGHT = 0.3;
const PALM_LEADING_WEIGHT = 0.85;
/** In rad/s. An overhead has no horizontal sweep, and most overheads are forehands. */
const OVERHEAD_FOREHAND_BIAS = 6;

/** A right-hander's forehand sweeps anticlockwise from above, leads with the palm and pronates. */
export function getStrokeSide({ gx, gy }, { horizontalSweepRate, peakElevationDegrees }) {
  const forehandRate = horizontalSweepRate
    - PALM_LEADING_WEIGHT * getRangeMean(gy, ...ROTATION_RANGE)
    + SIDE_ROLL_WEIGHT * getRangeMean(gx, ...ROTATION_RANGE)
    + OVERHEAD_FOREHAND_BIAS * getOverheadWeight(peakElevationDegrees);
  return forehandRate > 0 ? 'forehand' : 'backhand';
}

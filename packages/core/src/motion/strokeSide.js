import { ROTATION_RANGE } from './frames.js';
import { getOverheadWeight } from './measurements.js';
import { getRangeMean } from './signal.js';

/** Relative to horizontalSweepRate. Beginners roll the forearm little, and in either direction. */
const SIDE_ROLL_WEIGHT = 0.3;
const PALM_LEADING_WEIGHT = 0.85;
/** Added to PALM_LEADING_WEIGHT for an overhead, which has no horizontal sweep. */
const OVERHEAD_PALM_LEADING_WEIGHT = 1;

/** A right-hander's forehand sweeps anticlockwise from above, leads with the palm and pronates. */
export function getStrokeSide({ gx, gy }, { horizontalSweepRate, peakElevationDegrees }) {
  const palmLeadingWeight = PALM_LEADING_WEIGHT
    + OVERHEAD_PALM_LEADING_WEIGHT * getOverheadWeight(peakElevationDegrees);
  const forehandRate = horizontalSweepRate
    - palmLeadingWeight * getRangeMean(gy, ...ROTATION_RANGE)
    + SIDE_ROLL_WEIGHT * getRangeMean(gx, ...ROTATION_RANGE);
  return forehandRate > 0 ? 'forehand' : 'backhand';
}

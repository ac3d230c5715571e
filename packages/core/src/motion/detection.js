import { FRAME_SECONDS, getFrameIndex } from './resample.js';
import { getRangeMean, getRangeSum } from './signal.js';

const CENTRIPETAL_RANGE = [getFrameIndex(-200), getFrameIndex(110)];
const ROTATION_RANGE = [getFrameIndex(-120), getFrameIndex(130)];

/** Above nearly every daily movement, and below nearly every labelled stroke. */
const MIN_FULL_SWING_STRENGTH = 42;
/** Above most arm movement between the shots of a rally. */
const MIN_SOFT_SWING_STRENGTH = 30;
/** Three exchanges of a rally. */
const RALLY_TIMEOUT_MS = 10000;
/** Labelled strokes are never closer than 1 s, and the arm's recovery peaks before this. */
const MIN_SWING_INTERVAL_MS = 700;

export const NO_SWINGS = { lastSwingMs: -Infinity, lastFullSwingMs: -Infinity };

/** Returns mean centripetal acceleration in m/s² times net rotation in radians. */
function getSwingStrength({
  ax, gx, gy, gz,
}) {
  const rateSums = [gx, gy, gz].map((rates) => getRangeSum(rates, ...ROTATION_RANGE));
  return getRangeMean(ax, ...CENTRIPETAL_RANGE) * Math.hypot(...rateSums) * FRAME_SECONDS;
}

/** Returns history with the swing at timeMs added, or null when motionWindow holds no swing. */
export function detectSwing(motionWindow, timeMs, history) {
  const isMeasured = motionWindow.startIndex < getFrameIndex(-200)
    && motionWindow.endIndex > getFrameIndex(0);
  if (!isMeasured || Math.abs(timeMs - history.lastSwingMs) < MIN_SWING_INTERVAL_MS) return null;
  const strength = getSwingStrength(motionWindow);
  if (strength >= MIN_FULL_SWING_STRENGTH) return { lastSwingMs: timeMs, lastFullSwingMs: timeMs };
  const isInRally = Math.abs(timeMs - history.lastFullSwingMs) < RALLY_TIMEOUT_MS;
  if (!isInRally || strength < MIN_SOFT_SWING_STRENGTH) return null;
  return { ...history, lastSwingMs: timeMs };
}

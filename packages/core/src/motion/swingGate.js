import { CONTACT_INDEX, getFrameIndex, ROTATION_RANGE } from './frames.js';
import { getOverheadWeight } from './measurements.js';
import { GRAVITY, GRAVITY_END_INDEX } from './orientation.js';
import { clamp, getRamp, getRangeMean } from './signal.js';

/**
 * Running, jumping and hammering flex the elbow in a vertical plane, so that rotation has no
 * weight. Horizontal and overhead sweep have a weight of 1.
 */
const ROLL_WEIGHT = 0.8;
const PALM_SWEEP_WEIGHT = 0.5;

/** Peak rotation over backswingRate, for factors 0 and 1. It is near 1 in cyclic arm motion. */
const PEAK_RATIO_RAMP = [1, 2];
/** In rad/s. An arm that is raised from rest has a lower backswingRate than any stroke. */
const MIN_BACKSWING_RATE = 1.5;
/** Lets a fast stroke pass with no backswing, such as a volley from a racket held ready. */
const NO_BACKSWING_FACTOR = 0.25;

/** Recorded daily activity stays under this, and nearly all labelled squash strokes exceed it. */
const MIN_FULL_STRENGTH = 42;
/** Recorded daily activity reaches this about ten times an hour, in isolated movements. */
const MIN_SOFT_STRENGTH = 22;
/** In m/s². A block passes when strength * (1 + impact / this) reaches MIN_SOFT_STRENGTH. */
const DOUBLING_IMPACT = 50;

const IMPACT_RANGE = [getFrameIndex(-60), getFrameIndex(100)];
/** Impact is measured at 50 Hz and within 4 g, the lowest rate and range of any watch. */
const IMPACT_FRAME_STRIDE = 2;
const MAX_IMPACT_ACCELERATION = 4 * GRAVITY;

/** After a gap that ends later than this frame, weak motion may be a lost swing's recovery. */
const RECOVERY_START_INDEX = getFrameIndex(-600);
const MIN_STRENGTH_AFTER_GAP = 70;

/** In rad/s, the resolution of a watch gyroscope. */
const STUCK_RATE_TOLERANCE = 0.001;

/** Returns the weighted sum, in rad/s, of the rotations that are typical of a racket stroke. */
function getStrokeRate(orientation, { meanGy, meanGz }, rollRate) {
  return Math.abs(orientation.horizontalSweepRate)
    + getOverheadWeight(orientation.peakElevationDegrees) * Math.hypot(meanGy, meanGz)
    + ROLL_WEIGHT * rollRate
    + PALM_SWEEP_WEIGHT * Math.abs(meanGy);
}

/** Returns 1 for a backswing followed by a faster forward swing, and less for other motion. */
function getBackswingFactor({ peakRate, backswingRate }, rollRate) {
  return backswingRate < MIN_BACKSWING_RATE
    ? Math.max(NO_BACKSWING_FACTOR, backswingRate / MIN_BACKSWING_RATE)
    : getRamp(Math.hypot(peakRate, rollRate) / backswingRate, ...PEAK_RATIO_RAMP);
}

function getSecondDifference(accelerations, index) {
  const limit = MAX_IMPACT_ACCELERATION;
  return clamp(accelerations[index - IMPACT_FRAME_STRIDE], -limit, limit)
    - 2 * clamp(accelerations[index], -limit, limit)
    + clamp(accelerations[index + IMPACT_FRAME_STRIDE], -limit, limit);
}

/** Returns the accelerometer's ringing around contact: its mean second difference in m/s². */
function getImpact({
  ax, ay, az, endIndex,
}) {
  const lastIndex = Math.min(IMPACT_RANGE[1], endIndex - IMPACT_FRAME_STRIDE) - 1;
  let sum = 0;
  for (let index = IMPACT_RANGE[0]; index <= lastIndex; index += 1) {
    sum += Math.hypot(
      getSecondDifference(ax, index),
      getSecondDifference(ay, index),
      getSecondDifference(az, index),
    );
  }
  return sum / (IMPACT_RANGE[1] - IMPACT_RANGE[0]);
}

/** Returns false when the downswing falls in a gap, or the gyroscope repeats one reading. */
function isDownswingMeasured({
  gx, gy, gz, startIndex, endIndex,
}) {
  const isStuck = [gx, gy, gz].every((rates) => (
    Math.abs(rates[CONTACT_INDEX] - rates[ROTATION_RANGE[0]]) < STUCK_RATE_TOLERANCE
  ));
  return startIndex < GRAVITY_END_INDEX && endIndex > CONTACT_INDEX && !isStuck;
}

/** Returns 'full', 'soft', 'block' (little swing, but the impact of a ball) or 'none'. */
export function getSwingKind({ motionWindow, orientation }, sweep) {
  if (!isDownswingMeasured(motionWindow)) return 'none';

  const rollRate = Math.abs(getRangeMean(motionWindow.gx, ...ROTATION_RANGE));
  const strength = getStrokeRate(orientation, sweep, rollRate)
    * Math.sqrt(Math.max(0, orientation.centripetalAcceleration))
    * getBackswingFactor(sweep, rollRate);
  const followsGap = motionWindow.startIndex > RECOVERY_START_INDEX;
  if (followsGap && strength < MIN_STRENGTH_AFTER_GAP) return 'none';
  if (strength >= MIN_FULL_STRENGTH) return 'full';
  if (strength >= MIN_SOFT_STRENGTH) return 'soft';
  const impactFactor = 1 + getImpact(motionWindow) / DOUBLING_IMPACT;
  return strength * impactFactor >= MIN_SOFT_STRENGTH ? 'block' : 'none';
}

import { CONTACT_INDEX, getFrameIndex } from './frames.js';
import { GRAVITY, GRAVITY_END_INDEX, ROTATION_RANGE } from './orientation.js';
import { clamp, getRangeMean } from './signal.js';
import { getDotProduct } from './vectors.js';

/** Where each signal is strongest in recorded swings. */
const CENTRIPETAL_RANGE = [getFrameIndex(-130), getFrameIndex(70)];
const IMPACT_RANGE = [getFrameIndex(-60), getFrameIndex(100)];

/** Gentle motion this soon after a gap may be the recovery from a swing lost in it. */
const RECOVERY_START_INDEX = getFrameIndex(-600);

/** In rad/s, the resolution of a watch gyroscope. */
const STUCK_RATE_TOLERANCE = 0.001;

/** Running and jumping swing the arm in a vertical plane; a stroke also sweeps round or rolls. */
const VERTICAL_SWEEP_WEIGHT = 1 / 3;

/** Impact is measured at 50 Hz and within 4 g, so that every watch measures it alike. */
const IMPACT_FRAME_STRIDE = 2;
const MAX_IMPACT_ACCELERATION = 4 * GRAVITY;

/**
 * A gate passes when strength * (1 + impact / doublingImpact) reaches minStrength. The full gate
 * lies between recorded daily movement (nearly all under 45) and the weakest tennis strokes (54).
 * The soft gate applies only in a rally, where an impact is very likely the ball, and lies above
 * most recorded turns of the body between shots.
 */
const FULL_SWING_GATE = { minStrength: 50, doublingImpact: 50 };
const SOFT_SWING_GATE = { minStrength: 38, doublingImpact: 20 };

/** Returns the mean acceleration towards the elbow in m/s², without gravity. */
function getCentripetalAcceleration({ ax }, { forearmDirections, up }) {
  const [startIndex, endIndex] = CENTRIPETAL_RANGE;
  let sum = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    sum += ax[index] + GRAVITY * getDotProduct(forearmDirections[index], up);
  }
  return Math.max(0, sum / (endIndex - startIndex));
}

/** Returns the forearm's roll and sweep rates times the root of its centripetal acceleration. */
function getStrength(motionWindow, orientation) {
  const [rollRate, ...sweepRates] = [motionWindow.gx, motionWindow.gy, motionWindow.gz]
    .map((rates) => getRangeMean(rates, ...ROTATION_RANGE));
  const sweepRate = VERTICAL_SWEEP_WEIGHT * Math.hypot(...sweepRates)
    + (1 - VERTICAL_SWEEP_WEIGHT) * Math.abs(orientation.horizontalSweepRate);
  return (Math.abs(rollRate) + sweepRate)
    * Math.sqrt(getCentripetalAcceleration(motionWindow, orientation));
}

function getSecondDifference(accelerations, index) {
  const limit = MAX_IMPACT_ACCELERATION;
  return clamp(accelerations[index - IMPACT_FRAME_STRIDE], -limit, limit)
    - 2 * clamp(accelerations[index], -limit, limit)
    + clamp(accelerations[index + IMPACT_FRAME_STRIDE], -limit, limit);
}

/** Returns how hard the accelerometer rings around contact: its mean second difference in m/s². */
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

/** Returns false when the downswing falls in a gap, or the gyroscope is stuck on one reading. */
function isDownswingMeasured({
  gx, gy, gz, startIndex, endIndex,
}) {
  const isStuck = [gx, gy, gz].every((rates) => (
    Math.abs(rates[CONTACT_INDEX] - rates[ROTATION_RANGE[0]]) < STUCK_RATE_TOLERANCE
  ));
  return startIndex < GRAVITY_END_INDEX && endIndex > CONTACT_INDEX && !isStuck;
}

/** Returns 'full', 'soft' (a swing only during a rally) or 'none'. */
export function getSwingKind(motionWindow, orientation) {
  if (!isDownswingMeasured(motionWindow)) return 'none';

  const strength = getStrength(motionWindow, orientation);
  if (strength >= FULL_SWING_GATE.minStrength) return 'full';
  const impact = getImpact(motionWindow);
  const passesGate = (gate) => strength * (1 + impact / gate.doublingImpact) >= gate.minStrength;
  if (passesGate(FULL_SWING_GATE)) return 'full';
  const followsGap = motionWindow.startIndex > RECOVERY_START_INDEX;
  return passesGate(SOFT_SWING_GATE) && !followsGap ? 'soft' : 'none';
}

import { isOverheadSwing } from '../motion/measurements.js';
import { getTargetZone, MIN_BASELINE_SWING_COUNT } from '../motion/targetZones.js';

/** Each fault, by tip code: its measurement, and the bound of the target zone that it violates. */
export const FAULT_BY_CODE = {
  longFollowThrough: { measurement: 'followThroughDegrees', bound: 'max' },
  backswing: { measurement: 'backswingDegrees', bound: 'min' },
  followThrough: { measurement: 'followThroughDegrees', bound: 'min' },
  smoothness: { measurement: 'hesitationPercent', bound: 'max' },
  rotation: { measurement: 'faceRotationDegrees', bound: 'min' },
  tooFast: { measurement: 'peakSpeed', bound: 'max' },
  tooSlow: { measurement: 'peakSpeed', bound: 'min' },
};

export const FAULT_CODES = Object.keys(FAULT_BY_CODE);

export function isSpeedFault(code) {
  return FAULT_BY_CODE[code].measurement === 'peakSpeed';
}

/**
 * Returns the zone bound beyond which swing has the fault, or null when the fault does not apply.
 * Speed is coached only against the player's own baseline, never against a level's default.
 */
export function getFaultLimit(swing, code, { skillLevel, baselines }) {
  const { measurement, bound } = FAULT_BY_CODE[code];
  const baseline = baselines.find(({ shotType }) => shotType === swing.type);
  const hasBaseline = baseline?.n >= MIN_BASELINE_SWING_COUNT;
  if (swing[measurement] === null || (isSpeedFault(code) && !hasBaseline)) return null;
  return getTargetZone({
    measurement, shotType: swing.type, skillLevel, baseline, isOverhead: isOverheadSwing(swing),
  })[bound];
}

/** Returns whether swing has the fault of code. player is `{ skillLevel, baselines }`. */
export function hasFault(swing, code, player) {
  const { measurement, bound } = FAULT_BY_CODE[code];
  const limit = getFaultLimit(swing, code, player);
  if (limit === null) return false;
  return bound === 'min' ? swing[measurement] < limit : swing[measurement] > limit;
}

export function listFaultySwings(swings, code, player) {
  return swings.filter((swing) => hasFault(swing, code, player));
}

/** Returns the number of faultySwings with a grade below green. */
export function countPenalizedSwings(faultySwings) {
  return faultySwings.filter((swing) => swing.grade !== 'green').length;
}

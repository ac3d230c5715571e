import { getGrade } from '../grades.js';
import { getRamp } from './signal.js';

export const MIN_BASELINE_SWING_COUNT = 20;

/**
 * An intermediate player's targets. Those of the common shots are close to the recorded club
 * player's medians, and the others scale the drive's by how each shot is coached.
 */
const SHOT_TARGETS = {
  serve: { speed: 80, followThroughDegrees: 130 },
  drive: { speed: 80, followThroughDegrees: 90 },
  crossCourt: { speed: 85, followThroughDegrees: 95 },
  boast: { speed: 70, followThroughDegrees: 70 },
  drop: { speed: 32, followThroughDegrees: 40 },
  lob: { speed: 42, followThroughDegrees: 80 },
  volley: { speed: 65, followThroughDegrees: 70 },
  kill: { speed: 100, followThroughDegrees: 80 },
};

/** These are not better for being faster, so only these can be overhit. */
export const TOUCH_SHOT_TYPES = ['boast', 'drop', 'lob'];

/** Factors on the intermediate targets, and the hesitation at which smoothness scores 0. */
const LEVEL_TARGETS = {
  beginner: { speedFactor: 0.75, followThroughFactor: 0.8, maxHesitation: 0.35 },
  intermediate: { speedFactor: 1, followThroughFactor: 1, maxHesitation: 0.25 },
  advanced: { speedFactor: 1.2, followThroughFactor: 1.15, maxHesitation: 0.18 },
};

const COMPONENT_WEIGHTS = { smoothness: 0.3, speed: 0.3, followThrough: 0.4 };

/** Ratios to a target that score 0 and 100. Meeting the target scores 80, the lowest green. */
const TARGET_RATIO_RAMP = [0.2, 1.2];
/** A touch shot's relative distance from its reference speed that scores 0 and 100. */
const TOUCH_DEVIATION_RAMP = [0.75, 0.05];

export function getDefaultSpeed(shotType, skillLevel) {
  return SHOT_TARGETS[shotType].speed * LEVEL_TARGETS[skillLevel].speedFactor;
}

/** Returns, in km/h, baseline.meanSpeed once baseline.n reaches 20, else skillLevel's default. */
export function getReferenceSpeed({ baseline, shotType, skillLevel }) {
  const isUsable = baseline?.n >= MIN_BASELINE_SWING_COUNT && baseline.meanSpeed > 0;
  return isUsable ? baseline.meanSpeed : getDefaultSpeed(shotType, skillLevel);
}

/** Returns the `{ min, max }` of measurement that counts as good technique. Either may be null. */
export function getTargetZone({
  measurement, shotType, skillLevel, baseline,
}) {
  const { followThroughFactor, maxHesitation } = LEVEL_TARGETS[skillLevel];
  const referenceSpeed = getReferenceSpeed({ baseline, shotType, skillLevel });
  const isTouchShot = TOUCH_SHOT_TYPES.includes(shotType);
  const isCompact = isTouchShot || shotType === 'volley';
  return {
    peakSpeed: {
      min: Math.round(0.8 * referenceSpeed),
      max: isTouchShot ? Math.round(1.3 * referenceSpeed) : null,
    },
    followThroughDegrees: {
      min: Math.round(0.8 * SHOT_TARGETS[shotType].followThroughDegrees * followThroughFactor),
      max: shotType === 'serve' || shotType === 'volley' ? null : 140,
    },
    backswingDegrees: { min: isCompact ? 30 : 90, max: null },
    faceRotationDegrees: { min: isCompact ? null : 80, max: null },
    hesitationPercent: { min: null, max: Math.round(20 * maxHesitation) },
  }[measurement];
}

/** Returns a swing's score, its three components (integers from 0 to 100) and its grade. */
export function gradeSwing(features, { baseline, shotType, skillLevel }) {
  const shotTarget = SHOT_TARGETS[shotType];
  const levelTarget = LEVEL_TARGETS[skillLevel];

  const smoothness = getRamp(features.hesitationPercent / 100, levelTarget.maxHesitation, 0);

  const speedRatio = features.peakSpeed / getReferenceSpeed({ baseline, shotType, skillLevel });
  const speed = TOUCH_SHOT_TYPES.includes(shotType)
    ? getRamp(Math.abs(speedRatio - 1), ...TOUCH_DEVIATION_RAMP)
    : getRamp(speedRatio, ...TARGET_RATIO_RAMP);

  const targetDegrees = shotTarget.followThroughDegrees * levelTarget.followThroughFactor;
  // A follow-through lost in a sensor gap neither raises nor lowers the score.
  const followThrough = features.followThroughDegrees !== null
    ? getRamp(features.followThroughDegrees / targetDegrees, ...TARGET_RATIO_RAMP)
    : (smoothness + speed) / 2;

  const score = Math.round(100 * (COMPONENT_WEIGHTS.smoothness * smoothness
    + COMPONENT_WEIGHTS.speed * speed
    + COMPONENT_WEIGHTS.followThrough * followThrough));
  return {
    score,
    smoothnessScore: Math.round(100 * smoothness),
    speedScore: Math.round(100 * speed),
    followThroughScore: Math.round(100 * followThrough),
    grade: getGrade(score),
    referenceSpeed: Math.round(getReferenceSpeed({ baseline, shotType, skillLevel })),
  };
}

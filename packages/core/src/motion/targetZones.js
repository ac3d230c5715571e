export const MIN_BASELINE_SWING_COUNT = 20;

/** These are not better for being faster, so only their speed zone has a maximum. */
export const TOUCH_SHOT_TYPES = ['boast', 'drop', 'lob'];

/** An intermediate player's reference speeds in km/h, near the recorded club player's medians. */
const DEFAULT_SPEEDS = {
  serve: 70, drive: 80, crossCourt: 85, boast: 70, drop: 32, lob: 40, volley: 60, kill: 95,
};

/** Speed zones relative to the reference speed. Recorded drives have a deviation of 18%. */
const SPEED_RATIO_ZONE = { min: 0.75, max: null };
const TOUCH_SPEED_RATIO_ZONE = { min: 0.6, max: 1.4 };

/**
 * An intermediate player's minimum angles in degrees, near the recorded club player's lower
 * quartiles. faceRotation is not judged where a coach teaches a firm or open racket face.
 */
const MIN_DEGREES = {
  serve: { backswing: 70, downswing: 110, followThrough: 70 },
  drive: {
    backswing: 90, downswing: 140, followThrough: 60, faceRotation: 120,
  },
  crossCourt: {
    backswing: 90, downswing: 140, followThrough: 60, faceRotation: 120,
  },
  boast: { backswing: 70, downswing: 105, followThrough: 55 },
  drop: { backswing: 30, downswing: 45, followThrough: 25 },
  lob: { backswing: 40, downswing: 55, followThrough: 50 },
  volley: { backswing: 35, downswing: 55, followThrough: 40 },
  kill: {
    backswing: 90, downswing: 140, followThrough: 55, faceRotation: 120,
  },
};
/** A serve or volley above the head is a full swing. */
const OVERHEAD_MIN_DEGREES = {
  backswing: 80, downswing: 165, followThrough: 90, faceRotation: 70,
};

/** A ground stroke that finishes further round than this can hit the opponent. */
const MAX_FOLLOW_THROUGH_DEGREES = 135;

/** Recorded slow swings have twice a drive's hesitationPercent, probably from footwork. */
const HESITATION_FACTORS = { drop: 2, lob: 2 };

/** Advanced targets are fuller and smoother than intermediate ones, but not faster. */
const LEVEL_TARGETS = {
  beginner: { speedFactor: 0.75, angleFactor: 0.8, maxHesitationPercent: 8 },
  intermediate: { speedFactor: 1, angleFactor: 1, maxHesitationPercent: 5 },
  advanced: { speedFactor: 1, angleFactor: 1.2, maxHesitationPercent: 4 },
};

export function isGroundStroke(shotType) {
  return shotType !== 'serve' && shotType !== 'volley';
}

/** Returns, in km/h, baseline.meanSpeed once baseline.n reaches 20, else skillLevel's default. */
export function getReferenceSpeed({ baseline, shotType, skillLevel }) {
  const isUsable = baseline?.n >= MIN_BASELINE_SWING_COUNT && baseline.meanSpeed > 0;
  if (isUsable) return baseline.meanSpeed;
  return DEFAULT_SPEEDS[shotType] * LEVEL_TARGETS[skillLevel].speedFactor;
}

/**
 * Returns the `{ min, max }` of good technique for each measurement, in integers. A bound that is
 * not judged is null.
 */
export function getTargetZones({
  shotType, skillLevel, baseline, isOverhead = false,
}) {
  const { angleFactor, maxHesitationPercent } = LEVEL_TARGETS[skillLevel];
  const scaleBound = (bound, factor) => (bound ? Math.round(bound * factor) : null);
  const referenceSpeed = getReferenceSpeed({ baseline, shotType, skillLevel });
  const ratioZone = TOUCH_SHOT_TYPES.includes(shotType) ? TOUCH_SPEED_RATIO_ZONE : SPEED_RATIO_ZONE;
  const minDegrees = isOverhead && !isGroundStroke(shotType)
    ? OVERHEAD_MIN_DEGREES
    : MIN_DEGREES[shotType];
  return {
    peakSpeed: {
      min: scaleBound(ratioZone.min, referenceSpeed),
      max: scaleBound(ratioZone.max, referenceSpeed),
    },
    backswingDegrees: { min: scaleBound(minDegrees.backswing, angleFactor), max: null },
    downswingDegrees: { min: scaleBound(minDegrees.downswing, angleFactor), max: null },
    faceRotationDegrees: { min: scaleBound(minDegrees.faceRotation, angleFactor), max: null },
    followThroughDegrees: {
      min: scaleBound(minDegrees.followThrough, angleFactor),
      max: isGroundStroke(shotType) ? MAX_FOLLOW_THROUGH_DEGREES : null,
    },
    hesitationPercent: {
      min: null, max: maxHesitationPercent * (HESITATION_FACTORS[shotType] ?? 1),
    },
  };
}

/** Returns the zone of options.measurement. The other options are those of getTargetZones. */
export function getTargetZone(options) {
  return getTargetZones(options)[options.measurement];
}

/** Returns how far value lies outside a zone, or 0 when it is inside. */
export function getZoneDistance(value, { min, max }) {
  return Math.max(0, (min ?? -Infinity) - value, value - (max ?? Infinity));
}

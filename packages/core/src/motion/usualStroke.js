import { getReferenceSpeed, isGroundStroke } from './targetZones.js';

/* A usual stroke is the mean full ground stroke of one side, which the shot rules name a drive. */

/** These types differ from a drive only relative to the usual stroke, so all of them update it. */
const FULL_STROKE_TYPES = ['drive', 'crossCourt', 'boast', 'kill'];
/** A slow player's drives are named drops or lobs at first, but have a longer backswing. */
const MIN_FULL_BACKSWING_DEGREES = 85;

/** The angles are near the medians of the recorded club player's drives. */
export const EMPTY_USUAL_STROKE = {
  swingCount: 0,
  peakSpeed: 0,
  backswingDegrees: 112,
  faceRotationDegrees: 155,
  contactElevationDegrees: -25,
};

/** The default has less weight than the player's first swing. */
const DEFAULT_SWING_COUNT = 0.5;
/** The highest weight of earlier swings: about two matches on one side. */
const MAX_SWING_COUNT = 150;

/** Returns the usual stroke of a new player of skillLevel. */
export function createDefaultStroke(skillLevel) {
  const peakSpeed = getReferenceSpeed({ shotType: 'drive', skillLevel });
  return { ...EMPTY_USUAL_STROKE, swingCount: DEFAULT_SWING_COUNT, peakSpeed };
}

/** A drill of any shot but the drive would bias the usual stroke towards that shot. */
export function isUsualStrokeSample({ type, backswingDegrees }, drillType) {
  if (type === drillType) return type === 'drive';
  return FULL_STROKE_TYPES.includes(type)
    || (isGroundStroke(type) && backswingDegrees >= MIN_FULL_BACKSWING_DEGREES);
}

/** Returns the weighted mean of usualStroke and stroke, which is a swing or a usual stroke. */
export function mergeStrokes(usualStroke, stroke) {
  const { swingCount = 1 } = stroke;
  if (swingCount === 0) return usualStroke;
  const weight = swingCount / (Math.min(usualStroke.swingCount, MAX_SWING_COUNT) + swingCount);
  const mergeField = (field) => (1 - weight) * usualStroke[field] + weight * stroke[field];
  return {
    swingCount: usualStroke.swingCount + swingCount,
    peakSpeed: mergeField('peakSpeed'),
    backswingDegrees: mergeField('backswingDegrees'),
    faceRotationDegrees: mergeField('faceRotationDegrees'),
    contactElevationDegrees: mergeField('contactElevationDegrees'),
  };
}

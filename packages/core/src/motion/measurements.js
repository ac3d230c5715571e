import { getRamp } from './signal.js';

/** Integer fields of a swing that the grade and the shot rules read. Each is null when unknown. */
export const SWING_MEASUREMENTS = [
  'backswingDegrees',
  'downswingDegrees',
  'followThroughDegrees',
  'faceRotationDegrees',
  'contactElevationDegrees',
  'hesitationPercent',
  'referenceSpeed',
];

/** Swing fields that have a target zone, and so can be the subject of a tip, verdict or drill. */
export const COACHED_MEASUREMENTS = [
  'peakSpeed', 'followThroughDegrees', 'backswingDegrees', 'faceRotationDegrees', 'hesitationPercent',
];

/** The forearm is this far above the horizontal only for a ball above the head. */
export const MIN_OVERHEAD_ELEVATION_DEGREES = 55;
/** The elevations at which getOverheadWeight is 0 and 1. */
const OVERHEAD_RAMP_DEGREES = [45, 65];

export function isOverheadSwing({ contactElevationDegrees }) {
  return contactElevationDegrees >= MIN_OVERHEAD_ELEVATION_DEGREES;
}

/** Returns a continuous form of isOverheadSwing, from 0 to 1, for weighting evidence. */
export function getOverheadWeight(elevationDegrees) {
  return getRamp(elevationDegrees, ...OVERHEAD_RAMP_DEGREES);
}

import { STROKE_SIDES } from '../constants.js';
import { getDefaultSpeed } from './grading.js';

/** Medians of the recorded club player's full swings. */
const DEFAULT_BACKSWING_DEGREES = 110;
const DEFAULT_FACE_ROTATION_DEGREES = 120;

/** Each swing's weight, so that the reference follows about the last 30 on its side. */
const UPDATE_WEIGHT = 1 / 30;

/** Three in four recorded swings have a longer backswing; drops and blocks do not. */
const MIN_FULL_BACKSWING_DEGREES = 85;

/** Returns each side's usual full swing for a new player of skillLevel. */
export function createDriveReferences(skillLevel) {
  return Object.fromEntries(STROKE_SIDES.map((strokeSide) => [strokeSide, {
    peakSpeed: getDefaultSpeed('drive', skillLevel),
    backswingDegrees: DEFAULT_BACKSWING_DEGREES,
    faceRotationDegrees: DEFAULT_FACE_ROTATION_DEGREES,
  }]));
}

/** Returns whether a swing has a drive's shape, whatever its speed: a full swing at a low ball. */
export function isFullGroundStroke({ backswingDegrees, contactElevationDegrees }) {
  return backswingDegrees >= MIN_FULL_BACKSWING_DEGREES && contactElevationDegrees < 0;
}

/** Returns driveReferences with the reference of stroke.strokeSide moved towards stroke. */
export function updateDriveReferences(driveReferences, stroke) {
  const entries = Object.entries(driveReferences[stroke.strokeSide])
    .map(([name, mean]) => [name, mean + UPDATE_WEIGHT * (stroke[name] - mean)]);
  return { ...driveReferences, [stroke.strokeSide]: Object.fromEntries(entries) };
}

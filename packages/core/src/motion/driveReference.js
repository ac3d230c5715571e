import { getDefaultSpeed } from './grading.js';

/** Close to the medians of the recorded club player's full swings. */
const DEFAULT_BACKSWING_DEGREES = 115;
const DEFAULT_FACE_ROTATION_DEGREES = 160;

/** The default counts as this many swings, so a newcomer's own take over within a few rallies. */
const DEFAULT_SWING_COUNT = 8;
/** The mean follows about this many recent swings, roughly two games on one side. */
const MAX_SWING_COUNT = 50;

/** Three in four recorded swings have a longer backswing; drops and blocks do not. */
const MIN_FULL_BACKSWING_DEGREES = 85;

/** The running mean of a player's full ground strokes on one side. */
export const EMPTY_DRIVE_MEAN = {
  swingCount: 0, peakSpeed: 0, backswingDegrees: 0, faceRotationDegrees: 0,
};

function blendStrokes(first, second, secondWeight) {
  const blendField = (field) => first[field] + secondWeight * (second[field] - first[field]);
  return {
    peakSpeed: blendField('peakSpeed'),
    backswingDegrees: blendField('backswingDegrees'),
    faceRotationDegrees: blendField('faceRotationDegrees'),
  };
}

/** Returns the mean of two drive means, in which `earlier` counts as at most MAX_SWING_COUNT. */
export function mergeDriveMeans(earlier, later) {
  if (later.swingCount === 0) return earlier;
  const weightedCount = Math.min(earlier.swingCount, MAX_SWING_COUNT) + later.swingCount;
  return {
    swingCount: earlier.swingCount + later.swingCount,
    ...blendStrokes(earlier, later, later.swingCount / weightedCount),
  };
}

/** A drill of any other shot would bias the player's usual drive towards that shot. */
export function includesUsualDrives(drillType) {
  return !drillType || drillType === 'drive';
}

/** Returns driveMean with stroke added, if it has a drive's shape: a full swing at a low ball. */
export function updateDriveMean(driveMean, stroke) {
  const isFullGroundStroke = stroke.backswingDegrees >= MIN_FULL_BACKSWING_DEGREES
    && stroke.contactElevationDegrees < 0;
  if (!isFullGroundStroke) return driveMean;
  const swingCount = driveMean.swingCount + 1;
  const weight = 1 / Math.min(swingCount, MAX_SWING_COUNT);
  return { swingCount, ...blendStrokes(driveMean, stroke, weight) };
}

/** Returns the drive that shots are compared with: skillLevel's default, then the player's own. */
export function getDriveReference(driveMean, skillLevel) {
  const defaultDrive = {
    peakSpeed: getDefaultSpeed('drive', skillLevel),
    backswingDegrees: DEFAULT_BACKSWING_DEGREES,
    faceRotationDegrees: DEFAULT_FACE_ROTATION_DEGREES,
  };
  const ownWeight = driveMean.swingCount / (driveMean.swingCount + DEFAULT_SWING_COUNT);
  return blendStrokes(defaultDrive, driveMean, ownWeight);
}

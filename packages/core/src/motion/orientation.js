import {
  FRAME_COUNT, FRAME_DURATIONS_SECONDS, FRAME_OFFSETS_MS, FRAME_SECONDS, getFrameIndex,
  ROTATION_RANGE, SWING_START_INDEX,
} from './frames.js';
import { DEGREES_PER_RADIAN } from './signal.js';
import {
  getAngleDegrees, getDotProduct, getTripleProduct, normalizeVector,
} from './vectors.js';

export const GRAVITY = 9.81;

/** Gravity is averaged over the frames before this index, where the downswing reaches 10 g. */
export const GRAVITY_END_INDEX = getFrameIndex(-200);

/** A quaternion is integrated over half the rotation angle. */
const HALF_STEPS_SECONDS = FRAME_DURATIONS_SECONDS.map((seconds) => seconds / 2);

/** A weight that tapers to zero at both ends cancels the arm's velocity at those ends. */
const GRAVITY_WEIGHTS = FRAME_OFFSETS_MS.slice(0, GRAVITY_END_INDEX).map((offsetMs, index) => (
  HALF_STEPS_SECONDS[index]
    * (offsetMs - FRAME_OFFSETS_MS[0]) * (FRAME_OFFSETS_MS[GRAVITY_END_INDEX] - offsetMs)
));

/** A recorded overhead passes the top of its arc within these frames. */
const PEAK_ELEVATION_RANGE = [getFrameIndex(-110), getFrameIndex(30)];

/** Returns the mean rate in rad/s at which the forearm sweeps anticlockwise, seen from above. */
function getHorizontalSweepRate(forearmDirections, up) {
  const [startIndex, endIndex] = ROTATION_RANGE;
  let angle = 0;
  for (let index = startIndex; index < endIndex; index += 2) {
    angle += getTripleProduct(forearmDirections[index - 1], forearmDirections[index + 1], up);
  }
  return angle / ((endIndex - startIndex) * FRAME_SECONDS);
}

/** Returns the mean of ax over ROTATION_RANGE in m/s², without gravity. */
function getCentripetalAcceleration(ax, forearmDirections, up) {
  const [startIndex, endIndex] = ROTATION_RANGE;
  let sum = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    sum += ax[index] + GRAVITY * getDotProduct(forearmDirections[index], up);
  }
  return sum / (endIndex - startIndex);
}

/** Returns the forearm's angle above the horizontal at frame index. */
export function getElevationDegrees({ forearmDirections, up }, index) {
  return 90 - getAngleDegrees(forearmDirections[index], up);
}

/** Returns the forearm's highest angle above the horizontal in PEAK_ELEVATION_RANGE. */
export function getPeakElevationDegrees(forearmDirections, up) {
  let peakSine = -1;
  for (let index = PEAK_ELEVATION_RANGE[0]; index <= PEAK_ELEVATION_RANGE[1]; index += 1) {
    const sine = getDotProduct(forearmDirections[index], up);
    if (sine > peakSine) peakSine = sine;
  }
  return Math.asin(Math.min(1, peakSine)) * DEGREES_PER_RADIAN;
}

/**
 * Integrates the gyroscope over a motion window, assuming that +x points to the elbow. Returns
 * horizontalSweepRate, centripetalAcceleration, peakElevationDegrees and, in the axes of the first
 * frame, `up` and `forearmDirections`: for each frame from SWING_START_INDEX, the unit vector from
 * the elbow to the hand.
 */
export function trackOrientation({
  ax, ay, az, gx, gy, gz, startIndex,
}) {
  const forearmDirections = new Array(FRAME_COUNT);
  let upX = 0;
  let upY = 0;
  let upZ = 0;
  // The quaternion that rotates the current frame's axes into the first frame's.
  let w = 1;
  let x = 0;
  let y = 0;
  let z = 0;

  for (let index = 0; index < FRAME_COUNT; index += 1) {
    const halfStepSeconds = HALF_STEPS_SECONDS[index];
    const halfAngleX = gx[index] * halfStepSeconds;
    const halfAngleY = gy[index] * halfStepSeconds;
    const halfAngleZ = gz[index] * halfStepSeconds;
    const nextW = w - x * halfAngleX - y * halfAngleY - z * halfAngleZ;
    const nextX = x + w * halfAngleX + y * halfAngleZ - z * halfAngleY;
    const nextY = y + w * halfAngleY + z * halfAngleX - x * halfAngleZ;
    z += w * halfAngleZ + x * halfAngleY - y * halfAngleX;
    w = nextW;
    x = nextX;
    y = nextY;
    // Dividing by the squared norm here saves normalising the quaternion.
    const scale = 2 / (w * w + x * x + y * y + z * z);

    if (index >= SWING_START_INDEX) {
      forearmDirections[index] = {
        x: scale * (y * y + z * z) - 1,
        y: -scale * (x * y + w * z),
        z: scale * (w * y - x * z),
      };
    }

    if (index < GRAVITY_END_INDEX && index >= startIndex) {
      const weight = GRAVITY_WEIGHTS[index];
      const localX = ax[index];
      const localY = ay[index];
      const localZ = az[index];
      const crossX = scale * (y * localZ - z * localY);
      const crossY = scale * (z * localX - x * localZ);
      const crossZ = scale * (x * localY - y * localX);
      upX += weight * (localX + w * crossX + y * crossZ - z * crossY);
      upY += weight * (localY + w * crossY + z * crossX - x * crossZ);
      upZ += weight * (localZ + w * crossZ + x * crossY - y * crossX);
    }
  }
  const up = normalizeVector({ x: upX, y: upY, z: upZ });
  return {
    forearmDirections,
    up,
    horizontalSweepRate: getHorizontalSweepRate(forearmDirections, up),
    centripetalAcceleration: getCentripetalAcceleration(ax, forearmDirections, up),
    peakElevationDegrees: getPeakElevationDegrees(forearmDirections, up),
  };
}

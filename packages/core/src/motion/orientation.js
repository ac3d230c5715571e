import {
  FRAME_COUNT, FRAME_OFFSETS_MS, FRAME_SECONDS, getFrameIndex,
} from './frames.js';
import { getCrossProduct, getDotProduct, normalizeVector } from './vectors.js';

export const GRAVITY = 9.81;

/** Gravity is averaged up to here. The downswing's own acceleration is ten times as large. */
export const GRAVITY_END_INDEX = getFrameIndex(-200);

const STEPS_SECONDS = FRAME_OFFSETS_MS.map((offsetMs, index) => {
  const previousMs = FRAME_OFFSETS_MS[index - 1] ?? offsetMs;
  const nextMs = FRAME_OFFSETS_MS[index + 1] ?? offsetMs;
  return (nextMs - previousMs) / 2 / 1000;
});

/** A weight that tapers to zero at both ends cancels the arm's velocity at those ends. */
const GRAVITY_WEIGHTS = FRAME_OFFSETS_MS.slice(0, GRAVITY_END_INDEX).map((offsetMs, index) => (
  STEPS_SECONDS[index]
    * (offsetMs - FRAME_OFFSETS_MS[0]) * (FRAME_OFFSETS_MS[GRAVITY_END_INDEX] - offsetMs)
));

/**
 * Integrates the gyroscope over motionWindow. Returns, in the axes of the window's first frame,
 * `up` and `forearmDirections`: for each frame, the unit vector from the elbow to the hand.
 */
export function trackOrientation({
  ax, ay, az, gx, gy, gz, startIndex,
}) {
  const forearmDirections = [];
  const gravity = { x: 0, y: 0, z: 0 };
  // The unit quaternion that rotates the current frame's axes into the first frame's.
  let w = 1;
  let x = 0;
  let y = 0;
  let z = 0;

  for (let index = 0; index < FRAME_COUNT; index += 1) {
    const halfStepSeconds = STEPS_SECONDS[index] / 2;
    const halfAngleX = gx[index] * halfStepSeconds;
    const halfAngleY = gy[index] * halfStepSeconds;
    const halfAngleZ = gz[index] * halfStepSeconds;
    const nextW = w - x * halfAngleX - y * halfAngleY - z * halfAngleZ;
    const nextX = x + w * halfAngleX + y * halfAngleZ - z * halfAngleY;
    const nextY = y + w * halfAngleY + z * halfAngleX - x * halfAngleZ;
    const nextZ = z + w * halfAngleZ + x * halfAngleY - y * halfAngleX;
    const norm = Math.sqrt(nextW * nextW + nextX * nextX + nextY * nextY + nextZ * nextZ);
    w = nextW / norm;
    x = nextX / norm;
    y = nextY / norm;
    z = nextZ / norm;

    forearmDirections.push({
      x: 2 * (y * y + z * z) - 1,
      y: -2 * (x * y + w * z),
      z: -2 * (x * z - w * y),
    });

    if (index >= startIndex && index < GRAVITY_END_INDEX) {
      const weight = GRAVITY_WEIGHTS[index];
      const crossX = 2 * (y * az[index] - z * ay[index]);
      const crossY = 2 * (z * ax[index] - x * az[index]);
      const crossZ = 2 * (x * ay[index] - y * ax[index]);
      gravity.x += weight * (ax[index] + w * crossX + y * crossZ - z * crossY);
      gravity.y += weight * (ay[index] + w * crossY + z * crossX - x * crossZ);
      gravity.z += weight * (az[index] + w * crossZ + x * crossY - y * crossX);
    }
  }
  return { forearmDirections, up: normalizeVector(gravity) };
}

/** Returns the mean rate in rad/s at which the forearm sweeps anticlockwise, seen from above. */
export function getHorizontalSweepRate({ forearmDirections, up }, startIndex, endIndex) {
  let angle = 0;
  for (let index = startIndex; index < endIndex; index += 1) {
    const rotation = getCrossProduct(forearmDirections[index - 1], forearmDirections[index]);
    angle += getDotProduct(rotation, up);
  }
  return angle / ((endIndex - startIndex) * FRAME_SECONDS);
}

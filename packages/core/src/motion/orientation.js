import {
  FRAME_COUNT, FRAME_OFFSETS_MS, FRAME_SECONDS, getFrameIndex, SWING_START_INDEX,
} from './frames.js';
import { getTripleProduct, normalizeVector } from './vectors.js';

export const GRAVITY = 9.81;

/** Gravity is averaged up to here. The downswing's own acceleration is ten times as large. */
export const GRAVITY_END_INDEX = getFrameIndex(-200);

/** Half the time that each frame stands for, since a quaternion turns by half an angle. */
const HALF_STEPS_SECONDS = FRAME_OFFSETS_MS.map((offsetMs, index) => {
  const previousMs = FRAME_OFFSETS_MS[index - 1] ?? offsetMs;
  const nextMs = FRAME_OFFSETS_MS[index + 1] ?? offsetMs;
  const stepMs = (nextMs - previousMs) / 2;
  return stepMs / 2 / 1000;
});

/** A weight that tapers to zero at both ends cancels the arm's velocity at those ends. */
const GRAVITY_WEIGHTS = FRAME_OFFSETS_MS.slice(0, GRAVITY_END_INDEX).map((offsetMs, index) => (
  HALF_STEPS_SECONDS[index]
    * (offsetMs - FRAME_OFFSETS_MS[0]) * (FRAME_OFFSETS_MS[GRAVITY_END_INDEX] - offsetMs)
));

/** Where rotation is strongest in recorded swings. */
export const ROTATION_RANGE = [getFrameIndex(-110), getFrameIndex(90)];

/** Returns the mean rate in rad/s at which the forearm sweeps anticlockwise, seen from above. */
function getHorizontalSweepRate(forearmDirections, up) {
  const [startIndex, endIndex] = ROTATION_RANGE;
  let angle = 0;
  for (let index = startIndex; index < endIndex; index += 2) {
    angle += getTripleProduct(forearmDirections[index - 1], forearmDirections[index + 1], up);
  }
  return angle / ((endIndex - startIndex) * FRAME_SECONDS);
}

/**
 * Integrates the gyroscope over a motion window. Returns horizontalSweepRate around contact and, in
 * the axes of the window's first frame, `up` and `forearmDirections`: for each frame from
 * SWING_START_INDEX, the unit vector from the elbow to the hand.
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
  const horizontalSweepRate = getHorizontalSweepRate(forearmDirections, up);
  return { forearmDirections, up, horizontalSweepRate };
}

import { GRAVITY } from '../../packages/core/src/motion/orientation.js';
import { DEGREES_PER_RADIAN } from '../../packages/core/src/motion/signal.js';
import { getCrossProduct, getDotProduct, subtractVectors } from '../../packages/core/src/motion/vectors.js';

const ARM_RADIUS_METERS = 0.45;
const DERIVATIVE_STEP_MS = 2;

/** Returns the axes of a watch on a right wrist, with +x towards the elbow, in court axes. */
function getDeviceAxes(pose) {
  const [heading, elevation, roll, tilt] = [pose.heading, pose.elevation, pose.roll, pose.tilt ?? 0]
    .map((degrees) => degrees / DEGREES_PER_RADIAN);
  const xAxis = {
    x: -Math.cos(elevation) * Math.cos(heading),
    y: -Math.cos(elevation) * Math.sin(heading),
    z: -Math.sin(elevation),
  };
  const unrolledYAxis = { x: Math.sin(heading), y: -Math.cos(heading), z: 0 };
  const unrolledZAxis = getCrossProduct(xAxis, unrolledYAxis);
  const yAxis = {
    x: unrolledYAxis.x * Math.cos(roll) + unrolledZAxis.x * Math.sin(roll),
    y: unrolledYAxis.y * Math.cos(roll) + unrolledZAxis.y * Math.sin(roll),
    z: unrolledZAxis.z * Math.sin(roll),
  };
  return [xAxis, yAxis, getCrossProduct(xAxis, yAxis)].map(({ x, y, z }) => ({
    x,
    y: y * Math.cos(tilt) - z * Math.sin(tilt),
    z: y * Math.sin(tilt) + z * Math.cos(tilt),
  }));
}

/** Returns the ideal [ax, ay, az, gx, gy, gz] at timeMs of an arm that moves as getPose says. */
export function readSensors(getPose, timeMs) {
  const [previousAxes, axes, nextAxes] = [-DERIVATIVE_STEP_MS, 0, DERIVATIVE_STEP_MS]
    .map((offsetMs) => getDeviceAxes(getPose(timeMs + offsetMs)));
  const stepSeconds = DERIVATIVE_STEP_MS / 1000;

  const xAxisCurvature = subtractVectors(
    subtractVectors(nextAxes[0], axes[0]),
    subtractVectors(axes[0], previousAxes[0]),
  );
  const accelerations = axes.map((axis) => (
    GRAVITY * axis.z - (ARM_RADIUS_METERS * getDotProduct(xAxisCurvature, axis)) / stepSeconds ** 2
  ));
  // Rotation about one axis turns the next axis towards the one after it.
  const rotationRates = axes.map((_, index) => {
    const turnedIndex = (index + 1) % 3;
    const change = subtractVectors(nextAxes[turnedIndex], previousAxes[turnedIndex]);
    return getDotProduct(change, axes[(index + 2) % 3]) / (2 * stepSeconds);
  });
  return [...accelerations, ...rotationRates];
}

/** Returns the ringing of ball contact at timeMs after it, from -1 to 1. It lasts about 100 ms. */
export function getContactRinging(timeMs) {
  const periodMs = 27;
  const decayMs = 30;
  return timeMs < 0 ? 0 : Math.exp(-timeMs / decayMs) * Math.sin((2 * Math.PI * timeMs) / periodMs);
}

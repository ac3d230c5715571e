import { clamp, DEGREES_PER_RADIAN } from './signal.js';

/* Three-dimensional vectors, as { x, y, z }. */

export function getDotProduct(first, second) {
  return first.x * second.x + first.y * second.y + first.z * second.z;
}

export function getAngleDegrees(firstUnitVector, secondUnitVector) {
  const cosine = getDotProduct(firstUnitVector, secondUnitVector);
  return Math.acos(clamp(cosine, -1, 1)) * DEGREES_PER_RADIAN;
}

export function getCrossProduct(first, second) {
  return {
    x: first.y * second.z - first.z * second.y,
    y: first.z * second.x - first.x * second.z,
    z: first.x * second.y - first.y * second.x,
  };
}

/** For unit vectors, this is the sine of the turn from first to second about axis. */
export function getTripleProduct(first, second, axis) {
  return axis.x * (first.y * second.z - first.z * second.y)
    + axis.y * (first.z * second.x - first.x * second.z)
    + axis.z * (first.x * second.y - first.y * second.x);
}

export function negateVector({ x, y, z }) {
  return { x: -x, y: -y, z: -z };
}

export function subtractVectors(first, second) {
  return { x: first.x - second.x, y: first.y - second.y, z: first.z - second.z };
}

export function getDistance(first, second) {
  return Math.hypot(first.x - second.x, first.y - second.y, first.z - second.z);
}

export function interpolateVectors(first, second, fraction) {
  return {
    x: first.x + fraction * (second.x - first.x),
    y: first.y + fraction * (second.y - first.y),
    z: first.z + fraction * (second.z - first.z),
  };
}

/** Returns vector scaled to length 1. The zero vector stays zero. */
export function normalizeVector({ x, y, z }) {
  const length = Math.hypot(x, y, z) || 1;
  return { x: x / length, y: y / length, z: z / length };
}

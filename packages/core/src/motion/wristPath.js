import { CONTACT_INDEX } from './frames.js';
import { decodeInt8Base64, encodeInt8Base64 } from './int8Base64.js';
import { DEGREES_PER_RADIAN, getRangeSum } from './signal.js';
import {
  getCrossProduct, getDistance, getDotProduct, interpolateVectors, normalizeVector, subtractVectors,
} from './vectors.js';

const POINT_COUNT = 16;
const CHARACTERS_PER_POINT = 4;
const CONTACT_POINT_INDEX = 8;

const CENTIMETERS_PER_METER = 100;

/** From the swing's centre of rotation to the wrist, with the elbow slightly bent. */
const ARM_RADIUS_METERS = 0.45;

/** Returns points ({ forward, sideways, up }, in metres) as base64 of centimetres in int8. */
export function encodeWristPath(points) {
  const coordinates = [];
  points.forEach(({ forward, sideways, up }) => coordinates.push(
    forward * CENTIMETERS_PER_METER,
    sideways * CENTIMETERS_PER_METER,
    up * CENTIMETERS_PER_METER,
  ));
  return encodeInt8Base64(coordinates);
}

export function decodeWristPath(wristPath) {
  const coordinates = decodeInt8Base64(wristPath).map((value) => value / CENTIMETERS_PER_METER);
  return Array.from({ length: POINT_COUNT }, (_, index) => {
    const [forward, sideways, up] = coordinates.slice(3 * index, 3 * index + 3);
    return { forward, sideways, up };
  });
}

/** Returns the angle from contact of one encoded point, whose length is the chord of the arc. */
function getArcDegrees(pointText) {
  const chordMeters = Math.hypot(...decodeInt8Base64(pointText)) / CENTIMETERS_PER_METER;
  const halfAngle = Math.asin(Math.min(1, chordMeters / (2 * ARM_RADIUS_METERS)));
  return Math.round(2 * halfAngle * DEGREES_PER_RADIAN);
}

/** Returns the backswingDegrees and followThroughDegrees of an encoded wristPath. */
export function measureWristPath(wristPath) {
  return {
    backswingDegrees: getArcDegrees(wristPath.slice(0, CHARACTERS_PER_POINT)),
    followThroughDegrees: getArcDegrees(wristPath.slice(-CHARACTERS_PER_POINT)),
  };
}

/** Returns the stepCount + 1 points that divide the polyline through points into equal lengths. */
function divideEvenly(points, stepCount) {
  const lengths = [];
  for (let end = 1; end < points.length; end += 1) {
    lengths.push(getDistance(points[end - 1], points[end]));
  }
  const stepLength = getRangeSum(lengths, 0, lengths.length) / stepCount;
  const dividedPoints = [];
  let index = 0;
  let remainingLength = 0;
  while (dividedPoints.length <= stepCount) {
    while (index < lengths.length - 1 && remainingLength > lengths[index]) {
      remainingLength -= lengths[index];
      index += 1;
    }
    const fraction = remainingLength / (lengths[index] || 1);
    dividedPoints.push(interpolateVectors(points[index], points[index + 1], fraction));
    remainingLength += stepLength;
  }
  return dividedPoints;
}

/**
 * Returns the wrist's path from the top of the backswing to the finish. The origin is the contact
 * point, forward is the horizontal direction of travel there, and sideways is away from the body,
 * so that all swings overlay.
 */
export function traceWristPath({ forearmDirections, up }, { topIndex, finishIndex }) {
  const downswing = forearmDirections.slice(topIndex, CONTACT_INDEX + 1);
  const followThrough = forearmDirections.slice(CONTACT_INDEX, finishIndex + 1);
  const directions = [
    ...divideEvenly(downswing, CONTACT_POINT_INDEX),
    ...divideEvenly(followThrough, POINT_COUNT - CONTACT_POINT_INDEX - 1).slice(1),
  ];
  const [before, contact, after] = directions.slice(CONTACT_POINT_INDEX - 1);
  const left = normalizeVector(getCrossProduct(up, subtractVectors(after, before)));
  const forward = getCrossProduct(left, up);
  const outwardSign = getDotProduct(left, contact) < 0 ? -1 : 1;

  return directions.map((direction) => {
    const offset = subtractVectors(direction, contact);
    return {
      forward: ARM_RADIUS_METERS * getDotProduct(offset, forward),
      sideways: ARM_RADIUS_METERS * getDotProduct(offset, left) * outwardSign,
      up: ARM_RADIUS_METERS * getDotProduct(offset, up),
    };
  });
}

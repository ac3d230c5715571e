import { roundTo } from '../statistics.js';
import {
  CONTACT_INDEX, FRAME_COUNT, FRAME_SECONDS, getFrameIndex, SWING_START_INDEX,
} from './frames.js';
import { getHesitation } from './hesitation.js';
import { MIN_OVERHEAD_ELEVATION_DEGREES } from './measurements.js';
import { getElevationDegrees } from './orientation.js';
import { DEGREES_PER_RADIAN } from './signal.js';
import { getStrokeSide } from './strokeSide.js';
import {
  getAngleDegrees, getCrossProduct, getDotProduct, getTripleProduct,
} from './vectors.js';

/** From the swing's centre of rotation to the racket head: 0.45 m of arm and 0.6 m of racket. */
const SWING_RADIUS_METERS = 1.05;
const KMH_PER_METER_PER_SECOND = 3.6;

/** The shortest recorded downswings, of flicked shots, last 50 ms. */
const LATEST_TOP_INDEX = getFrameIndex(-50);
const APPROACH_INDEX = getFrameIndex(-80);
const FACE_ROTATION_RANGE = [getFrameIndex(-110), getFrameIndex(120)];
/** After the ringing of contact, and before the arm's recovery. */
const FINISH_INDEX = getFrameIndex(200);

/** Returns the top of the backswing: the frame from which the forearm turns towards contact. */
function findTopIndex(forearmDirections) {
  const contactDirection = forearmDirections[CONTACT_INDEX];
  const swingAxis = getCrossProduct(forearmDirections[LATEST_TOP_INDEX], contactDirection);
  let index = LATEST_TOP_INDEX;
  let cosine = getDotProduct(forearmDirections[index], contactDirection);
  for (; index > SWING_START_INDEX; index -= 1) {
    const previous = forearmDirections[index - 1];
    const previousCosine = getDotProduct(previous, contactDirection);
    const isTurningForwards = getTripleProduct(previous, forearmDirections[index], swingAxis) >= 0;
    const isApproaching = cosine >= previousCosine;
    if (!isTurningForwards || !isApproaching) break;
    cosine = previousCosine;
  }
  return index;
}

/** Returns the frame after contact with the largest angle to the forearm's contact direction. */
function findFinishIndex(forearmDirections) {
  let finishIndex = CONTACT_INDEX + 1;
  let minCosine = Infinity;
  for (let index = finishIndex; index < FRAME_COUNT; index += 1) {
    const cosine = getDotProduct(forearmDirections[index], forearmDirections[CONTACT_INDEX]);
    if (cosine < minCosine) {
      minCosine = cosine;
      finishIndex = index;
    }
  }
  return finishIndex;
}

/** Returns the largest pronation of a forehand, or supination of a backhand, around contact. */
function getFaceRotationDegrees({ gx }, strokeSide) {
  const direction = strokeSide === 'forehand' ? 1 : -1;
  let rateSum = 0;
  let maxRateSum = 0;
  for (let index = FACE_ROTATION_RANGE[0]; index < FACE_ROTATION_RANGE[1]; index += 1) {
    rateSum += direction * gx[index];
    if (rateSum < 0) rateSum = 0;
    if (rateSum > maxRateSum) maxRateSum = rateSum;
  }
  return maxRateSum * FRAME_SECONDS * DEGREES_PER_RADIAN;
}

/** An overhead meets the ball at the top of its arc, which can precede the peak of rotation. */
function getContactElevationDegrees(orientation) {
  const elevationDegrees = getElevationDegrees(orientation, CONTACT_INDEX);
  const isOverhead = elevationDegrees > 0
    && orientation.peakElevationDegrees >= MIN_OVERHEAD_ELEVATION_DEGREES;
  return isOverhead ? orientation.peakElevationDegrees : elevationDegrees;
}

/**
 * Returns the features of a swing: strokeSide, peakSpeed in km/h, and angles in degrees. The stored
 * ones are rounded here, so that the grade follows from the stored values.
 */
export function extractFeatures({ motionWindow, orientation, sweep }) {
  const { forearmDirections } = orientation;
  const topIndex = findTopIndex(forearmDirections);
  const finishIndex = findFinishIndex(forearmDirections);
  const getArcDegrees = (index) => (
    Math.round(getAngleDegrees(forearmDirections[index], forearmDirections[CONTACT_INDEX]))
  );
  const strokeSide = getStrokeSide(motionWindow, orientation);

  return {
    topIndex,
    finishIndex,
    strokeSide,
    peakSpeed: roundTo(sweep.peakRate * SWING_RADIUS_METERS * KMH_PER_METER_PER_SECOND, 1),
    approachElevationDegrees: getElevationDegrees(orientation, APPROACH_INDEX),
    liftDegrees: getElevationDegrees(orientation, FINISH_INDEX)
      - getElevationDegrees(orientation, CONTACT_INDEX),
    backswingDegrees: getArcDegrees(topIndex),
    downswingDegrees: Math.round(sweep.downswingDegrees),
    followThroughDegrees: motionWindow.endIndex > FINISH_INDEX ? getArcDegrees(finishIndex) : null,
    faceRotationDegrees: Math.round(getFaceRotationDegrees(motionWindow, strokeSide)),
    // `|| 0` replaces -0, which JSON does not preserve.
    contactElevationDegrees: Math.round(getContactElevationDegrees(orientation)) || 0,
    hesitationPercent: Math.min(100, Math.round(100 * getHesitation(sweep, topIndex))),
  };
}

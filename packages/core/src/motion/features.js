import {
  CONTACT_INDEX, createFrameValues, FRAME_COUNT, FRAME_SECONDS, getFrameIndex, SWING_START_INDEX,
} from './frames.js';
import { getHesitation } from './hesitation.js';
import {
  clamp, DEGREES_PER_RADIAN, getRangeMean, getRangeSum,
} from './signal.js';
import { getCrossProduct, getDotProduct, getTripleProduct } from './vectors.js';

/** From the swing's centre of rotation to the racket head: 0.45 m of arm and 0.6 m of racket. */
const SWING_RADIUS_METERS = 1.05;
const KMH_PER_METER_PER_SECOND = 3.6;

/** An 80 ms mean, which suppresses the ringing after ball contact. */
const SPEED_FRAME_COUNT = 8;
const SPEED_SEARCH_RANGE = [getFrameIndex(-160), getFrameIndex(0)];

/** The quickest recorded downswings, of flicked shots, last this long. */
const LATEST_TOP_INDEX = getFrameIndex(-50);
/** The forearm's roll through the ball. */
const CONTACT_RANGE = [getFrameIndex(-100), getFrameIndex(120)];
/** The ringing has ended by then, and the arm has not begun to recover. */
const FINISH_INDEX = getFrameIndex(200);

/** Returns the forearm's rate of turn for each frame that speed and hesitation depend on. */
function getSweepRates({ gy, gz }) {
  const sweepRates = createFrameValues();
  for (let index = SWING_START_INDEX; index < CONTACT_INDEX + SPEED_FRAME_COUNT; index += 1) {
    sweepRates[index] = Math.hypot(gy[index], gz[index]);
  }
  return sweepRates;
}

function getPeakSweepRate(sweepRates) {
  const [startIndex, endIndex] = SPEED_SEARCH_RANGE;
  let sum = getRangeSum(sweepRates, startIndex, startIndex + SPEED_FRAME_COUNT);
  let peakSum = sum;
  for (let index = startIndex; index < endIndex; index += 1) {
    sum += sweepRates[index + SPEED_FRAME_COUNT] - sweepRates[index];
    if (sum > peakSum) peakSum = sum;
  }
  return peakSum / SPEED_FRAME_COUNT;
}

function getAngleDegrees(firstDirection, secondDirection) {
  const cosine = getDotProduct(firstDirection, secondDirection);
  return Math.acos(clamp(cosine, -1, 1)) * DEGREES_PER_RADIAN;
}

/** Returns the top of the backswing: the frame from which the forearm turns towards the ball. */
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

/** Returns the frame after contact at which the forearm points furthest from the ball. */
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

/** A right-hander's forehand pronates. It also leads with the palm and sweeps anticlockwise. */
function getStrokeSide({ gx, gy }, { horizontalSweepRate }) {
  const forehandRate = getRangeMean(gx, ...CONTACT_RANGE)
    - getRangeMean(gy, ...CONTACT_RANGE) / 2
    + horizontalSweepRate / 2;
  return forehandRate > 0 ? 'forehand' : 'backhand';
}

/** Returns what a coach would say of a swing, as numbers. */
export function extractFeatures(motionWindow, orientation) {
  const { forearmDirections, up } = orientation;
  const sweepRates = getSweepRates(motionWindow);
  const peakSweepRate = getPeakSweepRate(sweepRates);
  const topIndex = findTopIndex(forearmDirections);
  const finishIndex = findFinishIndex(forearmDirections);
  const getArcDegrees = (index) => (
    getAngleDegrees(forearmDirections[index], forearmDirections[CONTACT_INDEX])
  );
  const getElevationDegrees = (index) => 90 - getAngleDegrees(forearmDirections[index], up);
  const pronationDegrees = getRangeSum(motionWindow.gx, ...CONTACT_RANGE)
    * FRAME_SECONDS * DEGREES_PER_RADIAN;
  const strokeSide = getStrokeSide(motionWindow, orientation);

  return {
    topIndex,
    finishIndex,
    strokeSide,
    peakSpeed: peakSweepRate * SWING_RADIUS_METERS * KMH_PER_METER_PER_SECOND,
    liftDegrees: getElevationDegrees(FINISH_INDEX) - getElevationDegrees(CONTACT_INDEX),
    backswingDegrees: Math.round(getArcDegrees(topIndex)),
    downswingDegrees: Math.round(getArcDegrees(getFrameIndex(-200))),
    followThroughDegrees: motionWindow.endIndex > FINISH_INDEX
      ? Math.round(getArcDegrees(finishIndex))
      : null,
    faceRotationDegrees: Math.round(strokeSide === 'forehand' ? pronationDegrees : -pronationDegrees) + 0,
    contactElevationDegrees: Math.round(getElevationDegrees(CONTACT_INDEX)) + 0,
    hesitationPercent: Math.round(
      100 * Math.min(1, getHesitation(sweepRates, { topIndex, peakSweepRate })),
    ),
  };
}

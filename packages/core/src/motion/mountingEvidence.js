import { getFrameIndex } from './frames.js';
import { getOverheadWeight } from './measurements.js';
import { GRAVITY } from './orientation.js';
import { getRangeDotProduct, getRangeMean } from './signal.js';
import { getStrokeSide } from './strokeSide.js';

/* Each result is about 1 for a swing in the reference mounting, and negative if reversed. */

const PREPARATION_RANGE = [0, getFrameIndex(-400)];
const DOWNSWING_RANGE = [getFrameIndex(-150), getFrameIndex(-20)];
const CONTACT_RANGE = [getFrameIndex(-100), getFrameIndex(100)];
const FOLLOW_THROUGH_RANGE = [getFrameIndex(20), getFrameIndex(200)];

/** Relative to thumbUp, which alone has the right sign in over 90% of recorded strokes. */
const ROLL_COUPLING_WEIGHT = 0.25;
const EDGE_LEADING_WEIGHT = 0.7;

/** The sweep rate in rad/s that counts as evidence of 1. */
const UNIT_SWEEP_RATE = 5;
/** Some beginners extend the elbow after a forehand, so that trait cannot outweigh the others. */
const MIN_FOREHAND_FLEXION = -1;
/** The contrary evidence that a backhand from the top of the wrist can have. */
const BACKHAND_SCREEN_TOLERANCE = 0.15;
const BACKHAND_FLEXION_TOLERANCE = 1.2;
/** Many forehands from the inside of the wrist also have a backhand's traits. */
const MAX_BACKHAND_EVIDENCE = 0.05;

/** Returns evidence that +x points to the elbow, as centripetal acceleration does. */
export function getElbowEvidence({ orientation }) {
  return orientation.centripetalAcceleration / (2 * GRAVITY);
}

/** Returns evidence that -y points to the thumb, given that +x points to the elbow. */
export function getThumbEvidence({ motionWindow, orientation }) {
  const {
    ay, gx, gy, gz,
  } = motionWindow;
  const getNorm = (rates) => Math.sqrt(getRangeDotProduct(rates, rates, ...CONTACT_RANGE));
  // A racket is carried with the thumb side of the wrist upwards.
  const thumbUp = -getRangeMean(ay, ...PREPARATION_RANGE) / GRAVITY;
  // The forearm pronates while the palm leads, and supinates while the back of the hand leads.
  const rollCoupling = -getRangeDotProduct(gx, gy, ...CONTACT_RANGE)
    / (getNorm(gx) * Math.hypot(getNorm(gy), getNorm(gz)) || 1);
  // The little-finger side leads an overhead, whose vertical forearm has a thumbUp near 0.
  const downswingGy = getRangeMean(gy, ...DOWNSWING_RANGE);
  const downswingGz = getRangeMean(gz, ...DOWNSWING_RANGE);
  const edgeLeading = -downswingGz / (Math.hypot(downswingGy, downswingGz) || 1);
  return thumbUp
    + ROLL_COUPLING_WEIGHT * rollCoupling
    + EDGE_LEADING_WEIGHT * getOverheadWeight(orientation.peakElevationDegrees) * edgeLeading;
}

/**
 * Returns evidence that the screen is on top of the wrist, given both directions above. On the
 * inside of the wrist getStrokeSide is reversed, so the swing lacks the traits of its side.
 */
export function getScreenEvidence({ motionWindow, orientation }) {
  const { az, gy, gz } = motionWindow;
  // The back of the wrist faces up between strokes, except before some low backhands.
  const screenUp = getRangeMean(az, ...PREPARATION_RANGE) / GRAVITY;
  // The elbow flexes after a forehand, and extends after a backhand.
  const elbowFlexion = getRangeMean(gz, ...FOLLOW_THROUGH_RANGE) / UNIT_SWEEP_RATE;
  const overheadWeight = getOverheadWeight(orientation.peakElevationDegrees);
  if (getStrokeSide(motionWindow, orientation) === 'forehand') {
    const palmLeading = -getRangeMean(gy, ...CONTACT_RANGE) / UNIT_SWEEP_RATE;
    return screenUp + Math.max(MIN_FOREHAND_FLEXION, elbowFlexion) + palmLeading + overheadWeight;
  }
  const flexionTolerance = BACKHAND_FLEXION_TOLERANCE * (1 - overheadWeight);
  // A topspin backhand lacks one trait and a lob the other, so both must be absent.
  const evidence = Math.max(screenUp + BACKHAND_SCREEN_TOLERANCE, flexionTolerance - elbowFlexion);
  return Math.min(evidence, MAX_BACKHAND_EVIDENCE);
}

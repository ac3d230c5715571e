import { getRamp } from './signal.js';

/*
 * Each ramp is the value at which a rule does not apply, then the value at which it fully applies.
 * They put coaching descriptions on the scale of recorded play; no recording labels shot types.
 */

/** A player's shots in a rally are about 3 s apart. */
const FIRST_SERVE_PAUSE_MS = [2000, 4000];
const NEW_RALLY_PAUSE_MS = [6000, 9000];
/** The forearm points above the horizontal only for a ball at about chest height or higher. */
const HIGH_CONTACT_DEGREES = [0, 20];
const SERVE_BACKSWING_RATIO = [0.6, 0.75];
const KILL_SPEED_RATIO = [1.05, 1.25];
const KILL_LIFT_DEGREES = [-10, -35];
const DROP_SPEED_RATIO = [0.65, 0.45];
const LOB_SPEED_RATIO = [0.8, 0.6];
const LOB_LIFT_DEGREES = [20, 45];
/** How far the path and racket face have turned at contact, against the player's own drive. */
const BOAST_TURN_RATIO = [0.8, 0.65];
const CROSS_COURT_TURN_RATIO = [1.05, 1.2];

function getServeMembership({ isHigh, backswingRatio }, { pauseMs, isMyServe, isFirstOfRally }) {
  const isNewRally = getRamp(pauseMs, ...NEW_RALLY_PAUSE_MS);
  if (isMyServe === null) {
    return Math.min(isNewRally, isHigh, getRamp(backswingRatio, ...SERVE_BACKSWING_RATIO));
  }
  if (!isMyServe) return 0;
  return isFirstOfRally ? getRamp(pauseMs, ...FIRST_SERVE_PAUSE_MS) : isNewRally;
}

/**
 * Returns a probability for each shot type. Types claim their share in order of precedence, and
 * the drive takes what is left. rally.isMyServe is null in a practice.
 */
export function getRuleProbabilities(features, driveReference, rally) {
  const speedRatio = features.peakSpeed / driveReference.peakSpeed;
  const backswingRatio = features.backswingDegrees / driveReference.backswingDegrees;
  const turnRatio = (features.backswingDegrees + features.faceRotationDegrees)
    / (driveReference.backswingDegrees + driveReference.faceRotationDegrees);
  const isHigh = getRamp(features.contactElevationDegrees, ...HIGH_CONTACT_DEGREES);
  const isLifted = getRamp(features.liftDegrees, ...LOB_LIFT_DEGREES);
  const isDownward = getRamp(features.liftDegrees, ...KILL_LIFT_DEGREES);

  const memberships = {
    serve: getServeMembership({ isHigh, backswingRatio }, rally),
    volley: isHigh,
    kill: Math.min(getRamp(speedRatio, ...KILL_SPEED_RATIO), isDownward),
    drop: Math.min(getRamp(speedRatio, ...DROP_SPEED_RATIO), 1 - isLifted),
    lob: Math.min(getRamp(speedRatio, ...LOB_SPEED_RATIO), isLifted),
    boast: getRamp(turnRatio, ...BOAST_TURN_RATIO),
    crossCourt: getRamp(turnRatio, ...CROSS_COURT_TURN_RATIO),
    drive: 1,
  };

  const probabilities = {};
  let unclaimedProbability = 1;
  for (const [shotType, membership] of Object.entries(memberships)) {
    probabilities[shotType] = unclaimedProbability * membership;
    unclaimedProbability -= probabilities[shotType];
  }
  return probabilities;
}

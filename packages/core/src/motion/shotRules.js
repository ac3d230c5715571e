import { getRamp } from './signal.js';

/*
 * Each ramp is the value at which a rule does not apply, then the value at which it fully applies.
 * They put coaching descriptions on the scale of recorded play; no recording labels shot types.
 */

/** Walking to the service box takes longer than this. */
const FIRST_SERVE_PAUSE_MS = [2000, 4000];
/** A player's recorded shots within a rally are 2 s to 4.5 s apart. */
const NEW_RALLY_PAUSE_MS = [4500, 6500];
/** The forearm points above the horizontal only for a ball at about chest height or higher. */
const HIGH_CONTACT_DEGREES = [0, 20];
/** A serve is a full swing, and a volley a punch. */
const SERVE_BACKSWING_RATIO = [0.6, 0.75];
/** A kill is harder than a drive, and hit downwards. */
const KILL_SPEED_RATIO = [1.05, 1.2];
const KILL_LIFT_DEGREES = [-10, -35];
/** Recorded speeds thin out at 0.55 of a drive's, between the soft shots and the rest. */
const DROP_SPEED_RATIO = [0.6, 0.45];
/** A lob is slower than a drive, and lifted. */
const LOB_SPEED_RATIO = [0.8, 0.6];
const LOB_LIFT_DEGREES = [20, 45];
/** A boast holds the face open: the forearm rolls little for the length of the swing. */
const BOAST_ROLL_RATIO = [0.75, 0.55];
/** A cross-court is struck further round the arc, with the face turned further. */
const CROSS_COURT_TURN_RATIO = [1.03, 1.17];

/** Returns how far the score and the pause allow a serve, from 0 to 1. */
export function getServeOpportunity({ pauseMs, isMyServe, isFirstOfRally }) {
  if (isMyServe === false) return 0;
  return getRamp(pauseMs, ...(isFirstOfRally ? FIRST_SERVE_PAUSE_MS : NEW_RALLY_PAUSE_MS));
}

/** The server's first swing may have any shape. Any other serve must be a high, full swing. */
function getServeMembership({ highContact, backswingRatio }, rally) {
  const opportunity = getServeOpportunity(rally);
  if (rally.isFirstOfRally) return opportunity;
  return Math.min(opportunity, highContact, getRamp(backswingRatio, ...SERVE_BACKSWING_RATIO));
}

/**
 * Returns a probability for each shot type. Types claim their share in order of precedence, and
 * the drive takes what is left. rally.isMyServe is null in a practice.
 */
export function getRuleProbabilities(features, driveReference, rally) {
  const speedRatio = features.peakSpeed / driveReference.peakSpeed;
  const backswingRatio = features.backswingDegrees / driveReference.backswingDegrees;
  const faceRotationRatio = features.faceRotationDegrees / driveReference.faceRotationDegrees;
  const highContact = getRamp(features.contactElevationDegrees, ...HIGH_CONTACT_DEGREES);
  const upwardFinish = getRamp(features.liftDegrees, ...LOB_LIFT_DEGREES);
  const downwardFinish = getRamp(features.liftDegrees, ...KILL_LIFT_DEGREES);

  const memberships = {
    serve: getServeMembership({ highContact, backswingRatio }, rally),
    volley: highContact,
    kill: Math.min(getRamp(speedRatio, ...KILL_SPEED_RATIO), downwardFinish),
    drop: Math.min(getRamp(speedRatio, ...DROP_SPEED_RATIO), 1 - upwardFinish),
    lob: Math.min(getRamp(speedRatio, ...LOB_SPEED_RATIO), upwardFinish),
    boast: getRamp(faceRotationRatio / (backswingRatio || 1), ...BOAST_ROLL_RATIO),
    crossCourt: getRamp((backswingRatio + faceRotationRatio) / 2, ...CROSS_COURT_TURN_RATIO),
    drive: 1,
  };

  const probabilities = {};
  let unclaimedProbability = 1;
  for (const shotType of Object.keys(memberships)) {
    probabilities[shotType] = unclaimedProbability * memberships[shotType];
    unclaimedProbability -= probabilities[shotType];
  }
  return probabilities;
}

import { isOverheadSwing } from './measurements.js';
import { getRamp } from './signal.js';

/*
 * Each pair holds the values at which a condition's membership is 0 and 1. They put coaching
 * descriptions on the scale of recorded play; no recording labels shot types. A ratio, excess or
 * deficit is relative to the player's usual stroke.
 */

/** Walking to the service box takes longer than this. */
const FIRST_SERVE_PAUSE_MS = [2000, 4000];
/** A player's recorded shots within a rally are 2 s to 4.5 s apart. */
const NEW_RALLY_PAUSE_MS = [4500, 6500];
/** The forearm points above the horizontal only for a ball at about chest height or higher. */
const HIGH_CONTACT_DEGREES = [0, 20];
const HIGH_CONTACT_EXCESS_DEGREES = [15, 35];
/** A serve and a boast have a longer backswing than a volley and a block. */
const FULL_BACKSWING_RATIO = [0.6, 0.75];
const KILL_SPEED_RATIO = [1.05, 1.2];
const KILL_LIFT_DEGREES = [-15, -35];
/** Recorded speeds are bimodal, with the fewest swings at a ratio of 0.55. */
const DROP_SPEED_RATIO = [0.6, 0.45];
const LOB_SPEED_RATIO = [0.72, 0.58];
const LOB_LIFT_DEGREES = [20, 50];
/** A boast holds the racket face open, so the forearm rotates little. */
const BOAST_ROTATION_DEFICIT_DEGREES = [50, 80];
/** At a higher ball, little rotation is more often a block or a low volley. */
const BOAST_CONTACT_DEGREES = [0, -30];
/** Rotation differs between players by 150°, so a boast needs two of the player's own strokes. */
const MIN_BOAST_USUAL_SWING_COUNT = 2;
/** A cross-court is struck further round the arc, with the racket face turned further. */
const CROSS_COURT_BACKSWING_EXCESS_DEGREES = [5, 20];
const CROSS_COURT_ROTATION_EXCESS_DEGREES = [20, 50];

/** Returns, from 0 to 1, how far the score and pauseMs allow a serve. */
export function getServeOpportunity({ pauseMs, isMyServe, isFirstOfRally }) {
  if (isMyServe === false) return 0;
  return getRamp(pauseMs, ...(isFirstOfRally ? FIRST_SERVE_PAUSE_MS : NEW_RALLY_PAUSE_MS));
}

/** A swing that rises from a low ball can be high at contact, so its approach must be high too. */
function getHighContactMembership(features, usualStroke) {
  if (isOverheadSwing(features)) return 1;
  const { approachElevationDegrees, contactElevationDegrees } = features;
  const excessDegrees = contactElevationDegrees - usualStroke.contactElevationDegrees;
  return Math.min(
    getRamp(Math.min(approachElevationDegrees, contactElevationDegrees), ...HIGH_CONTACT_DEGREES),
    getRamp(excessDegrees, ...HIGH_CONTACT_EXCESS_DEGREES),
  );
}

/** The server's first swing may have any shape. Any other serve must be a high, full swing. */
function getServeMembership({ highContact, backswingRatio }, rally) {
  const opportunity = getServeOpportunity(rally);
  if (rally.isFirstOfRally) return opportunity;
  return Math.min(opportunity, highContact, getRamp(backswingRatio, ...FULL_BACKSWING_RATIO));
}

function getBoastMembership(features, usualStroke, backswingRatio) {
  if (usualStroke.swingCount < MIN_BOAST_USUAL_SWING_COUNT) return 0;
  const deficitDegrees = usualStroke.faceRotationDegrees - features.faceRotationDegrees;
  return Math.min(
    getRamp(deficitDegrees, ...BOAST_ROTATION_DEFICIT_DEGREES),
    getRamp(backswingRatio, ...FULL_BACKSWING_RATIO),
    getRamp(features.contactElevationDegrees, ...BOAST_CONTACT_DEGREES),
  );
}

function getCrossCourtMembership(features, usualStroke) {
  const getExcess = (field) => features[field] - usualStroke[field];
  return Math.min(
    getRamp(getExcess('backswingDegrees'), ...CROSS_COURT_BACKSWING_EXCESS_DEGREES),
    getRamp(getExcess('faceRotationDegrees'), ...CROSS_COURT_ROTATION_EXCESS_DEGREES),
  );
}

/**
 * Returns a probability for each shot type. In order of precedence, each type takes its membership
 * times the remaining probability. rally.isMyServe is null in a practice.
 */
export function getRuleProbabilities(features, usualStroke, rally) {
  const speedRatio = features.peakSpeed / (usualStroke.peakSpeed || 1);
  const backswingRatio = features.backswingDegrees / (usualStroke.backswingDegrees || 1);
  const highContact = getHighContactMembership(features, usualStroke);
  const upwardFinish = getRamp(features.liftDegrees, ...LOB_LIFT_DEGREES);
  const downwardFinish = getRamp(features.liftDegrees, ...KILL_LIFT_DEGREES);

  const memberships = {
    serve: getServeMembership({ highContact, backswingRatio }, rally),
    volley: highContact,
    kill: Math.min(getRamp(speedRatio, ...KILL_SPEED_RATIO), downwardFinish),
    drop: Math.min(getRamp(speedRatio, ...DROP_SPEED_RATIO), 1 - upwardFinish),
    lob: Math.min(getRamp(speedRatio, ...LOB_SPEED_RATIO), upwardFinish),
    boast: getBoastMembership(features, usualStroke, backswingRatio),
    crossCourt: getCrossCourtMembership(features, usualStroke),
    drive: 1,
  };

  const probabilities = {};
  let remainingProbability = 1;
  for (const shotType of Object.keys(memberships)) {
    probabilities[shotType] = remainingProbability * memberships[shotType];
    remainingProbability -= probabilities[shotType];
  }
  return probabilities;
}

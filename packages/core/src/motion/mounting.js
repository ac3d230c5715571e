import { getFrameIndex } from './frames.js';
import { GRAVITY } from './orientation.js';
import { clamp, getRangeDotProduct, getRangeMean } from './signal.js';

/** The phases of a recorded swing. */
const PREPARATION_RANGE = [getFrameIndex(-1000), getFrameIndex(-300)];
const DOWNSWING_RANGE = [getFrameIndex(-150), getFrameIndex(-20)];
const CONTACT_RANGE = [getFrameIndex(-100), getFrameIndex(100)];
const SWING_RANGE = [getFrameIndex(-200), getFrameIndex(100)];

/** Half a full swing's evidence, so one full swing shows that the watch was turned round. */
const MAX_ELBOW_VOTE = 0.5;
/** About eight swings' evidence: a player does not change hands, but some shots mislead. */
const MAX_WRIST_VOTE = 5;

/** In order of how rarely each cue misleads on recorded strokes. */
const WRIST_CUE_WEIGHTS = { rollCoupling: 0.5, thumbUp: 0.35, edgeLeading: 0.15 };

/** Running votes. Positive means +x towards the elbow, and the right wrist. */
export const UNKNOWN_MOUNTING = { elbowVote: 0, wristVote: 0 };

function negateChannels(motionWindow, channels) {
  const entries = channels.map((name) => [name, motionWindow[name].map((value) => -value)]);
  return { ...motionWindow, ...Object.fromEntries(entries) };
}

/** Centripetal acceleration points to the elbow. */
function getElbowEvidence({ ax }) {
  return clamp(getRangeMean(ax, ...SWING_RANGE) / (2 * GRAVITY), -1, 1);
}

/** Weighs three cues, each from -1 for a left wrist to 1 for a right wrist. */
function getWristEvidence({
  ay, gx, gy, gz,
}) {
  const getNorm = (rates) => Math.sqrt(getRangeDotProduct(rates, rates, ...CONTACT_RANGE));
  // A racket is carried with the thumb side of the wrist upwards.
  const thumbUp = clamp(-getRangeMean(ay, ...PREPARATION_RANGE) / GRAVITY, -1, 1);
  // The little-finger side leads the downswing.
  const downswingGy = getRangeMean(gy, ...DOWNSWING_RANGE);
  const downswingGz = getRangeMean(gz, ...DOWNSWING_RANGE);
  const edgeLeading = -downswingGz / (Math.hypot(downswingGy, downswingGz) || 1);
  // The forearm pronates while the palm leads, and supinates while the back of the hand leads.
  const rollCoupling = -getRangeDotProduct(gx, gy, ...CONTACT_RANGE)
    / (getNorm(gx) * Math.hypot(getNorm(gy), getNorm(gz)) || 1);
  return WRIST_CUE_WEIGHTS.thumbUp * thumbUp
    + WRIST_CUE_WEIGHTS.edgeLeading * edgeLeading
    + WRIST_CUE_WEIGHTS.rollCoupling * rollCoupling;
}

/**
 * Returns motionWindow as a right wrist with +x towards the elbow would have measured it, and
 * mounting with this window's votes added.
 */
export function normalizeMounting(motionWindow, mounting) {
  const elbowVote = clamp(mounting.elbowVote, -MAX_ELBOW_VOTE, MAX_ELBOW_VOTE)
    + getElbowEvidence(motionWindow);
  const alignedWindow = elbowVote < 0
    ? negateChannels(motionWindow, ['ax', 'ay', 'gx', 'gy'])
    : motionWindow;
  const wristVote = clamp(mounting.wristVote, -MAX_WRIST_VOTE, MAX_WRIST_VOTE)
    + getWristEvidence(alignedWindow);
  return {
    motionWindow: wristVote < 0 ? negateChannels(alignedWindow, ['ay', 'gx', 'gz']) : alignedWindow,
    mounting: { elbowVote, wristVote },
  };
}

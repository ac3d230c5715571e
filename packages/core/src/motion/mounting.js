import { getElbowEvidence, getScreenEvidence, getThumbEvidence } from './mountingEvidence.js';
import { getPeakElevationDegrees, trackOrientation } from './orientation.js';
import { clamp } from './signal.js';
import { negateVector } from './vectors.js';

/*
 * Three running votes locate the watch. Each is positive for the reference mounting, on top of a
 * right wrist: +x points to the elbow, -y to the thumb, and +z out of the back of the wrist.
 */

/** One swing adds at most 1 to a vote, so one full swing reverses elbowVote. */
const MAX_ELBOW_VOTE = 0.5;
/** About 15 consecutive contrary swings reverse a thumbVote or screenVote at this limit. */
const MAX_VOTE = 12;
/** Most players wear the watch on top of the wrist. */
const INITIAL_SCREEN_VOTE = 2;
/** Under MAX_VOTE, so that sustained evidence in a session overrides the player's known hand. */
const MAX_HAND_PRIOR = 8;
/** Converts a style's wristVote, which counts swings, to handPrior. */
const HAND_PRIOR_PER_SWING = 0.2;

/** 1 is the right hand and the top of the wrist. On equal scores the earlier entry is selected. */
const MOUNTINGS = [
  { handSign: 1, screenSign: 1 },
  { handSign: -1, screenSign: 1 },
  { handSign: 1, screenSign: -1 },
  { handSign: -1, screenSign: -1 },
];

function negateChannels(motionWindow, channels) {
  const negatedWindow = { ...motionWindow };
  for (const name of channels) negatedWindow[name] = motionWindow[name].map((value) => -value);
  return negatedWindow;
}

/** Rotates motion by 180° about z, as turning the crown to the other side does. */
function reverseElbowDirection({ motionWindow, orientation }) {
  const forearmDirections = orientation.forearmDirections.map(negateVector);
  return {
    motionWindow: negateChannels(motionWindow, ['ax', 'ay', 'gx', 'gy']),
    orientation: {
      ...orientation,
      forearmDirections,
      centripetalAcceleration: -orientation.centripetalAcceleration,
      peakElevationDegrees: getPeakElevationDegrees(forearmDirections, orientation.up),
    },
  };
}

/** Rotates motion by 180° about x, as moving the watch to the inside of the wrist does. */
function reverseScreenDirection({ motionWindow, orientation }) {
  return { motionWindow: negateChannels(motionWindow, ['ay', 'az', 'gy', 'gz']), orientation };
}

/** Reflects motion to the other arm. */
function reverseHand({ motionWindow, orientation }) {
  return {
    motionWindow: negateChannels(motionWindow, ['ay', 'gx', 'gz']),
    orientation: { ...orientation, horizontalSweepRate: -orientation.horizontalSweepRate },
  };
}

function addEvidence(vote, evidence, maxVote) {
  return clamp(vote, -maxVote, maxVote) + clamp(evidence, -1, 1);
}

/** The thumb's direction reverses with either sign, so thumbVote supports their product. */
function selectMounting({ thumbVote, screenVote, handPrior }) {
  const getScore = ({ handSign, screenSign }) => (
    handSign * screenSign * thumbVote + screenSign * screenVote + handSign * handPrior
  );
  return MOUNTINGS.reduce((best, next) => (getScore(next) > getScore(best) ? next : best));
}

/** Returns a tracker of the watch's mounting in one session. wristVote is the player's style's. */
export function createMountingTracker(wristVote) {
  const handPrior = clamp(HAND_PRIOR_PER_SWING * wristVote, -MAX_HAND_PRIOR, MAX_HAND_PRIOR);
  let elbowVote = 0;
  let thumbVote = 0;
  let screenVote = INITIAL_SCREEN_VOTE;

  /** Returns `{ motionWindow, orientation }` with +x towards the elbow. It changes no vote. */
  function alignToElbow(sensorWindow) {
    const motion = { motionWindow: sensorWindow, orientation: trackOrientation(sensorWindow) };
    const elbowEvidence = getElbowEvidence(motion);
    const isReversed = addEvidence(elbowVote, elbowEvidence, MAX_ELBOW_VOTE) < 0;
    const { motionWindow, orientation } = isReversed ? reverseElbowDirection(motion) : motion;
    return { motionWindow, orientation, elbowEvidence };
  }

  /**
   * Adds the votes of a result of alignToElbow, and returns it in the reference mounting.
   * wristEvidence is 1 when this session's votes alone indicate the right hand, else -1.
   */
  function addSwing(motion) {
    elbowVote = addEvidence(elbowVote, motion.elbowEvidence, MAX_ELBOW_VOTE);
    thumbVote = addEvidence(thumbVote, getThumbEvidence(motion), MAX_VOTE);
    const motionIfOnTop = thumbVote < 0 ? reverseHand(motion) : motion;
    screenVote = addEvidence(screenVote, getScreenEvidence(motionIfOnTop), MAX_VOTE);

    const { handSign, screenSign } = selectMounting({ thumbVote, screenVote, handPrior });
    const topMotion = screenSign < 0 ? reverseScreenDirection(motion) : motion;
    const { motionWindow, orientation } = handSign < 0 ? reverseHand(topMotion) : topMotion;
    return { motionWindow, orientation, wristEvidence: thumbVote * screenVote < 0 ? -1 : 1 };
  }

  return { alignToElbow, addSwing };
}

import { clamp } from '../../packages/core/src/motion/signal.js';

/** A shot starts and ends in the ready position, this long before and after contact. */
export const PREPARATION_MS = 1200;
export const RECOVERY_MS = 800;

const BACKSWING_MS = 600;
const FINISH_HOLD_END_MS = 300;
const ROLL_MS = 200;
const HITCH_MS = 160;

/** The share of the downswing that a hitch covers at a hesitation of 1. */
const MAX_HITCH = 0.25;
/** A slower downswing has a smaller hitch, so that the two keep the same ratio of speeds. */
const FULL_HITCH_DOWNSWING_MS = 125;

const READY_POSE = {
  tilt: 0, heading: 0, elevation: -30, roll: -90,
};
/** At contact the palm faces forwards on a forehand, and tilts down on a backhand. */
const CONTACT_ROLL = { forehand: -90, backhand: -50 };

function clampFraction(fraction) {
  return clamp(fraction, 0, 1);
}

function easeInOut(fraction) {
  return (1 - Math.cos(Math.PI * clampFraction(fraction))) / 2;
}

/** A hitch is a false start at the top of the backswing: forwards, and back again. */
function getHitch(timeBeforeTopMs) {
  return Math.sin(Math.PI * clampFraction(timeBeforeTopMs / HITCH_MS)) ** 2;
}

/**
 * Returns a function from the time since contact, in ms, to a right forearm's heading, elevation
 * and roll, and the tilt of the swing's plane, in degrees. Each factor scales one part of shape,
 * and hesitation (0 to 1) adds a hitch. quality only sets two of the defaults.
 */
export function createArmMotion(shape, {
  strokeSide = 'forehand',
  quality,
  speedFactor = 1,
  backswingFactor = 1,
  followThroughFactor = 0.35 + 0.65 * quality,
  rollFactor = 1,
  hesitation = (1 - quality) ** 2,
}) {
  const direction = strokeSide === 'forehand' ? 1 : -1;
  const [topElevation, contactElevation, finishElevation] = shape.elevations;
  const backswingDegrees = shape.backswing * backswingFactor;
  const downswingMs = (shape.downswingMs * backswingFactor) / speedFactor;
  const followThrough = shape.followThrough * followThroughFactor;
  const followThroughMs = (downswingMs * followThrough) / backswingDegrees;
  const maxHitch = MAX_HITCH * clampFraction(FULL_HITCH_DOWNSWING_MS / shape.downswingMs);

  return (timeMs) => {
    const backswing = easeInOut((timeMs + downswingMs + BACKSWING_MS) / BACKSWING_MS);
    const downswing = (timeMs + downswingMs) / downswingMs;
    const finish = 1 - (1 - clampFraction(timeMs / followThroughMs)) ** 2;
    const recovery = easeInOut((timeMs - FINISH_HOLD_END_MS) / (RECOVERY_MS - FINISH_HOLD_END_MS));
    const hitch = maxHitch * hesitation * getHitch(-timeMs - downswingMs);

    const heading = backswingDegrees * (clampFraction(downswing) ** 2 + hitch - 1)
      + followThrough * finish;
    const elevation = topElevation
      + (contactElevation - topElevation) * easeInOut(downswing)
      + (finishElevation - contactElevation) * easeInOut(timeMs / ROLL_MS);
    const roll = shape.roll * rollFactor * (easeInOut(timeMs / ROLL_MS + 0.5) - 0.5);

    const blendFromReady = (readyAngle, angle) => (
      readyAngle + (angle - readyAngle) * backswing * (1 - recovery)
    );
    return {
      heading: blendFromReady(READY_POSE.heading, direction * heading),
      elevation: blendFromReady(READY_POSE.elevation, elevation),
      roll: blendFromReady(READY_POSE.roll, CONTACT_ROLL[strokeSide] + direction * roll),
      tilt: blendFromReady(READY_POSE.tilt, direction * shape.tilt),
    };
  };
}

import { getRamp } from '../../packages/core/src/motion/signal.js';

/**
 * The shape of each shot at a quality of 1, from coaching descriptions. Angles are in degrees:
 * backswing and followThrough are the forearm's heading before and after contact, elevations are
 * its angle above the horizontal at the top, at contact and at the finish, and roll is how far it
 * turns about its own axis. downswingMs sets the speed.
 */
const SHOT_SHAPES = {
  serve: {
    backswing: 110, followThrough: 180, elevations: [25, 36, -40], roll: 135, downswingMs: 115,
  },
  drive: {
    backswing: 95, followThrough: 130, elevations: [15, -30, 0], roll: 80, downswingMs: 118,
  },
  crossCourt: {
    backswing: 128, followThrough: 132, elevations: [25, -25, -10], roll: 160, downswingMs: 150,
  },
  boast: {
    backswing: 85, followThrough: 112, elevations: [0, -22, -15], roll: 0, downswingMs: 130,
  },
  drop: {
    backswing: 60, followThrough: 76, elevations: [-15, -35, -35], roll: 120, downswingMs: 175,
  },
  lob: {
    backswing: 75, followThrough: 75, elevations: [-25, -42, 38], roll: 110, downswingMs: 175,
  },
  volley: {
    backswing: 58, followThrough: 112, elevations: [45, 35, 0], roll: 90, downswingMs: 79,
  },
  kill: {
    backswing: 110, followThrough: 115, elevations: [45, -5, -65], roll: 130, downswingMs: 102,
  },
};

/** Amplitudes of the variation between swings at a quality of 1. They double at 0. */
const SPEED_VARIATION = 0.03;
const FOLLOW_THROUGH_VARIATION = 0.08;
const ELEVATION_VARIATIONS_DEGREES = [12, 7, 10];

/**
 * Added to FOLLOW_THROUGH_VARIATION, in full at a quality of 0.5 and not at all at 0 or 1. The
 * middle half of the recorded club player's drives finish from 52 to 110 degrees after contact.
 */
const MID_QUALITY_FOLLOW_THROUGH_VARIATION = 0.24;

/**
 * The maximum tilt of a swing's plane, in degrees. Ground strokes reach for balls at any height,
 * whereas a lob must rise and a kill must descend.
 */
const MAX_TILT_DEGREES = {
  serve: 20, drive: 70, crossCourt: 60, boast: 70, drop: 25, lob: 20, volley: 15, kill: 15,
};
/** The quality at which the plane never tilts, then the quality at which it tilts the most. */
const TILT_QUALITY_RAMP = [0.95, 0.65];

/** Returns the shape of one swing of type. getNoise returns random numbers from -1 to 1. */
export function createShotShape(type, quality, getNoise) {
  const shape = SHOT_SHAPES[type];
  if (!shape) throw new RangeError(`type must be a shot type, received ${type}`);
  const getVariation = (amplitude) => amplitude * (2 - quality) * getNoise();
  const followThroughVariation = FOLLOW_THROUGH_VARIATION
    + MID_QUALITY_FOLLOW_THROUGH_VARIATION * 4 * quality * (1 - quality);
  return {
    ...shape,
    downswingMs: shape.downswingMs * (1 + getVariation(SPEED_VARIATION)),
    followThrough: shape.followThrough * (1 + getVariation(followThroughVariation)),
    elevations: shape.elevations.map((degrees, index) => (
      degrees + getVariation(ELEVATION_VARIATIONS_DEGREES[index])
    )),
    tilt: MAX_TILT_DEGREES[type] * getRamp(quality, ...TILT_QUALITY_RAMP) * getNoise(),
  };
}
